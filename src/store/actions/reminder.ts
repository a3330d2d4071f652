import type { DeviceSettings, Profile } from '../../domain/records';
import type { DailyNotification } from '../../services/services';
import { ignoreWriteError } from '../errors';
import { requireProfile } from '../require-profile';
import type { Store } from '../store';
import { writeCollection, writeDeviceSettings } from '../write-records';

type ReminderFailure = DeviceSettings['reminderFailure'];

/** The lock screen shows this text, so it must not mention recovery. */
export const REMINDER_TEXT = { title: 'Wellbeing', body: 'Time for your daily check-in' };

function createNotification(time: string): DailyNotification {
  return {
    id: 'daily-reminder',
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3, 5)),
    ...REMINDER_TEXT,
  };
}

/** Runs `task` after all earlier ones, because overlapping tasks could leave a stale trigger. */
function enqueueTask(store: Store, task: () => Promise<void>): Promise<void> {
  const result = store.reminderQueue.then(() => (store.isDisabled ? undefined : task()));
  store.reminderQueue = result.catch(() => undefined);
  return result;
}

function writeProfileReminder(
  store: Store,
  changes: Pick<Profile, 'reminderEnabled' | 'reminderTime'>,
): void {
  writeCollection(store, 'profile', { ...requireProfile(store), ...changes });
}

export function writeReminderFailure(store: Store, reminderFailure: ReminderFailure): void {
  if (store.state.deviceSettings.reminderFailure !== reminderFailure) {
    writeDeviceSettings(store, { reminderFailure });
  }
}

/** A failure is ignored, because the next reconciliation cancels again. */
async function cancelTrigger(store: Store): Promise<void> {
  await store.services.notifications.cancelScheduled().catch(() => undefined);
}

/** Leaves one trigger at `time`, or none and resolves to the reason. */
async function replaceTrigger(
  store: Store,
  time: string,
  checkPermission: () => Promise<boolean>,
): Promise<ReminderFailure> {
  await cancelTrigger(store);
  try {
    if (!(await checkPermission())) return 'permission_denied';
    if (!store.isDisabled) {
      await store.services.notifications.scheduleDaily(createNotification(time));
    }
    return undefined;
  } catch {
    return 'scheduling_failed';
  }
}

async function reconcileTrigger(store: Store): Promise<void> {
  const { profile, deviceSettings } = store.state;
  // A reminder that only lacked permission comes on once the user allows it in system settings.
  const isRequested =
    profile?.reminderEnabled || deviceSettings.reminderFailure === 'permission_denied';
  if (!profile?.reminderTime || !isRequested) return cancelTrigger(store);

  const failure = await replaceTrigger(store, profile.reminderTime, () =>
    store.services.notifications.hasPermission(),
  );
  const reminderEnabled = !failure;
  ignoreWriteError(() => {
    if (profile.reminderEnabled !== reminderEnabled) {
      writeProfileReminder(store, { reminderEnabled });
    }
    writeReminderFailure(store, failure);
  });
  if (!store.state.profile?.reminderEnabled) await cancelTrigger(store);
}

async function enableReminder(store: Store, reminderTime: string): Promise<void> {
  const failure = await replaceTrigger(store, reminderTime, () =>
    store.services.notifications.requestPermission(),
  );
  if (store.isDisabled) return;
  try {
    writeProfileReminder(store, { reminderTime, reminderEnabled: !failure });
  } catch (error) {
    // The profile is unchanged, so its trigger is restored.
    await reconcileTrigger(store);
    throw error;
  }
  ignoreWriteError(() => writeReminderFailure(store, failure));
}

async function disableReminder(store: Store): Promise<void> {
  // A remaining `permission_denied` would switch the reminder on later, so this write is required.
  writeReminderFailure(store, undefined);
  writeProfileReminder(store, { reminderEnabled: false });
  await cancelTrigger(store);
}

/**
 * Sets the daily reminder to `time` (`HH:mm`), or switches it off and keeps its last time.
 * If permission is denied or scheduling fails, it is stored as off, with the reason in
 * `deviceSettings.reminderFailure`. Rejects with `StorageWriteError` when the choice is not stored.
 */
export function setReminder(store: Store, time: string | undefined): Promise<void> {
  return enqueueTask(store, () => (time ? enableReminder(store, time) : disableReminder(store)));
}

/**
 * Makes the schedule match the profile and the permission, without prompting. Call it at launch
 * and on resume, also with no profile. It reschedules every time, because an Android alarm does
 * not follow a change of time zone.
 */
export function reconcileReminder(store: Store): Promise<void> {
  return enqueueTask(store, () => reconcileTrigger(store));
}
