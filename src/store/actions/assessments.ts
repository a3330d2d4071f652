import { getQuestionnaire } from '../../content/questionnaires';
import { type Answers, hasSelfHarmAnswer, scoreAnswers } from '../../domain/assessment-scoring';
import { upsertById } from '../../domain/collections';
import type { AssessmentResult } from '../../domain/records';
import { readCurrentDate } from '../current-date';
import { requireProfile } from '../require-profile';
import type { Store } from '../store';
import { writeCollection } from '../write-records';
import { deferCelebration, updateMilestonesAfterSave } from './milestones';

interface AssessmentInput {
  id: string;
  questionnaireId: string;
  answers: Answers;
}

/** Upserts by `id` and returns the scored result. Throws `RuleError` `incomplete_answers`. */
export function saveAssessmentResult(
  store: Store,
  { id, questionnaireId, answers }: AssessmentInput,
): AssessmentResult {
  const questionnaire = getQuestionnaire(questionnaireId);
  const takenAt = store.services.clock.getTimestamp();
  const result = { id, questionnaireId, ...scoreAnswers(questionnaire, answers), takenAt };
  writeCollection(store, 'assessmentResults', upsertById(store.state.assessmentResults, result));
  updateMilestonesAfterSave(store);
  if (hasSelfHarmAnswer(questionnaire, answers)) deferCelebration(store);
  return result;
}

export function dismissAssessmentOffer(store: Store, questionnaireId: string): void {
  const profile = requireProfile(store);
  const assessmentOfferDismissals = {
    ...profile.assessmentOfferDismissals,
    [questionnaireId]: readCurrentDate(store),
  };
  writeCollection(store, 'profile', { ...profile, assessmentOfferDismissals });
}
