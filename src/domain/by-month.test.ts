import { flattenMonths, getRecordsInRange } from './by-month';

const datesByMonth = {
  '2027-02': ['2027-02-01', '2027-02-02'],
  '2026-12': ['2026-12-31'],
  '2027-01': ['2027-01-01', '2027-01-31'],
};

test('flattens months oldest first, regardless of key order', () => {
  expect(flattenMonths(datesByMonth)).toEqual(Object.values(datesByMonth).flat().sort());
});

test('includes both ends of a range', () => {
  const range = { startDate: '2027-01-31', endDate: '2027-02-01' };
  expect(getRecordsInRange(datesByMonth, range, String)).toEqual(['2027-01-31', '2027-02-01']);
});

test('reads no record of a month outside the range', () => {
  const getDate = jest.fn(String);
  getRecordsInRange(datesByMonth, { startDate: '2026-12-01', endDate: '2026-12-31' }, getDate);
  expect(getDate.mock.calls).toEqual([['2026-12-31']]);
});
