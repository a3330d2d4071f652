import { seedSampleData } from '../../dev/sample-data';
import { setRegion } from '../../src/store/actions/device-settings';
import { recordLapse } from '../../src/store/actions/lapses';
import { defineScene } from '../support/define-scene';
import { openTab, pressButton, pressControl } from '../support/user-actions';

const profile = { recoveryStartDate: '2026-11-28' };

async function openLapse(page, ...buttonNames) {
  await openTab(page, 'Tools');
  for (const name of [/^I’ve had a lapse/, ...buttonNames]) await pressButton(page, name);
}

const openCountChoice = (page, ...buttonNames) =>
  openLapse(page, 'I’m safe', 'Next', ...buttonNames);

defineScene('lapse-safety-check', {
  navigate: openLapse,
  expectedText: 'Are you safe right now?',
});

defineScene('lapse-safety-check-unlisted-region', {
  seed: (store) => setRegion(store, 'other'),
  navigate: openLapse,
  expectedText: 'call your local emergency number',
});

defineScene('lapse-reassurance', {
  profile,
  navigate: (page) => openLapse(page, 'I’m safe'),
  expectedText: 'You have lived 47 days',
});

defineScene('lapse-count-choice', {
  profile,
  async navigate(page) {
    await openCountChoice(page);
    await pressControl(page, 'radio', /^Start a new count/);
  },
  expectedText: 'What about your count?',
});

defineScene('lapse-count-choice-invalid', {
  navigate: (page) => openCountChoice(page, 'Save'),
  expectedText: 'Pick one option first.',
});

defineScene('lapse-next-action', {
  seed: seedSampleData,
  async navigate(page) {
    await openCountChoice(page);
    await pressControl(page, 'radio', /^Start a new count/);
    await pressButton(page, 'Save');
  },
  expectedText: 'Your new count starts',
});

defineScene('lapse-next-action-no-contacts', {
  navigate: (page) => openCountChoice(page, 'Skip this for now'),
  expectedText: 'A friend, your worker or a helpline',
});

defineScene('recovery-periods-first', {
  profile,
  navigate: (page) => pressButton(page, /in recovery$/),
  expectedText: 'Show on Today',
});

const SEVERAL_PERIODS = {
  profile: { recoveryStartDate: '2023-03-02' },
  seed(store) {
    for (const date of ['2026-08-20', '2026-09-01', '2027-01-14']) {
      recordLapse(store, { id: date, date, choice: 'start_new_count' });
    }
  },
};

async function openLapseList(page) {
  await pressButton(page, 'Today is where it starts');
  await pressButton(page, 'Saved a lapse by mistake?');
}

defineScene('recovery-periods-several', {
  ...SEVERAL_PERIODS,
  navigate: (page) => pressButton(page, 'Today is where it starts'),
  expectedText: 'Earlier counts',
});

defineScene('recovery-periods-lapses', {
  ...SEVERAL_PERIODS,
  navigate: openLapseList,
  expectedText: 'Saved lapses',
});

defineScene('recovery-periods-remove-lapse', {
  ...SEVERAL_PERIODS,
  async navigate(page) {
    await openLapseList(page);
    await pressButton(page, 'Remove the lapse on 14 Jan 2027');
  },
  expectedText: 'Remove this lapse?',
});

defineScene('recovery-periods-no-date', {
  navigate: (page) => openCountChoice(page, 'Skip this for now', /^Your days/),
  expectedText: 'Counting is up to you',
});
