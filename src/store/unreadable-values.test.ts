import storageDump from '../../test/fixtures/storage-v1.json';
import {
  buildMoodEntry,
  createPopulatedServices,
  dumpStorage,
  getRecords,
  getStoredState,
  PROFILE,
} from '../../test/store-helpers';
import { createEmptyRecords } from './collections';
import { createStore } from './create-store';
import { StorageWriteError } from './errors';
import { replaceAllRecords } from './replace-records';
import { readUnreadableValues } from './unreadable-values';
import { writeCollection, writeDeviceSettings, writeMonth } from './write-records';

const MONTH_KEY = '1/moodEntries/2027-01';
const TRUNCATED_JSON = storageDump[MONTH_KEY].slice(0, 40);
const LAUNCH_TIMESTAMP = '2027-01-14T09:30:00.000+00:00';
const intactStore = createStore(createPopulatedServices());

function saveMood(store) {
  writeMonth(store, 'moodEntries', '2027-01', [buildMoodEntry('2027-01-14')]);
}

describe('a damaged month', () => {
  test.each([
    ['truncated JSON', TRUNCATED_JSON],
    ['an empty string', ''],
    ['null', 'null'],
    ['an invalid rating', JSON.stringify([{ ...buildMoodEntry('2027-01-01'), rating: 9 }])],
    ['a duplicate date', JSON.stringify(['2027-01-01', '2027-01-01'].map(buildMoodEntry))],
    ['an entry of another month', JSON.stringify([buildMoodEntry('2026-12-31')])],
  ])('is quarantined when it holds %s', (_description, rawValue) => {
    const services = createPopulatedServices({ [MONTH_KEY]: rawValue });
    createStore(services);
    expect(dumpStorage(services)).toEqual({
      ...storageDump,
      [MONTH_KEY]: undefined,
      [`unreadable/${MONTH_KEY}/${LAUNCH_TIMESTAMP}`]: rawValue,
    });
  });

  test('does not stop the other values from loading', () => {
    const store = createStore(createPopulatedServices({ [MONTH_KEY]: TRUNCATED_JSON }));
    expect(getStoredState(store)).toEqual({
      ...getStoredState(intactStore),
      moodEntries: { '2026-12': intactStore.state.moodEntries['2026-12'] },
    });
  });

  test('is counted once when a kill left both the copy and the original', () => {
    const services = createPopulatedServices({
      [MONTH_KEY]: TRUNCATED_JSON,
      [`unreadable/${MONTH_KEY}/2027-01-13T08:00:00.000+00:00`]: TRUNCATED_JSON,
    });
    const expectedCount = intactStore.state.unreadableValueCount + 1;
    expect(createStore(services).state.unreadableValueCount).toBe(expectedCount);
  });
});

describe('a damaged month that cannot be quarantined', () => {
  let services;
  let store;

  beforeEach(() => {
    services = createPopulatedServices({ [MONTH_KEY]: TRUNCATED_JSON });
    services.storage.failWrites((key) => key.startsWith('unreadable/'));
    store = createStore(services);
  });

  test('is not overwritten by a save', () => {
    expect(() => saveMood(store)).toThrow(StorageWriteError);
    expect(services.storage.values.get(MONTH_KEY)).toBe(TRUNCATED_JSON);
  });

  test('is not removed by a replacement of all records', () => {
    expect(() => replaceAllRecords(store, createEmptyRecords())).toThrow(StorageWriteError);
    expect(services.storage.values.get(MONTH_KEY)).toBe(TRUNCATED_JSON);
  });

  test('does not block a write to another key', () => {
    writeCollection(store, 'goals', []);
    expect(services.storage.values.get('1/goals')).toBe('[]');
  });

  test('is available to an export', () => {
    expect(Object.values(readUnreadableValues(store))).toContain(TRUNCATED_JSON);
  });

  test('is quarantined by the first save after storage recovers', () => {
    services.storage.restoreWrites();
    saveMood(store);
    const quarantineKey = `unreadable/${MONTH_KEY}/${LAUNCH_TIMESTAMP}`;
    expect(services.storage.values.get(quarantineKey)).toBe(TRUNCATED_JSON);
  });
});

test('keeps the other records when onboarding replaces a damaged profile', () => {
  const services = createPopulatedServices({ '1/profile': '{"mode":' });
  writeCollection(createStore(services), 'profile', PROFILE);
  expect(getRecords(createStore(services))).toEqual({
    ...getRecords(intactStore),
    profile: PROFILE,
  });
});

test.each(['1/profile', '1/safetyPlan', 'drafts', 'deviceSettings'])(
  'quarantines a damaged %s',
  (key) => {
    const store = createStore(createPopulatedServices({ [key]: '[1]' }));
    expect(store.storage.getString(`unreadable/${key}/${LAUNCH_TIMESTAMP}`)).toBe('[1]');
  },
);

describe('damaged device settings', () => {
  const createServices = () => createPopulatedServices({ deviceSettings: '{"isAppLockEna' });
  const loadIsAppLockEnabled = (services) =>
    createStore(services).state.deviceSettings.isAppLockEnabled;

  test('enable the app lock', () => {
    expect(loadIsAppLockEnabled(createServices())).toBe(true);
  });

  test.each([
    ['no write', () => false],
    ['the quarantine copy', (key) => key.startsWith('unreadable/')],
    ['the overwrite', (key) => key === 'deviceSettings'],
  ])('keep the app lock enabled at the next launch when %s fails', (_description, shouldFail) => {
    const services = createServices();
    services.storage.failWrites(shouldFail);
    createStore(services);
    services.storage.restoreWrites();
    expect(loadIsAppLockEnabled(services)).toBe(true);
  });

  test('do not enable the app lock again after the user disables it', () => {
    const services = createServices();
    writeDeviceSettings(createStore(services), { isAppLockEnabled: false });
    expect(loadIsAppLockEnabled(services)).toBe(false);
  });
});

describe.each(['{"schemaVer', '', '{"schemaVersion":1}', '{"schemaVersion":1,"generation":9}'])(
  'the damaged metadata "%s"',
  (metadata) => {
    test('does not stop the records from loading', () => {
      const store = createStore(createPopulatedServices({ metadata }));
      expect(getStoredState(store)).toEqual(getStoredState(intactStore));
    });

    test('is quarantined and rewritten', () => {
      const services = createPopulatedServices({ metadata });
      createStore(services);
      expect(dumpStorage(services)).toEqual({
        ...storageDump,
        [`unreadable/metadata/${LAUNCH_TIMESTAMP}`]: metadata,
      });
    });
  },
);

test('quarantines a second generation when the metadata cannot say which is current', () => {
  const store = createStore(createPopulatedServices({ metadata: '{', '2/goals': '[]' }));
  expect(readUnreadableValues(store)).toMatchObject({
    [`unreadable/2/goals/${LAUNCH_TIMESTAMP}`]: '[]',
  });
});

test('keeps the metadata key when it cannot be rewritten', () => {
  const services = createPopulatedServices({ metadata: '{' });
  services.storage.failWrites((key) => key === 'metadata');
  createStore(services);
  expect(services.storage.values.get('metadata')).toBe('{');
});
