import { defineScene } from '../support/define-scene';
import { pressButton } from '../support/user-actions';

const openCrisis = (page) => pressButton(page, 'Get help');

defineScene('crisis', { navigate: openCrisis, expectedText: 'Samaritans' });

defineScene('crisis-unlisted-region', {
  query: 'region=JP',
  navigate: openCrisis,
  expectedText: 'Somewhere else',
});

defineScene('crisis-region-sheet', {
  async navigate(page) {
    await openCrisis(page);
    await pressButton(page, /^Region,/);
  },
  expectedText: 'New Zealand',
});

defineScene('crisis-dialler-failed', {
  query: 'fault=dialler&region=US',
  async navigate(page) {
    await openCrisis(page);
    await pressButton(page, /^Call 911/);
  },
  expectedText: 'you can use any phone',
});

defineScene('crisis-withdrawal-first', {
  async navigate(page) {
    await openCrisis(page);
    await pressButton(page, 'Signs of dangerous withdrawal');
  },
  expectedText: 'Signs of dangerous withdrawal',
});
