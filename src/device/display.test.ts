import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { display } from './display';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
  [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
])('sets protection to %s with only this platform’s function', async (isEnabled, functionNames) => {
  await display.setCaptureProtection(isEnabled);
  const calledNames = Object.entries(ScreenCapture)
    .filter(([, value]) => value.mock?.calls.length)
    .map(([name]) => name);
  expect(calledNames).toEqual([functionNames[Platform.OS]]);
});

test('releases only its own wake lock', () => {
  const releaseFirst = display.keepAwake();
  display.keepAwake();
  releaseFirst();
  const [firstTag, secondTag] = activateKeepAwakeAsync.mock.calls.flat();
  expect(firstTag).not.toBe(secondTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});
