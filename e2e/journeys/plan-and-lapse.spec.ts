import { expect, test } from '@playwright/test';

import { openApp } from '../support/open-app';
import { enterText, openTab, pressButton, pressControl } from '../support/user-actions';

test('a contact added to the plan is on Crisis after a reload', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, /^My plan\./);
  await pressButton(page, /^People I can call/);
  await pressControl(page, 'radio', 'My worker');
  await enterText(page, 'Phone number, person 1', '(020) 7946-0018');
  await pressButton(page, 'Save to my plan');
  await expect(page.getByRole('button', { name: 'Edit People I can call' })).toBeVisible();

  await page.reload();
  await pressButton(page, 'Get help');
  await expect(page.getByRole('button', { name: 'Call (020) 7946-0018, My worker' })).toBeVisible();
});

test('a new count keeps the earlier days in the total', async ({ page }) => {
  await openApp(page, { profile: { recoveryStartDate: '2026-11-28' } });
  await pressButton(page, '47 days in recovery');
  await pressButton(page, /^I’ve had a lapse/);
  await pressButton(page, 'I’m safe');
  await pressButton(page, 'Next');
  await pressControl(page, 'radio', /^Start a new count/);
  await pressButton(page, 'Save');
  await pressButton(page, 'Done');
  await expect(page.getByText('47 days in total')).toBeVisible();
});
