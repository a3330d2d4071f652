export const METADATA_KEY = 'metadata';
export const DRAFTS_KEY = 'drafts';
export const DEVICE_SETTINGS_KEY = 'deviceSettings';
export const UNREADABLE_KEY_PREFIX = 'unreadable/';

export function getCollectionStorageKey(generation: number, name: string): string {
  return `${generation}/${name}`;
}

export function getMonthStorageKey(generation: number, name: string, month: string): string {
  return `${getCollectionStorageKey(generation, name)}/${month}`;
}

/** Returns `undefined` for a key that belongs to no generation, such as `metadata`. */
export function getKeyGeneration(key: string): number | undefined {
  const match = /^(\d+)\//.exec(key);
  return match ? Number(match[1]) : undefined;
}

/** Returns the record keys outside `generation`. Only an interrupted replacement leaves any. */
export function filterObsoleteKeys(keys: string[], generation: number): string[] {
  return keys.filter((key) => (getKeyGeneration(key) ?? generation) !== generation);
}
