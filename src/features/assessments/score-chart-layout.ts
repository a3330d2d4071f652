import { getResultDate } from '../../domain/assessment-history';
import { createChartScales, type ChartBand, type PlotArea } from '../../domain/chart-scales';
import type { AssessmentResult } from '../../domain/records';

export interface ChartPoint {
  resultId: string;
  date: string;
  x: number;
  y: number;
}

/** Positions each result on a time axis from the earliest result to the latest. */
export function calculateChartPoints(
  results: readonly AssessmentResult[],
  bands: readonly ChartBand[],
  area: PlotArea,
): ChartPoint[] {
  // After travel, a later result can have an earlier date.
  const dates = results.map(getResultDate).sort();
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  if (!startDate || !endDate) return [];
  const { getX, getY } = createChartScales({ startDate, endDate }, bands, area);
  return results.map((result) => {
    const date = getResultDate(result);
    return { resultId: result.id, date, x: getX(date), y: getY(result.total) };
  });
}

/** Returns the points whose date labels do not overlap, preferring the last and then the earliest. */
export function selectLabelledPoints(
  points: readonly ChartPoint[],
  labelWidth: number,
): ChartPoint[] {
  const labelledPoints = points.slice(-1);
  for (const point of points) {
    const hasRoom = labelledPoints.every(({ x }) => Math.abs(x - point.x) >= labelWidth);
    if (hasRoom) labelledPoints.push(point);
  }
  return labelledPoints;
}
