import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { saveMoodEntry } from '../../src/store/actions/moods';
import { chooseFile } from '../support/choose-file';
import { openApp } from '../support/open-app';
import { enterText, openTab, pressButton } from '../support/user-actions';

const NOTE = 'Café, "ok" \\ ŵ 🙂\nSecond line';

test('a user exports, deletes everything and restores the journal from the file', async ({
  page,
}) => {
  await openApp(page, {
    profile: { nickname: 'Sam' },
    seed: (store) => saveMoodEntry(store, { date: '2027-01-13', rating: 4, tags: [], note: NOTE }),
  });

  await pressButton(page, 'Settings');
  await pressButton(page, 'Export my data');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export file');
  const fileText = await readFile(await (await download).path(), 'utf8');

  await pressButton(page, 'Go back');
  await pressButton(page, 'Delete all my data');
  await enterText(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete everything');
  await expect(page.getByRole('heading', { name: 'One small step at a time' })).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['metadata']);

  await pressButton(page, 'Restore from a file');
  await chooseFile(page, fileText);
  await pressButton(page, 'Restore this file');
  await expect(page.getByRole('heading', { name: 'Good morning, Sam' })).toBeVisible();
  await openTab(page, 'Progress', 'Journal');
  await expect(page.getByText(NOTE)).toBeVisible();
});
