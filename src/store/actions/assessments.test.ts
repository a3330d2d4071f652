import { createOnboardedStore } from '../../../test/rules/create-onboarded-store';
import { getRuleErrorCode } from '../../../test/rules/get-rule-error-code';
import { buildAnswers } from '../../../test/seed-assessments';
import { getQuestionnaire, questionnaires } from '../../content/questionnaires';
import { findDueQuestionnaire } from '../../domain/assessment-history';
import { getMaxScore, hasSelfHarmAnswer } from '../../domain/assessment-scoring';
import { dismissAssessmentOffer, saveAssessmentResult } from './assessments';

function buildInput(questionnaireId: string, total: number) {
  return { id: 'result', questionnaireId, answers: buildAnswers(questionnaireId, total) };
}

describe.each([
  ['phq9', 'Minimal', [0, 4]],
  ['phq9', 'Mild', [5, 9]],
  ['phq9', 'Moderate', [10, 14]],
  ['phq9', 'Moderately severe', [15, 19]],
  ['phq9', 'Severe', [20, 27]],
  ['gad7', 'Minimal', [0, 4]],
  ['gad7', 'Mild', [5, 9]],
  ['gad7', 'Moderate', [10, 14]],
  ['gad7', 'Severe', [15, 21]],
  ['k6', 'Low', [0, 4]],
  ['k6', 'Moderate', [5, 12]],
  ['k6', 'Serious', [13, 24]],
])('%s band %s', (questionnaireId, band, boundaries) => {
  test.each(boundaries)('includes a total of %i', (total) => {
    const result = saveAssessmentResult(createOnboardedStore(), buildInput(questionnaireId, total));
    expect(result).toMatchObject({ total, band });
  });
});

test('gives the maximum score of each questionnaire', () => {
  expect(questionnaires.map(getMaxScore)).toEqual([27, 21, 24]);
});

test.each([
  ['too few answers', [0, 0, 0, 0, 0, 0]],
  ['too many answers', [0, 0, 0, 0, 0, 0, 0, 0]],
  ['an unanswered item', [0, 0, 0, undefined, 0, 0, 0]],
  ['a value that is no option', [0, 0, 0, 4, 0, 0, 0]],
])('refuses %s', (_, answers) => {
  const input = { id: 'result', questionnaireId: 'gad7', answers };
  expect(getRuleErrorCode(() => saveAssessmentResult(createOnboardedStore(), input))).toBe(
    'incomplete_answers',
  );
});

test('stores one result when the save is repeated', () => {
  const store = createOnboardedStore();
  const result = saveAssessmentResult(store, buildInput('gad7', 8));
  saveAssessmentResult(store, buildInput('gad7', 8));
  expect(store.state.assessmentResults).toEqual([result]);
});

test.each([
  ['phq9', [0, 0, 0, 0, 0, 0, 0, 0, 1], true],
  ['phq9', [3, 3, 3, 3, 3, 3, 3, 3, 0], false],
  ['phq9', [3, 3], false],
  ['gad7', [3, 3, 3, 3, 3, 3, 3], false],
])('detects a self-harm answer in %s %j', (questionnaireId, answers, expected) => {
  expect(hasSelfHarmAnswer(getQuestionnaire(questionnaireId), answers)).toBe(expected);
});

test('defers a celebration after a self-harm answer', () => {
  const store = createOnboardedStore();
  saveAssessmentResult(store, buildInput('phq9', 25));
  expect(store.state.isCelebrationDeferred).toBe(true);
});

test('offers the next questionnaire on the day after a dismissal', () => {
  const store = createOnboardedStore({ profile: { mode: 'group' } });
  dismissAssessmentOffer(store, 'phq9');
  expect(findDueQuestionnaire(questionnaires, store.state, '2027-01-15')?.id).toBe('gad7');
});
