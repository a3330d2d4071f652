import {
  advanceTimer,
  getBreathPhase,
  getRemainingMs,
  getStepIndex,
  pauseTimer,
  resumeTimer,
  seekToStep,
  startTimer,
} from './skill-timer';

const skill = { steps: ['a', 'b', 'c'], durationSec: 60 };
const runTimerFor = (elapsedMs) => advanceTimer(startTimer(0), elapsedMs);

test.each([
  [0, 0],
  [19_999, 0],
  [20_000, 1],
  [59_999, 2],
  [600_000, 2],
])('after %i ms the step index is %i', (elapsedMs, expectedIndex) => {
  expect(getStepIndex(runTimerFor(elapsedMs), skill)).toBe(expectedIndex);
});

test.each([
  [0, 'in', 4000],
  [3999, 'in', 1],
  [4000, 'out', 6000],
  [9999, 'out', 1],
  [10_000, 'in', 4000],
])('after %i ms the breath goes %s for %i ms more', (elapsedMs, direction, remainingMs) => {
  expect(getBreathPhase(runTimerFor(elapsedMs))).toEqual({ direction, remainingMs });
});

test('excludes the time spent paused', () => {
  const resumed = resumeTimer(pauseTimer(startTimer(0), 5000), 50_000);
  expect(getRemainingMs(advanceTimer(resumed, 51_000), skill)).toBe(54_000);
});

test('continues from the same position after the clock is set back', () => {
  const timer = advanceTimer(runTimerFor(10_000), -3_600_000);
  expect(getRemainingMs(advanceTimer(timer, -3_599_000), skill)).toBe(49_000);
});

test('never reports a negative remaining time', () => {
  expect(getRemainingMs(runTimerFor(90_000), skill)).toBe(0);
});

test('keeps the breath phase when the step changes', () => {
  const timer = runTimerFor(5000);
  expect(getBreathPhase(seekToStep(timer, skill, 1))).toEqual(getBreathPhase(timer));
});

test('seeks to every step when the duration does not divide evenly', () => {
  const unevenSkill = { steps: [...'abcdefg'], durationSec: 100 };
  const stepIndexes = unevenSkill.steps.map((_, stepIndex) =>
    getStepIndex(seekToStep(startTimer(0), unevenSkill, stepIndex), unevenSkill),
  );
  expect(stepIndexes).toEqual([0, 1, 2, 3, 4, 5, 6]);
});
