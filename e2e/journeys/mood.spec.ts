import { expect, test } from '@playwright/test';

import { updateMilestones } from '../../src/store/actions/milestones';
import { seedDailyMoods } from '../../test/seed-moods';
import { openApp } from '../support/open-app';
import { openTab, pressButton, pressControl } from '../support/user-actions';

const getEntryRows = (page) => page.getByRole('button', { name: /, (Okay|Good)\b/ });

/** Waits for the sheet to stop moving, because it ignores the backdrop and scrolling until then. */
async function openMoodSheet(page) {
  await pressButton(page, 'Good');
  const saveButton = page.getByRole('button', { name: 'Save' });
  await expect(saveButton).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Close' }).click({ trial: true });
}

test('finds a two-tap check-in in Journal after a reload', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Good');
  await pressButton(page, 'Save');
  await expect(page.getByText('Today feels good')).toBeVisible();
  await page.reload();
  await openTab(page, 'Progress', 'Journal');
  await expect(getEntryRows(page)).toHaveAccessibleName('Today, Good');
});

test('keeps the note after a tap on the backdrop closes the sheet', async ({ page }) => {
  await openApp(page);
  await openMoodSheet(page);
  await page.getByRole('textbox', { name: 'Note' }).pressSequentially('Rang my sister');
  await page.mouse.click(195, 30);
  await pressButton(page, 'Finish your unsaved check-in');
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Rang my sister');
});

test('unmounts Journal rows that have scrolled far out of view', async ({ page }) => {
  await openApp(page, {
    seed(store) {
      seedDailyMoods(store, 3652);
      updateMilestones(store);
    },
  });
  await openTab(page, 'Progress', 'Journal');
  await page.getByText('Last 30 days').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('August 2026')).toBeAttached({ timeout: 500 });
  }).toPass();
  await expect(page.getByText('December 2026')).not.toBeAttached();
});

// A browser shows no keyboard, so the viewport is shorter by the height of one.
test.describe('at 375 × 667 with three tags, a 12-line note and the keyboard open', () => {
  const KEYBOARD_HEIGHT = 260;

  test.beforeEach(async ({ page }) => {
    await page.setViewportSize({ width: 375, height: 667 - KEYBOARD_HEIGHT });
    await openApp(page);
    await openMoodSheet(page);
    for (const tag of ['Calm', 'Proud', 'Tired']) await pressControl(page, 'checkbox', tag);
    await page.getByRole('textbox', { name: 'Note' }).click();
    const lines = Array.from({ length: 12 }, (_, index) => `Line ${index + 1}`);
    await page.keyboard.type(lines.join('\n'));
  });

  test('shows the whole Save button', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
  });

  test('scrolls the last line of the note clear of Save', async ({ page }) => {
    const note = page.getByRole('textbox', { name: 'Note' });
    await page.getByText('/ 1,000').evaluate((counter) => counter.scrollIntoView());
    await expect(async () => {
      const noteBox = await note.boundingBox();
      const saveBox = await page.getByRole('button', { name: 'Save' }).boundingBox();
      expect(noteBox.y + noteBox.height).toBeLessThanOrEqual(saveBox.y);
    }).toPass({ timeout: 5000 });
  });

  test('saves every line', async ({ page }) => {
    await pressButton(page, 'Save');
    await openTab(page, 'Progress', 'Journal');
    await expect(getEntryRows(page)).toHaveAccessibleName(/Tired\. Line 1\sLine 2\s.*Line 12$/s);
  });
});
