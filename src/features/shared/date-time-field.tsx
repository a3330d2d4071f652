import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { formatDateWithYear, formatTime } from '../../domain/dates';
import type { DateTimePickerProps } from '../../services/date-time-picker';
import { useServices } from '../../services/services-context';
import { TextButton } from '../../ui/button';
import { Field, type FieldProps } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { radius, size, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useAppStatus } from './use-app-status';

interface DateTimeFieldProps
  extends
    FieldProps,
    Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate' | 'onChange'> {
  value: string | undefined;
  /** Where the picker starts while `value` is undefined. */
  initialValue: string;
  /** Adds a button that empties the field. */
  onClear?: () => void;
}

export function DateTimeField({
  mode,
  value,
  initialValue,
  minimumDate,
  maximumDate,
  onChange,
  onClear,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const styles = useStyles();
  const { DateTimePicker, locale } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label, error } = fieldProps;
  const formattedValue =
    value &&
    (mode === 'date' ? formatDateWithYear(value) : formatTime(value, locale.uses24HourClock()));
  const displayText = formattedValue ?? `Choose a ${mode}`;

  // Android's dialog is a separate window, which would stay above the lock screen.
  useAppStatus((status) => {
    if (status === 'background') setIsPickerOpen(false);
  });

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <Field {...fieldProps}>
      <Row gap="none" style={[styles.box, error !== undefined && styles.invalid]}>
        <Touchable
          role="button"
          label={`${label}, ${displayText}`}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
          style={styles.value}
        >
          <Icon icon={mode === 'date' ? CalendarDays : Clock} color="primary" />
          <Text color={value ? 'text' : 'textMuted'}>{displayText}</Text>
        </Touchable>
        {value !== undefined && onClear && (
          <IconButton
            icon={X}
            label={`Clear the ${mode}`}
            color="textMuted"
            onPress={() => {
              setIsPickerOpen(false);
              onClear();
            }}
          />
        )}
      </Row>
      {isPickerOpen && (
        <>
          <DateTimePicker
            mode={mode}
            label={label}
            value={value ?? initialValue}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            onChange={onChange}
            onClose={() => setIsPickerOpen(false)}
          />
          {/* iOS's inline picker reports nothing when the user accepts its initial value. */}
          <TextButton
            label={`Use this ${mode}`}
            onPress={() => {
              onChange(value ?? initialValue);
              setIsPickerOpen(false);
            }}
          />
        </>
      )}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    paddingRight: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.button - 2,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
