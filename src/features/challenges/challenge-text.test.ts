import { buildTestChallenge } from '../../../test/rules/record-builders';
import { formatChallengeSummary } from './challenge-text';

const doneDates = ['2027-01-11', '2027-01-12'];

test.each([
  ['0 of 1 day', { targetDays: 1 }],
  ['2 of 2 days', { targetDays: 2, doneDates }],
  ['2 days, 1 extra', { targetDays: 1, doneDates }],
  ['Health · 2 of 3 days', { valueLink: 'Health', doneDates }],
])('formats the summary "%s"', (expected, fields) => {
  expect(formatChallengeSummary(buildTestChallenge(fields))).toBe(expected);
});
