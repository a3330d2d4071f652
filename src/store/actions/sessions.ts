import { getSession, sessions } from '../../content/sessions';
import type { SessionProgress } from '../../domain/records';
import { RuleError } from '../../domain/rule-error';
import {
  getSessionProgress,
  markSessionCompleted,
  markStepViewed,
  setReflection,
  upsertSessionProgress,
} from '../../domain/session-progress';
import { getSessionStatus } from '../../domain/session-status';
import { getSuggestionState, type SuggestedChallenge } from '../../domain/suggested-challenge';
import { readCurrentDate } from '../current-date';
import type { Store } from '../store';
import { writeCollection } from '../write-records';
import { saveChallenge } from './challenges';
import { updateMilestonesAfterSave } from './milestones';

/** Throws `RuleError` `session_locked` for a locked session. */
function updateProgress(
  store: Store,
  sessionId: string,
  update: (progress: SessionProgress) => SessionProgress,
): void {
  const { state } = store;
  const status = getSessionStatus(getSession(sessionId), sessions, state, readCurrentDate(store));
  if (status.state === 'locked') {
    throw new RuleError('session_locked', `session ${sessionId} is locked: ${status.lock.reason}`);
  }
  const progress = update(status.progress);
  if (progress === status.progress) return;
  writeCollection(store, 'sessionProgress', upsertSessionProgress(state.sessionProgress, progress));
}

/** Starts the session if needed, and makes `stepId` the step at which it resumes. */
export function viewSessionStep(store: Store, sessionId: string, stepId: string): void {
  updateProgress(store, sessionId, (progress) => markStepViewed(progress, stepId));
}

/** Stores `text` trimmed, so a field that saves as the user types must hold its own value. */
export function saveReflection(
  store: Store,
  sessionId: string,
  stepId: string,
  text: string,
): void {
  updateProgress(store, sessionId, (progress) => setReflection(progress, stepId, text));
}

/** Stores the reflections, viewed steps and last step of `draft`. Writes only what has changed. */
export function saveSessionDraft(store: Store, draft: SessionProgress): void {
  const { sessionId, reflections, viewedStepIds, lastStepId } = draft;
  for (const [stepId, text] of Object.entries(reflections)) {
    saveReflection(store, sessionId, stepId, text);
  }
  const storedStepIds = getSessionProgress(store.state.sessionProgress, sessionId).viewedStepIds;
  for (const stepId of viewedStepIds) {
    if (!storedStepIds.includes(stepId)) viewSessionStep(store, sessionId, stepId);
  }
  if (lastStepId !== undefined) viewSessionStep(store, sessionId, lastStepId);
}

/** A repeat keeps the first `completedAt`. Throws `RuleError` `steps_not_viewed`. */
export function completeSession(store: Store, sessionId: string): void {
  const timestamp = store.services.clock.getTimestamp();
  updateProgress(store, sessionId, (progress) =>
    markSessionCompleted(getSession(sessionId), progress, timestamp),
  );
  updateMilestonesAfterSave(store);
}

/** Does nothing if this week already has the challenge, or has reached the limit. */
export function addSuggestedChallenge(store: Store, suggestion: SuggestedChallenge): void {
  const state = getSuggestionState(suggestion, store.state.challenges, readCurrentDate(store));
  if (state !== 'available') return;
  saveChallenge(store, { ...suggestion, id: store.services.generateId() });
}
