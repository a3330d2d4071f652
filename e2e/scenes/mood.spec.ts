import { expect } from '@playwright/test';

import { saveMoodDraft } from '../../src/store/actions/moods';
import { seedMoods } from '../../test/seed-moods';
import { defineScene } from '../support/define-scene';
import { enterText, pressButton, pressControl } from '../support/user-actions';

const TODAY = '2027-01-14';
const NOTE = 'Rang my sister. It was easier than I thought.';
const profile = { nickname: 'Sam', recoveryStartDate: '2026-11-28' };

/** A click on a sheet that is still opening makes Playwright scroll its container. */
async function waitForSheetToOpen(page) {
  const closeButton = page.getByRole('button', { name: 'Close', exact: true });
  await expect(closeButton).toBeInViewport({ ratio: 1 });
  // A trial click waits until the button has stopped moving.
  await closeButton.click({ trial: true });
}

defineScene('mood-sheet', {
  profile,
  async navigate(page) {
    await pressButton(page, 'Good');
    await waitForSheetToOpen(page);
    await pressControl(page, 'checkbox', 'Hopeful');
    await pressControl(page, 'checkbox', 'Tired');
    await enterText(page, 'Note', NOTE);
  },
  expectedText: '45 / 1,000',
});

defineScene('mood-sheet-invalid-draft', {
  seed(store) {
    const note = `${NOTE} `.repeat(23);
    saveMoodDraft(store, TODAY, { tags: ['Anxious', 'Lonely', 'Craving'], note });
  },
  async navigate(page) {
    await pressButton(page, 'Finish your unsaved check-in');
    await waitForSheetToOpen(page);
    await pressButton(page, 'Save');
  },
  expectedText: 'Choose a face first',
});

defineScene('mood-sheet-failed-edit', {
  query: 'fault=write',
  seed: (store) => seedMoods(store, [TODAY], 3, ['Tired']),
  async navigate(page) {
    await pressButton(page, 'Edit today’s check-in');
    await waitForSheetToOpen(page);
    await pressButton(page, 'Save');
  },
  expectedText: 'That didn’t save',
});

defineScene('mood-discard-draft', {
  seed: (store) => saveMoodDraft(store, TODAY, { rating: 4, tags: [], note: NOTE }),
  async navigate(page) {
    await pressButton(page, 'Finish your unsaved check-in');
    await waitForSheetToOpen(page);
    await pressButton(page, 'Discard draft');
  },
  expectedText: 'Discard this draft?',
});

defineScene('mood-card-draft', {
  profile,
  seed: (store) => saveMoodDraft(store, '2027-01-13', { rating: 4, tags: [], note: NOTE }),
  expectedText: 'Finish your unsaved check-in',
});

defineScene('mood-card-awful', {
  profile,
  seed: (store) => seedMoods(store, [TODAY], 1, ['Tired', 'Lonely', 'Ashamed']),
  expectedText: 'Talk to someone',
});

defineScene('mood-card-after-awful', {
  profile,
  seed: (store) => seedMoods(store, ['2027-01-13'], 1, ['Craving']),
  expectedText: 'Yesterday was hard',
});
