import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { files } from './files';

// Maps a URI to a file's text, or to null for a directory.
const mockEntries = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockEntries.has(this.uri);
    }
    get size() {
      return mockEntries.get(this.uri).length;
    }
    create({ overwrite, idempotent } = {}) {
      if (this.exists && !overwrite && !idempotent) throw new Error(`${this.uri} exists`);
      mockEntries.set(this.uri, null);
    }
    write(text) {
      mockEntries.set(this.uri, text);
    }
    async text() {
      return mockEntries.get(this.uri);
    }
    async move(destination, options) {
      destination.create(options);
      destination.write(await this.text());
      this.delete();
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of mockEntries.keys()) if (uri.startsWith(this.uri)) mockEntries.delete(uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

const PICKED_URI = 'file:///cache/DocumentPicker/copy.json';

beforeEach(() => {
  mockEntries.clear();
  jest.resetAllMocks();
  Share.open.mockResolvedValue({ success: true });
  printToFileAsync.mockImplementation(async ({ html }) => {
    const uri = 'file:///cache/Print/random.pdf';
    mockEntries.set('file:///cache/Print', null).set(uri, `PDF of ${html}`);
    return { uri };
  });
  getDocumentAsync.mockImplementation(async () => {
    mockEntries.set('file:///cache/DocumentPicker', null).set(PICKED_URI, '{"a":1}');
    return { canceled: false, assets: [{ uri: PICKED_URI }] };
  });
});

describe.each([
  ['shareJson', 'export.json', 'application/json', 'second'],
  ['sharePdf', 'report.pdf', 'application/pdf', 'PDF of second'],
])('%s', (method, fileName, type, expectedContent) => {
  const url = `file:///cache/Exports/${fileName}`;

  test('shares a named file in the cache, without a message', async () => {
    expect(await files[method](fileName, 'first')).toBe('shared');
    expect(Share.open).toHaveBeenCalledWith({ url, type, failOnCancel: false });
  });

  test('replaces an earlier file and leaves the new one for the receiver', async () => {
    await files[method](fileName, 'first');
    await files[method](fileName, 'second');
    expect(mockEntries.get(url)).toBe(expectedContent);
  });

  test('reports a dismissed sheet as cancelled on iOS and unconfirmed on Android', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });
    expect(await files[method](fileName, 'first')).toBe(
      Platform.select({ ios: 'cancelled', android: 'unconfirmed' }),
    );
  });

  test('rejects when the sheet fails', async () => {
    Share.open.mockRejectedValue(new Error('native failure'));
    await expect(files[method](fileName, 'first')).rejects.toThrow('native failure');
  });
});

test('prints on A4', async () => {
  await files.sharePdf('report.pdf', '<p>');
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>', width: 595, height: 842 }),
  );
});

describe('pickFile', () => {
  test('accepts any type and makes a single copy', async () => {
    await files.pickFile();
    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: '*/*',
      copyToCacheDirectory: Platform.OS === 'android',
    });
  });

  test('reports the size before the file is read', async () => {
    expect((await files.pickFile()).sizeBytes).toBe(7);
  });

  test('reads the text', async () => {
    expect(await (await files.pickFile()).readText()).toBe('{"a":1}');
  });

  test('deletes the copy after reading it', async () => {
    await (await files.pickFile()).readText();
    expect(mockEntries.has(PICKED_URI)).toBe(false);
  });

  test('resolves to undefined on cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickFile()).toBeUndefined();
  });
});

describe('deleteCachedFiles', () => {
  test('deletes exports, printed files and picked copies, and nothing else', async () => {
    mockEntries.set('file:///cache/image.webp', 'image');
    await files.shareJson('export.json', '{}');
    await files.sharePdf('report.pdf', '<p>');
    await files.pickFile();
    files.deleteCachedFiles();
    expect([...mockEntries.keys()]).toEqual(['file:///cache/image.webp']);
  });

  test('accepts an empty cache', () => {
    expect(() => files.deleteCachedFiles()).not.toThrow();
  });
});
