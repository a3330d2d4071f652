import type { ReactElement } from 'react';

import { getQuestionnaire } from '../../content/questionnaires';
import { getById } from '../../domain/collections';
import { useStoreState } from '../../store/store-context';
import { Screen } from '../../ui/screen/screen';
import { ProgressReportLink } from '../progress-report/progress-report-link';
import type { StackScreenProps } from '../shared/routes';
import { ResultDetails } from './result-details';

/** A result from the history. A new result is the last step of `QuestionnaireScreen`. */
export function AssessmentResultScreen({
  route,
}: StackScreenProps<'AssessmentResult'>): ReactElement {
  const { assessmentResults } = useStoreState();
  const result = getById(assessmentResults, route.params.resultId);
  const questionnaire = getQuestionnaire(result.questionnaireId);
  return (
    <Screen title={questionnaire.topic}>
      <ResultDetails questionnaire={questionnaire} resultId={result.id} />
      <ProgressReportLink />
    </Screen>
  );
}
