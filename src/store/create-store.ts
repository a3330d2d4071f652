import { proxy } from 'valtio';

import { getDateOfTimestamp } from '../domain/dates';
import type { Services } from '../services/services';
import { StorageOpenError } from '../services/storage';
import { createEmptyRecords } from './collections';
import { ignoreWriteError } from './errors';
import { loadState } from './load-state';
import { inferMetadata, readMetadata } from './metadata';
import { SCHEMA_VERSION } from './migrations';
import { removeObsoleteGenerations, replaceAllRecords } from './replace-records';
import { runWrite } from './run-write';
import { filterObsoleteKeys, METADATA_KEY } from './storage-keys';
import type { Store, StoreState } from './store';
import { quarantineValue, updateUnreadableValueCount } from './unreadable-values';
import { writeDrafts } from './write-records';

function createEmptyState(services: Services): StoreState {
  return proxy({
    ...createEmptyRecords(),
    drafts: { moodsByDate: {} },
    deviceSettings: {},
    currentDate: getDateOfTimestamp(services.clock.getTimestamp()),
    unreadableValueCount: 0,
    isCelebrationDeferred: false,
    isLockCrisisOpen: false,
  });
}

/** Without valid metadata no generation is known to be obsolete, so the others are kept too. */
function markMetadataUnreadable({ storage, generation, unreadableKeys }: Store): void {
  const keys = storage.getAllKeys();
  if (keys.includes(METADATA_KEY)) unreadableKeys.add(METADATA_KEY);
  for (const key of filterObsoleteKeys(keys, generation)) unreadableKeys.add(key);
}

/** A failure here does not stop the launch: each later write repeats the repair that it needs. */
function repairStorage(store: Store): void {
  for (const key of [METADATA_KEY, ...store.unreadableKeys]) {
    ignoreWriteError(() => runWrite(store, key, () => quarantineValue(store, key)));
  }
  ignoreWriteError(() => removeObsoleteGenerations(store));
}

function writeMigratedRecords(store: Store): void {
  const { drafts } = store.state;
  try {
    replaceAllRecords(store, store.state);
  } catch (cause) {
    // Continuing would store values of the new version under metadata of the old one.
    throw new StorageOpenError('temporary', { cause });
  }
  ignoreWriteError(() => writeDrafts(store, drafts));
}

/** Shared files are unencrypted. They stay until launch, because the receiver may read late. */
function deleteSharedFiles(services: Services): void {
  try {
    services.files.deleteCachedFiles();
  } catch {
    // The next launch tries again.
  }
}

/** Opens storage and loads every record. Throws `StorageOpenError` or `NewerSchemaError`. */
export function createStore(services: Services): Store {
  deleteSharedFiles(services);
  const storage = services.storage.open();
  const metadata = readMetadata(storage);
  const { schemaVersion, generation } = metadata ?? inferMetadata(storage);
  const store: Store = {
    state: createEmptyState(services),
    services,
    storage,
    generation,
    hasValidMetadata: metadata !== undefined,
    unreadableKeys: new Set(),
    isDisabled: false,
    reminderQueue: Promise.resolve(),
  };

  if (!metadata) markMetadataUnreadable(store);
  loadState(store, schemaVersion);
  repairStorage(store);
  if (schemaVersion < SCHEMA_VERSION) writeMigratedRecords(store);
  updateUnreadableValueCount(store);
  return store;
}
