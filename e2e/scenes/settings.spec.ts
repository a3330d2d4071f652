import { setReminder } from '../../src/store/actions/reminder';
import { writeDeviceSettings } from '../../src/store/write-records';
import { defineScene } from '../support/define-scene';
import { enterText, pressButton, pressControl } from '../support/user-actions';

const profile = {
  nickname: 'Sam',
  recoveryStartDate: '2026-11-28',
  mode: 'group',
  programmeWeek: 4,
} as const;

async function openSettings(page, rowName?) {
  await pressButton(page, 'Settings');
  if (rowName) await pressButton(page, rowName);
}

defineScene('settings', {
  profile,
  query: 'authentication=success',
  async seed(store) {
    await setReminder(store, '20:30');
    writeDeviceSettings(store, { isAppLockEnabled: true, lastExportDate: '2027-01-10' });
  },
  navigate: openSettings,
  expectedText: 'Reminder time',
});

defineScene('settings-permissions-missing', {
  profile: { nickname: 'A thirty character nickname ok' },
  query: 'notifications=denied&authentication=unavailable',
  async navigate(page) {
    await openSettings(page);
    await pressControl(page, 'switch', 'Daily reminder');
    await pressControl(page, 'switch', 'Lock the app');
  },
  expectedText: 'Notifications are off for this app',
});

defineScene('settings-reminder-picker', {
  profile,
  seed: (store) => setReminder(store, '20:30'),
  navigate: (page) => openSettings(page, /^Reminder time,/),
  expectedText: 'Use this time',
});

defineScene('settings-name-too-long', {
  profile,
  async navigate(page) {
    await openSettings(page, /^Name,/);
    await enterText(page, 'First name or nickname', 'A thirty character nickname ok Jr');
  },
  expectedText: '30 characters or fewer',
});

defineScene('settings-start-date', {
  profile,
  navigate: (page) => openSettings(page, /^Start date,/),
  expectedText: '47 days so far',
});

defineScene('settings-programme-save-failed', {
  profile,
  query: 'fault=write',
  async navigate(page) {
    await openSettings(page, /^Programme,/);
    await pressButton(page, 'Save');
  },
  expectedText: 'That didn’t save',
});

defineScene('settings-about', {
  navigate: (page) => openSettings(page, 'About and privacy'),
  expectedText: 'Your privacy',
});

defineScene('settings-delete', {
  async navigate(page) {
    await openSettings(page, 'Delete all my data');
    await pressButton(page, 'Delete everything');
  },
  expectedText: 'Type the word DELETE',
});

defineScene('settings-delete-failed', {
  async navigate(page) {
    await page.evaluate(() => {
      Storage.prototype.clear = () => {
        throw new Error('simulated erase failure');
      };
    });
    await openSettings(page, 'Delete all my data');
    await enterText(page, 'Type DELETE to confirm', 'DELETE');
    await pressButton(page, 'Delete everything');
  },
  expectedText: 'Deleting didn’t finish',
});
