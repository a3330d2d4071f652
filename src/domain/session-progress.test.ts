import { canCompleteSession, getResumeStepIndex, getSessionProgress } from './session-progress';

const session = { id: 'week-1', week: 1, steps: [{ id: 'first' }, { id: 'second' }] };
const emptyProgress = getSessionProgress([], session.id);

test.each([
  ['an unopened session', {}, 0],
  ['a session in progress', { state: 'in_progress', lastStepId: 'second' }, 1],
  ['a step that the content no longer has', { state: 'in_progress', lastStepId: 'removed' }, 0],
  ['a completed session', { state: 'completed', lastStepId: 'second' }, 0],
] as const)('gives the resume index for %s', (_, fields, expected) => {
  expect(getResumeStepIndex(session, { ...emptyProgress, ...fields })).toBe(expected);
});

test.each([
  [['first'], false],
  [['first', 'removed'], false],
  [['second', 'first'], true],
])('decides whether viewed steps %j allow completion', (viewedStepIds, expected) => {
  expect(canCompleteSession(session, { ...emptyProgress, viewedStepIds })).toBe(expected);
});
