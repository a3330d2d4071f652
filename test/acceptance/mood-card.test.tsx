import { screen } from '@testing-library/react-native';

import { getSkill } from '../../src/content/skills';
import { advanceClock, advanceTimers, renderApp } from '../render-app';
import { seedMoods } from '../seed-moods';
import { pressButton } from '../user-actions';

const queryButton = (name) => screen.queryByRole('button', { name });

function renderWithEntry(rating, tags = [], options = {}) {
  return renderApp({
    ...options,
    seed: (store) => seedMoods(store, [store.state.currentDate], rating, tags),
  });
}

test('shows the saved rating', async () => {
  await renderApp();
  await pressButton('Good');
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'Today feels good' })).toBeOnTheScreen();
});

test('asks again at midnight while the app is open', async () => {
  const services = await renderWithEntry(4, [], { now: '2027-01-10T23:59' });
  await advanceTimers(services, 120);
  expect(screen.getByRole('heading', { name: 'How are you today?' })).toBeOnTheScreen();
});

test.each([
  [2, [], 'anchor-points'],
  [4, ['Craving'], 'ride-the-urge'],
])('after rating %i with tags %j, opens the skill %s', async (rating, tags, skillId) => {
  await renderWithEntry(rating, tags);
  await pressButton(/^Try /);
  expect(screen.getByRole('heading', { name: getSkill(skillId).title })).toBeOnTheScreen();
});

test('suggests no skill after a rating of 3', async () => {
  await renderWithEntry(3);
  expect(queryButton(/^Try /)).not.toBeOnTheScreen();
});

test('opens the crisis numbers from "Talk to someone" after a rating of 1', async () => {
  await renderWithEntry(1);
  await pressButton('Talk to someone');
  expect(screen.getByRole('heading', { name: 'Get help now' })).toBeOnTheScreen();
});

test('omits "Talk to someone" after a rating of 2', async () => {
  await renderWithEntry(2);
  expect(queryButton('Talk to someone')).not.toBeOnTheScreen();
});

describe('after a rating of 1', () => {
  test('keeps "Talk to someone" when midnight passes', async () => {
    await advanceTimers(await renderWithEntry(1, [], { now: '2027-01-14T23:59' }), 120);
    expect(queryButton('Talk to someone')).toBeOnTheScreen();
  });

  test('removes "Talk to someone" after a better rating on the next day', async () => {
    await advanceClock(await renderWithEntry(1), { days: 1 });
    await pressButton('Okay');
    await pressButton('Save');
    expect(queryButton('Talk to someone')).not.toBeOnTheScreen();
  });

  test('removes "Talk to someone" two days later', async () => {
    await advanceClock(await renderWithEntry(1), { days: 2 });
    expect(queryButton('Talk to someone')).not.toBeOnTheScreen();
  });
});
