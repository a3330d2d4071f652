import { snapshot } from 'valtio';

import exportFile from '../../test/fixtures/export-v1.json';
import {
  buildMoodEntry,
  createPopulatedServices,
  dumpStorage,
  getStoredState,
} from '../../test/store-helpers';
import { createStore } from './create-store';
import { StorageWriteError } from './errors';
import { writeCollection, writeDeviceSettings, writeDrafts, writeMonth } from './write-records';

let services;
let store;

beforeEach(() => {
  services = createPopulatedServices();
  store = createStore(services);
});

describe.each([
  ['writeCollection', () => writeCollection(store, 'personalValues', ['Courage'])],
  ['writeMonth', () => writeMonth(store, 'moodEntries', '2027-02', [buildMoodEntry('2027-02-01')])],
  [
    'writeDrafts',
    () => writeDrafts(store, { moodsByDate: { '2027-01-14': { tags: [], note: 'a' } } }),
  ],
  ['writeDeviceSettings', () => writeDeviceSettings(store, { regionCode: 'NZ' })],
])('%s', (_name, write) => {
  test('changes state to what a restart loads', () => {
    const initialState = getStoredState(store);
    write();
    expect(getStoredState(store)).not.toEqual(initialState);
    expect(getStoredState(createStore(services))).toEqual(getStoredState(store));
  });

  test('throws and leaves state unchanged when storage fails', () => {
    const initialState = getStoredState(store);
    services.storage.failWrites();
    expect(write).toThrow(StorageWriteError);
    expect(getStoredState(store)).toEqual(initialState);
  });

  test('throws once the store is disabled', () => {
    store.isDisabled = true;
    expect(write).toThrow(StorageWriteError);
    expect(services.storage.writes).toEqual([]);
  });
});

test('refuses a record that would fail to load', () => {
  const expectedValues = dumpStorage(services);
  const goals = [{ ...exportFile.goals[0], status: 'paused' }];
  expect(() => writeCollection(store, 'goals', goals)).toThrow(StorageWriteError);
  expect(dumpStorage(services)).toEqual(expectedValues);
});

test('refuses an invalid record among stored ones', () => {
  const [first, ...others] = store.state.challenges;
  const challenges = [{ ...first, targetDays: 8 }, ...others];
  expect(() => writeCollection(store, 'challenges', challenges)).toThrow(StorageWriteError);
});

test('refuses a new record with the ID of a stored one', () => {
  const challenges = [...store.state.challenges, { ...store.state.challenges[0] }];
  expect(() => writeCollection(store, 'challenges', challenges)).toThrow(StorageWriteError);
});

test('removes the key of a cleared safety plan', () => {
  writeCollection(store, 'safetyPlan', undefined);
  expect(services.storage.values.has('1/safetyPlan')).toBe(false);
});

test('writes one key for a month of moods', () => {
  writeMonth(store, 'moodEntries', '2027-01', [buildMoodEntry('2027-01-14')]);
  expect(services.storage.writes.map(({ key }) => key)).toEqual(['1/moodEntries/2027-01']);
});

test('sorts the records of a month', () => {
  const entries = ['2027-01-03', '2027-01-14'].map(buildMoodEntry);
  writeMonth(store, 'moodEntries', '2027-01', [...entries].reverse());
  expect(store.state.moodEntries['2027-01']).toEqual(entries);
});

test('removes an emptied month from state and storage', () => {
  writeMonth(store, 'moodEntries', '2027-01', []);
  expect(Object.keys(store.state.moodEntries)).toEqual(['2026-12']);
  expect(services.storage.values.has('1/moodEntries/2027-01')).toBe(false);
});

test('refuses a record from another month', () => {
  const entries = [buildMoodEntry('2027-02-01')];
  expect(() => writeMonth(store, 'moodEntries', '2027-01', entries)).toThrow(StorageWriteError);
});

test('keeps the device settings that a change does not name', () => {
  writeDeviceSettings(store, { regionCode: 'NZ' });
  expect(store.state.deviceSettings).toMatchObject({ regionCode: 'NZ', isAppLockEnabled: true });
});

test('exposes collections to snapshots without proxying or copying them', () => {
  writeCollection(store, 'personalValues', ['Courage']);
  expect(snapshot(store.state).personalValues).toBe(store.state.personalValues);
  expect(snapshot(store.state).moodEntries).toBe(store.state.moodEntries);
});
