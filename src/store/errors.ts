/** Nothing was changed, in storage or in state, so the caller can offer a retry. */
export class StorageWriteError extends Error {
  constructor(key: string, options?: ErrorOptions) {
    super(`storage write failed: key is ${key}`, options);
    this.name = 'StorageWriteError';
  }
}

/** The stored data was written by a later release. It is left untouched. */
export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion must be at most ${supportedVersion}, got ${schemaVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** Runs a write that the caller can do without, or that the next launch repeats. */
export function ignoreWriteError(write: () => void): void {
  try {
    write();
  } catch (error) {
    if (!(error instanceof StorageWriteError)) throw error;
  }
}
