import { screen } from '@testing-library/react-native';

import { MAX_BACKUP_BYTES } from '../../src/store/actions/backup';
import { saveMoodEntry } from '../../src/store/actions/moods';
import { createStore } from '../../src/store/create-store';
import exportFile from '../fixtures/export-v1.json';
import { launchApp, readStoredState, renderApp, restartApp } from '../render-app';
import { createPopulatedServices, dumpStorage, getRecords } from '../store-helpers';
import {
  enterText,
  pressAndroidBack,
  pressButton,
  pressButtonTwice,
  testOnAndroid,
} from '../user-actions';

const EXPORT_TEXT = JSON.stringify(exportFile);
const RESTORED_GREETING = 'Good morning, Siân';

async function openSettingsRow(name) {
  await pressButton('Settings');
  await pressButton(name);
}

async function chooseFile(services, text) {
  services.files.setNextPickedText(text);
  await pressButton('Choose a file');
}

describe('export', () => {
  async function renderExport() {
    const services = await renderApp();
    await openSettingsRow('Export my data');
    return services;
  }

  test('warns that the file is not encrypted', async () => {
    await renderExport();
    expect(screen.getByText('The file is not encrypted')).toBeOnTheScreen();
  });

  test('shares one file on a double tap', async () => {
    const services = await renderExport();
    await pressButtonTwice('Export file');
    expect(services.files.sharedFiles).toMatchObject([{ fileName: 'wellbeing-2027-01-14.json' }]);
  });

  test('shows the date of the last export in Settings', async () => {
    await renderExport();
    await pressButton('Export file');
    await pressButton('Go back');
    expect(screen.getByText('Last: 14 Jan 2027')).toBeOnTheScreen();
  });

  test('reports neither an error nor success when the share sheet is cancelled', async () => {
    const services = await renderExport();
    services.files.shareResult = 'cancelled';
    await pressButton('Export file');
    expect(screen.queryByText(/didn’t work|was exported/)).not.toBeOnTheScreen();
  });

  test.each([
    ['Yes, it’s saved', '2027-01-14'],
    ['Not yet', undefined],
  ])('after an unconfirmed share, "%s" sets lastExportDate to %s', async (answer, expected) => {
    const services = await renderExport();
    services.files.shareResult = 'unconfirmed';
    await pressButton('Export file');
    await pressButton(answer);
    expect(readStoredState(services).deviceSettings.lastExportDate).toBe(expected);
  });

  test('reports a file that cannot be shared', async () => {
    const services = await renderExport();
    services.files.error = new Error('simulated share failure');
    await pressButton('Export file');
    expect(screen.getByText(/^The export didn’t work/)).toBeOnTheScreen();
  });

  test('deletes the cached file at the next launch', async () => {
    const services = await renderExport();
    await pressButton('Export file');
    await restartApp(services);
    expect(services.files.cachedFileNames).toEqual([]);
  });
});

