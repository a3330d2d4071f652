import { flattenMonths, getMonthRecords, getRecordsInRange } from './by-month';
import {
  addDays,
  type DateRange,
  getConsecutiveDates,
  getDateOfTimestamp,
  getDayNumber,
  getMonthKey,
} from './dates';
import type { ByMonth, MoodEntry, Rating } from './records';
import { assertNotInFuture } from './rule-error';
import { trimOptionalText } from './text';

export const MAX_MOOD_NOTE_LENGTH = 1000;
const CHART_DAY_COUNT = 30;

export type MoodInput = Omit<MoodEntry, 'updatedAt'>;

/** `rating` is `undefined` for a day without an entry. */
export interface MoodPoint {
  date: string;
  rating: Rating | undefined;
}

export interface MoodSeries {
  points: MoodPoint[];
  entryCount: number;
  average: number | undefined;
}

export function buildMoodEntry(input: MoodInput, timestamp: string): MoodEntry {
  assertNotInFuture(input.date, getDateOfTimestamp(timestamp));
  return {
    date: input.date,
    rating: input.rating,
    tags: [...new Set(input.tags)],
    note: trimOptionalText(input.note),
    updatedAt: timestamp,
  };
}

export function findMoodEntry(entries: ByMonth<MoodEntry>, date: string): MoodEntry | undefined {
  return getMonthRecords(entries, getMonthKey(date)).find((entry) => entry.date === date);
}

export function getMoodEntriesInRange(entries: ByMonth<MoodEntry>, range: DateRange): MoodEntry[] {
  return getRecordsInRange(entries, range, (entry) => entry.date);
}

/** Returns the mean to one decimal, rounded half up, or `undefined` without entries. */
export function calculateAverageRating(entries: readonly MoodEntry[]): number | undefined {
  if (entries.length === 0) return undefined;
  const ratingSum = entries.reduce((sum, entry) => sum + entry.rating, 0);
  // Multiplying before dividing keeps a half exact in floating point.
  return Math.round((ratingSum * 10) / entries.length) / 10;
}

/** Covers `currentDate` and the 29 days before it, oldest first. */
export function getMoodSeries(entries: ByMonth<MoodEntry>, currentDate: string): MoodSeries {
  const startDate = addDays(currentDate, 1 - CHART_DAY_COUNT);
  const chartEntries = getMoodEntriesInRange(entries, { startDate, endDate: currentDate });
  return {
    points: getConsecutiveDates(startDate, CHART_DAY_COUNT).map((date) => ({
      date,
      rating: findMoodEntry(entries, date)?.rating,
    })),
    entryCount: chartEntries.length,
    average: calculateAverageRating(chartEntries),
  };
}

/** Counts the days in a row up to today, or up to yesterday while today has no entry. */
export function countCurrentStreak(entries: ByMonth<MoodEntry>, currentDate: string): number {
  const lastDate = findMoodEntry(entries, currentDate) ? currentDate : addDays(currentDate, -1);
  const lastDayNumber = getDayNumber(lastDate);
  let streakLength = 0;
  for (const { date } of flattenMonths(entries).reverse()) {
    if (date > lastDate) continue;
    if (getDayNumber(date) !== lastDayNumber - streakLength) break;
    streakLength += 1;
  }
  return streakLength;
}

/** `entries` must be in date order. */
export function countLongestStreak(entries: readonly MoodEntry[]): number {
  let longestLength = 0;
  let streakLength = 0;
  let previousDayNumber = -Infinity;
  for (const { date } of entries) {
    const dayNumber = getDayNumber(date);
    streakLength = dayNumber === previousDayNumber + 1 ? streakLength + 1 : 1;
    longestLength = Math.max(longestLength, streakLength);
    previousDayNumber = dayNumber;
  }
  return longestLength;
}
