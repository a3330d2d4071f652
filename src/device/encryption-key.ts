import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

const ITEM_NAME = 'storage-encryption-key';

// MMKV uses the string's first 32 bytes as the AES-256 key, and 24 bytes are 32 base64 characters.
const RANDOM_BYTE_COUNT = 24;

// Readable in a launch while the phone is locked, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Returns `undefined` when no key exists, and throws when the lookup itself fails. */
export function readEncryptionKey(): string | undefined {
  return SecureStore.getItem(ITEM_NAME, OPTIONS) ?? undefined;
}

/** Generates a key, stores it in place of any earlier one, and returns it. */
export function createEncryptionKey(): string {
  const key = btoa(String.fromCharCode(...getRandomValues(new Uint8Array(RANDOM_BYTE_COUNT))));
  SecureStore.setItem(ITEM_NAME, key, OPTIONS);
  if (readEncryptionKey() !== key) throw new Error(`SecureStore did not keep ${ITEM_NAME}`);
  return key;
}
