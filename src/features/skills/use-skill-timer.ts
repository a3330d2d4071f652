import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Skill } from '../../content/skills';
import {
  advanceTimer,
  getBreathPhase,
  getRemainingMs,
  getStepIndex,
  pauseTimer,
  resumeTimer,
  seekToStep,
  startTimer,
  type BreathPhase,
  type SkillTimer,
} from '../../domain/skill-timer';
import { useServices } from '../../services/services-context';
import { useAppStatus } from '../shared/use-app-status';
import { useInterval } from '../shared/use-interval';

export const TICK_INTERVAL_MS = 250;

export interface SkillTimerControls {
  stepIndex: number;
  remainingMs: number;
  breathPhase: BreathPhase;
  isRunning: boolean;
  pause: () => void;
  resume: () => void;
  goToStep: (stepIndex: number) => void;
}

/** Starts on mount. Pauses when the screen is covered, so that no step passes unseen. */
export function useSkillTimer(skill: Skill): SkillTimerControls {
  const navigation = useNavigation();
  const { clock, display } = useServices();
  const readNowMs = (): number => Date.parse(clock.getTimestamp());
  const [timer, setTimer] = useState(() => startTimer(readNowMs()));
  const isRunning = timer.updatedAtMs !== undefined;

  function updateTimer(update: (current: SkillTimer, nowMs: number) => SkillTimer): void {
    const nowMs = readNowMs();
    setTimer((current) => update(current, nowMs));
  }

  const pause = (): void => updateTimer(pauseTimer);
  const handleBlur = useEffectEvent(pause);

  useInterval(() => updateTimer(advanceTimer), TICK_INTERVAL_MS, isRunning);
  useEffect(() => (isRunning ? display.keepAwake() : undefined), [display, isRunning]);
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);
  useAppStatus((status) => {
    if (status === 'background') pause();
  });

  return {
    stepIndex: getStepIndex(timer, skill),
    remainingMs: getRemainingMs(timer, skill),
    breathPhase: getBreathPhase(timer),
    isRunning,
    pause,
    resume: () => updateTimer(resumeTimer),
    goToStep: (stepIndex) =>
      updateTimer((current, nowMs) => seekToStep(advanceTimer(current, nowMs), skill, stepIndex)),
  };
}
