import { screen, within } from '@testing-library/react-native';

import { savePersonalValues } from '../../src/store/actions/personal-values';
import { advanceClock, advanceTimers, readStoredState, renderApp } from '../render-app';
import { createChallengeSeed } from '../seed-challenges';
import {
  enterText,
  openTab,
  pressAndroidBack,
  pressButton,
  pressButtonTwice,
  pressControl,
  testOnAndroid,
} from '../user-actions';

const TITLE_LABEL = 'What small step will you take?';

async function openForm(buttonName, options?) {
  const services = await renderApp(options);
  await openTab('Progress');
  await pressButton(buttonName);
  return services;
}

const openNewForm = (options?) => openForm('Add a challenge', options);

const openEditForm = (fields = {}, options = {}) =>
  openForm('Edit Walk outside', { ...options, seed: createChallengeSeed(fields) });

async function saveTitle(title) {
  await enterText(TITLE_LABEL, title);
  await pressButton('Save challenge');
}

describe('a new challenge', () => {
  test('is saved with its trimmed title, value and target', async () => {
    const services = await openNewForm();
    await pressControl('radio', 'Family');
    await pressControl('radio', '2 days');
    await saveTitle('  Ring my sister ');
    expect(readStoredState(services).challenges).toMatchObject([
      { title: 'Ring my sister', valueLink: 'Family', targetDays: 2, weekStart: '2027-01-11' },
    ]);
  });

  test.each([
    ['only spaces', '     ', /3 characters or more/],
    ['2 characters', 'Go', /3 characters or more/],
    ['81 characters', 'a'.repeat(81), /80 characters or fewer/],
  ])('is refused with a title of %s', async (_, title, expectedMessage) => {
    const services = await openNewForm();
    await saveTitle(title);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(readStoredState(services).challenges).toEqual([]);
  });

  test.each([
    ['3 characters', 'Run'],
    ['80 emoji', '🙂'.repeat(80)],
  ])('is accepted with a title of %s', async (_, title) => {
    await openNewForm();
    await saveTitle(title);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('is saved once on a double tap', async () => {
    const services = await openNewForm();
    await enterText(TITLE_LABEL, 'Cook a meal');
    await pressButtonTwice('Save challenge');
    expect(readStoredState(services).challenges).toHaveLength(1);
  });

  test('returns to Progress on a double tap', async () => {
    await openNewForm();
    await enterText(TITLE_LABEL, 'Cook a meal');
    await pressButtonTwice('Save challenge');
    expect(screen.getByRole('heading', { name: 'This week' })).toBeOnTheScreen();
  });

  test('can start from an idea', async () => {
    const services = await openNewForm();
    await pressButton('Need an idea?');
    await pressButton(/^Message someone I trust/);
    await pressButton('Save challenge');
    expect(readStoredState(services).challenges).toMatchObject([
      { title: 'Message someone I trust', valueLink: 'Connection', targetDays: 2 },
    ]);
  });

  test('starts with a target of one day on a Sunday', async () => {
    await openNewForm({ now: '2027-01-17T10:00' });
    expect(screen.getByRole('radio', { name: '1 day' })).toBeChecked();
  });

  test('says when the target exceeds the remaining days', async () => {
    await openNewForm();
    await pressControl('radio', '5 days');
    expect(screen.getByText(/This week has 4 days left/)).toBeOnTheScreen();
  });

  test('joins the new week when Sunday ends while the form is open', async () => {
    const services = await openNewForm({ now: '2027-01-17T23:59' });
    await enterText(TITLE_LABEL, 'Cook a meal');
    await advanceTimers(services, 120);
    await pressButton('Save challenge');
    expect(readStoredState(services).challenges[0].weekStart).toBe('2027-01-18');
  });

  test('acceptance check 6: is refused when the date moves into a full week', async () => {
    const seed = createChallengeSeed(...Array(5).fill({ weekStart: '2027-01-18' }));
    const services = await openNewForm({ seed });
    await advanceClock(services, { days: 4 });
    await saveTitle('A sixth challenge');
    expect(screen.getByText(/up to 5 challenges a week/)).toBeOnTheScreen();
    expect(readStoredState(services).challenges).toHaveLength(5);
  });
});

describe('the value link', () => {
  test('is led by the personal values', async () => {
    await openNewForm({ seed: (store) => savePersonalValues(store, ['My music', 'Nature']) });
    const labels = within(screen.getByLabelText('What is it for?'))
      .getAllByRole('radio')
      .map(({ props }) => props.accessibilityLabel);
    expect(labels.slice(0, 3)).toEqual(['My music', 'Nature', 'Health']);
  });

  test('offers the remaining values on request', async () => {
    await openNewForm();
    await pressButton('More values');
    expect(screen.getByRole('radio', { name: 'Patience' })).toBeOnTheScreen();
  });

  test('shows a saved value that is no longer listed', async () => {
    await openEditForm({ valueLink: 'My music' });
    expect(screen.getByRole('radio', { name: 'My music' })).toBeChecked();
  });

  test('is cleared by pressing the selected value', async () => {
    const services = await openEditForm({ valueLink: 'Health' });
    await pressControl('radio', 'Health');
    await pressButton('Save challenge');
    expect(readStoredState(services).challenges[0].valueLink).toBeUndefined();
  });
});

describe('an existing challenge', () => {
  test('keeps its ticks through an edit', async () => {
    await openEditForm({ doneDates: ['2027-01-11'] });
    await saveTitle('Walk to the shop');
    expect(screen.getByRole('checkbox', { name: 'Monday, Walk to the shop' })).toBeChecked();
  });

  test('says where changes go when its week ends while the form is open', async () => {
    const services = await openEditForm({}, { now: '2027-01-17T23:59' });
    await advanceTimers(services, 120);
    expect(screen.getByText(/saved to 11 to 17 January/)).toBeOnTheScreen();
  });

  test('stays in its week when that ends while the form is open', async () => {
    const services = await openEditForm({}, { now: '2027-01-17T23:59' });
    await advanceTimers(services, 120);
    await saveTitle('Walk to the shop');
    expect(readStoredState(services).challenges).toMatchObject([
      { title: 'Walk to the shop', weekStart: '2027-01-11' },
    ]);
  });

  test('is deleted after confirmation', async () => {
    await openEditForm();
    await pressButton('Delete challenge');
    await pressButtonTwice('Delete');
    expect(screen.getByRole('heading', { name: 'One small step this week' })).toBeOnTheScreen();
  });

  test('is kept when the deletion is cancelled', async () => {
    const services = await openEditForm();
    await pressButton('Delete challenge');
    await pressButton('Keep it');
    expect(readStoredState(services).challenges).toHaveLength(1);
  });
});

describe('typed text', () => {
  test('stays in the form when the write fails', async () => {
    const services = await openNewForm();
    services.storage.failWrites();
    await saveTitle('Cook a meal');
    expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('Cook a meal');
  });

  test('is saved by Retry with the changes made after the failure', async () => {
    const services = await openNewForm();
    services.storage.failWrites();
    await saveTitle('Cook a meal');
    services.storage.restoreWrites();
    await enterText(TITLE_LABEL, 'Cook two meals');
    await pressButton('Retry');
    expect(readStoredState(services).challenges).toMatchObject([{ title: 'Cook two meals' }]);
  });

  test('survives a visit to Get help', async () => {
    await openNewForm();
    await enterText(TITLE_LABEL, 'Cook a meal');
    await pressButton('Get help');
    await pressButton('Go back');
    expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('Cook a meal');
  });

  test('is kept when the user closes the form and then keeps editing', async () => {
    await openNewForm();
    await enterText(TITLE_LABEL, 'Cook a meal');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('Cook a meal');
  });

  testOnAndroid('is not discarded by Back without a question', async () => {
    await openNewForm();
    await enterText(TITLE_LABEL, 'Cook a meal');
    await pressAndroidBack();
    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });
});

test('closes an unchanged form without a question', async () => {
  await openEditForm();
  await pressButton('Close');
  expect(screen.getByRole('heading', { name: 'This week' })).toBeOnTheScreen();
});
