import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { values } from '../../content/values';
import {
  getValueLinkOptions,
  MAX_PERSONAL_VALUE_COUNT,
  MAX_PERSONAL_VALUE_LENGTH,
  resolveValueLabel,
} from '../../domain/personal-values';
import { useServices } from '../../services/services-context';
import { savePersonalValues } from '../../store/actions/personal-values';
import { useStore } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { PictureScreen } from '../../ui/screen/picture-screen';
import { Text } from '../../ui/text';
import { maxFontScale } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { FormTextField } from '../shared/form-text-field';
import { useDiscardGuard } from '../shared/use-discard-guard';
import { FORM_FAILURE_MESSAGE, useSaveHandler } from '../shared/use-save-handler';
import {
  personalValuesFormSchema,
  type PersonalValuesFormValues,
} from './personal-values-form-schema';
import { ValueOptions } from './value-options';

const LISTED_LABELS = values.map(({ label }) => label);

export function PersonalValuesScreen(): ReactElement {
  const store = useStore();
  const { haptics } = useServices();
  // The order is fixed on opening, so that an option does not move when it is ticked.
  const [options, setOptions] = useState(() =>
    getValueLinkOptions(store.state.personalValues, LISTED_LABELS),
  );
  const { control, handleSubmit, setValue, clearErrors, formState } =
    useForm<PersonalValuesFormValues>({
      resolver: zodResolver(personalValuesFormSchema),
      defaultValues: { selectedLabels: store.state.personalValues, customLabel: '' },
    });
  const selectedLabels = useWatch({ control, name: 'selectedLabels' });
  const { discardSheet, closeWithoutAsking } = useDiscardGuard(formState.isDirty);

  function selectLabels(labels: string[]): void {
    setValue('selectedLabels', labels, { shouldDirty: true });
    clearErrors('customLabel');
  }

  const addCustomLabel = handleSubmit(({ customLabel }) => {
    if (customLabel === '') return;
    const label = resolveValueLabel(customLabel, options);
    setOptions([...new Set([...options, label])]);
    selectLabels([...new Set([...selectedLabels, label])]);
    setValue('customLabel', '', { shouldDirty: true });
    haptics.playSelection();
  });

  function saveValues({ customLabel }: PersonalValuesFormValues): void {
    // Text that was typed but not added is saved too. The action drops a blank label.
    savePersonalValues(store, [...selectedLabels, resolveValueLabel(customLabel, options)]);
    haptics.playSuccess();
    closeWithoutAsking();
  }
  const submitForm = useSaveHandler(handleSubmit(saveValues), FORM_FAILURE_MESSAGE);

  return (
    <PictureScreen
      illustration="north_star"
      pictureFraction={0.26}
      gap="xl"
      footer={
        <Column gap="sm">
          <SelectionCount count={selectedLabels.length} />
          <Button label="Save my values" onPress={submitForm} />
        </Column>
      }
    >
      <Column gap="sm">
        <Text role="heading" variant="title">
          What matters to me
        </Text>
        <Text color="textMuted">
          {`Values guide you on hard days. Pick up to ${MAX_PERSONAL_VALUE_COUNT}, or write your own at the end.`}
        </Text>
      </Column>
      <ValueOptions options={options} selectedLabels={selectedLabels} onChange={selectLabels} />
      <Column gap="sm">
        <FormTextField
          control={control}
          name="customLabel"
          label="Write your own"
          isOptional
          hint="A few words, like “my music”."
          maxLength={MAX_PERSONAL_VALUE_LENGTH}
          returnKeyType="done"
          onSubmitEditing={() => addCustomLabel()}
        />
        <Button
          label="Add to my values"
          icon={Plus}
          variant="secondary"
          isCompact
          onPress={addCustomLabel}
        />
      </Column>
      {discardSheet}
    </PictureScreen>
  );
}

function SelectionCount({ count }: { count: number }): ReactElement {
  const countText = `${count} of ${MAX_PERSONAL_VALUE_COUNT} chosen`;
  const limitText = `${countText}. Untick to swap.`;
  const isFull = count >= MAX_PERSONAL_VALUE_COUNT;
  useAnnouncement(isFull ? limitText : undefined);
  return (
    <Text variant="label" color="textMuted" align="center" maxFontSizeMultiplier={maxFontScale.bar}>
      {isFull ? limitText : countText}
    </Text>
  );
}
