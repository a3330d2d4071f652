const MS_PER_MINUTE = 60_000;

/** Returns the offset from UTC that `timeZone` has at `epochMs`, positive east of Greenwich. */
function getUtcOffsetMs(epochMs: number, timeZone: string | undefined): number {
  const parts = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  }).formatToParts(epochMs);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);

  const localMinuteMs = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    getPart('hour'),
    getPart('minute'),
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
