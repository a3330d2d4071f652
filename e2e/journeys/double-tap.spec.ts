import { expect, test } from '@playwright/test';

import { saveChallenge } from '../../src/store/actions/challenges';
import { openApp } from '../support/open-app';
import { openTab, pressButton, pressControl } from '../support/user-actions';

/** Taps the same position twice. The clock is paused so that a slow machine keeps the interval. */
async function doubleTapControl(page, control) {
  await control.click({ trial: true });
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  // An opening sheet must have stopped moving before the position is read.
  await page.clock.runFor(2000);
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(200);
  // CSS animations ignore the paused clock, and a fading sheet would absorb the second tap.
  await page.evaluate(() =>
    Promise.allSettled(document.getAnimations().map(({ finished }) => finished)),
  );
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(1000);
  await page.clock.resume();
}

function doubleTapButton(page, name) {
  return doubleTapControl(page, page.getByRole('button', { name, exact: true }));
}

test('shows the crisis numbers uncovered after a double tap on Get help', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Settings');
  await doubleTapButton(page, 'Get help');
  await expect(page.getByRole('button', { name: /^Call 999/ })).toBeVisible();
});

test('stays on Today after a double tap on the mood sheet’s Save', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Awful');
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
  await doubleTapButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Talk to someone' })).toBeVisible();
});

test('does not skip the withdrawal warning after a double tap on Next', async ({ page }) => {
  await openApp(page, { profile: null });
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await doubleTapButton(page, 'Next');
  await expect(page.getByRole('button', { name: 'I understand' })).toBeVisible();
});

test('stays on Crisis after a double tap closes a self-harm result', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Tools', 'Assessments');
  await pressButton(page, /PHQ-9/);
  await pressButton(page, 'Start');
  for (let itemNumber = 1; itemNumber <= 9; itemNumber++) {
    await pressControl(page, 'radio', 'Several days');
    await pressButton(page, itemNumber < 9 ? 'Next' : 'See my score');
  }
  await doubleTapButton(page, 'Close');
  await expect(page.getByRole('heading', { name: 'Get help now' })).toBeVisible();
});

test('advances a skill by one step after a double tap', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Having an urge?');
  await doubleTapButton(page, 'Next step');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '2');
});

test('ticks a challenge once after a double tap', async ({ page }) => {
  await openApp(page, {
    seed: (store) => saveChallenge(store, { id: 'walk', title: 'Walk', targetDays: 7 }),
  });
  const checkbox = page.getByRole('checkbox');
  await doubleTapControl(page, checkbox);
  await expect(checkbox).toBeChecked();
});
