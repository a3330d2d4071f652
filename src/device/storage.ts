import { createMMKV, deleteMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';

import { type KeyValueStorage, StorageOpenError, type StorageService } from '../services/storage';
import { createEncryptionKey, readEncryptionKey } from './encryption-key';

const INSTANCE_ID = 'records';
const ENCRYPTION_TYPE = 'AES-256';

// MMKV opens a file with the wrong key without an error, so this entry proves that decryption
// worked. It also keeps a second entry in the file: MMKV reuses its IV when there is only one.
const SENTINEL_KEY = 'encryptionSentinel';

// The first write to an empty file stores a placeholder of this size, and then the entry.
const PLACEHOLDER_BYTE_COUNT = 4;

function createInstance(encryptionKey: string): MMKV {
  return createMMKV({
    id: INSTANCE_ID,
    encryptionKey,
    encryptionType: ENCRYPTION_TYPE,
    recoveryStrategy: 'recover-on-error',
  });
}

/** An empty file opens under any key, so termination between these steps is harmless. */
function initializeEmptyInstance(instance: MMKV, encryptionKey: string): void {
  instance.encrypt(encryptionKey, ENCRYPTION_TYPE);
  instance.set(SENTINEL_KEY, true);
}

function getOrCreateEncryptionKey(): string {
  const key = readEncryptionKey();
  if (key) return key;
  if (existsMMKV(INSTANCE_ID)) throw new StorageOpenError('undecryptable');
  return createEncryptionKey();
}

function createKeyValueStorage(instance: MMKV): KeyValueStorage {
  return {
    getString: (key) => instance.getString(key),
    set: (key, value) => instance.set(key, value),
    remove(key) {
      instance.remove(key);
      if (instance.contains(key)) throw new Error(`MMKV did not remove key ${key}`);
    },
    getAllKeys: () => instance.getAllKeys().filter((key) => key !== SENTINEL_KEY),
  };
}

export function createStorage(): StorageService {
  // MMKV cannot close an instance, so it lives as long as the process.
  let instance: MMKV | undefined;

  function openInstance(): MMKV {
    const encryptionKey = getOrCreateEncryptionKey();
    instance ??= createInstance(encryptionKey);
    if (!instance.isEncrypted) throw new Error(`MMKV instance ${INSTANCE_ID} is not encrypted`);
    const isEmpty = instance.byteSize <= PLACEHOLDER_BYTE_COUNT;
    if (isEmpty) initializeEmptyInstance(instance, encryptionKey);
    if (!instance.contains(SENTINEL_KEY)) throw new StorageOpenError('undecryptable');
    return instance;
  }

  return {
    open() {
      try {
        return createKeyValueStorage(openInstance());
      } catch (error) {
        if (error instanceof StorageOpenError) throw error;
        throw new StorageOpenError('temporary', { cause: error });
      }
    },
    erase() {
      // `deleteMMKV` frees the native object, which is a use-after-free once it has been opened.
      if (instance) {
        instance.clearAll();
        if (instance.length > 0) throw new Error(`clearAll left ${instance.length} keys`);
        initializeEmptyInstance(instance, createEncryptionKey());
      } else {
        deleteMMKV(INSTANCE_ID);
        if (existsMMKV(INSTANCE_ID)) throw new Error(`deleteMMKV left instance ${INSTANCE_ID}`);
        createEncryptionKey();
      }
    },
  };
}
