import { buildTestResult } from '../../../test/rules/record-builders';
import { calculateChartPoints, selectLabelledPoints } from './score-chart-layout';

const BANDS = [{ label: 'Any', min: 0, max: 21 }];
const PLOT_AREA = { left: 100, top: 0, width: 200, height: 220 };

function calculatePoints(dates: string[]) {
  const results = dates.map((date) => buildTestResult('gad7', date));
  return calculateChartPoints(results, BANDS, PLOT_AREA);
}

test('spaces points by the days between them', () => {
  const points = calculatePoints(['2027-01-01', '2027-01-03', '2027-01-21']);
  expect(points.map(({ x }) => x)).toEqual([100, 120, 300]);
});

test('keeps a later result with an earlier date inside the plot', () => {
  const points = calculatePoints(['2027-04-12', '2027-04-11']);
  expect(points.map(({ x }) => x)).toEqual([300, 100]);
});

test('omits date labels that would overlap', () => {
  const dates = ['2027-01-01', '2027-01-03', '2027-01-11', '2027-01-20', '2027-01-21'];
  const labelledDates = selectLabelledPoints(calculatePoints(dates), 60).map(({ date }) => date);
  expect(labelledDates.sort()).toEqual(['2027-01-01', '2027-01-11', '2027-01-21']);
});
