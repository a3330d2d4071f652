import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { deferCelebration } from '../../store/actions/milestones';
import { useStore } from '../../store/store-context';
import { useBackButton } from '../../ui/use-back-button';
import type { StackScreenProps } from '../shared/routes';
import { CountChoiceStep, type CountChoice, type LapseDraft } from './count-choice-step';
import { NextActionStep } from './next-action-step';
import { ReassuranceStep } from './reassurance-step';
import { SafetyCheckStep } from './safety-check-step';

type Step = 'safety_check' | 'reassurance' | 'count_choice' | 'next_action';

// `next_action` has none, because the choice before it has been saved.
const PREVIOUS_STEPS: Partial<Record<Step, Step>> = {
  reassurance: 'safety_check',
  count_choice: 'reassurance',
};

export function LapseScreen({ navigation }: StackScreenProps<'Lapse'>): ReactElement {
  const store = useStore();
  const isFocused = useIsFocused();
  const [step, setStep] = useState<Step>('safety_check');
  const [draft, setDraft] = useState<LapseDraft>(() => ({
    id: store.services.generateId(),
    date: store.state.currentDate,
  }));
  const [savedChoice, setSavedChoice] = useState<CountChoice>();
  const previousStep = PREVIOUS_STEPS[step];

  function showPreviousStep(): void {
    setStep(previousStep ?? step);
  }

  useBackButton(showPreviousStep, isFocused && previousStep !== undefined);
  // On leaving, because a phone call or a save during the flow ends an earlier deferral.
  useEffect(
    () => navigation.addListener('beforeRemove', () => deferCelebration(store)),
    [navigation, store],
  );

  function finishChoice(choice: CountChoice | undefined): void {
    setSavedChoice(choice);
    setStep('next_action');
  }

  switch (step) {
    case 'safety_check':
      return <SafetyCheckStep onNext={() => setStep('reassurance')} />;
    case 'reassurance':
      return <ReassuranceStep onBack={showPreviousStep} onNext={() => setStep('count_choice')} />;
    case 'count_choice':
      return (
        <CountChoiceStep
          draft={draft}
          onChange={setDraft}
          onBack={showPreviousStep}
          onNext={finishChoice}
        />
      );
    case 'next_action':
      return <NextActionStep savedChoice={savedChoice} />;
  }
}
