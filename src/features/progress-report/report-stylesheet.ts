import type { ChartStyle } from './chart-svg';
import { markup } from './markup';

// The light theme's colours, repeated because ui/tokens imports react-native. Each pair also
// differs in lightness, so the report stays readable in black and white.
const TEXT_COLOR = '#132E33';
const MUTED_TEXT_COLOR = '#50656A';
const PRIMARY_COLOR = '#11615F';
const BORDER_COLOR = '#CDD3CB';
const PANEL_COLOR = '#EFF3EF';

export const PRINT_CHART_STYLE: ChartStyle = {
  width: 320,
  height: 88,
  fontFamily: 'inherit',
  fontSize: 8,
  lineColor: PRIMARY_COLOR,
  bandColor: PANEL_COLOR,
  labelColor: MUTED_TEXT_COLOR,
};

// The web view that prints cannot load the app's fonts, so these are system fonts.
export const REPORT_STYLESHEET = markup`
  @page {
    size: A4;
    margin: 40pt;
    @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); color: ${MUTED_TEXT_COLOR}; font: 8pt sans-serif; }
  }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body {
    color: ${TEXT_COLOR};
    font: 9.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    overflow-wrap: anywhere;
  }
  h1, h2, .highlight strong { font-family: Georgia, 'Noto Serif', serif; line-height: 1.15; }
  h1 { font-size: 24pt; }
  h2 { font-size: 13pt; margin-bottom: 2pt; }

  header { display: flex; align-items: center; gap: 12pt; padding-bottom: 10pt; border-bottom: 2pt solid ${PRIMARY_COLOR}; }
  header div { flex: 1; }
  header p { margin-top: 2pt; font-size: 11pt; }
  header svg { width: 66pt; height: 44pt; }
  .disclaimer { margin-top: 5pt; }

  .highlights { display: flex; gap: 8pt; margin-top: 10pt; }
  .highlight { flex: 1; padding: 7pt 10pt; border-radius: 8pt; background: ${PANEL_COLOR}; }
  .highlight strong { display: block; color: ${PRIMARY_COLOR}; font-size: 17pt; }

  section { margin-top: 12pt; }
  section.short { break-inside: avoid; }
  .heading { margin-bottom: 5pt; break-inside: avoid; break-after: avoid; }
  .columns { display: flex; align-items: flex-start; gap: 14pt; }
  .chart { flex: none; width: 60%; }
  .chart svg { display: block; width: 100%; }
  .rows { flex: 1; min-width: 0; }
  .row { padding: 2.5pt 0; border-top: 0.5pt solid ${BORDER_COLOR}; }
  .row-heading { display: flex; justify-content: space-between; gap: 8pt; break-inside: avoid; }
  .value { flex: none; font-weight: 600; }
  .text { margin: 3pt 0 4pt; padding-left: 8pt; border-left: 2pt solid ${PRIMARY_COLOR}; white-space: pre-wrap; break-before: avoid; }
  .footnote { margin-top: 2pt; break-before: avoid; }
  .footnote, .disclaimer { color: ${MUTED_TEXT_COLOR}; font-size: 8pt; }
`;

export const HEADER_PICTURE = markup`<svg viewBox="0 0 66 44" aria-hidden="true">
  <path d="M16 27a17 17 0 0 1 34 0Z" fill="#F6B655"/>
  <path d="M2 32q7.75-5 15.5 0t15.5 0 15.5 0 15.5 0M17.5 40q7.75 5 15.5 0t15.5 0" fill="none" stroke="${PRIMARY_COLOR}" stroke-width="2.5" stroke-linecap="round"/>
</svg>`;
