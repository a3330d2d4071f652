import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { FileTransfer, PickedFile, ShareResult } from '../services/services';

// Android's FileProvider can share from the cache, but not from the documents directory.
const EXPORT_DIRECTORY_NAME = 'Exports';

// expo-print and expo-document-picker choose the other two names.
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

// In points. Only iOS reads `margins`; Android takes them from the document's `@page` rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** The share sheet shows the file's own name, so the file is created under `fileName`. */
function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

// The file stays until `deleteCachedFiles`, because the receiving app may read it later.
async function shareFile(file: File, mimeType: string): Promise<ShareResult> {
  const { success } = await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  if (success) return 'shared';
  // Most Android apps return no result, which the library reports as a dismissal.
  return Platform.OS === 'android' ? 'unconfirmed' : 'cancelled';
}

async function shareJson(fileName: string, json: string): Promise<ShareResult> {
  const file = prepareExportFile(fileName);
  file.create({ overwrite: true });
  file.write(json);
  return shareFile(file, 'application/json');
}

async function sharePdf(fileName: string, html: string): Promise<ShareResult> {
  const { uri } = await printToFileAsync({ html, ...A4_PAGE });
  const file = prepareExportFile(fileName);
  await new File(uri).move(file, { overwrite: true });
  return shareFile(file, 'application/pdf');
}

async function pickFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({
    // Android's providers often label JSON as plain text or binary data.
    type: '*/*',
    // iOS always makes a temporary copy, and a second one would leave that one behind.
    copyToCacheDirectory: Platform.OS === 'android',
  });
  const asset = assets?.[0];
  if (!asset) return undefined;

  const copy = new File(asset.uri);
  return { sizeBytes: copy.size, readText: () => copy.text().finally(() => copy.delete()) };
}

function deleteCachedFiles(): void {
  for (const name of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export const files: FileTransfer = { shareJson, sharePdf, pickFile, deleteCachedFiles };
