import { screen } from '@testing-library/react-native';

import { setAppLockEnabled } from '../../src/store/actions/device-settings';
import { saveMoodEntry } from '../../src/store/actions/moods';
import { createProfile } from '../../src/store/actions/profile';
import { setReminder } from '../../src/store/actions/reminder';
import { createStore } from '../../src/store/create-store';
import { flushUpdates, readStoredState, restartApp } from '../render-app';
import { renderSettings, selectPickerValue } from '../settings-helpers';
import { enterText, openTab, pressButton, pressButtonTwice, pressControl } from '../user-actions';

const ONBOARDING_TITLE = 'One small step at a time';

async function seedRecords(store) {
  saveMoodEntry(store, { date: '2027-01-13', rating: 4, tags: [], note: 'Rang my sister' });
  await setReminder(store, '20:30');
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

test('disables capture protection with the app lock', async () => {
  const services = await renderSettings({ seed: (store) => setAppLockEnabled(store, true) });
  await deleteData();
  expect(services.display.isCaptureProtected).toBe(false);
});
