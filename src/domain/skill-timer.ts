const INHALE_MS = 4000;
const EXHALE_MS = 6000;

/** The part of a bundled skill that the timer reads. The steps share `durationSec` equally. */
interface SkillOutline {
  steps: readonly unknown[];
  durationSec: number;
}

export interface SkillTimer {
  /** The position within the skill. A change of step moves it. */
  positionMs: number;
  /** The time spent running. It paces the breathing, which a change of step must not disturb. */
  runningMs: number;
  /** The epoch time of the last update, or `undefined` while paused. */
  updatedAtMs: number | undefined;
}

export interface BreathPhase {
  direction: 'in' | 'out';
  remainingMs: number;
}

export function startTimer(nowMs: number): SkillTimer {
  return { positionMs: 0, runningMs: 0, updatedAtMs: nowMs };
}

/** Adds the time since the last update. A clock that was set back adds nothing. */
export function advanceTimer(timer: SkillTimer, nowMs: number): SkillTimer {
  if (timer.updatedAtMs === undefined) return timer;
  const elapsedMs = Math.max(0, nowMs - timer.updatedAtMs);
  return {
    positionMs: timer.positionMs + elapsedMs,
    runningMs: timer.runningMs + elapsedMs,
    updatedAtMs: nowMs,
  };
}

export function pauseTimer(timer: SkillTimer, nowMs: number): SkillTimer {
  return { ...advanceTimer(timer, nowMs), updatedAtMs: undefined };
}

export function resumeTimer(timer: SkillTimer, nowMs: number): SkillTimer {
  return { ...advanceTimer(timer, nowMs), updatedAtMs: nowMs };
}

function getStepDurationMs(skill: SkillOutline): number {
  return Math.ceil((skill.durationSec * 1000) / skill.steps.length);
}

/** A `stepIndex` equal to the step count moves to the end of the skill. */
export function seekToStep(timer: SkillTimer, skill: SkillOutline, stepIndex: number): SkillTimer {
  return { ...timer, positionMs: stepIndex * getStepDurationMs(skill) };
}

export function getStepIndex(timer: SkillTimer, skill: SkillOutline): number {
  return Math.min(Math.floor(timer.positionMs / getStepDurationMs(skill)), skill.steps.length - 1);
}

export function getRemainingMs(timer: SkillTimer, skill: SkillOutline): number {
  return Math.max(0, skill.durationSec * 1000 - timer.positionMs);
}

export function getBreathPhase(timer: SkillTimer): BreathPhase {
  const cycleMs = timer.runningMs % (INHALE_MS + EXHALE_MS);
  return cycleMs < INHALE_MS
    ? { direction: 'in', remainingMs: INHALE_MS - cycleMs }
    : { direction: 'out', remainingMs: INHALE_MS + EXHALE_MS - cycleMs };
}
