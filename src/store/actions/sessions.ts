import { getSession, sessions } from '../../content/sessions';
import type { SessionProgress } from '../../domain/records';
import { RuleError } from '../../domain/rule-error';
import {
  markSessionCompleted,
  markStepViewed,
  setReflection,
  upsertSessionProgress,
} from '../../domain/session-progress';
import { getSessionStatus } from '../../domain/session-status';
import { readCurrentDate } from '../current-date';
import type { Store } from '../store';
import { writeCollection } from '../write-records';
import { updateMilestonesAfterSave } from './milestones';

// Each action throws `RuleError` `session_locked` for a locked session.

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

/** A repeat keeps the first `completedAt`. Throws `RuleError` `steps_not_viewed`. */
export function completeSession(store: Store, sessionId: string): void {
  const timestamp = store.services.clock.getTimestamp();
  updateProgress(store, sessionId, (progress) =>
    markSessionCompleted(getSession(sessionId), progress, timestamp),
  );
  updateMilestonesAfterSave(store);
}
