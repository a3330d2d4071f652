import { defineScene } from '../support/define-scene';
import { advanceOnboarding } from '../support/onboarding';
import { enterText, pressButton, pressControl } from '../support/user-actions';

function defineStepScene(name, stepIndex, expectedText, interact = async (_page) => {}) {
  defineScene(`onboarding-${name}`, {
    profile: null,
    async navigate(page) {
      await advanceOnboarding(page, stepIndex);
      await interact(page);
    },
    expectedText,
  });
}

defineStepScene('welcome', 0, 'not an emergency service');
defineStepScene('tools', 1, 'Something steady');
defineStepScene('privacy', 2, 'no account and no tracking');
defineStepScene('safety', 3, 'stopping suddenly can kill');

defineStepScene('name', 4, 'What shall we call you?', (page) =>
  enterText(page, 'First name or nickname', 'Sam'),
);

defineStepScene('start-date', 5, '47 days so far', async (page) => {
  await pressButton(page, /^Recovery start date,/);
  await page.getByLabel('Recovery start date', { exact: true }).fill('2026-11-28');
  await pressButton(page, 'Use this date');
});

defineStepScene('mode', 6, 'How will you use the app?');

defineStepScene('week', 6, 'Which week is your group on?', async (page) => {
  await pressControl(page, 'radio', /^With a group/);
  await advanceOnboarding(page, 1);
  await pressControl(page, 'radio', 'Week 4');
});

defineStepScene('reminder', 7, 'Time for your daily check-in');

defineScene('onboarding-unreadable-profile', {
  seed: (_store, { storage }) => void storage.values.set('1/profile', '{'),
  expectedText: 'Some saved data couldn’t be read',
});
