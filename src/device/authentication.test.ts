import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { authentication } from './authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('maps the enrolled level %s to availability %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  expect(await authentication.isAvailable()).toBe(expected);
});

test('prompts at the weak level with the passcode fallback', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  expect(await authentication.authenticateUser('Unlock')).toBe('success');
  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock',
    biometricsSecurityLevel: 'weak',
  });
});

test.each(['not_enrolled', 'passcode_not_set'])(
  'maps %s to unavailable on a phone without a screen lock',
  async (error) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
    authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await authentication.authenticateUser('Unlock')).toBe('unavailable');
  },
);

test.each(['user_cancel', 'app_cancel', 'lockout', 'not_enrolled'])(
  'maps %s to failure on a phone with a passcode',
  async (error) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
    authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await authentication.authenticateUser('Unlock')).toBe('failure');
  },
);

test('maps a rejected prompt to failure', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockRejectedValue(new Error('missing activity'));
  expect(await authentication.authenticateUser('Unlock')).toBe('failure');
});
