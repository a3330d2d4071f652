const MS_PER_MINUTE = 60_000;
const HOURS_PER_DAY = 24;

/** Matches the en-GB order: day, month, year, hour, minute. */
const LOCAL_TIME_PATTERN = /(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\D+(\d+)/;

// Hermes is slow to construct a formatter, and a running timer reads the clock four times a second.
const formattersByTimeZone = new Map<string | undefined, Intl.DateTimeFormat>();

function getFormatter(timeZone: string | undefined): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  // The system's zone can change, so its formatter is not cached.
  if (timeZone !== undefined) formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the offset from UTC that `timeZone` has at `epochMs`, positive east of Greenwich. */
function getUtcOffsetMs(epochMs: number, timeZone: string | undefined): number {
  // Not `formatToParts`: on iOS, Hermes mislabels the parts or omits the method, by version.
  const text = getFormatter(timeZone).format(epochMs);
  const match = LOCAL_TIME_PATTERN.exec(text);
  if (!match) throw new Error(`Intl.DateTimeFormat must return a date and time, got ${text}`);

  const [, day, month, year, hour, minute] = match;
  const localMinuteMs = Date.UTC(
    Number(year),
    Number(month) - 1,
    Number(day),
    // On Android, Hermes requests the 1 to 24 hour cycle for `h23`.
    Number(hour) % HOURS_PER_DAY,
    Number(minute),
  );
  return localMinuteMs - Math.floor(epochMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** Formats `epochMs` as `Clock.getTimestamp` requires. `timeZone` defaults to the system's. */
export function formatTimestamp(epochMs: number, timeZone?: string): string {
  const offsetMs = getUtcOffsetMs(epochMs, timeZone);
  const localTime = new Date(epochMs + offsetMs).toISOString().slice(0, -1);
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${localTime}${offsetMs < 0 ? '-' : '+'}${offset}`;
}

/** `localTime` is ISO 8601 without an offset, read as the wall-clock time in `timeZone`. */
export function parseLocalTime(localTime: string, timeZone?: string): number {
  const localMs = Date.parse(`${localTime}Z`);
  if (Number.isNaN(localMs)) {
    throw new RangeError(`localTime must be YYYY-MM-DDTHH:mm without an offset, got ${localTime}`);
  }
  // The second lookup corrects the offset near a daylight-saving transition.
  const estimatedEpochMs = localMs - getUtcOffsetMs(localMs, timeZone);
  return localMs - getUtcOffsetMs(estimatedEpochMs, timeZone);
}
