import { getById, upsertById } from './collections';
import type { Goal } from './records';
import { RuleError } from './rule-error';
import { trimRequiredText } from './text';

export const MAX_GOAL_STEP_COUNT = 10;
export const MAX_GOAL_TITLE_LENGTH = 80;
export const MAX_GOAL_STEP_LENGTH = 120;

export interface GoalInput extends Pick<Goal, 'id' | 'title' | 'targetDate'> {
  steps: readonly { id: string; text: string }[];
}

export interface GoalProgress {
  doneCount: number;
  stepCount: number;
  /** From 0 to 1. */
  fraction: number;
}

/** Returns `undefined` for a goal without steps, which has no progress bar. */
export function getGoalProgress({ steps }: Goal): GoalProgress | undefined {
  if (steps.length === 0) return undefined;
  const doneCount = steps.filter(({ done }) => done).length;
  return { doneCount, stepCount: steps.length, fraction: doneCount / steps.length };
}

/** Returns the first unticked step of an active goal. */
export function findNextStep({ status, steps }: Goal): Goal['steps'][number] | undefined {
  return status === 'active' ? steps.find(({ done }) => !done) : undefined;
}

/** Returns the newest goal first. */
export function getGoalsByStatus(goals: readonly Goal[], status: Goal['status']): Goal[] {
  return goals.filter((goal) => goal.status === status).reverse();
}

export function isTargetDatePassed({ targetDate }: Goal, currentDate: string): boolean {
  return targetDate !== undefined && targetDate < currentDate;
}

/** Drops blank steps. An edit keeps the goal's status and the tick of each step by its `id`. */
export function upsertGoal(goals: readonly Goal[], input: GoalInput, timestamp: string): Goal[] {
  const existing = goals.find(({ id }) => id === input.id);
  const doneStepIds = new Set(existing?.steps.filter(({ done }) => done).map(({ id }) => id));
  const steps = input.steps
    .map(({ id, text }) => ({ id, text: text.trim(), done: doneStepIds.has(id) }))
    .filter(({ text }) => text !== '');
  if (steps.length > MAX_GOAL_STEP_COUNT) {
    throw new RuleError(
      'goal_step_limit',
      `a goal has at most ${MAX_GOAL_STEP_COUNT} steps, got ${steps.length}`,
    );
  }
  return upsertById(goals, {
    id: input.id,
    title: trimRequiredText(input.title, 'title'),
    targetDate: input.targetDate,
    steps,
    status: existing?.status ?? 'active',
    createdAt: existing?.createdAt ?? timestamp,
  });
}

/** Ticking the last step leaves the status alone: the user decides when a goal is achieved. */
export function setStepDone(goal: Goal, stepId: string, isDone: boolean): Goal {
  const step = getById(goal.steps, stepId);
  return { ...goal, steps: upsertById(goal.steps, { ...step, done: isDone }) };
}
