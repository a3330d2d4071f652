import { getMonthRecords, getMonths, getRecordsInRange } from './by-month';
import { addMonths, type DateRange, getDateOfTimestamp } from './dates';
import type { ByMonth, PracticeLog } from './records';

export type PracticeInput = Omit<PracticeLog, 'at'>;

export function getPracticeDate(log: PracticeLog): string {
  return getDateOfTimestamp(log.at);
}

export function getPracticeLogsInRange(
  logs: ByMonth<PracticeLog>,
  range: DateRange,
): PracticeLog[] {
  return getRecordsInRange(logs, range, getPracticeDate);
}

/** Also searches the adjacent months, because a repeat can cross midnight or a time zone. */
export function hasPracticeLog(logs: ByMonth<PracticeLog>, id: string, month: string): boolean {
  return [addMonths(month, -1), month, addMonths(month, 1)].some((candidateMonth) =>
    getMonthRecords(logs, candidateMonth).some((log) => log.id === id),
  );
}

/** Searches from the newest month, so the usual case reads one month. */
export function findLatestPracticeLog(
  logs: ByMonth<PracticeLog>,
  isMatch: (log: PracticeLog) => boolean = () => true,
): PracticeLog | undefined {
  for (const month of getMonths(logs).reverse()) {
    const log = getMonthRecords(logs, month).findLast(isMatch);
    if (log) return log;
  }
  return undefined;
}
