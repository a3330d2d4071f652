import { getById, removeById, upsertById } from '../../domain/collections';
import { type GoalInput, setStepDone, upsertGoal } from '../../domain/goals';
import type { Goal } from '../../domain/records';
import type { Store } from '../store';
import { writeCollection } from '../write-records';
import { updateMilestonesAfterSave } from './milestones';

function saveGoals(store: Store, goals: Goal[]): void {
  writeCollection(store, 'goals', goals);
  updateMilestonesAfterSave(store);
}

/** Upserts by `input.id`. Throws `RuleError` `blank_text` or `goal_step_limit`. */
export function saveGoal(store: Store, input: GoalInput): void {
  saveGoals(store, upsertGoal(store.state.goals, input, store.services.clock.getTimestamp()));
}

export function setGoalStepDone(
  store: Store,
  goalId: string,
  stepId: string,
  isDone: boolean,
): void {
  const { goals } = store.state;
  saveGoals(store, upsertById(goals, setStepDone(getById(goals, goalId), stepId, isDone)));
}

/** Achieves, drops or reopens a goal. Its steps keep their ticks. */
export function setGoalStatus(store: Store, goalId: string, status: Goal['status']): void {
  const { goals } = store.state;
  saveGoals(store, upsertById(goals, { ...getById(goals, goalId), status }));
}

export function deleteGoal(store: Store, goalId: string): void {
  writeCollection(store, 'goals', removeById(store.state.goals, goalId));
}
