import { buildTestGoal, buildTestSteps } from '../../../test/seed-goals';
import { formatNextAction } from './goal-text';

const stepTexts = ['Buy shoes', 'Run 1k'];

test.each([
  ['an unticked step', { steps: buildTestSteps(stepTexts, 1) }, 'Next: Run 1k'],
  ['every step ticked', { steps: buildTestSteps(stepTexts, 2) }, 'Ready to mark achieved'],
  ['no steps', { steps: [] }, 'Mark achieved when you’re ready'],
  ['the status dropped', { steps: buildTestSteps(stepTexts), status: 'dropped' }, undefined],
])('formats the next action of a goal with %s', (_description, fields, expected) => {
  expect(formatNextAction(buildTestGoal(fields))).toBe(expected);
});
