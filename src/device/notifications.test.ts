import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createNotifications } from './notifications';

// The push-token functions are absent, so any call to one fails the test.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(ExpoNotifications);
const isAndroid = Platform.OS === 'android';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const NEVER_ASKED = {
  status: isAndroid ? 'denied' : 'undetermined',
  granted: false,
  canAskAgain: true,
};
const REFUSED = { status: 'denied', granted: false, canAskAgain: false };
const REMINDER = { id: 'reminder', hour: 20, minute: 5, title: 'Title', body: 'Body' };

let notifications;

beforeEach(() => {
  jest.resetAllMocks();
  notifications = createNotifications();
});

describe('permission', () => {
  test.each([
    ['granted', GRANTED, true],
    ['never asked', NEVER_ASKED, false],
    ['refused', REFUSED, false],
    ['switched off for the app', { ...GRANTED, status: 'denied' }, false],
    ['provisional', { ...NEVER_ASKED, ios: { status: 3 } }, true],
  ])('maps the state %s', async (_description, permissions, expected) => {
    native.getPermissionsAsync.mockResolvedValue(permissions);
    expect(await notifications.hasPermission()).toBe(expected);
  });

  test('treats a blocked channel as no permission on Android only', async () => {
    native.getPermissionsAsync.mockResolvedValue(GRANTED);
    native.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });
    expect(await notifications.hasPermission()).toBe(!isAndroid);
  });

  test.each([
    [GRANTED, true],
    [REFUSED, false],
  ])('resolves to the answer to the first prompt (%j)', async (answer, expected) => {
    native.getPermissionsAsync.mockResolvedValue(NEVER_ASKED);
    native.requestPermissionsAsync.mockImplementation(async () => {
      native.getPermissionsAsync.mockResolvedValue(answer);
    });
    expect(await notifications.requestPermission()).toBe(expected);
  });

  test('does not prompt after a final refusal', async () => {
    native.getPermissionsAsync.mockResolvedValue(REFUSED);
    await notifications.requestPermission();
    expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('creates a channel before the prompt on Android only', async () => {
    const calls = [];
    native.getPermissionsAsync.mockResolvedValue(NEVER_ASKED);
    native.setNotificationChannelAsync.mockImplementation(async () => calls.push('channel'));
    native.requestPermissionsAsync.mockImplementation(async () => calls.push('prompt'));
    await notifications.requestPermission();
    expect(calls).toEqual(isAndroid ? ['channel', 'prompt'] : ['prompt']);
  });

  test('opens the system settings', async () => {
    await notifications.openSystemSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('scheduling', () => {
  test('uses a daily trigger with a fixed identifier', async () => {
    await notifications.scheduleDaily(REMINDER);
    expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder',
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { type: 'daily', hour: 20, minute: 5, channelId: 'daily-reminder' },
    });
  });

  test('creates the trigger’s channel on Android only', async () => {
    await notifications.scheduleDaily(REMINDER);
    const channelIds = native.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(isAndroid ? ['daily-reminder'] : []);
  });

  test('rejects when the scheduler does', async () => {
    native.scheduleNotificationAsync.mockRejectedValue(new Error('native failure'));
    await expect(notifications.scheduleDaily(REMINDER)).rejects.toThrow('native failure');
  });

  test.each([
    ['cancelScheduled', 'cancelAllScheduledNotificationsAsync'],
    ['dismissDelivered', 'dismissAllNotificationsAsync'],
  ])('%s calls %s', async (method, nativeMethod) => {
    await notifications[method]();
    expect(native[nativeMethod]).toHaveBeenCalled();
  });

  test('shows a reminder silently in the foreground', async () => {
    const [handler] = native.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    });
  });
});

describe('taps', () => {
  const listener = jest.fn();
  const createResponse = (date) => ({ notification: { date } });

  function emitTap(date) {
    native.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse(date));
  }

  test('reports the launching tap once, although both sources deliver it', () => {
    native.getLastNotificationResponse.mockReturnValue(createResponse(1));
    notifications.subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledTimes(1);
    emitTap(1);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports taps on the reminders of different days', () => {
    notifications.subscribeToTaps(listener);
    emitTap(1);
    emitTap(2);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('clears a handled tap so that a later subscriber does not receive it', () => {
    notifications.subscribeToTaps(listener);
    emitTap(1);
    expect(native.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    native.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    notifications.subscribeToTaps(listener)();
    expect(remove).toHaveBeenCalled();
  });
});
