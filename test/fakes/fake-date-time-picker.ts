import type {
  DateTimePickerComponent,
  DateTimePickerProps,
} from '../../src/services/date-time-picker';
import { createPropsRecorder } from './props-recorder';

export interface FakePicker {
  readonly DateTimePicker: DateTimePickerComponent;
  readonly isMounted: boolean;
  /** Throws if no picker is mounted. */
  readonly props: DateTimePickerProps;
  /** Confirms `value` and closes, like Android's dialog. The date limits are not enforced. */
  select(value: string): void;
  dismiss(): void;
}

export function createFakePicker(): FakePicker {
  const { useRecordedProps, isMounted, getProps } =
    createPropsRecorder<DateTimePickerProps>('DateTimePicker');

  function FakeDateTimePicker(props: DateTimePickerProps): null {
    useRecordedProps(props);
    return null;
  }

  return {
    DateTimePicker: FakeDateTimePicker,
    get isMounted() {
      return isMounted();
    },
    get props() {
      return getProps();
    },
    select(value) {
      const { onChange, onClose } = getProps();
      onChange(value);
      onClose();
    },
    dismiss: () => getProps().onClose(),
  };
}
