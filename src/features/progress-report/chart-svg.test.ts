import { renderChartSvg } from './chart-svg';
import { PRINT_CHART_STYLE } from './report-stylesheet';

const BANDS = [
  { label: 'Low', min: 0, max: 4 },
  { label: 'High', min: 5, max: 9 },
];

function renderChart(lines, startDate = '2027-01-01') {
  const range = { startDate, endDate: '2027-01-14' };
  return renderChartSvg({ description: '', range, bands: BANDS, lines }, PRINT_CHART_STYLE).source;
}

test('draws a marker for a range of one day', () => {
  const svg = renderChart([[{ date: '2027-01-14', value: 3 }]], '2027-01-14');
  expect(svg).toMatch(/<circle cx="[\d.]+" cy="[\d.]+"/);
});

test('draws no segment between two lines', () => {
  const svg = renderChart([[{ date: '2027-01-02', value: 3 }], [{ date: '2027-01-14', value: 8 }]]);
  expect(svg.match(/<path d="([^"]+)"/)[1]).not.toContain('L');
});