test('export, delete and restore gives equal records', async () => {
  const services = createPopulatedServices();
  services.notifications.permission = 'granted';
  await launchApp(services);
  const expectedRecords = getRecords(createStore(services));

  await openSettingsRow(/^Export my data/);
  await pressButton('Export file');
  await pressButton('Go back');
  await pressButton('Delete all my data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
  await pressButton('Restore from a file');
  await chooseFile(services, services.files.sharedFiles[0].content);
  await pressButton('Restore this file');

  expect(getRecords(createStore(services))).toEqual(expectedRecords);
});

describe('restore from onboarding', () => {
  async function renderPreview(options = {}) {
    const services = await renderApp({ profile: null, ...options });
    await pressButton('Restore from a file');
    await chooseFile(services, EXPORT_TEXT);
    return services;
  }

  test('shows what the file holds', async () => {
    await renderPreview();
    for (const text of ['Exported 13 Jan 2027', 'Siân’s details', '3 mood check-ins', 'My plan']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('opens Today with the restored profile', async () => {
    await renderPreview();
    await pressButton('Restore this file');
    expect(screen.getByRole('heading', { name: RESTORED_GREETING })).toBeOnTheScreen();
  });

  test('restores once on a double tap', async () => {
    const services = await renderPreview();
    await pressButtonTwice('Restore this file');
    expect(createStore(services).generation).toBe(2);
  });

  test('celebrates no milestone, even one reached since the export', async () => {
    await renderPreview({ now: '2027-03-01T09:30' });
    await pressButton('Restore this file');
    expect(screen.getByRole('heading', { name: RESTORED_GREETING })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Keep going' })).not.toBeOnTheScreen();
  });

  test('neither asks for permission nor schedules the restored reminder without it', async () => {
    const { notifications } = await renderPreview();
    await pressButton('Restore this file');
    expect(notifications.calls).not.toContain('requestPermission');
    expect(notifications.scheduled).toEqual([]);
  });

  test('says that the restored reminder is off without permission', async () => {
    await renderPreview();
    await pressButton('Restore this file');
    expect(screen.getByText(/Turn your reminder back on in Settings/)).toBeOnTheScreen();
  });

  testOnAndroid('returns from the preview to the first step on Android Back', async () => {
    await renderPreview();
    await pressAndroidBack();
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  test('asks before replacing records that outlived an unreadable profile', async () => {
    const services = await renderApp({
      seed(store, { storage }) {
        saveMoodEntry(store, { date: '2027-01-13', rating: 3, tags: [] });
        storage.values.set('1/profile', '{"mode');
      },
    });
    await pressButton('Restore from a file');
    await chooseFile(services, EXPORT_TEXT);
    await pressButton('Restore this file');
    expect(screen.getByRole('button', { name: 'Replace my data' })).toBeOnTheScreen();
  });
});

describe('restore from Settings', () => {
  async function renderRestore() {
    const services = await renderApp({ profile: { nickname: 'Sam' } });
    await openSettingsRow('Restore from a file');
    return services;
  }

  async function renderConfirmation() {
    const services = await renderRestore();
    await chooseFile(services, EXPORT_TEXT);
    await pressButton('Restore this file');
    return services;
  }

  test('keeps the current data when the user declines', async () => {
    const services = await renderConfirmation();
    await pressButton('Keep my data');
    expect(readStoredState(services).profile.nickname).toBe('Sam');
  });

  test('replaces the data and opens Today when the user confirms', async () => {
    await renderConfirmation();
    await pressButton('Replace my data');
    expect(screen.getByRole('heading', { name: RESTORED_GREETING })).toBeOnTheScreen();
  });

  test('keeps the current data and says so when a write fails', async () => {
    const services = await renderConfirmation();
    services.storage.failWrites((key) => key === '2/goals');
    await pressButton('Replace my data');
    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing has changed/);
    expect(readStoredState(services).profile.nickname).toBe('Sam');
  });

  test('restores on Retry after a failed write', async () => {
    const services = await renderConfirmation();
    services.storage.failWrites();
    await pressButton('Replace my data');
    services.storage.restoreWrites();
    await pressButton('Retry');
    expect(screen.getByRole('heading', { name: RESTORED_GREETING })).toBeOnTheScreen();
  });

  test('stays on the first step when the picker is cancelled', async () => {
    await renderRestore();
    await pressButton('Choose a file');
    expect(screen.getByRole('heading', { name: 'Restore from a file' })).toBeOnTheScreen();
  });

  const createFile = (text) => ({ sizeBytes: text.length, readText: async () => text });
  const modifyExport = (changes) => createFile(JSON.stringify({ ...exportFile, ...changes }));

  test.each([
    ['That file is too big', { ...createFile(EXPORT_TEXT), sizeBytes: MAX_BACKUP_BYTES + 1 }],
    ['We couldn’t open that file', { sizeBytes: 1, readText: () => Promise.reject(new Error()) }],
    ['That file is incomplete', createFile(EXPORT_TEXT.slice(0, 500))],
    ['That file isn’t from this app', createFile('{"entries":[]}')],
    ['Please update the app first', modifyExport({ schemaVersion: 99 })],
    ['Part of that file is damaged', modifyExport({ moodEntries: [{ rating: 9 }] })],
  ])('refuses a file with "%s" and changes nothing', async (title, file) => {
    const services = await renderRestore();
    const expectedValues = dumpStorage(services);
    services.files.nextPickedFile = file;
    await pressButton('Choose a file');
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(dumpStorage(services)).toEqual(expectedValues);
  });

  test('names the kind of record that is damaged', async () => {
    const services = await renderRestore();
    services.files.nextPickedFile = modifyExport({ goals: [null] });
    await pressButton('Choose a file');
    expect(screen.getByText(/^Something in your goals can’t be read/)).toBeOnTheScreen();
  });

  test('accepts a valid file after a refused one', async () => {
    const services = await renderRestore();
    await chooseFile(services, 'not JSON');
    await chooseFile(services, EXPORT_TEXT);
    expect(screen.getByRole('button', { name: 'Restore this file' })).toBeOnTheScreen();
  });
});
