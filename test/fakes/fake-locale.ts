import type { DeviceLocale } from '../../src/services/services';

export interface FakeLocale extends DeviceLocale {
  regionCode: string | undefined;
  is24HourClock: boolean;
}

export function createFakeLocale(regionCode: string | undefined): FakeLocale {
  const locale: FakeLocale = {
    regionCode,
    is24HourClock: true,
    getRegionCode: () => locale.regionCode,
    uses24HourClock: () => locale.is24HourClock,
  };
  return locale;
}
