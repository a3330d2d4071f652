import { type DateRange, DAYS_PER_WEEK, formatDateWithYear, getDayNumber } from './dates';
import { countTags } from './mood-insights';
import { calculateAverageRating, getMoodEntriesInRange } from './moods';
import type {
  ReportChart,
  ReportContent,
  ReportPoint,
  ReportSection,
} from './progress-report-model';
import type { MoodEntry, UserRecords } from './records';
import { formatCount, formatNumber } from './text';

const MAX_TAG_ROW_COUNT = 4;
/** Over a longer range, one point averages several days. */
const MAX_POINT_COUNT = 84;

function countRangeDays({ startDate, endDate }: DateRange): number {
  return getDayNumber(endDate) - getDayNumber(startDate) + 1;
}

/** Returns 1, or the smallest number of whole weeks that keeps the chart within its point count. */
function getDaysPerPoint(range: DateRange): number {
  const dayCount = countRangeDays(range);
  if (dayCount <= MAX_POINT_COUNT) return 1;
  return Math.ceil(dayCount / MAX_POINT_COUNT / DAYS_PER_WEEK) * DAYS_PER_WEEK;
}

/** `entries` must be in date order. An interval without entries ends the line. */
function buildMoodLines(entries: MoodEntry[], range: DateRange): ReportPoint[][] {
  const daysPerPoint = getDaysPerPoint(range);
  const startDayNumber = getDayNumber(range.startDate);
  const intervals = new Map<number, { date: string; ratingSum: number; entryCount: number }>();
  for (const { date, rating } of entries) {
    const index = Math.floor((getDayNumber(date) - startDayNumber) / daysPerPoint);
    const interval = intervals.get(index) ?? { date, ratingSum: 0, entryCount: 0 };
    interval.ratingSum += rating;
    interval.entryCount += 1;
    intervals.set(index, interval);
  }

  const lines: ReportPoint[][] = [];
  for (const [index, { date, ratingSum, entryCount }] of intervals) {
    if (!intervals.has(index - 1)) lines.push([]);
    lines.at(-1)?.push({ date, value: ratingSum / entryCount });
  }
  return lines;
}

function buildMoodChart(
  entries: MoodEntry[],
  range: DateRange,
  { ratingLabels }: ReportContent,
): ReportChart {
  return {
    description: `Chart of ${formatCount(entries.length, 'mood rating')}`,
    range,
    bands: Object.entries(ratingLabels).map(([rating, label]) => ({
      label: `${rating} ${label}`,
      min: Number(rating),
      max: Number(rating),
    })),
    lines: buildMoodLines(entries, range),
  };
}

export function buildMoodSection(
  { moodEntries }: UserRecords,
  range: DateRange,
  content: ReportContent,
): ReportSection {
  const title = 'Daily mood';
  const entries = getMoodEntriesInRange(moodEntries, range);
  const average = calculateAverageRating(entries)?.toFixed(1);
  if (average === undefined) return { title, summary: 'No check-ins in this period.', rows: [] };
  const daysPerPoint = getDaysPerPoint(range);
  const pointMeaning = daysPerPoint === 1 ? 'one day' : `an average over ${daysPerPoint} days`;
  const rows = countTags(entries)
    .slice(0, MAX_TAG_ROW_COUNT)
    .map(({ tag, count }) => ({ label: tag, value: formatCount(count, 'day') }));
  const rowMeaning = rows.length > 0 ? ' The list shows the most common feelings.' : '';
  return {
    title,
    summary: `Average ${average} out of 5. Checked in on ${formatNumber(entries.length)} of ${formatCount(countRangeDays(range), 'day')}.`,
    highlight: { value: `${average} / 5`, label: 'Average mood' },
    chart: buildMoodChart(entries, range, content),
    rows,
    footnote: `Each point is ${pointMeaning}, and a gap means no check-in.${rowMeaning}`,
  };
}

export function buildNoteSection(
  { moodEntries }: UserRecords,
  range: DateRange,
  { ratingLabels }: ReportContent,
): ReportSection {
  const rows = getMoodEntriesInRange(moodEntries, range)
    .filter(({ note }) => note)
    .reverse()
    .map(({ date, rating, note }) => ({
      label: formatDateWithYear(date),
      value: ratingLabels[rating],
      text: note,
    }));
  const summary =
    rows.length > 0 ? `${formatCount(rows.length, 'note')}.` : 'No notes in this period.';
  return { title: 'Journal notes', summary, rows };
}
