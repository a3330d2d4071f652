import { groupMoodsByMonth, buildTestMood } from '../../../test/rules/record-builders';
import { getMoodSeries } from '../../domain/moods';
import { buildChartGeometry } from './chart-geometry';

// With this width, each day is 10 points wide and day 0 is at x = 6.
const WIDTH = 302;

function buildGeometry(entries) {
  return buildChartGeometry(getMoodSeries(groupMoodsByMonth(entries), '2027-01-30').points, WIDTH);
}

const entriesWithGap = [
  buildTestMood('2026-12-31', 1),
  buildTestMood('2027-01-01', 2),
  buildTestMood('2027-01-02', 4),
  buildTestMood('2027-01-30', 5),
];

test('draws no line across missing days', () => {
  expect(buildGeometry(entriesWithGap).path).toBe('M6,108.5L16,46.5M296,15.5Z');
});

test('draws a dot for each entry in the 30 days, a lone one included', () => {
  const dates = buildGeometry(entriesWithGap).dots.map(({ date }) => date);
  expect(dates).toEqual(['2027-01-01', '2027-01-02', '2027-01-30']);
});

test('draws nothing without entries', () => {
  expect(buildGeometry([])).toEqual({ path: '', dots: [] });
});
