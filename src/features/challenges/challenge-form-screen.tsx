import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { MAX_CHALLENGE_TITLE_LENGTH } from '../../domain/challenges';
import { formatWeekRange, getWeekStart } from '../../domain/dates';
import { isRuleError } from '../../domain/rule-error';
import { useServices } from '../../services/services-context';
import { saveChallenge } from '../../store/actions/challenges';
import { useStore, useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen/screen';
import { FormTextField } from '../shared/form-text-field';
import type { StackScreenProps } from '../shared/routes';
import { useDiscardGuard } from '../shared/use-discard-guard';
import { FORM_FAILURE_MESSAGE, useSaveHandler } from '../shared/use-save-handler';
import {
  challengeFormSchema,
  getChallengeFormDefaults,
  type ChallengeFormValues,
} from './challenge-form-schema';
import { ChallengeIdeasButton } from './challenge-ideas-button';
import { ChallengeLimitNotice } from './challenge-limit-notice';
import { DeleteChallengeButton } from './delete-challenge-button';
import { TargetDaysField } from './target-days-field';
import { ValueLinkField } from './value-link-field';

export function ChallengeFormScreen({ route }: StackScreenProps<'ChallengeForm'>): ReactElement {
  const store = useStore();
  const { generateId, haptics } = useServices();
  const { currentDate } = useStoreState();
  const [challengeId] = useState(() => route.params?.challengeId ?? generateId());
  const [original] = useState(() => store.state.challenges.find(({ id }) => id === challengeId));
  const [isLimitReached, setIsLimitReached] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm<ChallengeFormValues>({
    resolver: zodResolver(challengeFormSchema),
    defaultValues: getChallengeFormDefaults(original, currentDate),
  });
  const { discardSheet, closeWithoutAsking } = useDiscardGuard(formState.isDirty);

  function saveValues(values: ChallengeFormValues): void {
    try {
      saveChallenge(store, { id: challengeId, ...values });
      haptics.playSuccess();
      closeWithoutAsking();
    } catch (error) {
      if (!isRuleError(error, 'challenge_limit')) throw error;
      setIsLimitReached(true);
    }
  }
  const submitForm = useSaveHandler(handleSubmit(saveValues), FORM_FAILURE_MESSAGE);

  return (
    <Screen
      title={original ? 'Edit challenge' : 'New challenge'}
      exit="close"
      gap="xl"
      scrollKey={String(isLimitReached)}
      footer={<Button label="Save challenge" onPress={submitForm} />}
    >
      {isLimitReached && <ChallengeLimitNotice />}
      {original && original.weekStart < getWeekStart(currentDate) && (
        <Notice
          tint="info"
          title="A new week has started"
          message={`Your changes will be saved to ${formatWeekRange(original.weekStart, currentDate)}, in Past weeks.`}
        />
      )}
      <Column gap="xxs">
        <FormTextField
          control={control}
          name="title"
          label="What small step will you take?"
          maxLength={MAX_CHALLENGE_TITLE_LENGTH}
          isWrapping
          returnKeyType="done"
        />
        {!original && (
          <ChallengeIdeasButton onSelect={(idea) => reset(idea, { keepDefaultValues: true })} />
        )}
      </Column>
      <TargetDaysField control={control} isNewChallenge={!original} />
      <ValueLinkField control={control} />
      {original && (
        <DeleteChallengeButton challengeId={challengeId} onDeleted={closeWithoutAsking} />
      )}
      {discardSheet}
    </Screen>
  );
}
