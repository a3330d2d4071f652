import type {
  ProgressReport,
  ReportChart,
  ReportRow,
  ReportSection,
} from '../../domain/progress-report-model';
import { renderChartSvg } from './chart-svg';
import { markup, type Markup } from './markup';
import { HEADER_PICTURE, PRINT_CHART_STYLE, REPORT_STYLESHEET } from './report-stylesheet';

// Nothing here may import react-native: the benchmarks and the PDF tests run it in Node.

/** A longer section, or one with passages of text, may continue on the next page. */
const MAX_SHORT_SECTION_ROW_COUNT = 12;

function renderHighlights(sections: ReportSection[]): Markup | undefined {
  const tiles = sections.flatMap(({ highlight }) =>
    highlight
      ? [markup`<p class="highlight"><strong>${highlight.value}</strong>${highlight.label}</p>`]
      : [],
  );
  return tiles.length > 0 ? markup`<div class="highlights">${tiles}</div>` : undefined;
}

function renderRow({ label, value, text }: ReportRow): Markup {
  return markup`<div class="row">
    <p class="row-heading"><span>${label}</span><span class="value">${value}</span></p>
    ${text && markup`<p class="text" dir="auto">${text}</p>`}
  </div>`;
}

function renderChartAndRows(chart: ReportChart, rows: Markup): Markup {
  const svg = renderChartSvg(chart, PRINT_CHART_STYLE);
  return markup`<div class="columns">
    <div class="chart" role="img" aria-label="${chart.description}">${svg}</div>
    ${rows}
  </div>`;
}

function renderSection({ title, summary, chart, rows, footnote }: ReportSection): Markup {
  const isShort = rows.length <= MAX_SHORT_SECTION_ROW_COUNT && !rows.some(({ text }) => text);
  const rowList = markup`<div class="rows">${rows.map(renderRow)}</div>`;
  return markup`<section class="${isShort ? 'short' : 'long'}">
    <div class="heading"><h2>${title}</h2><p>${summary}</p></div>
    ${chart ? renderChartAndRows(chart, rowList) : rowList}
    ${footnote && markup`<p class="footnote">${footnote}</p>`}
  </section>`;
}

/** Returns a self-contained A4 document, in which all of the report's text is escaped. */
export function renderReportHtml({
  title,
  subtitle,
  sections,
  disclaimer,
}: ProgressReport): string {
  return markup`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8">
        <title>${title}</title>
        <style>${REPORT_STYLESHEET}</style>
      </head>
      <body>
        <header><div><h1>${title}</h1><p>${subtitle}</p></div>${HEADER_PICTURE}</header>
        <p class="disclaimer">${disclaimer}</p>
        ${renderHighlights(sections)}
        ${sections.map(renderSection)}
      </body>
    </html>`.source;
}
