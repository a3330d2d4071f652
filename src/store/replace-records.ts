import type { UserRecords } from '../domain/records';
import { COLLECTION_NAMES } from './collections';
import { ignoreWriteError } from './errors';
import { writeMetadata } from './metadata';
import { isMonthlyCollection } from './monthly-collections';
import { runWrite } from './run-write';
import {
  DRAFTS_KEY,
  filterObsoleteKeys,
  getCollectionStorageKey,
  getMonthStorageKey,
  METADATA_KEY,
} from './storage-keys';
import { updateState, type Store } from './store';
import { quarantineAllValues } from './unreadable-values';

export function removeObsoleteGenerations(store: Store): void {
  for (const key of filterObsoleteKeys(store.storage.getAllKeys(), store.generation)) {
    runWrite(store, key, () => store.storage.remove(key));
  }
}

function writeGeneration({ storage }: Store, generation: number, records: UserRecords): void {
  for (const name of COLLECTION_NAMES) {
    if (isMonthlyCollection(name)) {
      for (const [month, monthRecords] of Object.entries(records[name])) {
        storage.set(getMonthStorageKey(generation, name, month), JSON.stringify(monthRecords));
      }
    } else if (records[name]) {
      storage.set(getCollectionStorageKey(generation, name), JSON.stringify(records[name]));
    }
  }
}

/**
 * Replaces every collection with the validated `records` and discards the drafts, atomically:
 * the records go under the next generation, and one write to `metadata` commits them.
 */
export function replaceAllRecords(store: Store, records: UserRecords): void {
  try {
    runWrite(store, METADATA_KEY, () => {
      quarantineAllValues(store);
      removeObsoleteGenerations(store);
      writeGeneration(store, store.generation + 1, records);
      writeMetadata(store.storage, store.generation + 1);
    });
    store.generation += 1;
    for (const name of COLLECTION_NAMES) updateState(store.state, { [name]: records[name] });
    updateState(store.state, { drafts: { moodsByDate: {} } });
    ignoreWriteError(() => runWrite(store, DRAFTS_KEY, () => store.storage.remove(DRAFTS_KEY)));
  } finally {
    // Removes the old generation after a commit, and the partly written one after a failure.
    ignoreWriteError(() => removeObsoleteGenerations(store));
  }
}
