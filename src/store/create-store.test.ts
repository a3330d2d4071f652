import { createFakeServices } from '../../test/fakes/create-fake-services';
import exportFile from '../../test/fixtures/export-v1.json';
import storageDump from '../../test/fixtures/storage-v1.json';
import {
  createPopulatedServices,
  createStoreWithProfile,
  dumpStorage,
  getRecords,
} from '../../test/store-helpers';
import { flattenMonths } from '../domain/by-month';
import { StorageOpenError } from '../services/storage';
import { COLLECTION_NAMES, createEmptyRecords } from './collections';
import { createStore } from './create-store';
import { NewerSchemaError } from './errors';
import { isMonthlyCollection } from './monthly-collections';

describe('on a new install', () => {
  test('starts with empty collections', () => {
    expect(getRecords(createStore(createFakeServices()))).toEqual(createEmptyRecords());
  });

  test('writes only the metadata', () => {
    const services = createFakeServices();
    createStore(services);
    expect(dumpStorage(services)).toEqual({ metadata: '{"schemaVersion":1,"generation":1}' });
  });

  test('writes the metadata before the first record when the write at launch failed', () => {
    const services = createFakeServices();
    let attemptCount = 0;
    services.storage.failWrites(() => ++attemptCount === 1);
    createStoreWithProfile(services);
    expect(services.storage.writes.map(({ key }) => key)).toEqual(['metadata', '1/profile']);
  });
});

describe('with the storage dump of schema version 1', () => {
  test.each(COLLECTION_NAMES)('loads every field of %s', (name) => {
    const { state } = createStore(createPopulatedServices());
    const collection = isMonthlyCollection(name) ? flattenMonths(state[name]) : state[name];
    expect(collection).toEqual(exportFile[name]);
  });

  test('loads the drafts', () => {
    const { state } = createStore(createPopulatedServices());
    expect(state.drafts.moodsByDate).toEqual(JSON.parse(storageDump.drafts).moodsByDate);
  });

  test('loads the device settings', () => {
    const { state } = createStore(createPopulatedServices());
    expect(state.deviceSettings).toEqual(JSON.parse(storageDump.deviceSettings));
  });

  test('changes nothing in storage', () => {
    const services = createPopulatedServices();
    createStore(services);
    expect(dumpStorage(services)).toEqual(storageDump);
  });
});

test('uses the local date rather than the UTC date', () => {
  const services = createFakeServices({ now: '2027-01-06T20:25', timeZone: 'America/New_York' });
  expect(createStore(services).state.currentDate).toBe('2027-01-06');
});

test('orders months regardless of the order of storage keys', () => {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(storageDump).reverse()) {
    services.storage.values.set(key, value);
  }
  expect(Object.keys(createStore(services).state.moodEntries)).toEqual(['2026-12', '2027-01']);
});

test('deletes the files that an earlier launch shared', () => {
  const services = createFakeServices();
  services.files.cachedFileNames = ['wellbeing-2027-01-13.json'];
  createStore(services);
  expect(services.files.cachedFileNames).toEqual([]);
});

test('loads the records when cached files cannot be deleted', () => {
  const services = createPopulatedServices();
  services.files.deleteError = new Error('file in use');
  expect(createStore(services).state.profile).toEqual(exportFile.profile);
});

test('throws StorageOpenError when storage cannot be opened', () => {
  const services = createFakeServices();
  services.storage.openFailure = 'undecryptable';
  expect(() => createStore(services)).toThrow(StorageOpenError);
});

test.each(['{"schemaVersion":2,"generation":1}', '{"schemaVersion":2,"layout":"tables"}'])(
  'refuses the newer metadata %s without changing storage',
  (metadata) => {
    const services = createPopulatedServices({ metadata, '1/goals': '{"newShape":true}' });
    const expectedValues = dumpStorage(services);
    expect(() => createStore(services)).toThrow(NewerSchemaError);
    expect(dumpStorage(services)).toEqual(expectedValues);
  },
);
