import type { AssessmentResult } from './records';
import { RuleError } from './rule-error';

interface Band {
  min: number;
  max: number;
  label: string;
}

/** The part of a bundled questionnaire that the rules read. */
export interface QuestionnaireRules {
  id: string;
  items: readonly string[];
  options: readonly { value: number }[];
  bands: readonly Band[];
  recallDays: number;
  reliableChange: number | null;
  selfHarmItemIndex: number | null;
}

/** Option values by item index; `undefined` is an unanswered item. */
export type Answers = readonly (number | undefined)[];

export function getMaxScore({ items, options }: QuestionnaireRules): number {
  return items.length * Math.max(...options.map(({ value }) => value));
}

/** Returns `undefined` for a total outside the bands, which a restored result can hold. */
export function findBand<T extends Band>(bands: readonly T[], total: number): T | undefined {
  return bands.find(({ min, max }) => total >= min && total <= max);
}

/** Accepts partial answers, because closing the questionnaire early must also open Crisis. */
export function hasSelfHarmAnswer(
  { selfHarmItemIndex }: QuestionnaireRules,
  answers: Answers,
): boolean {
  return selfHarmItemIndex !== null && (answers[selfHarmItemIndex] ?? 0) > 0;
}

export function scoreAnswers(
  questionnaire: QuestionnaireRules,
  answers: Answers,
): Pick<AssessmentResult, 'answers' | 'total' | 'band'> {
  const { id, items, options, bands } = questionnaire;
  const validAnswers = answers.filter((answer): answer is number =>
    options.some(({ value }) => value === answer),
  );
  if (answers.length !== items.length || validAnswers.length !== items.length) {
    throw new RuleError(
      'incomplete_answers',
      `${id} needs ${items.length} option values, got ${JSON.stringify(answers)}`,
    );
  }
  const total = validAnswers.reduce((sum, answer) => sum + answer, 0);
  const band = findBand(bands, total);
  if (!band) throw new RangeError(`${id} has no band for total ${total}`);
  return { answers: validAnswers, total, band: band.label };
}
