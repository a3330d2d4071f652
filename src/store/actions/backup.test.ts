import { createFakeServices } from '../../../test/fakes/create-fake-services';
import exportFile from '../../../test/fixtures/export-v1.json';
import storageDump from '../../../test/fixtures/storage-v1.json';
import {
  createPopulatedServices,
  createStoreWithProfile,
  dumpStorage,
  getRecords,
} from '../../../test/store-helpers';
import { getPendingCelebration } from '../../domain/milestones';
import { createStore } from '../create-store';
import { StorageWriteError } from '../errors';
import { handleAppOpen } from './app-open';
import { exportBackup, importBackup, MAX_BACKUP_BYTES, pickBackup } from './backup';
import { deleteAllData } from './deletion';
import { setReminder } from './reminder';

let services;
let store;

beforeEach(() => {
  services = createPopulatedServices();
  services.notifications.permission = 'granted';
  store = createStore(services);
});

async function restoreFile(file) {
  services.files.setNextPickedText(JSON.stringify(file));
  await importBackup(store, await pickBackup(store));
}

describe('exportBackup', () => {
  test('shares every record and unreadable value, and no draft or device setting', async () => {
    services.clock.setTime('2027-01-13T21:00');
    await exportBackup(store);
    expect(JSON.parse(services.files.sharedFiles[0].content)).toEqual(exportFile);
  });

  test('gives the file a neutral, dated name', async () => {
    await exportBackup(store);
    expect(services.files.sharedFiles[0].fileName).toBe('wellbeing-2027-01-14.json');
  });

  test.each([
    ['shared', '2027-01-14'],
    ['cancelled', '2027-01-13'],
  ])('when the file is %s, leaves lastExportDate at %s', async (shareResult, expectedDate) => {
    services.files.shareResult = shareResult;
    await exportBackup(store);
    expect(store.state.deviceSettings.lastExportDate).toBe(expectedDate);
  });

  test('succeeds when storage cannot be written', async () => {
    services.storage.failWrites();
    await expect(exportBackup(store)).resolves.toBe('shared');
  });

  test('rejects when the file cannot be shared', async () => {
    services.files.error = new Error('disk full');
    await expect(exportBackup(store)).rejects.toThrow('disk full');
  });
});

describe('pickBackup', () => {
  test('resolves to undefined when the picker is cancelled', async () => {
    await expect(pickBackup(store)).resolves.toBeUndefined();
  });

  test('summarises the file', async () => {
    services.files.setNextPickedText(JSON.stringify(exportFile));
    expect((await pickBackup(store)).summary).toEqual({
      nickname: 'Siân',
      moodEntryCount: 3,
      completedSessionCount: 1,
      practiceLogCount: 2,
      assessmentResultCount: 1,
      challengeCount: 2,
      goalCount: 2,
      personalValueCount: 2,
      hasSafetyPlan: true,
    });
  });

  test('refuses a file over the size limit without reading it', async () => {
    const readText = jest.fn();
    services.files.nextPickedFile = { sizeBytes: MAX_BACKUP_BYTES + 1, readText };
    await expect(pickBackup(store)).rejects.toMatchObject({ reason: 'too_large' });
    expect(readText).not.toHaveBeenCalled();
  });

  test('reports a file that cannot be read', async () => {
    services.files.nextPickedFile = { sizeBytes: 1, readText: () => Promise.reject(new Error()) };
    await expect(pickBackup(store)).rejects.toMatchObject({ reason: 'read_failed' });
  });
});

describe('importBackup', () => {
  test('gives equal records after export and deletion', async () => {
    const expectedRecords = getRecords(store);
    await exportBackup(store);
    await deleteAllData(store);
    store = createStore(services);
    await restoreFile(JSON.parse(services.files.sharedFiles[0].content));
    expect(getRecords(createStore(services))).toEqual(expectedRecords);
  });

  test('rejects and changes nothing when a write fails', async () => {
    services.storage.failWrites((key) => key.endsWith('/goals'));
    await expect(restoreFile(exportFile)).rejects.toThrow(StorageWriteError);
    expect(dumpStorage(services)).toEqual(storageDump);
  });

  test('discards the drafts', async () => {
    await restoreFile(exportFile);
    expect(store.state.drafts).toEqual({ moodsByDate: {} });
  });

  test('archives the unfinished challenges of a week that ended after the export', async () => {
    services.clock.advance({ days: 7 });
    await restoreFile({
      ...exportFile,
      challenges: [{ ...exportFile.challenges[1], doneDates: [] }],
    });
    expect(store.state.challenges).toMatchObject([{ archived: true, isCarryOverPending: true }]);
  });

  test('keeps the app lock on', async () => {
    await restoreFile(exportFile);
    expect(store.state.deviceSettings.isAppLockEnabled).toBe(true);
  });

  test('does not celebrate a milestone that was pending in the file', async () => {
    const milestones = exportFile.milestones.map((milestone) => ({
      ...milestone,
      isCelebrationPending: true,
    }));
    await restoreFile({ ...exportFile, milestones });
    expect(getPendingCelebration(store.state, store.state.currentDate)).toEqual([]);
  });

  test('does not celebrate a milestone that was reached after the export', async () => {
    services.clock.advance({ days: 60 });
    await restoreFile(exportFile);
    handleAppOpen(store);
    expect(store.state.milestones.at(-1)).toMatchObject({
      id: 'clean_days-30',
      isCelebrationPending: false,
    });
  });
});

describe('importBackup on another phone', () => {
  beforeEach(() => {
    services = createFakeServices();
    store = createStoreWithProfile(services);
  });

  test('schedules the reminder when permission is granted', async () => {
    services.notifications.permission = 'granted';
    await restoreFile(exportFile);
    expect(services.notifications.scheduled).toMatchObject([{ hour: 20, minute: 30 }]);
  });

  test('stores the reminder as off without permission', async () => {
    await restoreFile(exportFile);
    expect(store.state.profile.reminderEnabled).toBe(false);
    expect(store.state.deviceSettings.reminderFailure).toBe('permission_denied');
  });

  test('cancels the current reminder when the file has none', async () => {
    await setReminder(store, '08:00');
    await restoreFile({
      ...exportFile,
      profile: { ...exportFile.profile, reminderEnabled: false },
    });
    expect(services.notifications.scheduled).toEqual([]);
  });

  test('does not switch the app lock on', async () => {
    await restoreFile({ ...exportFile, deviceSettings: { isAppLockEnabled: true } });
    expect(createStore(services).state.deviceSettings.isAppLockEnabled).toBeUndefined();
  });

  test('keeps the unreadable values of the file', async () => {
    await restoreFile(exportFile);
    expect(dumpStorage(services)).toMatchObject(exportFile.unreadableValues);
  });
});
