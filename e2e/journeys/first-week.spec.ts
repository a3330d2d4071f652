import { expect, test } from '@playwright/test';

import { openApp } from '../support/open-app';
import { enterText, openTab, pressButton } from '../support/user-actions';

const ANSWER = 'An hour of quiet. It cost me my mornings.';

test('completes week 1 from its first step to its last', async ({ page }) => {
  async function goToNextStep(title: string) {
    await pressButton(page, 'Next');
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  }

  await openApp(page);
  await pressButton(page, /^Week 1 · Ready to start/);
  await goToNextStep('First, your safety');
  await goToNextStep('It worked, for a while');

  await goToNextStep('What has it cost?');
  await enterText(page, 'What did it give you, and what has it cost?', ANSWER);

  await goToNextStep('Back to the room');
  await pressButton(page, 'Try it now');
  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.fastForward('02:00');
  await pressButton(page, 'Done');
  await expect(page.getByText('Practised today')).toBeVisible();

  await goToNextStep('Towards or away');
  await goToNextStep('You have the wheel');
  await pressButton(page, 'Listen now');
  await expect(page.getByRole('progressbar', { name: 'Time played' })).toBeVisible();
  await pressButton(page, 'Close');

  await goToNextStep('Which way is towards?');
  await goToNextStep('Mark where you started');
  await goToNextStep('One move towards');
  await pressButton(page, 'Add to my week');
  await pressButton(page, 'Mark complete');
  await pressButton(page, 'Keep going');
  await expect(page.getByText('1 of 12 complete')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Make one small move towards what matters')).toBeVisible();
  await openTab(page, 'Sessions');
  await pressButton(page, /^Week 1 · Completed/);
  await expect(page.getByText(ANSWER)).toBeVisible();
});
