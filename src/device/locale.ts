import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../services/services';

/** Asks the OS on each call, because Hermes keeps its cached offset after a time-zone change. */
export function getTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}

export const locale: DeviceLocale = {
  getRegionCode: () => getLocales()[0].regionCode ?? undefined,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
