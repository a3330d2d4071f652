import { useState } from 'react';

import { getTimeOfDay, type TimeOfDay } from '../../domain/dates';
import { useServices } from '../../services/services-context';
import type { ColorScheme } from '../../ui/tokens';
import { useAppStatus } from '../shared/use-app-status';
import { CLOCK_POLL_INTERVAL_MS, useInterval } from '../shared/use-interval';

export type TodayIllustration = `today_${TimeOfDay}`;

const GREETINGS: Record<TimeOfDay, string> = {
  morning: 'Good morning',
  afternoon: 'Good afternoon',
  evening: 'Good evening',
  night: 'Hello',
};

export function formatGreeting(timeOfDay: TimeOfDay, nickname: string | undefined): string {
  return nickname ? `${GREETINGS[timeOfDay]}, ${nickname}` : GREETINGS[timeOfDay];
}

/** The dark scheme uses only the two dark pictures. */
export function getTodayIllustration(timeOfDay: TimeOfDay, scheme: ColorScheme): TodayIllustration {
  return scheme === 'dark' && timeOfDay !== 'night' ? 'today_evening' : `today_${timeOfDay}`;
}

export function useTimeOfDay(): TimeOfDay {
  const { clock } = useServices();
  const [timeOfDay, setTimeOfDay] = useState(() => getTimeOfDay(clock.getTimestamp()));
  const updateTimeOfDay = (): void => setTimeOfDay(getTimeOfDay(clock.getTimestamp()));
  useInterval(updateTimeOfDay, CLOCK_POLL_INTERVAL_MS);
  useAppStatus(updateTimeOfDay);
  return timeOfDay;
}
