import { createChartScales, formatAxisDate } from './chart-scales';

const RANGE = { startDate: '2027-01-01', endDate: '2027-01-21' };
const BANDS = [
  { label: 'Low', min: 0, max: 9 },
  { label: 'High', min: 10, max: 21 },
];
const PLOT_AREA = { left: 100, top: 0, width: 200, height: 220 };

test.each([
  ['2027-01-01', 100],
  ['2027-01-03', 120],
  ['2027-01-21', 300],
])('positions date %s at x %i', (date, expectedX) => {
  expect(createChartScales(RANGE, BANDS, PLOT_AREA).getX(date)).toBe(expectedX);
});

test('centres a range of one day', () => {
  const range = { startDate: '2027-01-01', endDate: '2027-01-01' };
  expect(createChartScales(range, BANDS, PLOT_AREA).getX('2027-01-01')).toBe(200);
});

test.each([
  [0, 215],
  [21, 5],
  [99, 0],
])('positions value %i at y %i', (value, expectedY) => {
  expect(createChartScales(RANGE, BANDS, PLOT_AREA).getY(value)).toBe(expectedY);
});

test.each([
  ['2026-01-15', '15 Jan'],
  ['2026-01-14', '14 Jan 2026'],
])('labels the start of a range from %s to 2027-01-14 as "%s"', (startDate, expectedLabel) => {
  expect(formatAxisDate(startDate, { startDate, endDate: '2027-01-14' })).toBe(expectedLabel);
});
