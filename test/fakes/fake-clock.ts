import { formatTimestamp, parseLocalTime } from '../../src/services/local-time';
import type { Clock } from '../../src/services/services';

const MS_PER_DAY = 86_400_000;

interface Duration {
  /** Calendar days: the local time of day is kept across a daylight-saving transition. */
  days?: number;
  hours?: number;
  minutes?: number;
  seconds?: number;
}

export interface FakeClock extends Clock {
  /** `localTime` is `YYYY-MM-DDTHH:mm` or `YYYY-MM-DDTHH:mm:ss` in the current time zone. */
  setTime(localTime: string): void;
  advance(duration: Duration): void;
  /** Keeps the instant, as travel does. */
  setTimeZone(timeZone: string): void;
}

export function createFakeClock(initialLocalTime: string, initialTimeZone: string): FakeClock {
  let timeZone = initialTimeZone;
  let timestamp = formatTimestamp(parseLocalTime(initialLocalTime, timeZone), timeZone);

  function setTime(localTime: string): void {
    timestamp = formatTimestamp(parseLocalTime(localTime, timeZone), timeZone);
  }

  function addCalendarDays(days: number): void {
    const date = new Date(Date.parse(timestamp.slice(0, 10)) + days * MS_PER_DAY);
    setTime(date.toISOString().slice(0, 10) + timestamp.slice(10, 23));
  }

  return {
    getTimestamp: () => timestamp,
    setTime,
    advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
      if (days !== 0) addCalendarDays(days);
      const elapsedMs = ((hours * 60 + minutes) * 60 + seconds) * 1000;
      timestamp = formatTimestamp(Date.parse(timestamp) + elapsedMs, timeZone);
    },
    setTimeZone(value) {
      timeZone = value;
      timestamp = formatTimestamp(Date.parse(timestamp), timeZone);
    },
  };
}
