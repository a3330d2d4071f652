import { getQuestionnaire } from '../src/content/questionnaires';
import { saveAssessmentResult } from '../src/store/actions/assessments';
import type { SeedOptions } from './seed-store';

/** Returns answers that sum to `total`. The last item, on self-harm in the PHQ-9, fills last. */
export function buildAnswers(questionnaireId: string, total: number) {
  const { items, options } = getQuestionnaire(questionnaireId);
  const maxValue = options.length - 1;
  return items.map((_, index) => Math.max(0, Math.min(maxValue, total - index * maxValue)));
}

/** Returns a seed that saves one result for each date (`YYYY-MM-DD`) in `totalsByDate`. */
export function seedResults(
  questionnaireId: string,
  totalsByDate: Record<string, number>,
): SeedOptions['seed'] {
  return (store, services) => {
    for (const [date, total] of Object.entries(totalsByDate)) {
      services.clock.setTime(`${date}T08:00`);
      const answers = buildAnswers(questionnaireId, total);
      saveAssessmentResult(store, { id: `${questionnaireId}-${date}`, questionnaireId, answers });
    }
  };
}
