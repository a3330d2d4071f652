import { useMemo } from 'react';

import type { Questionnaire } from '../../content/questionnaires';
import { getAssessmentHistory, type AssessmentHistoryItem } from '../../domain/assessment-history';
import { useStoreState } from '../../store/store-context';

/** Returns the questionnaire's results, oldest first. */
export function useAssessmentHistory(questionnaire: Questionnaire): AssessmentHistoryItem[] {
  const { assessmentResults } = useStoreState();
  return useMemo(
    () => getAssessmentHistory(questionnaire, assessmentResults),
    [questionnaire, assessmentResults],
  );
}
