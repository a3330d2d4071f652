import { type DateRange, getMonthKey, isDateInRange } from './dates';
import type { ByMonth } from './records';

/** Returns the months that have records, oldest first. */
export function getMonths<T>(recordsByMonth: ByMonth<T>): string[] {
  return Object.keys(recordsByMonth).sort();
}

export function getMonthRecords<T>(recordsByMonth: ByMonth<T>, month: string): T[] {
  return recordsByMonth[month] ?? [];
}

/** Returns every record, oldest first. */
export function flattenMonths<T>(recordsByMonth: ByMonth<T>): T[] {
  return getMonths(recordsByMonth).flatMap((month) => getMonthRecords(recordsByMonth, month));
}

/** Returns the records in `range`, oldest first, and reads only the months that it covers. */
export function getRecordsInRange<T>(
  recordsByMonth: ByMonth<T>,
  range: DateRange,
  getDate: (record: T) => string,
): T[] {
  const startMonth = getMonthKey(range.startDate);
  const endMonth = getMonthKey(range.endDate);
  return Object.keys(recordsByMonth)
    .filter((month) => month >= startMonth && month <= endMonth)
    .sort()
    .flatMap((month) => getMonthRecords(recordsByMonth, month))
    .filter((record) => isDateInRange(getDate(record), range));
}
