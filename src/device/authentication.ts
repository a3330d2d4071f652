import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authentication, AuthenticationResult } from '../services/services';

// `isEnrolledAsync` would exclude a phone that has a passcode but no biometrics.
async function isAvailable(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

async function authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
  // Android 9 and 10 do not support the passcode fallback at the `strong` level.
  const prompt = authenticateAsync({ promptMessage, biometricsSecurityLevel: 'weak' });
  // Android rejects, instead of resolving, when it has no activity.
  const { success } = await prompt.catch(() => ({ success: false }));
  if (success) return 'success';
  // The error code for "no screen lock" differs by platform, so the enrolled level decides.
  return (await isAvailable()) ? 'failure' : 'unavailable';
}

export const authentication: Authentication = { isAvailable, authenticateUser };
