import { getCalendars, getLocales } from 'expo-localization';

import { locale } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test.each([
  ['NZ', 'NZ'],
  [null, undefined],
])('maps the region code %s to %s', (regionCode, expected) => {
  jest.mocked(getLocales).mockReturnValue([{ regionCode }, { regionCode: 'US' }]);
  expect(locale.getRegionCode()).toBe(expected);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('maps the 24-hour setting %s to %s', (uses24hourClock, expected) => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }]);
  expect(locale.uses24HourClock()).toBe(expected);
});
