import { DEVICE_SETTINGS_KEY, METADATA_KEY, UNREADABLE_KEY_PREFIX } from './storage-keys';
import type { Store } from './store';

/** Returns the key of an identical earlier copy if there is one, so that a retry adds none. */
function getQuarantineKey({ storage, services }: Store, key: string, rawValue: string): string {
  const prefix = `${UNREADABLE_KEY_PREFIX}${key}/`;
  const existingKey = storage
    .getAllKeys()
    .find((candidate) => candidate.startsWith(prefix) && storage.getString(candidate) === rawValue);
  return existingKey ?? `${prefix}${services.clock.getTimestamp()}`;
}

function discardOriginalValue({ storage, state }: Store, key: string): void {
  // `metadata` is only ever overwritten: storage without it is reported as undecryptable.
  if (key === METADATA_KEY) return;
  // Without this key, the next launch would load the app lock as disabled.
  if (key === DEVICE_SETTINGS_KEY) storage.set(key, JSON.stringify(state.deviceSettings));
  else storage.remove(key);
}

/** Moves the value of `key` under `unreadable/` if it failed to load. Throws if that fails. */
export function quarantineValue(store: Store, key: string): void {
  if (!store.unreadableKeys.has(key)) return;
  const rawValue = store.storage.getString(key) ?? '';
  store.storage.set(getQuarantineKey(store, key, rawValue), rawValue);
  discardOriginalValue(store, key);
  store.unreadableKeys.delete(key);
}

export function quarantineAllValues(store: Store): void {
  for (const key of [...store.unreadableKeys]) quarantineValue(store, key);
}

/** Returns raw values by quarantine key, including those that could not be moved yet. */
export function readUnreadableValues(store: Store): Record<string, string> {
  const values: Record<string, string> = {};
  for (const key of store.storage.getAllKeys()) {
    if (key.startsWith(UNREADABLE_KEY_PREFIX)) values[key] = store.storage.getString(key) ?? '';
  }
  for (const key of store.unreadableKeys) {
    const rawValue = store.storage.getString(key) ?? '';
    values[getQuarantineKey(store, key, rawValue)] = rawValue;
  }
  return values;
}

export function updateUnreadableValueCount(store: Store): void {
  store.state.unreadableValueCount = Object.keys(readUnreadableValues(store)).length;
}
