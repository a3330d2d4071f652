import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { flushUpdates } from './render-app';

type Name = string | RegExp;

export async function pressControl(role: string, name: Name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Presses a bottom tab, then each segment named after it: `openTab('Progress', 'Journal')`. */
export async function openTab(...names: string[]) {
  for (const name of names) await pressControl('tab', name);
}

/** Both presses arrive before the app re-renders. */
export async function pressButtonTwice(name: Name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label: Name, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await flushUpdates();
}

export function toggleSwitch(name: Name) {
  const control = screen.getByRole('switch', { name });
  return flushUpdates(() =>
    fireEvent(control, 'valueChange', !control.props.accessibilityState.checked),
  );
}

export function pressAndroidBack() {
  return flushUpdates(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Defines a test of the Back button, which iOS does not have. */
export function testOnAndroid(name: string, runTest: () => Promise<void>) {
  if (Platform.OS === 'android') test(name, runTest);
}
