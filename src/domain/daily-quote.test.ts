import { getDailyQuoteIndex } from './daily-quote';

test.each([
  ['2020-01-01', 0],
  ['2020-04-29', 119],
  ['2020-04-30', 0],
  ['2027-01-06', 2562 % 120],
  ['2019-12-31', 119],
])('on %s returns index %i of 120', (date, expected) => {
  expect(getDailyQuoteIndex(date, 120)).toBe(expected);
});
