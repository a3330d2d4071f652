import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, useFieldArray, type Control, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { MAX_GOAL_STEP_COUNT, MAX_GOAL_STEP_LENGTH } from '../../domain/goals';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Field, FieldError } from '../../ui/field';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { TextBox } from '../../ui/text-field';
import { createThemedStyles } from '../../ui/theme';
import { maxFontScale, radius, spacing } from '../../ui/tokens';
import { formatLengthCounter } from '../shared/text-schema';
import type { GoalFormValues } from './goal-form-schema';

export function GoalStepsField({ form }: { form: UseFormReturn<GoalFormValues> }): ReactElement {
  const { generateId } = useServices();
  const { control, getValues, setFocus } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'steps' });

  // Reads the form, because `fields` is stale during a double tap.
  function canAddStep(): boolean {
    return getValues('steps').length < MAX_GOAL_STEP_COUNT;
  }

  function addStep(): void {
    if (canAddStep()) append({ stepId: generateId(), text: '' });
  }

  function focusNextStep(index: number): void {
    const hasText = getValues(`steps.${index}.text`).trim() !== '';
    if (index + 1 < fields.length) setFocus(`steps.${index + 1}.text`);
    else if (hasText && canAddStep()) addStep();
    else Keyboard.dismiss();
  }

  return (
    <Field label="Steps" isOptional hint="Make the first one small enough to do this week.">
      {fields.map(({ stepId }, index) => (
        <StepInput
          key={stepId}
          control={control}
          index={index}
          onSubmit={() => focusNextStep(index)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_GOAL_STEP_COUNT ? (
        <Button label="Add a step" icon={Plus} variant="secondary" isCompact onPress={addStep} />
      ) : (
        <Notice
          message={`A goal can have up to ${MAX_GOAL_STEP_COUNT} steps. If you need more, it could be two goals.`}
        />
      )}
    </Field>
  );
}

interface StepInputProps {
  control: Control<GoalFormValues>;
  index: number;
  onSubmit: () => void;
  onRemove: () => void;
}

function StepInput({ control, index, onSubmit, onRemove }: StepInputProps): ReactElement {
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `steps.${index}.text` });
  const stepNumber = index + 1;
  return (
    <Column gap="sm">
      <Row gap="xs">
        <Column aria-hidden align="center" justify="center" style={styles.number}>
          <Text variant="caption" color="onPrimaryMuted" maxFontSizeMultiplier={maxFontScale.bar}>
            {stepNumber}
          </Text>
        </Column>
        <Column fill>
          <TextBox
            ref={ref}
            label={`Step ${stepNumber}`}
            value={value}
            isInvalid={error !== undefined}
            counter={error && formatLengthCounter(value, MAX_GOAL_STEP_LENGTH)}
            isWrapping
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={onChange}
            onBlur={onBlur}
            onSubmitEditing={onSubmit}
          />
        </Column>
        <IconButton
          icon={X}
          label={`Remove step ${stepNumber}`}
          color="textMuted"
          onPress={onRemove}
        />
      </Row>
      <FieldError message={error?.message} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  number: {
    width: 28,
    height: 28,
    marginRight: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.primaryMuted,
  },
}));
