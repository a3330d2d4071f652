import {
  deviceSettingsSchema,
  draftsSchema,
  type DeviceSettings,
  type Drafts,
  type UserRecords,
} from '../domain/records';
import { parseCollectionUpdate } from './collection-updates';
import type { CollectionName } from './collections';
import {
  normalizeMonths,
  parseMonth,
  sortRecords,
  type MonthlyCollectionName,
  type MonthlyRecord,
} from './monthly-collections';
import { runWrite } from './run-write';
import {
  DEVICE_SETTINGS_KEY,
  DRAFTS_KEY,
  getCollectionStorageKey,
  getMonthStorageKey,
} from './storage-keys';
import { updateState, type Store } from './store';

// Each function validates, writes one key and then changes state, or throws `StorageWriteError`.

export function writeCollection<Name extends Exclude<CollectionName, MonthlyCollectionName>>(
  store: Store,
  name: Name,
  value: UserRecords[Name],
): void {
  const key = getCollectionStorageKey(store.generation, name);
  runWrite(store, key, () => {
    const validValue = parseCollectionUpdate(name, value, store.state[name]);
    if (validValue) store.storage.set(key, JSON.stringify(validValue));
    else store.storage.remove(key);
    updateState(store.state, { [name]: validValue });
  });
}

/** Replaces the records of `month` (`YYYY-MM`), in any order. An empty array removes the month. */
export function writeMonth<Name extends MonthlyCollectionName>(
  store: Store,
  name: Name,
  month: string,
  records: UserRecords[Name][string],
): void {
  const key = getMonthStorageKey(store.generation, name, month);
  runWrite(store, key, () => {
    const validRecords = sortRecords(parseMonth(name, month, records));
    if (validRecords.length > 0) store.storage.set(key, JSON.stringify(validRecords));
    else store.storage.remove(key);
    const months = normalizeMonths<MonthlyRecord>({ ...store.state[name], [month]: validRecords });
    updateState(store.state, { [name]: months });
  });
}

export function writeDrafts(store: Store, drafts: Drafts): void {
  runWrite(store, DRAFTS_KEY, () => {
    const validDrafts = draftsSchema.parse(drafts);
    // The generation makes drafts obsolete in the same write that commits a restore.
    store.storage.set(DRAFTS_KEY, JSON.stringify({ ...validDrafts, generation: store.generation }));
    updateState(store.state, { drafts: validDrafts });
  });
}

/** Merges `changes` into the settings. A field set to `undefined` is removed. */
export function writeDeviceSettings(store: Store, changes: Partial<DeviceSettings>): void {
  runWrite(store, DEVICE_SETTINGS_KEY, () => {
    const settings = deviceSettingsSchema.parse({ ...store.state.deviceSettings, ...changes });
    store.storage.set(DEVICE_SETTINGS_KEY, JSON.stringify(settings));
    updateState(store.state, { deviceSettings: settings });
  });
}
