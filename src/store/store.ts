import { ref } from 'valtio';

import type { DeviceSettings, Drafts, UserRecords } from '../domain/records';
import type { Services } from '../services/services';
import type { KeyValueStorage } from '../services/storage';

/** The part of the state that mirrors storage. */
export interface StoredState extends UserRecords {
  drafts: Drafts;
  deviceSettings: DeviceSettings;
}

export interface StoreState extends StoredState {
  /** The local date, as `YYYY-MM-DD`. */
  currentDate: string;
  /** The number of stored values that failed to load. Their raw text is kept and exported. */
  unreadableValueCount: number;
  /** Set after Crisis, a lapse or a rating of 1, until the next app open or save. Not stored. */
  isCelebrationDeferred: boolean;
  /** The lock screen has its own navigator, so its Crisis screen blurs no other screen. */
  isLockCrisisOpen: boolean;
}

export interface Store {
  /** A valtio proxy. Its object values are not proxied, so replace them and never mutate them. */
  readonly state: StoreState;
  readonly services: Services;
  readonly storage: KeyValueStorage;
  /** The key prefix of the current records. */
  generation: number;
  /** False while `metadata` is absent or damaged. The next write stores it first. */
  hasValidMetadata: boolean;
  /** Keys whose value failed to load and is not yet quarantined. */
  readonly unreadableKeys: Set<string>;
  /** Set by deletion, after which every write throws. */
  isDisabled: boolean;
  /** Resolves when the last queued change to the reminder has finished. Never rejects. */
  reminderQueue: Promise<void>;
}

/** Assigns `changes` through `ref`, because proxying years of records would dominate load time. */
export function updateState(state: StoreState, changes: Partial<StoredState>): void {
  for (const [name, value] of Object.entries(changes)) {
    Object.assign(state, { [name]: value && ref(value) });
  }
}
