import storageDump from '../../test/fixtures/storage-v1.json';
import {
  buildMoodEntry,
  createPopulatedServices,
  createServicesWithValues,
  dumpStorage,
  getRecords,
  getStoredState,
  PROFILE,
} from '../../test/store-helpers';
import { createEmptyRecords } from './collections';
import { createStore } from './create-store';
import { StorageWriteError } from './errors';
import { replaceAllRecords } from './replace-records';

const NEW_RECORDS = {
  ...createEmptyRecords(),
  profile: PROFILE,
  moodEntries: { '2025-05': [buildMoodEntry('2025-05-05')] },
};

/** Runs a replacement and returns the storage that a kill after each change would leave. */
function recordReplacement() {
  const services = createPopulatedServices();
  const store = createStore(services);
  const initialState = getStoredState(store);
  const dumps: Record<string, string>[] = [];
  for (const method of ['set', 'remove']) {
    const changeStorage = store.storage[method];
    store.storage[method] = (...args) => {
      changeStorage(...args);
      dumps.push(dumpStorage(services));
    };
  }
  replaceAllRecords(store, NEW_RECORDS);
  const writtenKeys = services.storage.writes.map(({ key }) => key);
  return { services, store, initialState, dumps, writtenKeys };
}

test('replaces every collection in state', () => {
  expect(getRecords(recordReplacement().store)).toEqual(NEW_RECORDS);
});

test('removes the old generation and the drafts from storage', () => {
  const keys = [...recordReplacement().services.storage.values.keys()];
  expect(keys.filter((key) => key.startsWith('1/') || key === 'drafts')).toEqual([]);
});

test('does not adopt keys that an earlier attempt left in the next generation', () => {
  const services = createPopulatedServices();
  const store = createStore(services);
  services.storage.values.set('2/safetyPlan', storageDump['1/safetyPlan']);
  replaceAllRecords(store, NEW_RECORDS);
  expect(getRecords(createStore(services))).toEqual(NEW_RECORDS);
});

test.each(recordReplacement().writtenKeys)(
  'changes nothing when the write of %s fails',
  (failingKey) => {
    const services = createPopulatedServices();
    const store = createStore(services);
    const initialState = getStoredState(store);
    services.storage.failWrites((key) => key === failingKey);
    expect(() => replaceAllRecords(store, NEW_RECORDS)).toThrow(StorageWriteError);
    expect(getStoredState(store)).toEqual(initialState);
    expect(dumpStorage(services)).toEqual(storageDump);
  },
);

describe('after a kill at any point', () => {
  const { services, store, initialState, dumps } = recordReplacement();
  const isCommitted = (dump) => dump.metadata !== storageDump.metadata;

  test('loads all of the old data or all of the new data', () => {
    const states = dumps.map((dump) => getStoredState(createStore(createServicesWithValues(dump))));
    expect(states).toEqual(
      dumps.map((dump) => (isCommitted(dump) ? getStoredState(store) : initialState)),
    );
  });

  test('removes the other generation at launch', () => {
    const getRecordKeys = (dump) => Object.keys(dump).filter((key) => /^\d/.test(key));
    for (const dump of dumps) {
      const restartedServices = createServicesWithValues(dump);
      createStore(restartedServices);
      const expectedDump = isCommitted(dump) ? dumpStorage(services) : storageDump;
      expect(getRecordKeys(dumpStorage(restartedServices))).toEqual(getRecordKeys(expectedDump));
    }
  });
});
