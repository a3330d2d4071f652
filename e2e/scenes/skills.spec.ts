import { savePersonalValues } from '../../src/store/actions/personal-values';
import { defineScene } from '../support/define-scene';
import { openTab, pressButton } from '../support/user-actions';

const seedValues = (store) =>
  savePersonalValues(store, ['Family', 'Health', 'Honesty', 'Self-respect', 'Independence']);

/** Starts a skill from Tools, and presses "Next step" `skipCount` times. */
async function startSkill(page, name, skipCount = 0) {
  await openTab(page, 'Tools');
  await pressButton(page, name);
  for (let pressCount = 0; pressCount < skipCount; pressCount++) {
    await pressButton(page, 'Next step');
  }
}

/** Stops the clock without pausing the timer, so that every variant shows the same step. */
async function freezeClock(page) {
  await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
}

async function finishAnchorPoints(page) {
  await startSkill(page, /^Anchor points/, 2);
  await pressButton(page, 'Finish');
}

defineScene('skills', { navigate: (page) => openTab(page, 'Tools'), expectedText: 'Five senses' });

defineScene('skill-running', {
  async navigate(page) {
    await startSkill(page, /^Slow breathing/, 2);
    await freezeClock(page);
  },
  expectedText: 'Longer breaths out',
});

defineScene('skill-paused', {
  async navigate(page) {
    await startSkill(page, /^Anchor points/, 1);
    await pressButton(page, 'Pause');
  },
  expectedText: 'Paused',
});

defineScene('skill-urge', {
  seed: seedValues,
  async navigate(page) {
    await startSkill(page, 'Start Ride the urge', 4);
    await freezeClock(page);
  },
  expectedText: 'Remember why',
});

defineScene('skill-urge-ending', {
  seed: seedValues,
  async navigate(page) {
    await startSkill(page, 'Start Ride the urge', 5);
    await pressButton(page, 'Finish');
  },
  expectedText: 'Still strong?',
});

defineScene('skill-ending', {
  navigate: finishAnchorPoints,
  expectedText: 'Saved to your practice history',
});

defineScene('skill-save-failed', {
  query: 'fault=write',
  navigate: finishAnchorPoints,
  expectedText: 'it didn’t save to your history',
});
