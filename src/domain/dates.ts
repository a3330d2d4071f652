import { UTCDate } from '@date-fns/utc';
import { addDays as addDaysToInstant } from 'date-fns/addDays';
import { addMonths as addMonthsToInstant } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

// A date is `YYYY-MM-DD`, a month `YYYY-MM` and a time `HH:mm`, all local; each compares as a
// string. A timestamp is ISO 8601 with the local offset. Arithmetic runs in UTC, so the device's
// time zone and its clock changes cannot affect a result.

export const DAYS_PER_WEEK = 7;

export type TimeOfDay = 'morning' | 'afternoon' | 'evening' | 'night';

/** Both ends are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

function serializeDate(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

function formatDate(date: string, pattern: string): string {
  return format(new UTCDate(date), pattern);
}

function isSameYear(date: string, otherDate: string): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

export function getDateOfTimestamp(timestamp: string): string {
  return timestamp.slice(0, 10);
}

export function getTimeOfTimestamp(timestamp: string): string {
  return timestamp.slice(11, 16);
}

export function getTimeOfDay(timestamp: string): TimeOfDay {
  const time = getTimeOfTimestamp(timestamp);
  if (time < '05:00' || time >= '21:00') return 'night';
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'afternoon' : 'evening';
}

export function getMonthKey(dateOrTimestamp: string): string {
  return dateOrTimestamp.slice(0, 7);
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8, 10));
}

export function addDays(date: string, dayCount: number): string {
  return serializeDate(addDaysToInstant(new UTCDate(date), dayCount));
}

export function addMonths(month: string, monthCount: number): string {
  return getMonthKey(serializeDate(addMonthsToInstant(new UTCDate(`${month}-01`), monthCount)));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(new UTCDate(endDate), new UTCDate(startDate));
}

/** Returns the days since 1970-01-01. Unlike date-fns, it is cheap enough for a loop over history. */
export function getDayNumber(date: string): number {
  const millisecondsPerDay = 86_400_000;
  return Date.parse(date) / millisecondsPerDay;
}

export function isDateInRange(date: string, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function getConsecutiveDates(startDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(startDate, dayIndex));
}

/** Returns the Monday on or before `date`, regardless of the device locale. */
export function getWeekStart(date: string): string {
  return serializeDate(startOfISOWeek(new UTCDate(date)));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekDates(date: string): string[] {
  return getConsecutiveDates(getWeekStart(date), DAYS_PER_WEEK);
}

/** Returns one row for each week, Monday first. A cell outside `month` is `undefined`. */
export function getMonthGrid(month: string): (string | undefined)[][] {
  const firstDate = `${month}-01`;
  const leadingCellCount = countDaysBetween(getWeekStart(firstDate), firstDate);
  const cellCount = leadingCellCount + getDaysInMonth(new UTCDate(firstDate));
  return Array.from({ length: Math.ceil(cellCount / DAYS_PER_WEEK) }, (_, rowIndex) =>
    getWeekDates(addDays(firstDate, rowIndex * DAYS_PER_WEEK)).map((date) =>
      getMonthKey(date) === month ? date : undefined,
    ),
  );
}

/** "Thursday 14 January", with the year when it differs from that of `currentDate`. */
export function formatLongDate(date: string, currentDate: string = date): string {
  return formatDate(date, isSameYear(date, currentDate) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

/** "28 Nov 2026" */
export function formatDateWithYear(date: string): string {
  return formatDate(date, 'd MMM yyyy');
}

/** "16 Dec" */
export function formatShortDate(date: string): string {
  return formatDate(date, 'd MMM');
}

/** "Thursday" */
export function formatWeekday(date: string): string {
  return formatDate(date, 'EEEE');
}

/** "Tuesday 12", for a row under a month heading. */
export function formatWeekdayAndDay(date: string): string {
  return formatDate(date, 'EEEE d');
}

/** "Today", "Yesterday" or "Tomorrow"; any other date goes through `formatOtherDate`. */
export function formatRelativeDate(
  date: string,
  currentDate: string,
  formatOtherDate: (date: string, currentDate: string) => string = formatLongDate,
): string {
  const dayOffset = countDaysBetween(currentDate, date);
  if (dayOffset === 0) return 'Today';
  if (dayOffset === -1) return 'Yesterday';
  if (dayOffset === 1) return 'Tomorrow';
  return formatOtherDate(date, currentDate);
}

/** "January", with the year when it differs from that of `currentDate`. */
export function formatMonth(month: string, currentDate: string): string {
  return formatDate(`${month}-01`, isSameYear(month, currentDate) ? 'MMMM' : 'MMMM yyyy');
}

/** "11 to 17 January" or "25 to 31 May 2026": the year shows when it is not the current one. */
export function formatWeekRange(weekStart: string, currentDate: string): string {
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
  const startPattern = getMonthKey(weekStart) === getMonthKey(weekEnd) ? 'd' : 'd MMMM';
  const endPattern = isSameYear(weekEnd, currentDate) ? 'd MMMM' : 'd MMMM yyyy';
  return `${formatDate(weekStart, startPattern)} to ${formatDate(weekEnd, endPattern)}`;
}

/** "20:30" or "8:30pm" */
export function formatTime(time: string, uses24HourClock: boolean): string {
  return uses24HourClock ? time : format(new UTCDate(`1970-01-01T${time}Z`), 'h:mmaaa');
}

/** "2:06" */
export function formatDuration(durationSec: number): string {
  return lightFormat(new UTCDate(durationSec * 1000), 'm:ss');
}
