import { line } from 'd3-shape';

import {
  createChartScales,
  formatAxisDate,
  type ChartScales,
  type PlotArea,
} from '../../domain/chart-scales';
import type { ReportChart, ReportPoint } from '../../domain/progress-report-model';
import { markup, type Markup } from './markup';

export interface ChartStyle {
  width: number;
  height: number;
  fontFamily: string;
  fontSize: number;
  lineColor: string;
  bandColor: string;
  labelColor: string;
}

const PLOT_PADDING = 8;
const BAND_GAP = 2;
/** The width of an average character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.54;
/** Above this many points, the markers shrink so that they do not merge. */
const MAX_SPARSE_POINT_COUNT = 20;

/** Leaves room for the band labels on the left and for the dates below. */
function getPlotArea({ bands }: ReportChart, style: ChartStyle): PlotArea {
  const labelLength = Math.max(...bands.map(({ label }) => label.length));
  const left = 2 * PLOT_PADDING + labelLength * style.fontSize * CHARACTER_WIDTH_RATIO;
  return {
    left,
    top: BAND_GAP,
    width: style.width - PLOT_PADDING - left,
    height: style.height - 1.8 * style.fontSize,
  };
}

function renderBands({ bands }: ReportChart, { getY }: ChartScales, style: ChartStyle): Markup[] {
  return bands.map(({ label, min, max }) => {
    const top = getY(max + 0.5);
    const height = getY(min - 0.5) - top;
    return markup`
      <rect y="${top + BAND_GAP / 2}" width="${style.width}" height="${height - BAND_GAP}" rx="4" fill="${style.bandColor}"/>
      <text x="${PLOT_PADDING}" y="${top + height / 2 + 0.35 * style.fontSize}">${label}</text>`;
  });
}

function renderDates({ range }: ReportChart, { getX }: ChartScales, style: ChartStyle): Markup[] {
  const y = style.height - 0.3 * style.fontSize;
  const renderDate = (date: string, anchor: string): Markup =>
    markup`<text x="${getX(date)}" y="${y}" text-anchor="${anchor}">${formatAxisDate(date, range)}</text>`;
  return range.startDate === range.endDate
    ? [renderDate(range.endDate, 'middle')]
    : [renderDate(range.startDate, 'start'), renderDate(range.endDate, 'end')];
}

function renderLines({ lines }: ReportChart, { getX, getY }: ChartScales, color: string): Markup {
  const points = lines.flat();
  const isSparse = points.length <= MAX_SPARSE_POINT_COUNT;
  const buildPath = line<ReportPoint>(
    ({ date }) => getX(date),
    ({ value }) => getY(value),
  );
  const path = lines.map((linePoints) => buildPath(linePoints)).join('');
  const markers = points.map(
    ({ date, value }) =>
      markup`<circle cx="${getX(date)}" cy="${getY(value)}" r="${isSparse ? 3.5 : 2}" fill="${color}"/>`,
  );
  return markup`
    <path d="${path}" fill="none" stroke="${color}" stroke-width="${isSparse ? 2 : 1.2}" stroke-linejoin="round"/>
    ${markers}`;
}

/** The preview and the PDF draw this same SVG, each in its own `style`. */
export function renderChartSvg(chart: ReportChart, style: ChartStyle): Markup {
  const scales = createChartScales(chart.range, chart.bands, getPlotArea(chart, style));
  return markup`<svg viewBox="0 0 ${style.width} ${style.height}">
    <g font-family="${style.fontFamily}" font-size="${style.fontSize}" fill="${style.labelColor}">
      ${renderBands(chart, scales, style)}
      ${renderDates(chart, scales, style)}
    </g>
    ${renderLines(chart, scales, style.lineColor)}
  </svg>`;
}
