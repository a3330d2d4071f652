import { seedSampleData } from '../../dev/sample-data';
import { saveSafetyPlan } from '../../src/store/actions/safety-plan';
import { defineScene } from '../support/define-scene';
import { enterText, openTab, pressButton, pressControl } from '../support/user-actions';

function seedLongestPlan(store) {
  saveSafetyPlan(store, {
    reasons: [
      'Being there when my niece comes out of school on Fridays, with a clear head, and remembering all of it the next morning.',
    ],
    contacts: [1, 2, 3, 4, 5].map((position) => ({
      id: `contact-${position}`,
      name: `My key worker at the community service ${position}`,
      number: `+44 (0)20 7946-001${position}`,
    })),
  });
}

async function openPlan(page) {
  await openTab(page, 'Tools');
  await pressButton(page, /^My plan\./);
}

defineScene('plan-empty', { navigate: openPlan, expectedText: 'Start my plan' });

defineScene('plan', { seed: seedSampleData, navigate: openPlan, expectedText: 'Skipping meals' });

defineScene('plan-longest', {
  seed: seedLongestPlan,
  navigate: openPlan,
  expectedText: 'Add when you’re ready',
});

defineScene('plan-form', {
  async navigate(page) {
    await openPlan(page);
    await pressButton(page, 'Start my plan');
    await pressControl(page, 'checkbox', 'Payday');
  },
  expectedText: 'Tap any that fit',
});

defineScene('plan-form-failed-save', {
  seed: seedSampleData,
  query: 'fault=write',
  async navigate(page) {
    await openPlan(page);
    await pressButton(page, 'Edit Making my space safer');
    await pressButton(page, 'Save to my plan');
  },
  expectedText: 'That didn’t save',
});

defineScene('plan-contacts-invalid', {
  async navigate(page) {
    await openPlan(page);
    await pressButton(page, /^People I can call/);
    await enterText(page, 'Phone number, person 1', 'ask mum');
    await pressButton(page, 'Save to my plan');
  },
  expectedText: 'Add one phone number',
});

defineScene('plan-contacts-limit', {
  seed: seedLongestPlan,
  async navigate(page) {
    await openPlan(page);
    await pressButton(page, 'Edit People I can call');
  },
  expectedText: 'There is room for 5',
});

defineScene('plan-on-crisis', {
  seed: seedSampleData,
  navigate: (page) => pressButton(page, 'Get help'),
  expectedText: 'Open my plan',
});
