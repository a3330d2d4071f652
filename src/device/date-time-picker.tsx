import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../services/date-time-picker';
import { formatTimestamp, parseLocalTime } from '../services/local-time';
import { getTimeZone, locale } from './locale';

type Mode = DateTimePickerProps['mode'];

// The native picker needs a full date and time. These parts avoid daylight-saving transitions.
const REFERENCE_DATE = '2020-01-15';
const REFERENCE_TIME = '12:00';

const MONDAY = 1;

function parseValue(mode: Mode, value: string): Date {
  const localTime = mode === 'date' ? `${value}T${REFERENCE_TIME}` : `${REFERENCE_DATE}T${value}`;
  return new Date(parseLocalTime(localTime, getTimeZone()));
}

function formatValue(mode: Mode, date: Date): string {
  const timestamp = formatTimestamp(date.getTime(), getTimeZone());
  return mode === 'date' ? timestamp.slice(0, 10) : timestamp.slice(11, 16);
}

function getNativeProps({ mode, value, minimumDate, maximumDate }: DateTimePickerProps): {
  mode: Mode;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    mode,
    value: parseValue(mode, value),
    minimumDate: minimumDate ? parseValue('date', minimumDate) : undefined,
    maximumDate: maximumDate ? parseValue('date', maximumDate) : undefined,
  };
}

function InlinePicker(props: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      {...getNativeProps(props)}
      display="spinner"
      accessibilityLabel={props.label}
      onValueChange={(_event, date) => props.onChange(formatValue(props.mode, date))}
    />
  );
}

// The library's component would reopen the dialog whenever a callback's identity changes.
function DialogPicker(props: DateTimePickerProps): null {
  const { mode, onChange, onClose } = props;

  const handleClose = useEffectEvent(onClose);
  const handleConfirm = useEffectEvent((date: Date) => {
    onChange(formatValue(mode, date));
    onClose();
  });
  const getInitialProps = useEffectEvent(() => getNativeProps(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialProps(),
      is24Hour: locale.uses24HourClock(),
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
    // `dismiss` rejects when there is no activity, and then there is no dialog either.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
  }, [mode]);

  return null;
}

export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
