import { screen } from '@testing-library/react-native';

import { getActiveChallenges } from '../../src/domain/challenges';
import { advanceTimers, readStoredState, renderApp, restartApp } from '../render-app';
import { createChallengeSeed } from '../seed-challenges';
import { openTab, pressButton, pressButtonTwice, pressControl } from '../user-actions';

// The default date is Thursday 2027-01-14, and the default challenge is "Walk outside" on 3 days.

const WALK = /^Walk outside/;
const COOK = /^Cook a meal/;

const renderWithChallenges = (...items) => renderApp({ seed: createChallengeSeed(...items) });
const getCheckbox = (name) => screen.getByRole('checkbox', { name });

describe('today’s focus', () => {
  test('opens the challenge form when nothing is set', async () => {
    await renderApp();
    await pressButton(/^Today’s focus\. Nothing set/);
    expect(screen.getByRole('heading', { name: 'New challenge' })).toBeOnTheScreen();
  });

  test('is the first challenge that is not achieved', async () => {
    const achieved = { targetDays: 1, doneDates: ['2027-01-11'] };
    await renderWithChallenges(achieved, { title: 'Cook a meal' }, { title: 'Read a page' });
    expect(screen.getByRole('checkbox')).toHaveAccessibleName(
      'Cook a meal. Today’s focus · 0 of 3 days',
    );
  });

  test('is ticked for today', async () => {
    const services = await renderWithChallenges({});
    await pressControl('checkbox', WALK);
    expect(readStoredState(services).challenges[0].doneDates).toEqual(['2027-01-14']);
  });

  test('moves to the next challenge after a tick', async () => {
    await renderWithChallenges({}, { title: 'Cook a meal' });
    await pressControl('checkbox', WALK);
    expect(getCheckbox(COOK)).not.toBeChecked();
  });

  test('can be unticked after the tick that achieved it', async () => {
    const services = await renderWithChallenges({ targetDays: 1 });
    await pressControl('checkbox', WALK);
    await pressControl('checkbox', /^Walk outside\. Achieved/);
    expect(readStoredState(services).challenges[0].doneDates).toEqual([]);
  });

  test('is all done after the last tick', async () => {
    await renderWithChallenges({});
    await pressControl('checkbox', WALK);
    expect(screen.getByText('All done for today')).toBeOnTheScreen();
  });

  test('opens Progress when every challenge was achieved earlier', async () => {
    await renderWithChallenges({ targetDays: 1, doneDates: ['2027-01-11'] });
    await pressButton(/^All done for today/);
    expect(screen.getByRole('heading', { name: 'This week' })).toBeOnTheScreen();
  });

  test('returns at midnight while the app is open', async () => {
    const seed = createChallengeSeed({ doneDates: ['2027-01-14'] });
    const services = await renderApp({ now: '2027-01-14T23:59', seed });
    await advanceTimers(services, 120);
    expect(getCheckbox(WALK)).not.toBeChecked();
  });
});

describe('the carry-over offer', () => {
  const unfinished = [
    { weekStart: '2027-01-04', doneDates: ['2027-01-05'] },
    { weekStart: '2027-01-04', title: 'Cook a meal' },
  ];
  const buildCurrentChallenges = (count) => Array(count).fill({ title: 'Read a page' });
  const queryOffer = () => screen.queryByRole('heading', { name: 'A fresh week' });
  const readActiveChallenges = (services) =>
    getActiveChallenges(readStoredState(services).challenges, '2027-01-14');

  test('is absent until Sunday ends', async () => {
    await renderApp({ now: '2027-01-10T23:59', seed: createChallengeSeed(...unfinished) });
    expect(queryOffer()).not.toBeOnTheScreen();
  });

  test('appears when Sunday ends while Today is open', async () => {
    const seed = createChallengeSeed(...unfinished);
    const services = await renderApp({ now: '2027-01-10T23:59', seed });
    await advanceTimers(services, 120);
    expect(queryOffer()).toBeOnTheScreen();
  });

  test('also appears in Progress', async () => {
    await renderWithChallenges(...unfinished);
    await openTab('Progress');
    expect(queryOffer()).toBeOnTheScreen();
  });

  test('copies only the ticked challenges, without their ticks', async () => {
    const services = await renderWithChallenges(...unfinished);
    await pressControl('checkbox', COOK);
    await pressButton('Carry over');
    expect(readActiveChallenges(services)).toMatchObject([
      { title: 'Walk outside', doneDates: [] },
    ]);
  });

  test('copies each challenge once on a double tap', async () => {
    const services = await renderWithChallenges(...unfinished);
    await pressButtonTwice('Carry over');
    expect(readActiveChallenges(services)).toHaveLength(2);
  });

  test('does not return after it is declined', async () => {
    const services = await renderWithChallenges(...unfinished);
    await pressButton('No thanks');
    await restartApp(services);
    expect(queryOffer()).not.toBeOnTheScreen();
  });

  test('disables the challenges beyond the free slots', async () => {
    await renderWithChallenges(...unfinished, ...buildCurrentChallenges(4));
    expect(getCheckbox(COOK)).toBeDisabled();
  });

  test('lets the user choose which challenge takes the last slot', async () => {
    const services = await renderWithChallenges(...unfinished, ...buildCurrentChallenges(4));
    await pressControl('checkbox', WALK);
    await pressControl('checkbox', COOK);
    await pressButton('Carry over');
    expect(readActiveChallenges(services).slice(4)).toMatchObject([{ title: 'Cook a meal' }]);
  });

  test('cannot be accepted in a full week', async () => {
    await renderWithChallenges(...unfinished, ...buildCurrentChallenges(5));
    expect(screen.getByRole('button', { name: 'Carry over' })).toBeDisabled();
  });

  test('is accepted on Retry after a failed write', async () => {
    const services = await renderWithChallenges(...unfinished);
    services.storage.failWrites();
    await pressButton('Carry over');
    services.storage.restoreWrites();
    await pressButton('Retry');
    expect(readActiveChallenges(services)).toHaveLength(2);
  });
});
