import { createOnboardedStore } from '../../../test/rules/create-onboarded-store';
import { getRuleErrorCode } from '../../../test/rules/get-rule-error-code';
import { getGoalProgress } from '../../domain/goals';
import { deleteGoal, saveGoal, setGoalStatus, setGoalStepDone } from './goals';

function buildInput(stepCount: number) {
  const steps = Array.from({ length: stepCount }, (_, index) => ({
    id: String(index),
    text: 'Step',
  }));
  return { id: 'goal', title: 'Run 5k', steps };
}

function createStoreWithGoal(stepCount: number) {
  const store = createOnboardedStore();
  saveGoal(store, buildInput(stepCount));
  return store;
}

test('trims a new goal and drops its blank steps', () => {
  const store = createOnboardedStore();
  const steps = [
    { id: 'a', text: ' Buy shoes ' },
    { id: 'b', text: ' ' },
  ];
  saveGoal(store, { id: 'goal', title: ' Run 5k ', targetDate: '2027-06-01', steps });
  expect(store.state.goals).toEqual([
    {
      id: 'goal',
      title: 'Run 5k',
      targetDate: '2027-06-01',
      steps: [{ id: 'a', text: 'Buy shoes', done: false }],
      status: 'active',
      createdAt: store.services.clock.getTimestamp(),
    },
  ]);
});

test.each([
  ['10 steps', buildInput(10), undefined],
  ['11 steps', buildInput(11), 'goal_step_limit'],
  ['a blank title', { ...buildInput(0), title: ' ' }, 'blank_text'],
])('validates a goal with %s', (_, input, expected) => {
  expect(getRuleErrorCode(() => saveGoal(createOnboardedStore(), input))).toBe(expected);
});

test('keeps ticks, status and createdAt through an edit', () => {
  const store = createStoreWithGoal(2);
  setGoalStepDone(store, 'goal', '1', true);
  setGoalStatus(store, 'goal', 'dropped');
  const [goal] = store.state.goals;
  store.services.clock.advance({ days: 1 });
  saveGoal(store, { ...buildInput(2), title: 'Run 10k' });
  expect(store.state.goals).toEqual([{ ...goal, title: 'Run 10k' }]);
});

test('measures progress as done steps over all steps', () => {
  const store = createStoreWithGoal(4);
  setGoalStepDone(store, 'goal', '0', true);
  setGoalStepDone(store, 'goal', '1', true);
  setGoalStepDone(store, 'goal', '0', false);
  expect(getGoalProgress(store.state.goals[0])).toEqual({
    doneCount: 1,
    stepCount: 4,
    fraction: 0.25,
  });
});

test('has no progress without steps', () => {
  expect(getGoalProgress(createStoreWithGoal(0).state.goals[0])).toBeUndefined();
});

test.each([
  ['active', 'achieved'],
  ['active', 'dropped'],
  ['dropped', 'active'],
] as const)('changes the status from %s to %s', (initialStatus, status) => {
  const store = createStoreWithGoal(0);
  setGoalStatus(store, 'goal', initialStatus);
  setGoalStatus(store, 'goal', status);
  expect(store.state.goals[0].status).toBe(status);
});

test('deletes a goal', () => {
  const store = createStoreWithGoal(0);
  deleteGoal(store, 'goal');
  expect(store.state.goals).toEqual([]);
});
