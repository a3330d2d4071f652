import type { ReactElement } from 'react';

import type { Questionnaire } from '../../content/questionnaires';
import { getMaxScore, hasSelfHarmAnswer } from '../../domain/assessment-scoring';
import type { AssessmentResult } from '../../domain/records';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen/screen';
import { useCloseScreen } from '../../ui/screen/use-close-screen';
import { useAnnouncement } from '../../ui/use-announcement';
import { ProgressReportLink } from '../progress-report/progress-report-link';
import { ResultDetails } from './result-details';
import { SUPPORT_TEXT } from './support-card';

interface ResultStepProps {
  questionnaire: Questionnaire;
  result: AssessmentResult;
}

export function ResultStep({ questionnaire, result }: ResultStepProps): ReactElement {
  const closeScreen = useCloseScreen();
  const isSelfHarmReported = hasSelfHarmAnswer(questionnaire, result.answers);
  useAnnouncement(
    isSelfHarmReported
      ? `${SUPPORT_TEXT.selfHarm.title}. ${SUPPORT_TEXT.selfHarm.message}`
      : `Saved. Your score is ${result.total} out of ${getMaxScore(questionnaire)}.`,
  );
  return (
    <Screen
      title={questionnaire.topic}
      exit="close"
      footer={
        <Button label={isSelfHarmReported ? 'See who can help' : 'Done'} onPress={closeScreen} />
      }
    >
      <ResultDetails questionnaire={questionnaire} resultId={result.id} />
      {/* After a self-harm answer, every way out of this screen must lead to Crisis. */}
      {!isSelfHarmReported && <ProgressReportLink />}
    </Screen>
  );
}
