import { expect, test } from '@playwright/test';

import { getExercise } from '../../src/content/exercises';
import { advancePlayback, openExercise } from '../support/exercise-actions';
import { openApp } from '../support/open-app';
import { pressButton } from '../support/user-actions';

const { title, captions } = getExercise('leaves-on-a-stream');

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openExercise(page, title);
});

test('advances the time and the captions while the MP3 plays', async ({ page }) => {
  await expect(page.getByText(/^0:0[2-9]$/)).toBeVisible();
  await expect(page.getByText(captions[0].text)).toBeVisible();
  await expect(page.getByText(captions[1].text)).toBeVisible();
  await expect(page.getByText(/^0:1\d$/)).toBeVisible();
});

test('keeps the controls still on every caption', async ({ page }) => {
  await pressButton(page, 'Pause');
  const playButton = page.getByRole('button', { name: 'Play', exact: true });
  const expectedBox = await playButton.boundingBox();
  for (let skipCount = 0; skipCount < 12; skipCount++) {
    await pressButton(page, 'Forward 15 seconds');
    expect(await playButton.boundingBox()).toEqual(expectedBox);
  }
});

test('shows a finished listen in the practice history', async ({ page }) => {
  await advancePlayback(page, 302);
  await pressButton(page, 'Done');
  await pressButton(page, /^Practice history/);
  await expect(page.getByRole('heading', { name: 'Practice history' })).toBeVisible();
  await expect(page.getByText(title).filter({ visible: true })).toHaveCount(1);
});
