import { useState, type ReactElement } from 'react';

import { formatDateWithYear } from '../../domain/dates';
import type { LapseInput } from '../../domain/recovery';
import { recordLapse } from '../../store/actions/lapses';
import { useStore, useStoreState } from '../../store/store-context';
import { Button, TextButton } from '../../ui/button';
import { FieldError } from '../../ui/field';
import { Column } from '../../ui/layout';
import { OptionCard } from '../../ui/option-card';
import { Screen } from '../../ui/screen/screen';
import { DateTimeField } from '../shared/date-time-field';
import { useProfile } from '../shared/use-profile';
import { useSaveHandler } from '../shared/use-save-handler';
import { StepHeading } from './step-heading';

export type CountChoice = LapseInput['choice'];

export interface LapseDraft {
  id: string;
  date: string;
  choice?: CountChoice;
}

interface ChoiceOption {
  choice: CountChoice;
  label: string;
  description: string;
}

function getChoiceOptions(startDate: string | undefined, lapseDate: string): ChoiceOption[] {
  const newStart = `It starts from ${formatDateWithYear(lapseDate)}.`;
  if (!startDate) {
    return [
      {
        choice: 'keep_date',
        label: 'Carry on without a count',
        description: 'Just take each day as it comes.',
      },
      { choice: 'start_new_count', label: 'Start counting days', description: newStart },
    ];
  }
  return [
    {
      choice: 'keep_date',
      label: 'Keep my date',
      description: `Your count carries on from ${formatDateWithYear(startDate)}.`,
    },
    {
      choice: 'start_new_count',
      label: 'Start a new count',
      description: `${newStart} Your earlier days stay in your total.`,
    },
  ];
}

interface CountChoiceStepProps {
  draft: LapseDraft;
  onChange: (draft: LapseDraft) => void;
  onBack: () => void;
  /** `savedChoice` is `undefined` when the user skipped the step and nothing was saved. */
  onNext: (savedChoice: CountChoice | undefined) => void;
}

export function CountChoiceStep({
  draft,
  onChange,
  onBack,
  onNext,
}: CountChoiceStepProps): ReactElement {
  const store = useStore();
  const { currentDate } = useStoreState();
  const { recoveryStartDate: startDate } = useProfile();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // Travel can move the current date back, to before the draft's date or the start date.
  const date = draft.date < currentDate ? draft.date : currentDate;
  const minimumDate = startDate && startDate <= currentDate ? startDate : undefined;

  const saveLapse = useSaveHandler(() => {
    setHasSubmitted(true);
    if (!draft.choice) return;
    recordLapse(store, { id: draft.id, choice: draft.choice, date });
    store.services.haptics.playSelection();
    onNext(draft.choice);
  });

  return (
    <Screen
      gap="xl"
      onExit={onBack}
      footer={
        <>
          <FieldError
            message={hasSubmitted && !draft.choice ? 'Pick one option first.' : undefined}
          />
          <Button label="Save" onPress={saveLapse} />
        </>
      }
    >
      <StepHeading
        stepNumber={3}
        title={startDate ? 'What about your count?' : 'Would a count help?'}
        message="There is no right answer. Pick what helps you keep going."
      />
      <Column role="radiogroup" aria-label="Your count" gap="sm">
        {getChoiceOptions(startDate, date).map(({ choice, label, description }) => (
          <OptionCard
            key={choice}
            label={label}
            description={description}
            isSelected={choice === draft.choice}
            onPress={() => onChange({ ...draft, choice })}
          />
        ))}
      </Column>
      <DateTimeField
        mode="date"
        label="When was the lapse?"
        hint="It stays private unless you share it."
        value={date}
        initialValue={date}
        minimumDate={minimumDate}
        maximumDate={currentDate}
        onChange={(nextDate) => onChange({ ...draft, date: nextDate })}
      />
      <TextButton label="Skip this for now" onPress={() => onNext(undefined)} />
    </Screen>
  );
}
