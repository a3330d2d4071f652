import { expect, test } from '@playwright/test';

import { advanceOnboarding } from '../support/onboarding';
import { openApp } from '../support/open-app';
import { enterText, openTab, pressButton } from '../support/user-actions';

test('a new user finishes onboarding, saves a mood in two taps and finds it after a reload', async ({
  page,
}) => {
  await openApp(page, { profile: null });
  await advanceOnboarding(page, 4);
  await enterText(page, 'First name or nickname', 'Sam');
  await advanceOnboarding(page, 3);
  await pressButton(page, 'No reminder');
  await expect(page.getByRole('heading', { name: 'Good morning, Sam' })).toBeVisible();

  await pressButton(page, 'Good');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await openTab(page, 'Progress', 'Journal');
  await expect(page.getByRole('button', { name: /^Today.*Good/ })).toBeVisible();
});

test('a swipe to the left opens the next introduction card', async ({ page }) => {
  await openApp(page, { profile: null });
  await page.mouse.move(320, 300);
  await page.mouse.down();
  await page.mouse.move(80, 300, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('img', { name: 'Card 2 of 3' })).toBeVisible();
});
