import { buildTestResult } from '../../../test/rules/record-builders';
import { calculateChartPoints, selectLabelledPoints } from './score-chart-layout';

const MAX_SCORE = 21;
const PLOT_AREA = { left: 100, width: 200, height: 220 };

function calculatePoints(dates: string[], total = 0) {
  const results = dates.map((date) => buildTestResult('gad7', date, total));
  return calculateChartPoints(results, MAX_SCORE, PLOT_AREA);
}

test('spaces points by the days between them', () => {
  const points = calculatePoints(['2027-01-01', '2027-01-03', '2027-01-21']);
  expect(points.map(({ x }) => x)).toEqual([100, 120, 300]);
});

test('centres results that share one date', () => {
  const points = calculatePoints(['2027-01-01', '2027-01-01']);
  expect(points.map(({ x }) => x)).toEqual([200, 200]);
});

test.each([
  [0, 215],
  [21, 5],
  [99, 5],
])('positions total %i at y %i', (total, expected) => {
  expect(calculatePoints(['2027-01-01'], total)[0].y).toBe(expected);
});

test('omits date labels that would overlap', () => {
  const dates = ['2027-01-01', '2027-01-03', '2027-01-11', '2027-01-20', '2027-01-21'];
  const labelledDates = selectLabelledPoints(calculatePoints(dates), 60).map(({ date }) => date);
  expect(labelledDates.sort()).toEqual(['2027-01-01', '2027-01-11', '2027-01-21']);
});
