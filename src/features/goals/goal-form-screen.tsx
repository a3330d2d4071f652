import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { addDays } from '../../domain/dates';
import { MAX_GOAL_TITLE_LENGTH } from '../../domain/goals';
import { useServices } from '../../services/services-context';
import { saveGoal } from '../../store/actions/goals';
import { useStore, useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen/screen';
import { DateTimeField } from '../shared/date-time-field';
import { FormTextField } from '../shared/form-text-field';
import type { StackScreenProps } from '../shared/routes';
import { useDiscardGuard } from '../shared/use-discard-guard';
import { FORM_FAILURE_MESSAGE, useSaveHandler } from '../shared/use-save-handler';
import {
  buildGoalInput,
  getGoalFormDefaults,
  goalFormSchema,
  type GoalFormValues,
} from './goal-form-schema';
import { GoalStepsField } from './goal-steps-field';

const SUGGESTED_DURATION_DAYS = 28;

export function GoalFormScreen({ route }: StackScreenProps<'GoalForm'>): ReactElement {
  const store = useStore();
  const { generateId, haptics } = useServices();
  const [goalId] = useState(() => route.params?.goalId ?? generateId());
  const [defaultValues] = useState(() => {
    const goal = store.state.goals.find(({ id }) => id === goalId);
    return getGoalFormDefaults(goal, generateId);
  });
  const form = useForm<GoalFormValues>({ resolver: zodResolver(goalFormSchema), defaultValues });
  const { discardSheet, closeWithoutAsking } = useDiscardGuard(form.formState.isDirty);

  function focusFirstStep(): void {
    if (form.getValues('steps').length > 0) form.setFocus('steps.0.text');
    else Keyboard.dismiss();
  }

  function saveValues(values: GoalFormValues): void {
    saveGoal(store, buildGoalInput(goalId, values));
    haptics.playSuccess();
    closeWithoutAsking();
  }
  const submitForm = useSaveHandler(form.handleSubmit(saveValues), FORM_FAILURE_MESSAGE);

  return (
    <Screen
      title={route.params ? 'Edit goal' : 'New goal'}
      exit="close"
      gap="xl"
      footer={<Button label="Save goal" onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="What is your goal?"
        hint="Something to work towards, big or small."
        maxLength={MAX_GOAL_TITLE_LENGTH}
        isWrapping
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={focusFirstStep}
      />
      <TargetDateField control={form.control} />
      <GoalStepsField form={form} />
      {discardSheet}
    </Screen>
  );
}

function TargetDateField({ control }: { control: Control<GoalFormValues> }): ReactElement {
  const { currentDate } = useStoreState();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'targetDate' });
  return (
    <DateTimeField
      mode="date"
      label="Date to aim for"
      isOptional
      value={value ?? undefined}
      initialValue={addDays(currentDate, SUGGESTED_DURATION_DAYS)}
      // The picker's range must include a saved date that has passed.
      minimumDate={value !== null && value < currentDate ? value : currentDate}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}
