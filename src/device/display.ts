import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Display, Unsubscribe } from '../services/services';

const MAX_BLUR_INTENSITY = 1;

function setCaptureProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  // Android has only FLAG_SECURE, which also blocks the user's own screenshots.
  return isEnabled
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

// Both calls reject when Android has no activity, and then there is no screen to keep on.
function keepAwake(): Unsubscribe {
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
}

export const display: Display = { setCaptureProtection, keepAwake };
