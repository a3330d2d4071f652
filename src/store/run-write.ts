import { StorageWriteError } from './errors';
import { writeMetadata } from './metadata';
import type { Store } from './store';
import { quarantineAllValues, quarantineValue } from './unreadable-values';

/**
 * Runs `write`, which changes `key`, and reports any failure as `StorageWriteError`. Beforehand it
 * repairs `metadata` and quarantines an unreadable value of `key`, so that value is never lost.
 */
export function runWrite(store: Store, key: string, write: () => void): void {
  try {
    if (store.isDisabled) throw new Error('store is disabled after deletion');
    if (!store.hasValidMetadata) {
      quarantineAllValues(store);
      writeMetadata(store.storage, store.generation);
      store.hasValidMetadata = true;
    }
    quarantineValue(store, key);
    write();
  } catch (cause) {
    throw new StorageWriteError(key, { cause });
  }
}
