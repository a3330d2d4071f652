import { countDaysBetween, formatLongDate } from '../../domain/dates';
import { getPracticeDate } from '../../domain/practice';
import type { PracticeLog } from '../../domain/records';

export function formatLastPractised(log: PracticeLog, currentDate: string): string {
  const date = getPracticeDate(log);
  const dayCount = countDaysBetween(date, currentDate);
  if (dayCount === 0) return 'Practised today';
  if (dayCount === 1) return 'Practised yesterday';
  return `Last practised ${formatLongDate(date, currentDate)}`;
}
