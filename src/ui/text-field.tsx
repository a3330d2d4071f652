import { useState, type ComponentType, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Field, type FieldProps } from './field';
import { Text } from './text';
import { createThemedStyles, useColors } from './theme';
import { maxFontScale, radius, size, spacing, typography } from './tokens';

export interface TextBoxProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  ref?: Ref<TextInput>;
  label: string;
  isInvalid?: boolean;
  /** Shown inside the box, such as "45 / 1,000". The form enforces the limit, so no text is cut. */
  counter?: string;
  /** Lets one long line wrap and grow. Return still submits. */
  isWrapping?: boolean;
  inputComponent?: ComponentType<TextInputProps>;
}

/** A text input without a visible label, for rows of a list. Prefer `TextField`. */
export function TextBox({
  label,
  isInvalid,
  counter,
  isWrapping,
  inputComponent: Input = TextInput,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <Input
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={maxFontScale.text}
        importantForAutofill="no"
        multiline={isWrapping}
        submitBehavior={isWrapping ? 'blurAndSubmit' : undefined}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {counter !== undefined && (
        <Text
          variant="caption"
          color={isInvalid ? 'danger' : 'textMuted'}
          align="right"
          style={styles.counter}
        >
          {counter}
        </Text>
      )}
    </View>
  );
}

export type TextFieldProps = FieldProps & Omit<TextBoxProps, 'isInvalid'>;

export function TextField({
  label,
  isOptional,
  hint,
  error,
  ...boxProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <TextBox {...boxProps} label={label} isInvalid={error !== undefined} />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  // No lineHeight: iOS misaligns a single-line input that has one.
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: size.button - 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  multiline: {
    minHeight: 84,
    maxHeight: 168,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  counter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
