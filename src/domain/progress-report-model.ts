import type { QuestionnaireRules } from './assessment-scoring';
import type { ChartBand } from './chart-scales';
import type { DateRange } from './dates';
import type { PracticeLog, Rating } from './records';

// A report is a document of plain text and chart data. The preview and the PDF both render all of
// it, so the file can hold nothing that the user has not seen.

export type ReportPeriod = 'two_weeks' | 'four_weeks' | 'twelve_weeks' | 'all_time';

export type ReportPart =
  | 'name'
  | 'scores'
  | 'mood'
  | 'sessions'
  | 'challenges'
  | 'practice'
  | 'answers'
  | 'lapses'
  | 'notes'
  | 'reflections';

export interface ReportOptions {
  period: ReportPeriod;
  parts: readonly ReportPart[];
}

export interface ReportQuestionnaire extends QuestionnaireRules {
  title: string;
  topic: string;
  stem: string;
  options: readonly { label: string; value: number }[];
  attribution: string;
}

interface ReportSession {
  id: string;
  week: number;
  title: string;
  steps: readonly { id: string; question?: string }[];
}

/** The bundled content that the user's records refer to. */
export interface ReportContent {
  questionnaires: readonly ReportQuestionnaire[];
  sessions: readonly ReportSession[];
  practices: Record<PracticeLog['kind'], readonly { id: string; title: string }[]>;
  ratingLabels: Record<Rating, string>;
}

export interface ReportPoint {
  date: string;
  value: number;
}

export interface ReportChart {
  /** The text alternative. */
  description: string;
  range: DateRange;
  /** Lowest first. */
  bands: readonly ChartBand[];
  /** A gap in the data starts a new line. */
  lines: ReportPoint[][];
}

export interface ReportRow {
  label: string;
  value?: string;
  /** A passage that the user wrote, shown below the label. */
  text?: string;
}

export interface ReportSection {
  title: string;
  summary: string;
  /** A figure for the top of the PDF. */
  highlight?: { value: string; label: string };
  chart?: ReportChart;
  rows: ReportRow[];
  footnote?: string;
}

export interface ProgressReport {
  title: string;
  subtitle: string;
  sections: ReportSection[];
  disclaimer: string;
}
