import { compareStrings } from './collections';
import { addDays, getDayNumber } from './dates';
import type { Profile, RecoveryPeriod } from './records';
import { assertNotInFuture } from './rule-error';

export type Lapse = NonNullable<Profile['lapses']>[number];

export interface LapseInput {
  id: string;
  choice: 'keep_date' | 'start_new_count';
  /** Defaults to the current date. */
  date?: string;
}

/** Never negative: a start date can be in the future after travel or a clock change. */
export function countPeriodDays({ startDate, endDate }: RecoveryPeriod): number {
  return Math.max(0, getDayNumber(endDate) - getDayNumber(startDate));
}

/** Returns 0 on the start date, and `undefined` without one. */
export function countRecoveryDays(profile: Profile, currentDate: string): number | undefined {
  const startDate = profile.recoveryStartDate;
  return startDate ? countPeriodDays({ startDate, endDate: currentDate }) : undefined;
}

/** Returns the ended periods, oldest first. */
export function getEndedPeriods(profile: Profile): RecoveryPeriod[] {
  return profile.recoveryPeriods ?? [];
}

/** Counts each day once, even if the start date was moved back into an ended period. */
export function countTotalRecoveryDays(profile: Profile, currentDate: string): number {
  const currentPeriod = {
    startDate: profile.recoveryStartDate ?? currentDate,
    endDate: currentDate,
  };
  const periods = [...getEndedPeriods(profile), currentPeriod].sort((first, second) =>
    compareStrings(first.startDate, second.startDate),
  );
  let totalDayCount = 0;
  let countedUntilDate = '';
  for (const { startDate, endDate } of periods) {
    totalDayCount += countPeriodDays({
      startDate: startDate > countedUntilDate ? startDate : countedUntilDate,
      endDate,
    });
    if (endDate > countedUntilDate) countedUntilDate = endDate;
  }
  return totalDayCount;
}

/** Returns the date on which the latest ended period that lasted `dayCount` days reached it. */
export function findReachedBeforeDate(profile: Profile, dayCount: number): string | undefined {
  const period = getEndedPeriods(profile)
    .filter((candidate) => countPeriodDays(candidate) >= dayCount)
    .at(-1);
  return period && addDays(period.startDate, dayCount);
}

function startNewCount(profile: Profile, date: string): Profile {
  const startDate = profile.recoveryStartDate;
  if (!startDate) return { ...profile, recoveryStartDate: date };
  // Moving the start date backwards would raise the count, and an empty period is not stored.
  if (date <= startDate) return profile;
  return {
    ...profile,
    recoveryStartDate: date,
    recoveryPeriods: [...getEndedPeriods(profile), { startDate, endDate: date }],
  };
}

/** Repeating an `id` adds no second lapse or period, even on a later date. */
export function applyLapse(profile: Profile, input: LapseInput, currentDate: string): Profile {
  if (input.date) assertNotInFuture(input.date, currentDate);
  const lapses = profile.lapses ?? [];
  const storedLapse = lapses.find(({ id }) => id === input.id);
  const lapse = storedLapse ?? { id: input.id, date: input.date ?? currentDate };
  const updated = storedLapse ? profile : { ...profile, lapses: [...lapses, lapse] };
  return input.choice === 'start_new_count' ? startNewCount(updated, lapse.date) : updated;
}

/** Joins the period that ended on `date` to the next, unless the user left a gap between them. */
function joinPeriodsAt(profile: Profile, date: string): Profile {
  const periods = getEndedPeriods(profile);
  const index = periods.findLastIndex(({ endDate }) => endDate === date);
  const period = periods[index];
  const nextPeriod = periods[index + 1];
  const nextStartDate = nextPeriod?.startDate ?? profile.recoveryStartDate;
  if (!period || !nextStartDate || nextStartDate > date) return profile;
  const startDate = period.startDate < nextStartDate ? period.startDate : nextStartDate;
  return nextPeriod
    ? { ...profile, recoveryPeriods: periods.toSpliced(index, 2, { ...nextPeriod, startDate }) }
    : { ...profile, recoveryStartDate: startDate, recoveryPeriods: periods.slice(0, index) };
}

/** Also undoes a new count that started with the lapse, unless another lapse has the same date. */
export function removeLapse(profile: Profile, id: string): Profile {
  const lapse = profile.lapses?.find((candidate) => candidate.id === id);
  if (!lapse) return profile;
  const lapses = profile.lapses?.filter((candidate) => candidate !== lapse);
  const updated = { ...profile, lapses };
  const hasOtherLapseOnDate = lapses?.some(({ date }) => date === lapse.date);
  return hasOtherLapseOnDate ? updated : joinPeriodsAt(updated, lapse.date);
}
