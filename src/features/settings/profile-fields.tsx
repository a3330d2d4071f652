import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { MAX_NICKNAME_LENGTH } from '../../domain/profile';
import { WEEK_COUNT, type Profile } from '../../domain/records';
import { countPeriodDays } from '../../domain/recovery';
import { formatCount } from '../../domain/text';
import { useStoreState } from '../../store/store-context';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { NumberPicker } from '../../ui/number-picker';
import { OptionCard } from '../../ui/option-card';
import { Text } from '../../ui/text';
import { DateTimeField } from '../shared/date-time-field';
import { FormTextField } from '../shared/form-text-field';
import type { ProfileFormValues } from './use-profile-form';

export const MODE_LABELS: Record<Profile['mode'], string> = {
  self_help: 'On my own',
  group: 'With a group',
};

const MODE_OPTIONS = [
  { mode: 'self_help', description: 'Each session opens a week after you finish the last.' },
  { mode: 'group', description: 'Sessions keep pace with your group, week by week.' },
] as const;

interface ProfileFieldProps {
  control: Control<ProfileFormValues>;
}

export function NicknameField({
  control,
  onSubmit,
}: ProfileFieldProps & { onSubmit: () => void }): ReactElement {
  return (
    <FormTextField
      control={control}
      name="nickname"
      label="First name or nickname"
      isOptional
      maxLength={MAX_NICKNAME_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}

function DayCountPreview({ dayCount }: { dayCount: number }): ReactElement {
  return (
    <Card tint="primary" gap="xxs">
      <Text variant="caption" color="onPrimaryMuted">
        Your count
      </Text>
      <Text variant="title" color="onPrimaryMuted">
        {dayCount === 0 ? 'Today is where it starts' : `${formatCount(dayCount, 'day')} so far`}
      </Text>
    </Card>
  );
}

export function StartDateField({ control }: ProfileFieldProps): ReactElement {
  const { currentDate } = useStoreState();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'recoveryStartDate' });
  return (
    <>
      <DateTimeField
        mode="date"
        label="Recovery start date"
        isOptional
        value={value ?? undefined}
        initialValue={currentDate}
        maximumDate={currentDate}
        error={error?.message}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
      {value !== null && !error && (
        <DayCountPreview dayCount={countPeriodDays({ startDate: value, endDate: currentDate })} />
      )}
    </>
  );
}

export function ModeField({ control }: ProfileFieldProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'mode' }).field;
  return (
    <Column role="radiogroup" aria-label="Programme" gap="sm">
      {MODE_OPTIONS.map(({ mode, description }) => (
        <OptionCard
          key={mode}
          label={MODE_LABELS[mode]}
          description={description}
          isSelected={mode === value}
          onPress={() => onChange(mode)}
        />
      ))}
    </Column>
  );
}

export function WeekField({ control }: ProfileFieldProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'programmeWeek' }).field;
  return (
    <NumberPicker
      label="Your group’s week"
      max={WEEK_COUNT}
      columnCount={WEEK_COUNT / 2}
      value={value}
      getOptionLabel={(week) => `Week ${week}`}
      onChange={onChange}
    />
  );
}

interface ReminderTimeFieldProps {
  value: string;
  onChange: (time: string) => void;
}

export function ReminderTimeField({ value, onChange }: ReminderTimeFieldProps): ReactElement {
  return (
    <DateTimeField
      mode="time"
      label="Reminder time"
      value={value}
      initialValue={value}
      onChange={onChange}
    />
  );
}
