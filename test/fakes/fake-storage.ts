import {
  type KeyValueStorage,
  StorageOpenError,
  type StorageOpenFailure,
  type StorageService,
} from '../../src/services/storage';

type WritePredicate = (key: string, value: string) => boolean;

export interface FakeStorage extends StorageService {
  /** Survives reopening, so a second store on the same services simulates a restart. */
  readonly values: Map<string, string>;
  /** Every successful `set`, in order. */
  writes: { key: string; value: string }[];
  /** While set, `open` throws. `erase` clears it. */
  openFailure: StorageOpenFailure | undefined;
  /** While set, `erase` throws it and removes nothing. */
  eraseError: Error | undefined;
  eraseCount: number;
  /** Makes `set` throw whenever `predicate` returns true; by default, always. */
  failWrites(predicate?: WritePredicate): void;
  restoreWrites(): void;
}

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();
  let shouldFailWrite: WritePredicate | undefined;

  const keyValueStorage: KeyValueStorage = {
    getString: (key) => values.get(key),
    set(key, value) {
      if (shouldFailWrite?.(key, value)) throw new Error(`simulated write failure for key ${key}`);
      values.set(key, value);
      storage.writes.push({ key, value });
    },
    remove: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };

  const storage: FakeStorage = {
    values,
    writes: [],
    openFailure: undefined,
    eraseError: undefined,
    eraseCount: 0,
    open() {
      if (storage.openFailure) throw new StorageOpenError(storage.openFailure);
      return keyValueStorage;
    },
    erase() {
      if (storage.eraseError) throw storage.eraseError;
      values.clear();
      storage.openFailure = undefined;
      storage.eraseCount += 1;
    },
    failWrites(predicate = () => true) {
      shouldFailWrite = predicate;
    },
    restoreWrites() {
      shouldFailWrite = undefined;
    },
  };
  return storage;
}
