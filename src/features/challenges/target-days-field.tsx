import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { countRemainingWeekDays } from '../../domain/challenges';
import { DAYS_PER_WEEK } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import { useStoreState } from '../../store/store-context';
import { Field } from '../../ui/field';
import { Notice } from '../../ui/notice';
import { NumberPicker } from '../../ui/number-picker';
import type { ChallengeFormValues } from './challenge-form-schema';

const LABEL = 'On how many days?';

interface TargetDaysFieldProps {
  control: Control<ChallengeFormValues>;
  isNewChallenge: boolean;
}

export function TargetDaysField({ control, isNewChallenge }: TargetDaysFieldProps): ReactElement {
  const remainingDayCount = countRemainingWeekDays(useStoreState().currentDate);
  const {
    field: { value, onChange },
  } = useController({ control, name: 'targetDays' });
  return (
    <Field label={LABEL}>
      <NumberPicker
        label={LABEL}
        max={DAYS_PER_WEEK}
        columnCount={DAYS_PER_WEEK}
        value={value}
        getOptionLabel={(dayCount) => formatCount(dayCount, 'day')}
        onChange={onChange}
      />
      {isNewChallenge && value > remainingDayCount && (
        <Notice
          tint="info"
          message={`This week has ${formatCount(remainingDayCount, 'day')} left. You can tick earlier days too, or carry it over on Monday.`}
        />
      )}
    </Field>
  );
}
