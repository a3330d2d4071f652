import type { Page } from '@playwright/test';

import { pressButton } from './user-actions';

/** Picks a file that contains `text` on the Restore screen. */
export async function chooseFile(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const file = { name: 'wellbeing.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}
