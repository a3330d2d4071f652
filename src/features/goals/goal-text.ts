import { formatDateWithYear } from '../../domain/dates';
import { isTargetDatePassed, type GoalProgress } from '../../domain/goals';
import type { Goal } from '../../domain/records';
import { formatCount } from '../../domain/text';

/** "2 of 4 steps" */
export function formatGoalProgress({ doneCount, stepCount }: GoalProgress): string {
  return `${doneCount} of ${formatCount(stepCount, 'step')}`;
}

/** Returns `undefined` for a goal without a target date, and for one that is no longer active. */
export function formatTargetDate(goal: Goal, currentDate: string): string | undefined {
  if (goal.targetDate === undefined || goal.status !== 'active') return undefined;
  const verb = isTargetDatePassed(goal, currentDate) ? 'Aimed' : 'Aiming';
  return `${verb} for ${formatDateWithYear(goal.targetDate)}`;
}
