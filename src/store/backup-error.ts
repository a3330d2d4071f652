import type { CollectionName } from './collections';

/** `truncated` covers any export that is cut short or damaged outside its records. */
export type BackupFailure =
  'too_large' | 'read_failed' | 'truncated' | 'wrong_format' | 'newer_version' | 'invalid_record';

export interface InvalidRecordLocation {
  collection: CollectionName;
  /** Zero-based. Absent when the collection is a single record, or is itself invalid. */
  index?: number;
  /** The path within the record, such as `steps.0.done`. Absent when the whole record is invalid. */
  field?: string;
}

interface BackupErrorOptions extends ErrorOptions {
  location?: InvalidRecordLocation;
}

/** A picked file cannot be restored. Nothing was changed. */
export class BackupError extends Error {
  readonly reason: BackupFailure;
  /** Set when `reason` is `invalid_record`. */
  readonly location: InvalidRecordLocation | undefined;

  constructor(reason: BackupFailure, message: string, options: BackupErrorOptions = {}) {
    super(message, options);
    this.name = 'BackupError';
    this.reason = reason;
    this.location = options.location;
  }
}
