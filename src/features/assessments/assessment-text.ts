import type { Questionnaire } from '../../content/questionnaires';
import { getResultDate, type ScoreComparison } from '../../domain/assessment-history';
import { formatScoreDifference } from '../../domain/assessment-labels';
import { formatDateWithYear } from '../../domain/dates';
import type { AssessmentResult } from '../../domain/records';
import { formatCount } from '../../domain/text';

const ITEMS_PER_MINUTE = 5;

export const PRIVACY_MESSAGE = 'Nobody sees your answers, and nobody will get in touch.';

const DETAIL_BY_CHANGE: Record<ScoreComparison['change'], string> = {
  better: 'That is a change for the better.',
  worse: 'Things seem harder than they were.',
  similar: 'A gap this small doesn’t count as a change.',
  unrated: 'This questionnaire can’t tell if that is a real change.',
};

/** "7 questions, about 2 minutes" */
export function formatQuestionnaireLength({ items }: Questionnaire): string {
  const minuteCount = Math.ceil(items.length / ITEMS_PER_MINUTE);
  return `${formatCount(items.length, 'question')}, about ${formatCount(minuteCount, 'minute')}`;
}

/** `baseline` names the earlier score, such as "last time". */
export function describeComparison(
  { difference, change }: ScoreComparison,
  baseline: string,
): { title: string; detail?: string } {
  return {
    title: formatScoreDifference(difference, baseline),
    detail: difference === 0 ? undefined : DETAIL_BY_CHANGE[change],
  };
}

/** The chart's text summary. `results` is oldest first. */
export function summarizeScores(results: readonly AssessmentResult[]): string {
  const [first] = results;
  const latest = results.at(-1);
  if (!first || !latest) throw new RangeError('results must not be empty');
  if (results.length === 1) {
    return `Your first score is ${first.total}. When you have another, a line will join them.`;
  }
  return [
    `${formatCount(results.length, 'score')} since ${formatDateWithYear(getResultDate(first))}.`,
    `The first was ${first.total} and the latest is ${latest.total}.`,
    'Lower is better.',
  ].join(' ');
}
