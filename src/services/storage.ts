export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Throws when `value` was not stored. */
  set(key: string, value: string): void;
  /** Throws when `key` is still present. */
  remove(key: string): void;
  getAllKeys(): string[];
}

export interface StorageService {
  /** Throws `StorageOpenError`. Never writes to data that it cannot decrypt. */
  open(): KeyValueStorage;
  /** Removes every value and replaces the encryption key. Also works after `open` has failed. */
  erase(): void;
}

/** `temporary`: a retry may succeed. `undecryptable`: data exists, but its key is lost or wrong. */
export type StorageOpenFailure = 'temporary' | 'undecryptable';

export class StorageOpenError extends Error {
  readonly reason: StorageOpenFailure;

  constructor(reason: StorageOpenFailure, options?: ErrorOptions) {
    super(`storage cannot be opened: reason is ${reason}`, options);
    this.name = 'StorageOpenError';
    this.reason = reason;
  }
}
