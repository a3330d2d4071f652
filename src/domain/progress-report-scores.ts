import {
  type AssessmentHistoryItem,
  compareScores,
  getAssessmentHistory,
  getResultDate,
} from './assessment-history';
import { formatQuestionnaireName, formatScoreDifference } from './assessment-labels';
import { getMaxScore } from './assessment-scoring';
import { addDays, type DateRange, formatDateWithYear, isDateInRange } from './dates';
import type { ReportContent, ReportQuestionnaire, ReportSection } from './progress-report-model';
import type { AssessmentResult, UserRecords } from './records';
import { formatCount } from './text';

const MAX_RESULT_ROW_COUNT = 4;
const NO_RESULTS_SUMMARY = 'No questionnaires in this period.';

interface QuestionnaireResults {
  questionnaire: ReportQuestionnaire;
  history: AssessmentHistoryItem[];
  latest: AssessmentResult;
}

/** Returns only the questionnaires that have a result in `range`. */
function getResultsInRange(
  { assessmentResults }: UserRecords,
  range: DateRange,
  { questionnaires }: ReportContent,
): QuestionnaireResults[] {
  return questionnaires.flatMap((questionnaire) => {
    // A result from one recall period before `range` can make the first in it an early repeat.
    const cutoffDate = addDays(range.startDate, -questionnaire.recallDays);
    const results = assessmentResults.filter((result) => getResultDate(result) >= cutoffDate);
    const history = getAssessmentHistory(questionnaire, results).filter(({ result }) =>
      isDateInRange(getResultDate(result), range),
    );
    const latest = history.at(-1)?.result;
    return latest ? [{ questionnaire, history, latest }] : [];
  });
}

function formatResultDate(result: AssessmentResult): string {
  return formatDateWithYear(getResultDate(result));
}

/** Compares the latest result with the previous one and with the first in the period. */
function describeDifferences({ questionnaire, history, latest }: QuestionnaireResults): string[] {
  const earlierResults = history.slice(0, -1).map(({ result }) => result);
  const baselines = new Set([...earlierResults.slice(-1), ...earlierResults.slice(0, 1)]);
  return Array.from(baselines, (baseline) => {
    const { difference, change } = compareScores(questionnaire, baseline, latest);
    const caveat = change === 'similar' && difference !== 0 ? ', too small to call a change' : '';
    return `${formatScoreDifference(difference, `on ${formatResultDate(baseline)}`)}${caveat}.`;
  });
}

function buildScoreSection(results: QuestionnaireResults, range: DateRange): ReportSection {
  const { questionnaire, history, latest } = results;
  const title = formatQuestionnaireName(questionnaire);
  const maxScore = getMaxScore(questionnaire);
  const listedHistory = history.slice(-MAX_RESULT_ROW_COUNT).reverse();
  const footnotes = [
    'Lower is better.',
    // Independent of the answer, so it discloses nothing. A low total must not reassure the reader.
    questionnaire.selfHarmItemIndex !== null &&
      'A total does not show how the question on self-harm was answered.',
    history.length > listedHistory.length &&
      `The list shows the latest ${listedHistory.length} of ${history.length} scores.`,
    listedHistory.some(({ isEarlyRepeat }) => isEarlyRepeat) &&
      `* Repeated within ${questionnaire.recallDays} days.`,
  ];
  return {
    title,
    summary: [
      `Latest score ${latest.total} out of ${maxScore} (${latest.band.toLowerCase()}).`,
      ...describeDifferences(results),
    ].join(' '),
    highlight: { value: `${latest.total} / ${maxScore}`, label: title },
    chart: {
      description: `Chart of ${formatCount(history.length, 'score')} for ${title}`,
      range,
      bands: questionnaire.bands,
      lines: [history.map(({ result }) => ({ date: getResultDate(result), value: result.total }))],
    },
    rows: listedHistory.map(({ result, isEarlyRepeat }) => ({
      label: `${formatResultDate(result)}${isEarlyRepeat ? ' *' : ''}`,
      value: `${result.total} · ${result.band}`,
    })),
    footnote: footnotes.filter(Boolean).join(' '),
  };
}

export function buildScoreSections(
  records: UserRecords,
  range: DateRange,
  content: ReportContent,
): ReportSection[] {
  const allResults = getResultsInRange(records, range, content);
  if (allResults.length === 0) return [{ title: 'Scores', summary: NO_RESULTS_SUMMARY, rows: [] }];
  return allResults.map((results) => buildScoreSection(results, range));
}

/** Lists the item answers of each questionnaire's latest result in `range`. */
export function buildAnswerSections(
  records: UserRecords,
  range: DateRange,
  content: ReportContent,
): ReportSection[] {
  const allResults = getResultsInRange(records, range, content);
  if (allResults.length === 0) return [{ title: 'Answers', summary: NO_RESULTS_SUMMARY, rows: [] }];
  return allResults.map(({ questionnaire, latest }) => ({
    title: `${questionnaire.title} answers`,
    summary: `Answered on ${formatResultDate(latest)}. ${questionnaire.stem}`,
    rows: questionnaire.items.map((item, index) => ({
      label: item,
      value: questionnaire.options.find(({ value }) => value === latest.answers[index])?.label,
    })),
    footnote: questionnaire.attribution,
  }));
}
