import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import { createLifecycle } from './lifecycle';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('keeps the splash screen visible at launch', () => {
  createLifecycle();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('hides the splash screen on request', () => {
  createLifecycle().hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('reports only the active, inactive and background states', () => {
  const listener = jest.fn();
  createLifecycle().subscribe(listener);
  const [, emitStatus] = jest.mocked(AppState.addEventListener).mock.lastCall;
  for (const status of ['unknown', 'inactive', 'background', 'active']) emitStatus(status);
  expect(listener.mock.calls.flat()).toEqual(['inactive', 'background', 'active']);
});

test('removes its AppState listener on unsubscribe', () => {
  createLifecycle().subscribe(jest.fn())();
  expect(jest.mocked(AppState.addEventListener).mock.results[0].value.remove).toHaveBeenCalled();
});
