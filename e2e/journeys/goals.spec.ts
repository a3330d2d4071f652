import { expect, test } from '@playwright/test';

import { buildTestSteps, createGoalSeed } from '../../test/seed-goals';
import { openApp } from '../support/open-app';
import { enterText, openTab, pressButton } from '../support/user-actions';

const getStepField = (page, stepNumber) =>
  page.getByRole('textbox', { name: `Step ${stepNumber}`, exact: true });

test('moves the focus from the title through new steps with Return', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Progress', 'Goals');
  await pressButton(page, 'Set a goal');
  await enterText(page, 'What is your goal?', 'Run 5k');
  await page.keyboard.press('Enter');
  await expect(getStepField(page, 1)).toBeFocused();
  await page.keyboard.type('Buy shoes');
  await page.keyboard.press('Enter');
  await expect(getStepField(page, 2)).toBeFocused();
});

test('saves text typed into the step that replaced a removed one', async ({ page }) => {
  const steps = buildTestSteps(['Buy shoes', 'Run 1k', 'Run 3k']);
  await openApp(page, { seed: createGoalSeed({ steps }) });
  await openTab(page, 'Progress', 'Goals');
  await pressButton(page, /^Run 5k/);
  await pressButton(page, 'Edit goal');
  await pressButton(page, 'Remove step 1');
  await expect(getStepField(page, 1)).toHaveValue('Run 1k');
  await enterText(page, 'Step 1', 'Run 2k');
  await pressButton(page, 'Save goal');
  await expect(page.getByRole('checkbox')).toHaveText(['Run 2k', 'Run 3k']);
});
