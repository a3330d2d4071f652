import { buildTestProfile } from '../../test/rules/record-builders';
import { countRecoveryDays, countTotalRecoveryDays, findReachedBeforeDate } from './recovery';

test.each([
  ['2027-05-23', '2027-05-23', 0],
  ['2027-05-23', '2027-05-24', 1],
  ['2027-05-23', '2027-05-22', 0],
  ['2027-03-01', '2028-02-28', 364],
  ['2027-03-01', '2028-02-29', 365],
  [undefined, '2027-05-23', undefined],
])('counts from %s to %s as %s', (recoveryStartDate, currentDate, expected) => {
  expect(countRecoveryDays(buildTestProfile({ recoveryStartDate }), currentDate)).toBe(expected);
});

test.each([
  ['a period that follows it', '2027-01-11', 30],
  ['a period after a gap', '2027-01-21', 20],
  ['a start date moved back into it', '2027-01-06', 30],
  ['a start date moved back before it', '2026-12-31', 31],
  ['no start date', undefined, 10],
  ['a start date in the future', '2027-02-01', 10],
])('totals an ended period of 10 days and %s', (_, recoveryStartDate, expected) => {
  const recoveryPeriods = [{ startDate: '2027-01-01', endDate: '2027-01-11' }];
  const profile = buildTestProfile({ recoveryStartDate, recoveryPeriods });
  expect(countTotalRecoveryDays(profile, '2027-01-31')).toBe(expected);
});

test.each([
  [7, '2027-02-08'],
  [30, '2027-01-31'],
  [90, undefined],
])('finds the latest earlier date on which %i days were reached', (dayCount, expected) => {
  const recoveryPeriods = [
    { startDate: '2027-01-01', endDate: '2027-02-01' },
    { startDate: '2027-02-01', endDate: '2027-02-08' },
  ];
  expect(findReachedBeforeDate(buildTestProfile({ recoveryPeriods }), dayCount)).toBe(expected);
});
