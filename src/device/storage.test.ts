import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';

import { createStorage } from './storage';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(),
  deleteMMKV: jest.fn(),
  existsMMKV: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItem: jest.fn(),
  setItem: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));

let file;
let storedKey;
let instance;

// Models the engine: under the wrong key a file looks empty, and the first write overwrites it.
function openMockInstance({ encryptionKey, encryptionType }) {
  let cipher = `${encryptionType}:${encryptionKey}`;
  file ??= { cipher, values: new Map() };
  const getValues = () => (file.cipher === cipher ? file.values : new Map());
  instance = {
    isEncrypted: true,
    get byteSize() {
      return (file.placeholderByteCount ?? 0) + file.values.size * 100;
    },
    get length() {
      return getValues().size;
    },
    getString: (key) => getValues().get(key),
    contains: (key) => getValues().has(key),
    getAllKeys: () => [...getValues().keys()],
    remove: (key) => getValues().delete(key),
    set: (key, value) => (file = { cipher, values: getValues().set(key, value) }),
    clearAll: () => file.values.clear(),
    encrypt: (key, type = 'AES-128') => (cipher = `${type}:${key}`),
  };
  return instance;
}

function throwNativeError() {
  throw new Error('native failure');
}

function saveProfileInEarlierLaunch() {
  createStorage().open().set('profile', 'saved');
  jest.clearAllMocks();
}

function getOpenFailure(storage = createStorage()) {
  try {
    storage.open();
    return undefined;
  } catch (error) {
    return error.reason;
  }
}

beforeEach(() => {
  file = undefined;
  storedKey = null;
  jest.resetAllMocks();
  createMMKV.mockImplementation(openMockInstance);
  existsMMKV.mockImplementation(() => file !== undefined);
  deleteMMKV.mockImplementation(() => (file = undefined));
  SecureStore.getItem.mockImplementation(() => storedKey);
  SecureStore.setItem.mockImplementation((_name, value) => (storedKey = value));
});

describe('first launch', () => {
  test('opens with AES-256 and error recovery', () => {
    createStorage().open();
    expect(createMMKV).toHaveBeenCalledWith({
      id: 'records',
      encryptionKey: storedKey,
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    });
  });

  test('stores a 32-character key that stays on this phone', () => {
    createStorage().open();
    expect(SecureStore.setItem).toHaveBeenCalledWith(
      expect.stringMatching(/^[\w.-]+$/),
      expect.stringMatching(/^[A-Za-z0-9+/]{32}$/),
      { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' },
    );
  });

  test('creates no file when the key cannot be read back', () => {
    SecureStore.setItem.mockImplementation(() => undefined);
    expect(getOpenFailure()).toBe('temporary');
    expect(file).toBeUndefined();
  });

  test('refuses an instance that is not encrypted', () => {
    createMMKV.mockImplementation((config) => ({
      ...openMockInstance(config),
      isEncrypted: false,
    }));
    expect(getOpenFailure()).toBe('temporary');
  });

  test('opens as new when the first write was terminated after its placeholder', () => {
    storedKey = 'key';
    file = { cipher: 'AES-256:key', values: new Map(), placeholderByteCount: 4 };
    expect(createStorage().open().getAllKeys()).toEqual([]);
  });

  test('opens as new when an iOS reinstall left only the key', () => {
    saveProfileInEarlierLaunch();
    file = undefined;
    expect(createStorage().open().getAllKeys()).toEqual([]);
  });
});

describe('later launch', () => {
  beforeEach(saveProfileInEarlierLaunch);

  test('reads the saved values', () => {
    expect(createStorage().open().getString('profile')).toBe('saved');
  });

  test('keeps a second, unlisted entry so that MMKV does not reuse its IV', () => {
    expect(createStorage().open().getAllKeys()).toEqual(['profile']);
    expect(file.values.size).toBe(2);
  });

  test('creates one native instance however often it is opened', () => {
    const storage = createStorage();
    storage.open();
    storage.open();
    expect(createMMKV).toHaveBeenCalledTimes(1);
  });

  test('does not open a file whose key is missing', () => {
    storedKey = null;
    expect(getOpenFailure()).toBe('undecryptable');
    expect(createMMKV).not.toHaveBeenCalled();
  });

  test('does not write to a file that the key cannot decrypt', () => {
    storedKey = 'wrong';
    expect(getOpenFailure()).toBe('undecryptable');
    expect(file.values.get('profile')).toBe('saved');
  });

  test('generates no key when the lookup throws', () => {
    SecureStore.getItem.mockImplementation(throwNativeError);
    expect(getOpenFailure()).toBe('temporary');
    expect(SecureStore.setItem).not.toHaveBeenCalled();
  });

  test('opens on a retry after a temporary failure', () => {
    const storage = createStorage();
    SecureStore.getItem.mockImplementationOnce(throwNativeError);
    getOpenFailure(storage);
    expect(storage.open().getString('profile')).toBe('saved');
  });

  test('propagates a failed write', () => {
    const values = createStorage().open();
    instance.set = throwNativeError;
    expect(() => values.set('profile', 'changed')).toThrow('native failure');
  });

  test('throws when a removal leaves the key', () => {
    const values = createStorage().open();
    instance.remove = () => false;
    expect(() => values.remove('profile')).toThrow('did not remove key profile');
  });

  test('accepts the removal of an absent key', () => {
    expect(() => createStorage().open().remove('absent')).not.toThrow();
  });
});

describe.each([
  ['an open store', () => undefined],
  ['a store with a missing key', () => (storedKey = null)],
  ['a store with the wrong key', () => (storedKey = 'wrong')],
])('erasing %s', (_description, changeKey) => {
  let storage;

  beforeEach(() => {
    saveProfileInEarlierLaunch();
    changeKey();
    storage = createStorage();
    getOpenFailure(storage);
  });

  test('leaves only later writes for the next launch', () => {
    storage.erase();
    storage.open().set('goals', 'new');
    expect(createStorage().open().getAllKeys()).toEqual(['goals']);
  });

  test('replaces the key', () => {
    const previousKey = storedKey;
    storage.erase();
    expect(storedKey).not.toBe(previousKey);
  });

  test('calls deleteMMKV only if this process never opened the instance', () => {
    const wasOpened = createMMKV.mock.calls.length > 0;
    storage.erase();
    expect(deleteMMKV).toHaveBeenCalledTimes(wasOpened ? 0 : 1);
  });
});

describe('failed erase', () => {
  beforeEach(saveProfileInEarlierLaunch);

  test('keeps the key when clearAll leaves values', () => {
    const storage = createStorage();
    storage.open();
    instance.clearAll = () => undefined;
    expect(() => storage.erase()).toThrow('clearAll left 2 keys');
    expect(SecureStore.setItem).not.toHaveBeenCalled();
  });

  test('keeps the key when deleteMMKV leaves the file', () => {
    deleteMMKV.mockImplementation(() => false);
    expect(() => createStorage().erase()).toThrow('deleteMMKV left instance');
    expect(SecureStore.setItem).not.toHaveBeenCalled();
  });

  test('completes an interrupted key rotation on the next open', () => {
    const storage = createStorage();
    storage.open();
    jest.spyOn(instance, 'encrypt').mockImplementationOnce(throwNativeError);
    expect(() => storage.erase()).toThrow('native failure');
    storage.open().set('goals', 'new');
    expect(createStorage().open().getString('goals')).toBe('new');
  });
});
