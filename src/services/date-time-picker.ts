import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (value: string) => void;
  /** Fires when a dialog closes. An inline picker stays open until it is unmounted. */
  onClose: () => void;
}

/** Opens on mount: inline on iOS, as a dialog on Android. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
