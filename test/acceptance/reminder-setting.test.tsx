import { screen } from '@testing-library/react-native';

import { setReminder } from '../../src/store/actions/reminder';
import { flushUpdates, readStoredState, resumeApp } from '../render-app';
import { renderSettings, selectPickerValue } from '../settings-helpers';
import { pressButton, toggleSwitch } from '../user-actions';

const PERMISSION_MESSAGE = /^Notifications are off for this app/;

const seedReminder = (store) => setReminder(store, '20:30');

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
