import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { DailyNotification, Notifications, Unsubscribe } from '../services/services';

const CHANNEL_ID = 'daily-reminder';

/** Android 13 shows no permission prompt until a channel exists. The name shows in Settings. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

async function isAndroidChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await ExpoNotifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE;
}

async function hasPermission(): Promise<boolean> {
  // Unlike `granted`, `status` also reflects Android's app-level switch.
  const { status, ios } = await ExpoNotifications.getPermissionsAsync();
  const isAllowed =
    status === 'granted' || ios?.status === ExpoNotifications.IosAuthorizationStatus.PROVISIONAL;
  return isAllowed && !(await isAndroidChannelBlocked());
}

async function requestPermission(): Promise<boolean> {
  await createAndroidChannel();
  // Android 13 reports `denied` before the first prompt, so `status` cannot decide this.
  const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (!granted && canAskAgain) {
    await ExpoNotifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
  }
  return hasPermission();
}

async function scheduleDaily({ id, hour, minute, title, body }: DailyNotification): Promise<void> {
  await createAndroidChannel();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DAILY,
      hour,
      minute,
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener: () => void): Unsubscribe {
  let lastDeliveryDate: number | undefined;

  function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
    ExpoNotifications.clearLastNotificationResponse();
    // The launching tap can arrive from both sources, and the identifier is the same every day.
    if (notification.date === lastDeliveryDate) return;
    lastDeliveryDate = notification.date;
    listener();
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  // Without a handler, a reminder that fires in the foreground is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return {
    hasPermission,
    requestPermission,
    scheduleDaily,
    subscribeToTaps,
    cancelScheduled: ExpoNotifications.cancelAllScheduledNotificationsAsync,
    dismissDelivered: ExpoNotifications.dismissAllNotificationsAsync,
    openSystemSettings: () => Linking.openSettings(),
  };
}
