import { getResultDate } from '../../domain/assessment-history';
import { getDayNumber } from '../../domain/dates';
import type { AssessmentResult } from '../../domain/records';

export interface ChartPoint {
  resultId: string;
  date: string;
  x: number;
  y: number;
}

interface PlotArea {
  left: number;
  width: number;
  height: number;
}

/** Positions each result by its date and total. Results that share one date are centred. */
export function calculateChartPoints(
  results: readonly AssessmentResult[],
  maxScore: number,
  { left, width, height }: PlotArea,
): ChartPoint[] {
  const dayNumbers = results.map((result) => getDayNumber(getResultDate(result)));
  const firstDay = Math.min(...dayNumbers);
  const daySpan = Math.max(...dayNumbers) - firstDay;
  // Each total has a row of equal height and sits in its middle, so never on the edge of a band.
  const rowHeight = height / (maxScore + 1);
  return results.map((result) => {
    const date = getResultDate(result);
    const timeFraction = daySpan === 0 ? 0.5 : (getDayNumber(date) - firstDay) / daySpan;
    return {
      resultId: result.id,
      date,
      x: left + timeFraction * width,
      // A restored result can exceed `maxScore`.
      y: height - (Math.min(result.total, maxScore) + 0.5) * rowHeight,
    };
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
