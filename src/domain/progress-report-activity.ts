import { countAchievedChallenges } from './challenges';
import { compareStrings } from './collections';
import {
  type DateRange,
  formatDateWithYear,
  getDateOfTimestamp,
  getWeekStart,
  isDateInRange,
} from './dates';
import { getPracticeDate, getPracticeLogsInRange } from './practice';
import type { ReportContent, ReportRow, ReportSection } from './progress-report-model';
import type { SessionProgress, UserRecords } from './records';
import { countRecoveryDays, countTotalRecoveryDays } from './recovery';
import { countCompletedSessions } from './session-progress';
import { formatCount } from './text';

// These limits keep a report with the default parts within two pages.
const MAX_CHALLENGE_ROW_COUNT = 6;
const MAX_PRACTICE_ROW_COUNT = 5;

/** A session in progress has no date, so it belongs to every range. */
function isSessionInRange({ state, completedAt }: SessionProgress, range: DateRange): boolean {
  return completedAt
    ? isDateInRange(getDateOfTimestamp(completedAt), range)
    : state === 'in_progress';
}

function getSessionsInRange(
  { sessionProgress }: UserRecords,
  range: DateRange,
  { sessions }: ReportContent,
): { session: ReportContent['sessions'][number]; progress: SessionProgress }[] {
  return sessions.flatMap((session) => {
    const progress = sessionProgress.find(({ sessionId }) => sessionId === session.id);
    return progress && isSessionInRange(progress, range) ? [{ session, progress }] : [];
  });
}

export function buildSessionSection(
  records: UserRecords,
  range: DateRange,
  content: ReportContent,
): ReportSection {
  const rows = getSessionsInRange(records, range, content).map(({ session, progress }) => ({
    label: `Week ${session.week}: ${session.title}`,
    value: progress.completedAt
      ? formatDateWithYear(getDateOfTimestamp(progress.completedAt))
      : 'Started',
  }));
  const completedCount = countCompletedSessions(records.sessionProgress);
  const total = `${completedCount} of ${content.sessions.length} completed so far.`;
  return {
    title: 'Weekly sessions',
    summary: rows.length > 0 ? total : `None in this period. ${total}`,
    rows,
  };
}

export function buildReflectionSection(
  records: UserRecords,
  range: DateRange,
  content: ReportContent,
): ReportSection {
  const rows = getSessionsInRange(records, range, content).flatMap(({ session, progress }) =>
    session.steps.flatMap(({ id, question }): ReportRow[] => {
      const text = progress.reflections[id];
      return text && question ? [{ label: question, value: `Week ${session.week}`, text }] : [];
    }),
  );
  const summary =
    rows.length > 0
      ? `${formatCount(rows.length, 'reflection')} from the sessions in this period.`
      : 'No reflections in this period.';
  return { title: 'Reflections', summary, rows };
}

/** Includes each challenge whose week overlaps `range`. */
export function buildChallengeSection(records: UserRecords, range: DateRange): ReportSection {
  const title = 'Challenges';
  const weekRange = { ...range, startDate: getWeekStart(range.startDate) };
  const challenges = records.challenges
    .filter(({ weekStart }) => isDateInRange(weekStart, weekRange))
    .sort((first, second) => compareStrings(second.weekStart, first.weekStart));
  if (challenges.length === 0) return { title, summary: 'No challenges in this period.', rows: [] };

  const dayCountsByTitle = new Map<string, number>();
  for (const { title: label, doneDates } of challenges) {
    const dayCount = doneDates.filter((date) => isDateInRange(date, range)).length;
    dayCountsByTitle.set(label, (dayCountsByTitle.get(label) ?? 0) + dayCount);
  }
  const rows = Array.from(dayCountsByTitle, ([label, dayCount]) => ({
    label,
    value: dayCount > 0 ? `Done on ${formatCount(dayCount, 'day')}` : 'No days ticked',
  }));
  return {
    title,
    summary: `${countAchievedChallenges(challenges)} of ${formatCount(challenges.length, 'weekly challenge')} achieved.`,
    rows: rows.slice(0, MAX_CHALLENGE_ROW_COUNT),
    footnote:
      rows.length > MAX_CHALLENGE_ROW_COUNT
        ? `The list shows the latest ${MAX_CHALLENGE_ROW_COUNT}.`
        : undefined,
  };
}

function formatTimes(count: number): string {
  return count === 1 ? 'once' : formatCount(count, 'time');
}

export function buildPracticeSection(
  { practiceLogs }: UserRecords,
  range: DateRange,
  { practices }: ReportContent,
): ReportSection {
  const title = 'Skills and exercises';
  const logs = getPracticeLogsInRange(practiceLogs, range);
  if (logs.length === 0) return { title, summary: 'No practice in this period.', rows: [] };

  const usedPractices = Object.entries(practices)
    .flatMap(([kind, items]) =>
      items.map(({ id, title: label }) => ({
        label,
        count: logs.filter((log) => log.kind === kind && log.refId === id).length,
      })),
    )
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
  const dayCount = new Set(logs.map(getPracticeDate)).size;
  return {
    title,
    summary: `Practised ${formatTimes(logs.length)}, on ${formatCount(dayCount, 'day')}.`,
    rows: usedPractices
      .slice(0, MAX_PRACTICE_ROW_COUNT)
      .map(({ label, count }) => ({ label, value: formatTimes(count) })),
    footnote:
      usedPractices.length > MAX_PRACTICE_ROW_COUNT
        ? `The list shows the ${MAX_PRACTICE_ROW_COUNT} used most.`
        : undefined,
  };
}

/** The day count is here and in no other section, because a low count reveals a lapse. */
export function buildLapseSection({ profile }: UserRecords, range: DateRange): ReportSection {
  const dates = (profile?.lapses ?? [])
    .map(({ date }) => date)
    .filter((date) => isDateInRange(date, range))
    .sort()
    .reverse();
  const dayCount = profile && countRecoveryDays(profile, range.endDate);
  const countRows =
    profile && dayCount !== undefined
      ? [
          { label: 'Current count', value: formatCount(dayCount, 'day') },
          {
            label: 'Total in recovery',
            value: formatCount(countTotalRecoveryDays(profile, range.endDate), 'day'),
          },
        ]
      : [];
  const lapseCount = dates.length > 0 ? formatCount(dates.length, 'lapse') : 'No lapses';
  return {
    title: 'Days and lapses',
    summary: `${lapseCount} recorded in this period.`,
    rows: [
      ...countRows,
      ...dates.map((date) => ({ label: 'Lapse', value: formatDateWithYear(date) })),
    ],
  };
}
