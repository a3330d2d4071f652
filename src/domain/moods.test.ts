import { buildTestMood, groupMoodsByMonth } from '../../test/rules/record-builders';
import {
  calculateAverageRating,
  countCurrentStreak,
  countLongestStreak,
  getMoodSeries,
} from './moods';

function buildFebruaryMoods(days: readonly number[]) {
  return days.map((day) => buildTestMood(`2027-02-0${day}`));
}

test.each([
  [[], undefined],
  [[4], 4],
  [[3, 3, 3, 4], 3.3],
  [[3, 3, 4], 3.3],
  [[...Array(17).fill(1), 2, 2, 2], 1.2],
  [[...Array(13).fill(4), ...Array(7).fill(5)], 4.4],
])('averages %j as %s, rounding half up', (ratings, expected) => {
  const entries = ratings.map((rating) => buildTestMood('2027-01-14', rating));
  expect(calculateAverageRating(entries)).toBe(expected);
});

describe('getMoodSeries', () => {
  const entries = groupMoodsByMonth([
    buildTestMood('2026-12-31', 1),
    buildTestMood('2027-01-01', 2),
    buildTestMood('2027-01-02', 4),
    buildTestMood('2027-01-30', 5),
    buildTestMood('2027-01-31', 1),
  ]);

  test('averages only the ratings of the last 30 days', () => {
    expect(getMoodSeries(entries, '2027-01-30')).toMatchObject({ average: 3.7, entryCount: 3 });
  });

  test('leaves a missing day without a rating', () => {
    const ratings = getMoodSeries(entries, '2027-01-30').points.map(({ rating }) => rating);
    expect(ratings).toEqual([2, 4, ...Array(27).fill(undefined), 5]);
  });

  test('has 30 distinct dates when the clocks go back', () => {
    const dates = getMoodSeries({}, '2027-11-05').points.map(({ date }) => date);
    expect([new Set(dates).size, dates[0], dates[29]]).toEqual([30, '2027-10-07', '2027-11-05']);
  });
});

test.each([
  ['no entries', [], 0],
  ['today not yet rated', [1, 2, 3, 4, 5, 6], 6],
  ['today rated', [1, 2, 3, 4, 5, 6, 7], 7],
  ['a whole day missed', [1, 2, 3, 4, 5], 0],
  ['an earlier gap', [1, 2, 3, 5, 6, 7], 3],
  ['a future-dated entry', [6, 7, 8], 2],
])('counts the current streak with %s', (_, days, expected) => {
  const entries = groupMoodsByMonth(buildFebruaryMoods(days));
  expect(countCurrentStreak(entries, '2027-02-07')).toBe(expected);
});

test('continues the current streak across a year boundary', () => {
  const entries = groupMoodsByMonth([buildTestMood('2026-12-31'), buildTestMood('2027-01-01')]);
  expect(countCurrentStreak(entries, '2027-01-01')).toBe(2);
});

test.each([
  [[], 0],
  [[1, 3, 5], 1],
  [[1, 2, 3, 5, 6], 3],
  [[1, 3, 4], 2],
])('counts the longest streak of days %j as %i', (days, expected) => {
  expect(countLongestStreak(buildFebruaryMoods(days))).toBe(expected);
});
