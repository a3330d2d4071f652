import { formatTimestamp, getUtcOffsetMs } from '../../src/services/format-timestamp';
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

function convertLocalToEpochMs(localMs: number, timeZone: string): number {
  const estimatedEpochMs = localMs - getUtcOffsetMs(localMs, timeZone);
  return localMs - getUtcOffsetMs(estimatedEpochMs, timeZone);
}

export function createFakeClock(initialLocalTime: string, initialTimeZone: string): FakeClock {
  let timeZone = initialTimeZone;
  let epochMs: number;
  let timestamp: string;

  function setEpochMs(value: number): void {
    epochMs = value;
    timestamp = formatTimestamp(epochMs, timeZone);
  }

  function setTime(localTime: string): void {
    const localMs = Date.parse(`${localTime}Z`);
    if (Number.isNaN(localMs)) {
      throw new RangeError(`localTime must be YYYY-MM-DDTHH:mm without offset, got ${localTime}`);
    }
    setEpochMs(convertLocalToEpochMs(localMs, timeZone));
  }

  setTime(initialLocalTime);

  return {
    getTimestamp: () => timestamp,
    setTime,
    advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
      if (days !== 0) {
        const localMs = epochMs + getUtcOffsetMs(epochMs, timeZone);
        epochMs = convertLocalToEpochMs(localMs + days * MS_PER_DAY, timeZone);
      }
      setEpochMs(epochMs + ((hours * 60 + minutes) * 60 + seconds) * 1000);
    },
    setTimeZone(value) {
      timeZone = value;
      setEpochMs(epochMs);
    },
  };
}
