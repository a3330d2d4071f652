import { screen } from '@testing-library/react-native';

import { questionnaires } from '../../src/content/questionnaires';
import { saveMoodEntry } from '../../src/store/actions/moods';
import { createProfile } from '../../src/store/actions/profile';
import { setReminder } from '../../src/store/actions/reminder';
import { createStore } from '../../src/store/create-store';
import { flushUpdates, readStoredState, renderApp, restartApp, resumeApp } from '../render-app';
import {
  enterText,
  openTab,
  pressButton,
  pressButtonTwice,
  pressControl,
  toggleSwitch,
} from '../user-actions';

const NAME_LABEL = 'First name or nickname';
const PERMISSION_MESSAGE = /^Notifications are off for this app/;
const ONBOARDING_TITLE = 'One small step at a time';

const seedReminder = (store) => setReminder(store, '20:30');

async function renderSettings(options = {}) {
  const services = await renderApp(options);
  await pressButton('Settings');
  return services;
}

async function selectPickerValue(services, fieldName, value) {
  await pressButton(fieldName);
  await flushUpdates(() => services.picker.select(value));
}

describe('name', () => {
  async function editName(text) {
    const services = await renderSettings({ profile: { nickname: 'Sam' } });
    await pressButton('Name, Sam');
    await enterText(NAME_LABEL, text);
    return services;
  }

  test('shows the saved name in Settings', async () => {
    await editName('Alex');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Name, Alex' })).toBeOnTheScreen();
  });

  test('removes a name that is only spaces', async () => {
    await editName('   ');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Name, Not set' })).toBeOnTheScreen();
  });

  test('closes only the form on a double tap', async () => {
    await editName('Alex');
    await pressButtonTwice('Save');
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('asks before discarding a change', async () => {
    await editName('Alex');
    await pressButton('Close');
    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });

  test('keeps the form and offers Retry when the write fails', async () => {
    const services = await editName('Alex');
    services.storage.failWrites();
    await pressButton('Save');
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Alex');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('saves while the stored start date is in the future', async () => {
    const services = await renderSettings({ profile: { recoveryStartDate: '2027-01-14' } });
    services.clock.setTime('2027-01-13T20:00');
    await pressButton(/^Name,/);
    await enterText(NAME_LABEL, 'Alex');
    await pressButton('Save');
    expect(readStoredState(services).profile.nickname).toBe('Alex');
  });
});

describe('start date', () => {
  async function renderStartDateForm() {
    const services = await renderSettings({ profile: { recoveryStartDate: '2026-11-28' } });
    await pressButton('Start date, 28 Nov 2026');
    return services;
  }

  test('previews the count of the chosen date', async () => {
    const services = await renderStartDateForm();
    await selectPickerValue(services, /^Recovery start date/, '2027-01-04');
    expect(screen.getByText('10 days so far')).toBeOnTheScreen();
  });

  test('saves a new date', async () => {
    const services = await renderStartDateForm();
    await selectPickerValue(services, /^Recovery start date/, '2027-01-04');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Start date, 4 Jan 2027' })).toBeOnTheScreen();
  });

  test('removes the date', async () => {
    await renderStartDateForm();
    await pressButton('Clear the date');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Start date, Not set' })).toBeOnTheScreen();
  });

  test('rejects a future date beside the field', async () => {
    const services = await renderStartDateForm();
    await selectPickerValue(services, /^Recovery start date/, '2027-01-15');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier date.');
  });

  test('hides the counter from Today', async () => {
    await renderSettings({ profile: { recoveryStartDate: '2026-11-28' } });
    await toggleSwitch('Show my day count');
    await pressButton('Go back');
    expect(screen.queryByRole('button', { name: '47 days in recovery' })).not.toBeOnTheScreen();
  });
});

describe('programme', () => {
  test('saves group mode with its week', async () => {
    await renderSettings();
    await pressButton('Programme, On my own');
    await pressControl('radio', /^With a group/);
    await pressControl('radio', 'Week 5');
    await pressButton('Save');
    expect(screen.getByText('With a group, week 5')).toBeOnTheScreen();
  });

  test('saves self-help mode', async () => {
    const services = await renderSettings({ profile: { mode: 'group', programmeWeek: 4 } });
    await pressButton(/^Programme,/);
    await pressControl('radio', /^On my own/);
    await pressButton('Save');
    expect(readStoredState(services).profile.mode).toBe('self_help');
  });
});

test('shows the numbers of the chosen region on Crisis', async () => {
  await renderSettings();
  await pressButton('Region, United Kingdom');
  await pressControl('radio', 'United States');
  await pressButton('Get help');
  expect(screen.getByRole('button', { name: /^Call 911/ })).toBeOnTheScreen();
});

describe('reminder', () => {
  async function denyPermission() {
    const services = await renderSettings();
    services.notifications.permission = 'denied';
    await toggleSwitch('Daily reminder');
    return services;
  }

  async function failScheduling() {
    const services = await renderSettings();
    services.notifications.errors.scheduleDaily = new Error('simulated scheduling failure');
    await toggleSwitch('Daily reminder');
    return services;
  }

  test('acceptance check 12: denied permission stores the reminder as off, and Settings explains', async () => {
    const services = await denyPermission();
    expect(readStoredState(services).profile.reminderEnabled).toBe(false);
    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
    expect(screen.getByText(PERMISSION_MESSAGE)).toBeOnTheScreen();
  });

  test('schedules one neutral notification when switched on', async () => {
    const services = await renderSettings();
    await toggleSwitch('Daily reminder');
    expect(services.notifications.scheduled).toMatchObject([
      { hour: 20, minute: 0, title: 'Wellbeing', body: 'Time for your daily check-in' },
    ]);
  });

  test('cancels the notification when switched off', async () => {
    const services = await renderSettings({ seed: seedReminder });
    await toggleSwitch('Daily reminder');
    expect(services.notifications.scheduled).toEqual([]);
  });

  test('shows the switch as on while the permission prompt is open', async () => {
    const services = await renderSettings();
    services.notifications.holdCalls('requestPermission');
    await toggleSwitch('Daily reminder');
    expect(screen.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
  });

  test('leaves one trigger, at the last time, after two overlapping changes', async () => {
    const services = await renderSettings({ seed: seedReminder });
    const releaseCalls = services.notifications.holdCalls('scheduleDaily');
    await selectPickerValue(services, /^Reminder time/, '07:00');
    await selectPickerValue(services, /^Reminder time/, '08:45');
    await flushUpdates(releaseCalls);
    expect(services.notifications.scheduled).toMatchObject([{ hour: 8, minute: 45 }]);
  });

  test('stores the reminder as off and explains when permission is revoked', async () => {
    const services = await renderSettings({ seed: seedReminder });
    services.notifications.permission = 'denied';
    await resumeApp(services);
    expect(readStoredState(services).profile.reminderEnabled).toBe(false);
    expect(screen.getByText(PERMISSION_MESSAGE)).toBeOnTheScreen();
  });

  test('opens the phone’s settings from the explanation', async () => {
    const services = await denyPermission();
    await pressButton('Open phone settings');
    expect(services.notifications.calls).toContain('openSystemSettings');
  });

  test('gives directions when the phone’s settings do not open', async () => {
    const services = await denyPermission();
    services.notifications.errors.openSystemSettings = new Error('simulated failure');
    await pressButton('Open phone settings');
    expect(screen.getByRole('alert')).toHaveTextContent(/find Wellbeing and allow notifications/);
  });

  test('comes on once permission is granted in the phone’s settings', async () => {
    const services = await denyPermission();
    services.notifications.permission = 'granted';
    await resumeApp(services);
    expect(screen.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
  });

  test('explains a scheduling failure', async () => {
    await failScheduling();
    expect(screen.getByText(/^Your phone couldn’t set the reminder/)).toBeOnTheScreen();
  });

  test('schedules on "Try again" after a scheduling failure', async () => {
    const services = await failScheduling();
    services.notifications.errors = {};
    await pressButton('Try again');
    expect(services.notifications.scheduled).toHaveLength(1);
  });

  test('switches back off when the write fails', async () => {
    const services = await renderSettings();
    services.storage.failWrites();
    await toggleSwitch('Daily reminder');
    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  });
});

describe('deletion', () => {
  async function seedRecords(store) {
    saveMoodEntry(store, { date: '2027-01-13', rating: 4, tags: [], note: 'Rang my sister' });
    await seedReminder(store);
  }

  async function enterConfirmation(word) {
    await pressButton('Delete all my data');
    await enterText('Type DELETE to confirm', word);
  }

  async function deleteData(word = 'DELETE') {
    await enterConfirmation(word);
    await pressButton('Delete everything');
  }

  async function failDeletion() {
    const services = await renderSettings({ seed: seedRecords });
    services.storage.eraseError = new Error('simulated erase failure');
    await deleteData();
    return services;
  }

  test('acceptance check 11: typing DELETE returns to onboarding, with an empty Journal and no reminder', async () => {
    const services = await renderSettings({ seed: seedRecords });
    await deleteData();
    expect(screen.getByRole('heading', { name: ONBOARDING_TITLE })).toBeOnTheScreen();
    expect(services.notifications.scheduled).toEqual([]);

    createProfile(createStore(services), { mode: 'self_help' });
    await restartApp(services);
    await openTab('Progress', 'Journal');
    expect(screen.getByRole('heading', { name: 'Your journal starts here' })).toBeOnTheScreen();
  });

  test('accepts the word in any case and with surrounding spaces', async () => {
    const services = await renderSettings();
    await deleteData(' delete ');
    expect(services.storage.eraseCount).toBe(1);
  });

  test.each(['', 'DELET'])('deletes nothing and says why for the word "%s"', async (word) => {
    const services = await renderSettings();
    await deleteData(word);
    expect(services.storage.eraseCount).toBe(0);
    expect(screen.getByRole('alert')).toHaveTextContent('Type the word DELETE to go ahead.');
  });

  test('erases once on a double tap', async () => {
    const services = await renderSettings();
    await enterConfirmation('DELETE');
    await pressButtonTwice('Delete everything');
    expect(services.storage.eraseCount).toBe(1);
  });

  test('leaves no trigger from a pending reschedule, also after a restart', async () => {
    const services = await renderSettings({ seed: seedRecords });
    const releaseCalls = services.notifications.holdCalls('scheduleDaily');
    await selectPickerValue(services, /^Reminder time/, '07:00');
    await deleteData();
    await flushUpdates(releaseCalls);
    expect(services.notifications.scheduled).toEqual([]);
    await restartApp(services);
    expect(services.notifications.scheduled).toEqual([]);
  });

  test('says that data may remain when the erase fails', async () => {
    await failDeletion();
    expect(screen.getByText(/^Some of your data may still be on this phone/)).toBeOnTheScreen();
  });

  test('finishes on "Try again" after a failed erase', async () => {
    const services = await failDeletion();
    services.storage.eraseError = undefined;
    await pressButton('Try again');
    expect(screen.getByRole('heading', { name: ONBOARDING_TITLE })).toBeOnTheScreen();
  });

  test('reports a second failed erase', async () => {
    await failDeletion();
    await pressButton('Try again');
    expect(screen.getByRole('alert')).toHaveTextContent('It still didn’t finish.');
  });

  test('can save again after leaving a failed erase', async () => {
    const services = await failDeletion();
    await pressButton('Go back');
    await pressButton('Settings');
    await pressButton(/^Region,/);
    await pressControl('radio', 'United States');
    expect(readStoredState(services).deviceSettings.regionCode).toBe('US');
  });
});

describe('About and privacy', () => {
  beforeEach(async () => {
    await renderSettings();
    await pressButton('About and privacy');
  });

  test.each([
    'Encrypted on this phone',
    'makes no network requests',
    'no account and no analytics',
    'Those files are not encrypted',
    'Not a substitute for care',
    'The voice is synthetic',
  ])('states "%s"', (fact) => {
    expect(screen.getByText(fact, { exact: false })).toBeOnTheScreen();
  });

  test('credits each questionnaire', () => {
    for (const { attribution, citation } of questionnaires) {
      expect(screen.getByText(`${attribution} ${citation}`)).toBeOnTheScreen();
    }
  });
});
