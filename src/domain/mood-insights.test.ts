import {
  buildTestMood,
  buildTestPracticeLog,
  groupMoodsByMonth,
} from '../../test/rules/record-builders';
import { getConsecutiveDates } from './dates';
import { compareMoodByPractice, countTags, getMoodCalendar } from './mood-insights';

test('puts each rating in the calendar cell of its date', () => {
  const entries = groupMoodsByMonth([buildTestMood('2026-12-31'), buildTestMood('2027-01-02', 5)]);
  expect(getMoodCalendar(entries, '2027-01')[0]).toEqual([
    ...Array(4).fill(undefined),
    { date: '2027-01-01', rating: undefined },
    { date: '2027-01-02', rating: 5 },
    { date: '2027-01-03', rating: undefined },
  ]);
});

test('orders tags by count and then alphabetically', () => {
  const entries = [
    buildTestMood('2027-01-01', 3, ['Sad', 'Tired']),
    buildTestMood('2027-01-02', 3, ['Tired', 'Calm']),
  ];
  expect(countTags(entries)).toEqual([
    { tag: 'Tired', count: 2 },
    { tag: 'Calm', count: 1 },
    { tag: 'Sad', count: 1 },
  ]);
});

describe('compareMoodByPractice', () => {
  function compareDays(practiceDayCount: number, otherDayCount: number) {
    const practiceDates = getConsecutiveDates('2027-01-01', practiceDayCount);
    const entries = [
      ...practiceDates.map((date) => buildTestMood(date, 4)),
      ...getConsecutiveDates('2027-02-01', otherDayCount).map((date) => buildTestMood(date, 2)),
    ];
    const logs = [...practiceDates, ...practiceDates].map(buildTestPracticeLog);
    return compareMoodByPractice(entries, logs);
  }

  test('averages the days with and without practice, counting each day once', () => {
    expect(compareDays(5, 5)).toEqual({
      withPractice: { average: 4, dayCount: 5 },
      withoutPractice: { average: 2, dayCount: 5 },
    });
  });

  test.each([
    [4, 5],
    [5, 4],
  ])('has no result for %i days with practice and %i without', (withCount, withoutCount) => {
    expect(compareDays(withCount, withoutCount)).toBeUndefined();
  });
});
