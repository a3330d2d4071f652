import type { QuestionnaireRules } from './assessment-scoring';
import { getDateOfTimestamp, getDayNumber } from './dates';
import type { AssessmentResult, Profile } from './records';

export interface ScoreComparison {
  /** The later total minus the earlier one. A lower total is better. */
  difference: number;
  /** `unrated` means that the questionnaire publishes no threshold for a reliable change. */
  change: 'better' | 'worse' | 'similar' | 'unrated';
}

export interface AssessmentHistoryItem {
  result: AssessmentResult;
  /** Whether it was taken within the recall period of the previous result. */
  isEarlyRepeat: boolean;
  previousComparison: ScoreComparison | undefined;
  /** Present from the third result; for the second, the previous result is the first. */
  firstComparison: ScoreComparison | undefined;
}

interface AssessmentRecords {
  profile: Profile | undefined;
  assessmentResults: AssessmentResult[];
}

export function getResultDate(result: AssessmentResult): string {
  return getDateOfTimestamp(result.takenAt);
}

// The absolute value covers a record that became future-dated after travel or a clock change.
function isWithinDays(date: string, otherDate: string, dayCount: number): boolean {
  return Math.abs(getDayNumber(date) - getDayNumber(otherDate)) < dayCount;
}

export function compareScores(
  { reliableChange }: QuestionnaireRules,
  earlier: AssessmentResult,
  later: AssessmentResult,
): ScoreComparison {
  const difference = later.total - earlier.total;
  if (reliableChange === null) return { difference, change: 'unrated' };
  if (Math.abs(difference) < reliableChange) return { difference, change: 'similar' };
  return { difference, change: difference < 0 ? 'better' : 'worse' };
}

/** Returns the questionnaire's results, oldest first. */
export function getAssessmentHistory(
  questionnaire: QuestionnaireRules,
  allResults: readonly AssessmentResult[],
): AssessmentHistoryItem[] {
  const results = allResults
    .filter(({ questionnaireId }) => questionnaireId === questionnaire.id)
    // Timestamps with different offsets do not compare as strings.
    .sort((first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt));
  return results.map((result, index) => {
    const previous = results[index - 1];
    const first = index > 1 ? results[0] : undefined;
    return {
      result,
      isEarlyRepeat:
        previous !== undefined &&
        isWithinDays(getResultDate(previous), getResultDate(result), questionnaire.recallDays),
      previousComparison: previous && compareScores(questionnaire, previous, result),
      firstComparison: first && compareScores(questionnaire, first, result),
    };
  });
}

/** Whether to offer support. Without a threshold, any rise since the previous result counts. */
export function isWorseScore({
  previousComparison,
  firstComparison,
}: AssessmentHistoryItem): boolean {
  if (previousComparison?.change === 'unrated') return previousComparison.difference > 0;
  return previousComparison?.change === 'worse' || firstComparison?.change === 'worse';
}

/** Returns the result that would make taking the questionnaire on `currentDate` an early repeat. */
export function findRecentResult(
  { id, recallDays }: QuestionnaireRules,
  allResults: readonly AssessmentResult[],
  currentDate: string,
): AssessmentResult | undefined {
  return allResults.findLast(
    (result) =>
      result.questionnaireId === id && isWithinDays(getResultDate(result), currentDate, recallDays),
  );
}

/** Returns the one questionnaire that Today offers. A dismissal lasts for its recall period. */
export function findDueQuestionnaire<T extends QuestionnaireRules>(
  questionnaires: readonly T[],
  { profile, assessmentResults }: AssessmentRecords,
  currentDate: string,
): T | undefined {
  const dismissals = profile?.assessmentOfferDismissals ?? {};
  // Dismissing one offer must not replace it with the next on the same day.
  if (Object.values(dismissals).includes(currentDate)) return undefined;
  return questionnaires.find((questionnaire) => {
    const { id, recallDays } = questionnaire;
    const isTaken = assessmentResults.some(({ questionnaireId }) => questionnaireId === id);
    const dismissalDate = dismissals[id];
    const isDismissed =
      dismissalDate !== undefined && isWithinDays(dismissalDate, currentDate, recallDays);
    return (
      (isTaken || profile?.mode === 'group') &&
      !isDismissed &&
      !findRecentResult(questionnaire, assessmentResults, currentDate)
    );
  });
}
