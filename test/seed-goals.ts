import type { Goal } from '../src/domain/records';
import type { Store } from '../src/store/store';
import { writeCollection } from '../src/store/write-records';

export function buildTestSteps(texts: string[], doneCount = 0): Goal['steps'] {
  return texts.map((text, index) => ({ id: `step-${index}`, text, done: index < doneCount }));
}

export function buildTestGoal(fields: Partial<Goal>): Goal {
  return {
    id: 'goal',
    title: 'Run 5k',
    steps: [],
    status: 'active',
    createdAt: '2027-01-01T09:00:00+00:00',
    ...fields,
  };
}

/** Returns a `seed` that stores one goal for each item. */
export function createGoalSeed(...items: Partial<Goal>[]) {
  const goals = items.map((fields, index) => buildTestGoal({ id: `goal-${index}`, ...fields }));
  return (store: Store) => writeCollection(store, 'goals', goals);
}
