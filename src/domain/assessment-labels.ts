import { formatCount } from './text';

/** "Anxiety (GAD-7)" */
export function formatQuestionnaireName(questionnaire: { topic: string; title: string }): string {
  return `${questionnaire.topic} (${questionnaire.title})`;
}

/** "4 points lower than last time", where `baseline` is "last time". */
export function formatScoreDifference(difference: number, baseline: string): string {
  if (difference === 0) return `The same as ${baseline}`;
  const direction = difference < 0 ? 'lower' : 'higher';
  return `${formatCount(Math.abs(difference), 'point')} ${direction} than ${baseline}`;
}
