import { getResultDate } from './assessment-history';
import { flattenMonths } from './by-month';
import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  formatDateWithYear,
  getDateOfTimestamp,
} from './dates';
import { getPracticeDate } from './practice';
import {
  buildChallengeSection,
  buildLapseSection,
  buildPracticeSection,
  buildReflectionSection,
  buildSessionSection,
} from './progress-report-activity';
import type {
  ProgressReport,
  ReportContent,
  ReportOptions,
  ReportPart,
  ReportSection,
} from './progress-report-model';
import { buildMoodSection, buildNoteSection } from './progress-report-moods';
import { buildAnswerSections, buildScoreSections } from './progress-report-scores';
import type { UserRecords } from './records';

export const DEFAULT_REPORT_OPTIONS: ReportOptions = {
  period: 'twelve_weeks',
  parts: ['name', 'scores', 'mood', 'sessions', 'challenges', 'practice'],
};

const WEEK_COUNT_BY_PERIOD = { two_weeks: 2, four_weeks: 4, twelve_weeks: 12 };

type SectionPart = Exclude<ReportPart, 'name'>;

type SectionBuilder = (
  records: UserRecords,
  range: DateRange,
  content: ReportContent,
) => ReportSection | ReportSection[];

/** In the order of the report. */
const SECTION_BUILDERS: [SectionPart, SectionBuilder][] = [
  ['scores', buildScoreSections],
  ['mood', buildMoodSection],
  ['sessions', buildSessionSection],
  ['challenges', buildChallengeSection],
  ['practice', buildPracticeSection],
  ['lapses', buildLapseSection],
  ['answers', buildAnswerSections],
  ['notes', buildNoteSection],
  ['reflections', buildReflectionSection],
];

/** A missed day, a tick or a lapse can be dated before the profile was created. */
function findFirstDate(records: UserRecords, { parts }: ReportOptions, latestDate: string): string {
  const { profile, moodEntries, practiceLogs, assessmentResults, challenges } = records;
  // A lapse that the user leaves out must not show as the first date of the report.
  const lapses = parts.includes('lapses') ? (profile?.lapses ?? []) : [];
  return [
    ...flattenMonths(moodEntries).map(({ date }) => date),
    ...flattenMonths(practiceLogs).map(getPracticeDate),
    ...assessmentResults.map(getResultDate),
    ...challenges.flatMap(({ doneDates }) => doneDates),
    ...lapses.map(({ date }) => date),
  ].reduce((firstDate, date) => (date < firstDate ? date : firstDate), latestDate);
}

function getPeriodStartDate({ period }: ReportOptions, endDate: string): string | undefined {
  if (period === 'all_time') return undefined;
  return addDays(endDate, 1 - WEEK_COUNT_BY_PERIOD[period] * DAYS_PER_WEEK);
}

/** Starts no earlier than the first record, so that days before it do not look like missed days. */
function getReportRange(records: UserRecords, options: ReportOptions, endDate: string): DateRange {
  const periodStartDate = getPeriodStartDate(options, endDate);
  const profileDate = records.profile ? getDateOfTimestamp(records.profile.createdAt) : endDate;
  // A profile that predates the period settles the range without a search of the history.
  if (periodStartDate && profileDate <= periodStartDate) {
    return { startDate: periodStartDate, endDate };
  }
  const firstDate = findFirstDate(records, options, profileDate < endDate ? profileDate : endDate);
  const startDate = periodStartDate && periodStartDate > firstDate ? periodStartDate : firstDate;
  return { startDate, endDate };
}

function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatDateWithYear(endDate);
  return `${formatDateWithYear(startDate)} to ${formatDateWithYear(endDate)}`;
}

export function hasReportSections({ parts }: ReportOptions): boolean {
  return SECTION_BUILDERS.some(([part]) => parts.includes(part));
}

export function buildProgressReport(
  records: UserRecords,
  content: ReportContent,
  options: ReportOptions,
  currentDate: string,
): ProgressReport {
  const range = getReportRange(records, options, currentDate);
  const name = options.parts.includes('name') ? records.profile?.nickname : undefined;
  return {
    title: 'Progress report',
    subtitle: [name, formatDateRange(range)].filter(Boolean).join(' · '),
    sections: SECTION_BUILDERS.filter(([part]) => options.parts.includes(part)).flatMap(
      ([, buildSections]) => buildSections(records, range, content),
    ),
    disclaimer:
      'Self-reported, and shared by choice. Scores are a guide, not a diagnosis or a risk assessment.',
  };
}
