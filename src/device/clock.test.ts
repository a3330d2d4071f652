import { getCalendars } from 'expo-localization';

import { clock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

afterEach(() => jest.useRealTimers());

function setTimeZone(timeZone) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
}

test.each([
  ['Europe/London', '2027-01-14T00:00:00.000Z', '2027-01-14T00:00:00.000+00:00'],
  ['Europe/London', '2027-03-28T00:59:59.999Z', '2027-03-28T00:59:59.999+00:00'],
  ['Europe/London', '2027-03-28T01:00:00.000Z', '2027-03-28T02:00:00.000+01:00'],
  ['America/St_Johns', '2027-01-01T02:00:00.000Z', '2026-12-31T22:30:00.000-03:30'],
  ['Pacific/Chatham', '2027-01-14T12:00:05.250Z', '2027-01-15T01:45:05.250+13:45'],
])('formats the local time and offset in %s at %s', (timeZone, instant, expected) => {
  jest.useFakeTimers({ now: Date.parse(instant) });
  setTimeZone(timeZone);
  expect(clock.getTimestamp()).toBe(expected);
});

test('follows a time-zone change while the process runs', () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-14T20:00Z') });
  setTimeZone('Europe/London');
  clock.getTimestamp();
  setTimeZone('Asia/Tokyo');
  expect(clock.getTimestamp()).toBe('2027-01-15T05:00:00.000+09:00');
});

test('returns the current instant when the OS reports no time zone', () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-14T20:00Z') });
  setTimeZone(null);
  expect(Date.parse(clock.getTimestamp())).toBe(Date.now());
});

// Each test uses its own time zone, because formatters are cached.
describe('on Hermes', () => {
  const { DateTimeFormat } = Intl;

  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2027-01-13T23:30Z') });
    // Android prints midnight as hour 24, and iOS has no reliable `formatToParts`.
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => ({
      format: new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }).format,
    }));
  });

  afterEach(() => jest.restoreAllMocks());

  test('keeps the date in the hour after midnight', () => {
    setTimeZone('Europe/Paris');
    expect(clock.getTimestamp()).toBe('2027-01-14T00:30:00.000+01:00');
  });

  test('constructs one formatter for repeated reads', () => {
    setTimeZone('Europe/Dublin');
    clock.getTimestamp();
    clock.getTimestamp();
    expect(Intl.DateTimeFormat).toHaveBeenCalledTimes(1);
  });
});
