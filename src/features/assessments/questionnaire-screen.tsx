import { useState, type ReactElement } from 'react';

import { getQuestionnaire } from '../../content/questionnaires';
import { hasSelfHarmAnswer, type Answers } from '../../domain/assessment-scoring';
import { useServices } from '../../services/services-context';
import { saveAssessmentResult } from '../../store/actions/assessments';
import { useStore, useStoreState } from '../../store/store-context';
import type { StackScreenProps } from '../shared/routes';
import { useSaveHandler } from '../shared/use-save-handler';
import { ItemStep } from './item-step';
import { ResultStep } from './result-step';
import { useExitGuard } from './use-exit-guard';

/** The items and then the result are steps of one screen, so one guard covers every exit. */
export function QuestionnaireScreen({
  navigation,
  route,
}: StackScreenProps<'Questionnaire'>): ReactElement {
  const store = useStore();
  const { assessmentResults } = useStoreState();
  const { generateId, haptics } = useServices();
  const questionnaire = getQuestionnaire(route.params.questionnaireId);
  const [resultId] = useState(generateId);
  const [answers, setAnswers] = useState<Answers>(() => questionnaire.items.map(() => undefined));

  const result = assessmentResults.find(({ id }) => id === resultId);
  const isSelfHarmReported = hasSelfHarmAnswer(questionnaire, answers);
  const hasUnsavedAnswers = !result && answers.some((answer) => answer !== undefined);
  const discardSheet = useExitGuard({ hasUnsavedAnswers, isSelfHarmReported });

  function selectAnswer(itemIndex: number, value: number): void {
    haptics.playSelection();
    setAnswers(answers.with(itemIndex, value));
  }

  const saveResult = useSaveHandler(() => {
    try {
      saveAssessmentResult(store, { id: resultId, questionnaireId: questionnaire.id, answers });
    } catch (error) {
      // Crisis is pushed on top, so the answers remain for a retry.
      if (isSelfHarmReported) navigation.navigate('Crisis');
      throw error;
    }
    haptics.playSuccess();
  }, 'That didn’t save. Your answers are still here.');

  if (result) return <ResultStep questionnaire={questionnaire} result={result} />;
  return (
    <>
      <ItemStep
        questionnaire={questionnaire}
        answers={answers}
        onAnswer={selectAnswer}
        onFinish={saveResult}
      />
      {discardSheet}
    </>
  );
}
