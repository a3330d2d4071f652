import { compareStrings } from '../domain/collections';
import { getMonthKey } from '../domain/dates';
import type { ByMonth, MoodEntry, PracticeLog } from '../domain/records';
import { COLLECTION_SCHEMAS, type CollectionName } from './collections';

// Moods and practice logs have one storage key a month, so a save costs the same in any year.

export type MonthlyCollectionName = 'moodEntries' | 'practiceLogs';
export type MonthlyRecord = MoodEntry | PracticeLog;

export function isMonthlyCollection(name: CollectionName): name is MonthlyCollectionName {
  return name === 'moodEntries' || name === 'practiceLogs';
}

function getSortKey(record: MonthlyRecord): string {
  return 'date' in record ? record.date : record.at;
}

function getRecordMonth(record: MonthlyRecord): string {
  return getMonthKey(getSortKey(record));
}

export function sortRecords<T extends MonthlyRecord>(records: T[]): T[] {
  return [...records].sort((first, second) =>
    compareStrings(getSortKey(first), getSortKey(second)),
  );
}

/** Throws unless `value` is an array of valid records that all belong to `month`. */
export function parseMonth(
  name: MonthlyCollectionName,
  month: string,
  value: unknown,
): MonthlyRecord[] {
  const records: MonthlyRecord[] = COLLECTION_SCHEMAS[name].parse(value);
  for (const record of records) {
    if (getRecordMonth(record) !== month) {
      throw new RangeError(`${name} record must be in month ${month}, got ${getSortKey(record)}`);
    }
  }
  return records;
}

/** Returns a copy of `months` with its keys in ascending order and no empty month. */
export function normalizeMonths<T>(months: ByMonth<T>): ByMonth<T> {
  const entries = Object.entries(months).filter(([, records]) => records.length > 0);
  return Object.fromEntries(entries.sort(([first], [second]) => compareStrings(first, second)));
}

export function groupByMonth<T extends MonthlyRecord>(records: T[]): ByMonth<T> {
  const months: ByMonth<T> = {};
  for (const record of sortRecords(records)) {
    (months[getRecordMonth(record)] ??= []).push(record);
  }
  return months;
}
