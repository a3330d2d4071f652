import type { KeyValueStorage, StorageService } from '../../src/services/storage';

const keyValueStorage: KeyValueStorage = {
  getString: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  getAllKeys: () => Object.keys(localStorage),
};

/** Uses the phone's keys and values, without encryption. */
export const storage: StorageService = {
  open: () => keyValueStorage,
  erase: () => localStorage.clear(),
};
