import { z } from 'zod';

import {
  deviceSettingsSchema,
  draftsSchema,
  type ByMonth,
  type DeviceSettings,
  type Drafts,
} from '../domain/records';
import {
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  createEmptyRecords,
  type CollectionName,
} from './collections';
import { migrateCollection } from './migrations';
import {
  isMonthlyCollection,
  normalizeMonths,
  parseMonth,
  type MonthlyCollectionName,
  type MonthlyRecord,
} from './monthly-collections';
import {
  DEVICE_SETTINGS_KEY,
  DRAFTS_KEY,
  getCollectionStorageKey,
  getMonthStorageKey,
} from './storage-keys';
import { updateState, type Store } from './store';

const storedDraftsSchema = draftsSchema.extend({ generation: z.int() });

/** Returns `undefined` for an absent key, and for an invalid value, whose key it records. */
function readValue<T>(store: Store, key: string, parse: (value: unknown) => T): T | undefined {
  const json = store.storage.getString(key);
  if (json === undefined) return undefined;
  try {
    return parse(JSON.parse(json));
  } catch {
    store.unreadableKeys.add(key);
    return undefined;
  }
}

function readMonths(
  store: Store,
  name: MonthlyCollectionName,
  schemaVersion: number,
): ByMonth<MonthlyRecord> {
  const prefix = getMonthStorageKey(store.generation, name, '');
  const months: ByMonth<MonthlyRecord> = {};
  for (const key of store.storage.getAllKeys()) {
    if (!key.startsWith(prefix)) continue;
    const month = key.slice(prefix.length);
    const records = readValue(store, key, (value) =>
      parseMonth(name, month, migrateCollection(name, value, schemaVersion)),
    );
    if (records) months[month] = records;
  }
  return normalizeMonths(months);
}

function readCollection(store: Store, name: CollectionName, schemaVersion: number): unknown {
  if (isMonthlyCollection(name)) return readMonths(store, name, schemaVersion);
  return readValue(store, getCollectionStorageKey(store.generation, name), (value) =>
    COLLECTION_SCHEMAS[name].parse(migrateCollection(name, value, schemaVersion)),
  );
}

function readDrafts(store: Store): Drafts | undefined {
  const storedDrafts = readValue(store, DRAFTS_KEY, storedDraftsSchema.parse);
  if (!storedDrafts) return undefined;
  const { generation, ...drafts } = storedDrafts;
  return generation === store.generation ? drafts : undefined;
}

/** Fails closed: an unreadable value may have had the app lock enabled. */
function readDeviceSettings(store: Store): DeviceSettings {
  const settings = readValue(store, DEVICE_SETTINGS_KEY, deviceSettingsSchema.parse);
  const isUnreadable = store.unreadableKeys.has(DEVICE_SETTINGS_KEY);
  return isUnreadable ? { isAppLockEnabled: true, wasReset: true } : (settings ?? {});
}

/** Fills the state from storage without writing. An absent or unreadable collection stays empty. */
export function loadState(store: Store, schemaVersion: number): void {
  const emptyRecords = createEmptyRecords();
  for (const name of COLLECTION_NAMES) {
    const value = readCollection(store, name, schemaVersion) ?? emptyRecords[name];
    updateState(store.state, { [name]: value });
  }
  updateState(store.state, {
    drafts: readDrafts(store) ?? { moodsByDate: {} },
    deviceSettings: readDeviceSettings(store),
  });
}
