import { formatDateWithYear } from '../../domain/dates';
import { findNextStep, isTargetDatePassed, type GoalProgress } from '../../domain/goals';
import type { Goal } from '../../domain/records';
import { formatCount } from '../../domain/text';

/** "2 of 4 steps" */
export function formatGoalProgress({ doneCount, stepCount }: GoalProgress): string {
  return `${doneCount} of ${formatCount(stepCount, 'step')}`;
}

/** Returns `undefined` for a goal that is no longer active. */
export function formatNextAction(goal: Goal): string | undefined {
  if (goal.status !== 'active') return undefined;
  const nextStep = findNextStep(goal);
  if (nextStep) return `Next: ${nextStep.text}`;
  return goal.steps.length > 0 ? 'Ready to mark achieved' : 'Mark achieved when you’re ready';
}

/** Returns `undefined` for a goal without a target date, and for one that is no longer active. */
export function formatTargetDate(goal: Goal, currentDate: string): string | undefined {
  if (goal.targetDate === undefined || goal.status !== 'active') return undefined;
  const verb = isTargetDatePassed(goal, currentDate) ? 'Aimed' : 'Aiming';
  return `${verb} for ${formatDateWithYear(goal.targetDate)}`;
}
