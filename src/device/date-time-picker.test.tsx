import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));
// Thirteen hours ahead of UTC in January, so that any use of the process's zone changes the date.
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Pacific/Auckland', uses24hourClock: false }],
}));

const isAndroid = Platform.OS === 'android';
const onChange = jest.fn();
const onClose = jest.fn();
const defaultProps = { mode: 'date', label: 'Start date', value: '2027-01-14', onChange, onClose };

function renderPicker(props) {
  render(<DateTimePicker {...defaultProps} {...props} />);
  return (isAndroid ? DateTimePickerAndroid.open : NativePicker).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('passes a date and its limits as local noon', () => {
  expect(renderPicker({ minimumDate: '2027-01-02', maximumDate: '2027-01-20' })).toMatchObject({
    mode: 'date',
    value: new Date('2027-01-14T12:00+13:00'),
    minimumDate: new Date('2027-01-02T12:00+13:00'),
    maximumDate: new Date('2027-01-20T12:00+13:00'),
  });
});

test('passes a time in the phone’s zone', () => {
  expect(renderPicker({ mode: 'time', value: '08:05' }).value).toEqual(
    new Date('2020-01-15T08:05+13:00'),
  );
});

test.each([
  ['date', '2027-01-14', '2027-01-07'],
  ['time', '20:00', '00:30'],
])('reports the chosen %s in the phone’s zone', (mode, value, expected) => {
  renderPicker({ mode, value }).onValueChange({}, new Date('2027-01-07T00:30+13:00'));
  expect(onChange).toHaveBeenCalledWith(expected);
});

test('closes after a choice on Android only', () => {
  renderPicker().onValueChange({}, new Date('2027-01-07T12:00+13:00'));
  expect(onClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

if (isAndroid) {
  test.each(['onDismiss', 'onError'])('closes without a change after %s', (callbackName) => {
    renderPicker()[callbackName]();
    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('follows the phone’s 12-hour setting', () => {
    expect(renderPicker({ mode: 'time', value: '20:00' }).is24Hour).toBe(false);
  });

  test('calls a replaced callback without reopening the dialog', () => {
    const dialog = renderPicker();
    const latestOnClose = jest.fn();
    screen.rerender(<DateTimePicker {...defaultProps} onClose={latestOnClose} />);
    dialog.onDismiss();
    expect(latestOnClose).toHaveBeenCalled();
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', () => {
    renderPicker();
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  test('labels the inline picker', () => {
    expect(renderPicker().accessibilityLabel).toBe('Start date');
  });
}
