import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { countCharacters } from '../../domain/text';
import { TextField, type TextFieldProps } from '../../ui/text-field';
import { formatLengthCounter } from './text-schema';

const COUNTER_THRESHOLD = 0.75;

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'counter'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** A counter appears near this length. The form's schema enforces it. */
  maxLength: number;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  maxLength,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const isNearLimit = countCharacters(value) >= maxLength * COUNTER_THRESHOLD;
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      counter={isNearLimit ? formatLengthCounter(value, maxLength) : undefined}
    />
  );
}
