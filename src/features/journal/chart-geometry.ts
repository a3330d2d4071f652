import { curveMonotoneX, line } from 'd3-shape';

import type { MoodPoint } from '../../domain/moods';
import type { Rating } from '../../domain/records';
import { RATINGS } from '../mood/rating-labels';

/** Each rating has a horizontal band of this height, with its grid line in the middle. */
const BAND_HEIGHT = 31;
export const PLOT_HEIGHT = BAND_HEIGHT * RATINGS.length;
/** Keeps the first and last dots inside the plot. */
const PLOT_INSET = 6;

interface ChartDot {
  date: string;
  rating: Rating;
  x: number;
  y: number;
}

interface ChartGeometry {
  /** SVG path data with one subpath for each run of consecutive days. */
  path: string;
  dots: ChartDot[];
}

export function getRatingY(rating: Rating): number {
  return PLOT_HEIGHT - (rating - 0.5) * BAND_HEIGHT;
}

export function buildChartGeometry(points: readonly MoodPoint[], width: number): ChartGeometry {
  const dayWidth = (width - 2 * PLOT_INSET) / (points.length - 1);
  const dotsByDay = points.map(
    ({ date, rating }, dayIndex) =>
      rating && { date, rating, x: PLOT_INSET + dayIndex * dayWidth, y: getRatingY(rating) },
  );
  const buildPath = line<ChartDot | undefined>()
    .defined((dot) => dot !== undefined)
    .x((dot) => dot?.x ?? 0)
    .y((dot) => dot?.y ?? 0)
    .curve(curveMonotoneX);
  return { path: buildPath(dotsByDay) ?? '', dots: dotsByDay.filter((dot) => dot !== undefined) };
}
