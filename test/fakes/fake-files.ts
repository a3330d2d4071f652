import type { FileTransfer, PickedFile, ShareResult } from '../../src/services/services';
import { createCallGate } from './call-gate';

interface SharedFile {
  type: 'json' | 'pdf';
  fileName: string;
  /** The JSON text, or the HTML of a PDF. */
  content: string;
}

export interface FakeFiles extends FileTransfer {
  /** Every file passed to the share sheet, even if the sheet was then cancelled. */
  sharedFiles: SharedFile[];
  cachedFileNames: string[];
  shareResult: ShareResult;
  /** What `pickFile` resolves to. `undefined` simulates cancelling. */
  nextPickedFile: PickedFile | undefined;
  /** While set, sharing and picking reject with it. */
  error: Error | undefined;
  /** While set, `deleteCachedFiles` throws it. */
  deleteError: Error | undefined;
  setNextPickedText(text: string): void;
  /** Keeps the share sheet and the picker open until the returned function is called. */
  holdCalls(): () => void;
}

export function createFakeFiles(): FakeFiles {
  const gate = createCallGate();

  async function shareFile(file: SharedFile): Promise<ShareResult> {
    if (files.error) throw files.error;
    files.sharedFiles.push(file);
    files.cachedFileNames.push(file.fileName);
    await gate.waitUntilReleased();
    return files.shareResult;
  }

  const files: FakeFiles = {
    sharedFiles: [],
    cachedFileNames: [],
    shareResult: 'shared',
    nextPickedFile: undefined,
    error: undefined,
    deleteError: undefined,
    shareJson: (fileName, content) => shareFile({ type: 'json', fileName, content }),
    sharePdf: (fileName, content) => shareFile({ type: 'pdf', fileName, content }),
    async pickFile() {
      if (files.error) throw files.error;
      await gate.waitUntilReleased();
      return files.nextPickedFile;
    },
    deleteCachedFiles() {
      if (files.deleteError) throw files.deleteError;
      files.cachedFileNames = [];
    },
    setNextPickedText(text) {
      files.nextPickedFile = {
        sizeBytes: new TextEncoder().encode(text).length,
        readText: async () => text,
      };
    },
    holdCalls: gate.hold,
  };
  return files;
}
