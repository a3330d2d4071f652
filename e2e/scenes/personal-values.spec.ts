import { savePersonalValues } from '../../src/store/actions/personal-values';
import { defineScene } from '../support/define-scene';
import { enterText, openTab, pressButton } from '../support/user-actions';

async function openValues(page) {
  await openTab(page, 'Progress');
  await pressButton(page, /^What matters to me/);
}

defineScene('personal-values', { navigate: openValues, expectedText: '0 of 5 chosen' });

defineScene('personal-values-limit', {
  seed: (store) =>
    savePersonalValues(store, [
      'Being someone they can rely on',
      'Independence',
      'Family',
      'Calm',
      'Fun',
    ]),
  async navigate(page) {
    await openValues(page);
    await enterText(page, 'Write your own', 'My music');
    await pressButton(page, 'Add to my values');
  },
  expectedText: 'Untick one to make room',
});
