import { compareStrings } from './collections';
import { getMonthGrid } from './dates';
import { calculateAverageRating, findMoodEntry, type MoodPoint } from './moods';
import { getPracticeDate } from './practice';
import type { ByMonth, MoodEntry, PracticeLog } from './records';

export const MIN_COMPARISON_DAY_COUNT = 5;

export interface TagCount {
  tag: string;
  count: number;
}

export interface MoodAverage {
  average: number;
  dayCount: number;
}

export interface PracticeComparison {
  withPractice: MoodAverage;
  withoutPractice: MoodAverage;
}

/** Returns one row for each week, Monday first. A cell outside `month` is `undefined`. */
export function getMoodCalendar(
  entries: ByMonth<MoodEntry>,
  month: string,
): (MoodPoint | undefined)[][] {
  return getMonthGrid(month).map((row) =>
    row.map((date) => (date ? { date, rating: findMoodEntry(entries, date)?.rating } : undefined)),
  );
}

/** Returns the most frequent tag first; ties are alphabetical. */
export function countTags(entries: readonly MoodEntry[]): TagCount[] {
  const countsByTag = new Map<string, number>();
  for (const { tags } of entries) {
    for (const tag of tags) countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
  }
  return Array.from(countsByTag, ([tag, count]) => ({ tag, count })).sort(
    (first, second) => second.count - first.count || compareStrings(first.tag, second.tag),
  );
}

function getComparableAverage(entries: readonly MoodEntry[]): MoodAverage | undefined {
  const average = calculateAverageRating(entries);
  if (average === undefined || entries.length < MIN_COMPARISON_DAY_COUNT) return undefined;
  return { average, dayCount: entries.length };
}

/** Returns `undefined` until there are enough rated days both with and without practice. */
export function compareMoodByPractice(
  entries: readonly MoodEntry[],
  logs: readonly PracticeLog[],
): PracticeComparison | undefined {
  const practiceDates = new Set(logs.map(getPracticeDate));
  const withPractice = getComparableAverage(entries.filter(({ date }) => practiceDates.has(date)));
  const withoutPractice = getComparableAverage(
    entries.filter(({ date }) => !practiceDates.has(date)),
  );
  return withPractice && withoutPractice && { withPractice, withoutPractice };
}
