import { createPopulatedServices, dumpStorage, getRecords } from '../../../test/store-helpers';
import { createStore } from '../create-store';
import { StorageWriteError } from '../errors';
import { writeDrafts } from '../write-records';
import { exportBackup } from './backup';
import { deleteAllData, eraseDeviceData } from './deletion';
import { reconcileReminder, setReminder } from './reminder';

let services;
let store;

beforeEach(async () => {
  services = createPopulatedServices();
  store = createStore(services);
  await setReminder(store, '20:00');
});

test('leaves only new metadata once the next store is created', async () => {
  await deleteAllData(store);
  createStore(services);
  expect(dumpStorage(services)).toEqual({ metadata: '{"schemaVersion":1,"generation":1}' });
});

test('removes scheduled and delivered notifications', async () => {
  services.notifications.delivered = [...services.notifications.scheduled];
  await deleteAllData(store);
  expect(services.notifications).toMatchObject({ scheduled: [], delivered: [] });
});

test('removes cached exports', async () => {
  await exportBackup(store);
  await deleteAllData(store);
  expect(services.files.cachedFileNames).toEqual([]);
});

test('refuses a draft from the moment that deletion starts', async () => {
  const deletion = deleteAllData(store);
  expect(() => writeDrafts(store, { moodsByDate: {} })).toThrow(StorageWriteError);
  await deletion;
});

test('cancels a trigger whose scheduling call was in flight', async () => {
  const releaseCalls = services.notifications.holdCalls('scheduleDaily');
  const rescheduling = setReminder(store, '08:00');
  await new Promise(setImmediate);
  const deletion = deleteAllData(store);
  await new Promise(setImmediate);
  releaseCalls();
  await Promise.all([rescheduling, deletion]);
  expect(services.notifications.scheduled).toEqual([]);
});

test('stops the old store from scheduling again', async () => {
  await deleteAllData(store);
  await reconcileReminder(store);
  expect(services.notifications.scheduled).toEqual([]);
});

test('erases storage when notifications cannot be cancelled', async () => {
  services.notifications.errors.cancelScheduled = new Error('service unavailable');
  await deleteAllData(store);
  expect(dumpStorage(services)).toEqual({});
});

test('erases storage but rejects when cached files cannot be deleted', async () => {
  services.files.deleteError = new Error('file in use');
  await expect(deleteAllData(store)).rejects.toThrow('file in use');
  expect(dumpStorage(services)).toEqual({});
});

describe('after a failed erase', () => {
  beforeEach(async () => {
    services.storage.eraseError = new Error('keychain locked');
    await expect(deleteAllData(store)).rejects.toThrow('keychain locked');
    services.storage.eraseError = undefined;
  });

  test('a retry with the same store erases everything', async () => {
    await deleteAllData(store);
    expect(dumpStorage(services)).toEqual({});
  });

  test('a new store loads the remaining records', () => {
    expect(getRecords(createStore(services))).toEqual(getRecords(store));
  });
});

test('eraseDeviceData makes undecryptable storage usable again', async () => {
  services.storage.openFailure = 'undecryptable';
  await eraseDeviceData(services);
  expect(createStore(services).state.profile).toBeUndefined();
});
