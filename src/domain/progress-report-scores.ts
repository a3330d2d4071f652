import {
  type AssessmentHistoryItem,
  getAssessmentHistory,
  getResultDate,
} from './assessment-history';
import { getMaxScore } from './assessment-scoring';
import { type DateRange, formatDateWithYear, isDateInRange } from './dates';
import type { ReportContent, ReportQuestionnaire, ReportSection } from './progress-report-model';
import type { AssessmentResult, UserRecords } from './records';
import { formatCount } from './text';

const MAX_RESULT_ROW_COUNT = 4;
const NO_RESULTS_SUMMARY = 'No questionnaires in this period.';

interface QuestionnaireResults {
  questionnaire: ReportQuestionnaire;
  history: AssessmentHistoryItem[];
  first: AssessmentResult;
  latest: AssessmentResult;
}

/** Returns only the questionnaires that have a result in `range`. */
function getResultsInRange(
  { assessmentResults }: UserRecords,
  range: DateRange,
  { questionnaires }: ReportContent,
): QuestionnaireResults[] {
  return questionnaires.flatMap((questionnaire) => {
    const history = getAssessmentHistory(questionnaire, assessmentResults).filter(({ result }) =>
      isDateInRange(getResultDate(result), range),
    );
    const first = history[0]?.result;
    const latest = history.at(-1)?.result;
    return first && latest ? [{ questionnaire, history, first, latest }] : [];
  });
}

function formatResultDate(result: AssessmentResult): string {
  return formatDateWithYear(getResultDate(result));
}

function describeDifference({ questionnaire, first, latest }: QuestionnaireResults): string {
  if (first === latest) return '';
  const difference = latest.total - first.total;
  if (difference === 0) return ` The same as on ${formatResultDate(first)}.`;
  const pointCount = Math.abs(difference);
  const direction = difference < 0 ? 'lower' : 'higher';
  const { reliableChange } = questionnaire;
  const caveat =
    reliableChange !== null && pointCount < reliableChange ? ', too small to call a change' : '';
  return ` ${formatCount(pointCount, 'point')} ${direction} than on ${formatResultDate(first)}${caveat}.`;
}

function buildScoreSection(results: QuestionnaireResults, range: DateRange): ReportSection {
  const { questionnaire, history, latest } = results;
  const title = `${questionnaire.topic} (${questionnaire.title})`;
  const maxScore = getMaxScore(questionnaire);
  const listedHistory = history.slice(-MAX_RESULT_ROW_COUNT).reverse();
  const footnotes = [
    'Lower is better.',
    history.length > listedHistory.length &&
      `The list shows the latest ${listedHistory.length} of ${history.length} scores.`,
    listedHistory.some(({ isEarlyRepeat }) => isEarlyRepeat) &&
      `* Repeated within ${questionnaire.recallDays} days.`,
  ];
  return {
    title,
    summary: `Latest score ${latest.total} out of ${maxScore} (${latest.band.toLowerCase()}).${describeDifference(results)}`,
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
