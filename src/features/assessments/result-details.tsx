import type { ReactElement } from 'react';

import type { Questionnaire } from '../../content/questionnaires';
import { isWorseScore } from '../../domain/assessment-history';
import { findBand, hasSelfHarmAnswer } from '../../domain/assessment-scoring';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { ScoreCard } from './score-card';
import { ScoreChart } from './score-chart';
import { SupportCard } from './support-card';
import { useAssessmentHistory } from './use-assessment-history';

// A low total can include a self-harm answer, and the advice of a low band would then be unsafe.
const SELF_HARM_NEXT_STEP =
  'Whatever your score, tell your doctor or worker about these thoughts, today if you can. If you might act on them, tap Get help now.';

interface ResultDetailsProps {
  questionnaire: Questionnaire;
  resultId: string;
}

/** The cards of one result, whether it is new or reopened from the history. */
export function ResultDetails({ questionnaire, resultId }: ResultDetailsProps): ReactElement {
  const history = useAssessmentHistory(questionnaire);
  const item = history.find(({ result }) => result.id === resultId);
  if (!item) throw new RangeError(`${questionnaire.id} has no result with id ${resultId}`);

  const isSelfHarmReported = hasSelfHarmAnswer(questionnaire, item.result.answers);
  const band = findBand(questionnaire.bands, item.result.total);
  const nextStep = isSelfHarmReported ? SELF_HARM_NEXT_STEP : band?.nextStep;
  return (
    <>
      {isSelfHarmReported && <SupportCard reason="selfHarm" />}
      <ScoreCard questionnaire={questionnaire} item={item} />
      {!isSelfHarmReported && isWorseScore(item) && <SupportCard reason="worseScore" />}
      {nextStep !== undefined && (
        <Card gap="xs">
          <Text role="heading" variant="heading">
            What to do next
          </Text>
          <Text>{nextStep}</Text>
        </Card>
      )}
      <ScoreChart questionnaire={questionnaire} history={history} highlightedId={resultId} />
    </>
  );
}
