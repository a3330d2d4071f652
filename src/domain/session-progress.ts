import type { SessionProgress } from './records';
import { RuleError } from './rule-error';

/** The part of a bundled session that the rules read. */
export interface SessionOutline {
  id: string;
  week: number;
  steps: readonly { id: string }[];
}

/** Returns an empty record for a session that has not been opened. */
export function getSessionProgress(
  allProgress: readonly SessionProgress[],
  sessionId: string,
): SessionProgress {
  const progress = allProgress.find((candidate) => candidate.sessionId === sessionId);
  return progress ?? { sessionId, state: 'available', viewedStepIds: [], reflections: {} };
}

export function upsertSessionProgress(
  allProgress: readonly SessionProgress[],
  progress: SessionProgress,
): SessionProgress[] {
  return [...allProgress.filter(({ sessionId }) => sessionId !== progress.sessionId), progress];
}

export function countCompletedSessions(allProgress: readonly SessionProgress[]): number {
  return allProgress.filter(({ state }) => state === 'completed').length;
}

/** Ignores viewed steps that the content no longer has. */
export function countViewedSteps(session: SessionOutline, progress: SessionProgress): number {
  return session.steps.filter(({ id }) => progress.viewedStepIds.includes(id)).length;
}

export function canCompleteSession(session: SessionOutline, progress: SessionProgress): boolean {
  return countViewedSteps(session, progress) === session.steps.length;
}

/** A review of a completed session starts from the first step. */
export function getResumeStepIndex(session: SessionOutline, progress: SessionProgress): number {
  if (progress.state === 'completed') return 0;
  const stepIndex = session.steps.findIndex(({ id }) => id === progress.lastStepId);
  return Math.max(0, stepIndex);
}

/** Ignores surrounding whitespace in `draft`, which is never stored. */
export function hasChangedReflections(progress: SessionProgress, draft: SessionProgress): boolean {
  return Object.entries(draft.reflections).some(
    ([stepId, text]) => setReflection(progress, stepId, text) !== progress,
  );
}

// Each function below returns `progress` itself when nothing changes.

export function markStepViewed(progress: SessionProgress, stepId: string): SessionProgress {
  const isCompleted = progress.state === 'completed';
  const isViewed = progress.viewedStepIds.includes(stepId);
  if (isViewed && (isCompleted || progress.lastStepId === stepId)) return progress;
  return {
    ...progress,
    state: isCompleted ? 'completed' : 'in_progress',
    viewedStepIds: isViewed ? progress.viewedStepIds : [...progress.viewedStepIds, stepId],
    lastStepId: stepId,
  };
}

/** Trims `text`. Blank text removes the reflection. */
export function setReflection(
  progress: SessionProgress,
  stepId: string,
  text: string,
): SessionProgress {
  const trimmedText = text.trim();
  if (trimmedText === (progress.reflections[stepId] ?? '')) return progress;
  const reflections = { ...progress.reflections, [stepId]: trimmedText };
  if (trimmedText === '') delete reflections[stepId];
  return { ...progress, reflections };
}

export function markSessionCompleted(
  session: SessionOutline,
  progress: SessionProgress,
  timestamp: string,
): SessionProgress {
  if (progress.state === 'completed') return progress;
  if (!canCompleteSession(session, progress)) {
    throw new RuleError('steps_not_viewed', `session ${session.id} has steps that are not viewed`);
  }
  return { ...progress, state: 'completed', completedAt: timestamp };
}
