import { countDaysBetween } from './dates';

const FIRST_QUOTE_DATE = '2020-01-01';

export function getDailyQuoteIndex(currentDate: string, quoteCount: number): number {
  const remainder = countDaysBetween(FIRST_QUOTE_DATE, currentDate) % quoteCount;
  // The remainder is negative when the device clock has been reset to before 2020.
  return (remainder + quoteCount) % quoteCount;
}
