import { buildTestResult } from '../../../test/rules/record-builders';
import { describeComparison, summarizeScores } from './assessment-text';

test.each([
  [0, 'similar', 'The same as last time', undefined],
  [1, 'similar', '1 point higher than last time', 'A gap this small doesn’t count as a change.'],
  [-4, 'better', '4 points lower than last time', 'That is a change for the better.'],
  [4, 'worse', '4 points higher than last time', 'Things seem harder than they were.'],
  [
    -9,
    'unrated',
    '9 points lower than last time',
    'This questionnaire can’t tell if that is a real change.',
  ],
])('describes a difference of %i that is %s', (difference, change, title, detail) => {
  expect(describeComparison({ difference, change }, 'last time')).toEqual({ title, detail });
});

test('summarises several scores by the first and the latest', () => {
  const results = [
    buildTestResult('gad7', '2026-12-03', 17),
    buildTestResult('gad7', '2026-12-17', 12),
    buildTestResult('gad7', '2027-01-14', 8),
  ];
  expect(summarizeScores(results)).toBe(
    '3 scores since 3 Dec 2026. The first was 17 and the latest is 8. Lower is better.',
  );
});
