import { expect, test } from '@playwright/test';

import { createChallengeSeed } from '../../test/seed-challenges';
import { openApp } from '../support/open-app';
import { openTab, pressControl } from '../support/user-actions';

test('keeps the day checkboxes in position when a tick achieves the challenge', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { seed: createChallengeSeed({ valueLink: 'Independence', targetDays: 1 }) });
  await openTab(page, 'Progress');
  const tuesday = page.getByRole('checkbox', { name: /^Tuesday/ });
  const boxBeforeTick = await tuesday.boundingBox();
  await pressControl(page, 'checkbox', /^Monday/);
  await expect(page.getByText('Achieved', { exact: true })).toBeVisible();
  expect(await tuesday.boundingBox()).toEqual(boxBeforeTick);
});
