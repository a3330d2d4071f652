import { createFakeServices } from '../../../test/fakes/create-fake-services';
import { createStoreWithProfile } from '../../../test/store-helpers';
import { createStore } from '../create-store';
import { StorageWriteError } from '../errors';
import { writeCollection } from '../write-records';
import { reconcileReminder, setReminder } from './reminder';

let services;
let notifications;
let store;

beforeEach(() => {
  services = createFakeServices();
  notifications = services.notifications;
  store = createStoreWithProfile(services);
});

function getReminderStatus() {
  const { profile, deviceSettings } = createStore(services).state;
  return {
    isEnabled: profile?.reminderEnabled,
    failure: deviceSettings.reminderFailure,
    scheduledHours: notifications.scheduled.map(({ hour }) => hour),
  };
}

describe('setReminder', () => {
  test('schedules a daily notification with neutral wording', async () => {
    await setReminder(store, '20:05');
    expect(notifications.scheduled).toEqual([
      {
        id: 'daily-reminder',
        hour: 20,
        minute: 5,
        title: 'Wellbeing',
        body: 'Time for your daily check-in',
      },
    ]);
  });

  test('stores the time in the profile', async () => {
    await setReminder(store, '00:00');
    expect(store.state.profile).toMatchObject({ reminderTime: '00:00', reminderEnabled: true });
  });

  test('leaves one trigger, at the last time, when calls overlap', async () => {
    await Promise.all([
      setReminder(store, '08:00'),
      reconcileReminder(store),
      setReminder(store, '21:00'),
    ]);
    expect(getReminderStatus()).toEqual({ isEnabled: true, scheduledHours: [21] });
  });

  test('leaves no trigger when switched off while scheduling is pending', async () => {
    await Promise.all([setReminder(store, '08:00'), setReminder(store, undefined)]);
    expect(getReminderStatus()).toEqual({ isEnabled: false, scheduledHours: [] });
  });

  test('does not ask for permission to switch the reminder off', async () => {
    await setReminder(store, undefined);
    expect(notifications.calls).not.toContain('requestPermission');
  });

  test('stores the reminder as off when permission is denied', async () => {
    notifications.permission = 'denied';
    await setReminder(store, '20:00');
    expect(getReminderStatus()).toEqual({
      isEnabled: false,
      failure: 'permission_denied',
      scheduledHours: [],
    });
  });

  test('stores the reminder as off when rescheduling throws', async () => {
    await setReminder(store, '08:00');
    notifications.errors.scheduleDaily = new Error('alarm limit');
    await setReminder(store, '20:00');
    expect(getReminderStatus()).toEqual({
      isEnabled: false,
      failure: 'scheduling_failed',
      scheduledHours: [],
    });
  });

  test('clears an earlier failure', async () => {
    notifications.errors.scheduleDaily = new Error('alarm limit');
    await setReminder(store, '20:00');
    notifications.errors = {};
    await setReminder(store, '20:00');
    expect(getReminderStatus()).toEqual({ isEnabled: true, scheduledHours: [20] });
  });

  test.each(['20:00', undefined])(
    'keeps the earlier trigger when %s cannot be stored',
    async (time) => {
      await setReminder(store, '08:00');
      services.storage.failWrites();
      await expect(setReminder(store, time)).rejects.toThrow(StorageWriteError);
      expect(getReminderStatus()).toEqual({ isEnabled: true, scheduledHours: [8] });
    },
  );

  test('runs a retry after a failed write', async () => {
    services.storage.failWrites();
    await expect(setReminder(store, '20:00')).rejects.toThrow(StorageWriteError);
    services.storage.restoreWrites();
    await setReminder(store, '20:00');
    expect(getReminderStatus()).toEqual({ isEnabled: true, scheduledHours: [20] });
  });

  test('keeps a profile change that was made during the permission prompt', async () => {
    notifications.requestPermission = async () => {
      writeCollection(store, 'profile', { ...store.state.profile, nickname: 'Jo' });
      return true;
    };
    await setReminder(store, '20:00');
    expect(store.state.profile.nickname).toBe('Jo');
  });
});

describe('reconcileReminder', () => {
  beforeEach(() => setReminder(store, '20:00'));

  test('restores a trigger that the system dropped', async () => {
    notifications.scheduled = [];
    await reconcileReminder(store);
    expect(getReminderStatus()).toEqual({ isEnabled: true, scheduledHours: [20] });
  });

  test('writes nothing when the profile already matches', async () => {
    services.storage.writes = [];
    await reconcileReminder(store);
    expect(services.storage.writes).toEqual([]);
  });

  test('never prompts for permission', async () => {
    notifications.permission = 'undetermined';
    await reconcileReminder(store);
    expect(notifications.permission).toBe('undetermined');
  });

  test('stores the reminder as off after permission is revoked', async () => {
    notifications.permission = 'denied';
    await reconcileReminder(store);
    expect(getReminderStatus()).toEqual({
      isEnabled: false,
      failure: 'permission_denied',
      scheduledHours: [],
    });
  });

  test('switches a denied reminder on once permission is granted', async () => {
    notifications.permission = 'denied';
    await reconcileReminder(store);
    notifications.permission = 'granted';
    await reconcileReminder(store);
    expect(getReminderStatus()).toEqual({ isEnabled: true, scheduledHours: [20] });
  });

  test('leaves a reminder off that the user switched off', async () => {
    await setReminder(store, undefined);
    await reconcileReminder(store);
    expect(getReminderStatus()).toEqual({ isEnabled: false, scheduledHours: [] });
  });

  test('cancels a trigger when there is no profile', async () => {
    services.storage.values.clear();
    await reconcileReminder(createStore(services));
    expect(notifications.scheduled).toEqual([]);
  });

  test('resolves when both notifications and storage fail', async () => {
    notifications.errors = { cancelScheduled: new Error(), hasPermission: new Error() };
    services.storage.failWrites();
    await expect(reconcileReminder(store)).resolves.toBeUndefined();
  });
});
