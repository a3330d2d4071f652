import { type DateRange, formatDateWithYear, formatShortDate, getDayNumber } from './dates';

const DAYS_PER_YEAR = 365;

/** Covers the integers from `min` to `max`. */
export interface ChartBand {
  label: string;
  min: number;
  max: number;
}

export interface PlotArea {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface ChartScales {
  getX: (date: string) => number;
  getY: (value: number) => number;
}

function countElapsedDays({ startDate, endDate }: DateRange): number {
  return getDayNumber(endDate) - getDayNumber(startDate);
}

/** Maps the dates of `range` and the values of `bands` to `area`. A one-day range is centred. */
export function createChartScales(
  range: DateRange,
  bands: readonly ChartBand[],
  area: PlotArea,
): ChartScales {
  const startDayNumber = getDayNumber(range.startDate);
  const dayCount = countElapsedDays(range);
  // Half a unit at each end keeps an integer value off the edge of its band.
  const minValue = Math.min(...bands.map(({ min }) => min)) - 0.5;
  const maxValue = Math.max(...bands.map(({ max }) => max)) + 0.5;
  return {
    getX(date) {
      const fraction = dayCount === 0 ? 0.5 : (getDayNumber(date) - startDayNumber) / dayCount;
      return area.left + fraction * area.width;
    },
    // A restored total can be above the highest band.
    getY: (value) =>
      area.top + (area.height * (maxValue - Math.min(value, maxValue))) / (maxValue - minValue),
  };
}

/** Whether a date in `range` is ambiguous without its year. */
export function isYearRequired(range: DateRange): boolean {
  return countElapsedDays(range) >= DAYS_PER_YEAR;
}

export function formatAxisDate(date: string, range: DateRange): string {
  return isYearRequired(range) ? formatDateWithYear(date) : formatShortDate(date);
}
