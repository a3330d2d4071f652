import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '../../src/services/date-time-picker';

/** Stays open until it is unmounted, like the inline picker on iOS. */
export function DateTimePicker({
  mode,
  label,
  value,
  // The defaults make a partly typed year invalid.
  minimumDate = '1900-01-01',
  maximumDate = '9999-12-31',
  onChange,
}: DateTimePickerProps): ReactElement {
  const limits = mode === 'date' ? { min: minimumDate, max: maximumDate } : undefined;
  return (
    <input
      className="date-time-input"
      type={mode}
      aria-label={label}
      defaultValue={value}
      required
      {...limits}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
      }}
    />
  );
}
