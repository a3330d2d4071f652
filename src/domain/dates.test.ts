import {
  addDays,
  addMonths,
  countDaysBetween,
  formatDateWithYear,
  formatDuration,
  formatLongDate,
  formatMonth,
  formatRelativeDate,
  formatShortDate,
  formatTime,
  formatWeekday,
  formatWeekdayAndDay,
  formatWeekRange,
  getDateOfTimestamp,
  getDayNumber,
  getDayOfMonth,
  getMonthGrid,
  getTimeOfDay,
  getWeekDates,
  getWeekStart,
} from './dates';

describe('arithmetic', () => {
  const intervals = [
    ['2027-01-14', 0, '2027-01-14'],
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-02-28', 2, '2028-03-01'],
    ['2027-03-27', 2, '2027-03-29'],
    ['2027-10-25', 7, '2027-11-01'],
    ['2027-03-01', -1, '2027-02-28'],
  ] as const;

  test.each(intervals)('adds to %s %i days, giving %s', (start, dayCount, end) => {
    expect(addDays(start, dayCount)).toBe(end);
  });

  test.each(intervals)('counts from %s %i days to %s', (start, dayCount, end) => {
    expect(countDaysBetween(start, end)).toBe(dayCount);
  });

  test.each(intervals)('numbers %s %i days before %s', (start, dayCount, end) => {
    expect(getDayNumber(end) - getDayNumber(start)).toBe(dayCount);
  });

  test.each([
    ['2027-01', -1, '2026-12'],
    ['2027-01', 1, '2027-02'],
    ['2027-12', 1, '2028-01'],
  ])('adds to %s %i months, giving %s', (month, monthCount, expected) => {
    expect(addMonths(month, monthCount)).toBe(expected);
  });

  test('reads the day of the month', () => {
    expect(getDayOfMonth('2027-01-09')).toBe(9);
  });
});

describe('timestamps', () => {
  test('returns the local date, not the UTC date', () => {
    expect(getDateOfTimestamp('2027-01-06T20:25:00-05:00')).toBe('2027-01-06');
  });

  test.each([
    ['00:00', 'night'],
    ['04:59', 'night'],
    ['05:00', 'morning'],
    ['11:59', 'morning'],
    ['12:00', 'afternoon'],
    ['16:59', 'afternoon'],
    ['17:00', 'evening'],
    ['20:59', 'evening'],
    ['21:00', 'night'],
  ])('classifies local time %s as %s', (time, expected) => {
    expect(getTimeOfDay(`2027-01-14T${time}:00+08:00`)).toBe(expected);
  });
});

describe('weeks and months', () => {
  test.each([
    ['2027-01-11', '2027-01-11'],
    ['2027-01-17', '2027-01-11'],
    ['2027-01-03', '2026-12-28'],
  ])('starts the week of %s on Monday %s', (date, expected) => {
    expect(getWeekStart(date)).toBe(expected);
  });

  test('lists a week from Monday to Sunday', () => {
    expect(getWeekDates('2027-01-14')).toEqual(
      [11, 12, 13, 14, 15, 16, 17].map((day) => `2027-01-${day}`),
    );
  });

  test.each([
    ['2027-02', 4, 0, 28],
    ['2027-01', 5, 4, 31],
    ['2028-02', 5, 1, 29],
    ['2027-05', 6, 5, 31],
  ])('lays out %s in %i rows from column %i', (month, rowCount, columnIndex, dayCount) => {
    const cells = getMonthGrid(month).flat();
    expect(cells).toHaveLength(rowCount * 7);
    expect(cells.indexOf(`${month}-01`)).toBe(columnIndex);
    expect(cells.filter(Boolean)).toHaveLength(dayCount);
  });
});

describe('formats', () => {
  const currentDate = '2027-01-14';

  test.each([
    ['Thursday 14 January', () => formatLongDate('2027-01-14')],
    ['Saturday 28 November 2026', () => formatLongDate('2026-11-28', currentDate)],
    ['28 Nov 2026', () => formatDateWithYear('2026-11-28')],
    ['16 Dec', () => formatShortDate('2026-12-16')],
    ['Tuesday', () => formatWeekday('2027-01-12')],
    ['Tuesday 12', () => formatWeekdayAndDay('2027-01-12')],
    ['January', () => formatMonth('2027-01', currentDate)],
    ['December 2026', () => formatMonth('2026-12', currentDate)],
    ['11 to 17 January', () => formatWeekRange('2027-01-11', currentDate)],
    ['28 December to 3 January', () => formatWeekRange('2026-12-28', currentDate)],
    ['21 to 27 December 2026', () => formatWeekRange('2026-12-21', currentDate)],
    ['Today', () => formatRelativeDate('2027-01-14', currentDate)],
    ['Yesterday', () => formatRelativeDate('2027-01-13', currentDate)],
    ['Tomorrow', () => formatRelativeDate('2027-01-15', currentDate)],
    ['Tuesday 12 January', () => formatRelativeDate('2027-01-12', currentDate)],
    ['12 Jan', () => formatRelativeDate('2027-01-12', currentDate, formatShortDate)],
    ['08:05', () => formatTime('08:05', true)],
    ['12:05am', () => formatTime('00:05', false)],
    ['12:00pm', () => formatTime('12:00', false)],
    ['8:30pm', () => formatTime('20:30', false)],
    ['0:00', () => formatDuration(0)],
    ['2:06', () => formatDuration(126.9)],
  ])('formats "%s"', (expected, format) => {
    expect(format()).toBe(expected);
  });
});
