import { expect, type Page } from '@playwright/test';

import { pressButton } from './user-actions';

/** Presses the forward button `stepCount` times, waiting for each new step. */
export async function advanceOnboarding(page: Page, stepCount: number) {
  const heading = page.getByRole('heading').first();
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    const title = await heading.innerText();
    await pressButton(page, /^(Next|I understand)$/);
    await expect(heading).not.toHaveText(title);
  }
}
