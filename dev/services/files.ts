import type { FileTransfer, PickedFile, ShareResult } from '../../src/services/services';

const PRINT_FRAME_ID = 'print-frame';

async function downloadJson(fileName: string, json: string): Promise<ShareResult> {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.click();
  URL.revokeObjectURL(link.href);
  return 'shared';
}

function removePrintFrame(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

/** Opens the browser's print dialog, which can save a PDF. The frame stays for tests to read. */
async function printHtml(fileName: string, html: string): Promise<ShareResult> {
  removePrintFrame();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: PRINT_FRAME_ID, title: fileName, hidden: true, srcdoc: html });
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
  return 'shared';
}

function pickFile(): Promise<PickedFile | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(undefined));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file && { sizeBytes: file.size, readText: () => file.text() });
    });
    input.click();
  });
}

export const files: FileTransfer = {
  shareJson: downloadJson,
  sharePdf: printHtml,
  pickFile,
  deleteCachedFiles: removePrintFrame,
};
