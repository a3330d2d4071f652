import { screen } from '@testing-library/react-native';

import { addDays } from '../../src/domain/dates';
import { saveMoodEntry } from '../../src/store/actions/moods';
import { advanceTimers, readStoredState, renderApp, restartApp } from '../render-app';
import { createChallengeSeed } from '../seed-challenges';
import { enterText, openTab, pressButton, pressControl } from '../user-actions';

// The default date is Thursday 2027-01-14, and the default challenge is "Walk outside" on 3 days.

const FULL_WEEK = ['One', 'Two', 'Three', 'Four', 'Five'].map((title) => ({ title }));

async function openChallenges(options?) {
  const services = await renderApp(options);
  await openTab('Progress');
  return services;
}

async function addChallenge(title, targetLabel) {
  await pressButton('Add a challenge');
  await enterText('What small step will you take?', title);
  await pressControl('radio', targetLabel);
  await pressButton('Save challenge');
}

const getDay = (weekday) => screen.getByRole('checkbox', { name: new RegExp(`^${weekday},`) });

async function pressDays(...weekdays) {
  for (const weekday of weekdays) await pressControl('checkbox', new RegExp(`^${weekday},`));
}

describe('this week', () => {
  test('explains challenges when there are none', async () => {
    await openChallenges();
    expect(screen.getByRole('heading', { name: 'One small step this week' })).toBeOnTheScreen();
  });

  test('acceptance check 5: shows a challenge as achieved once its target is ticked', async () => {
    await openChallenges();
    await addChallenge('Walk outside', '3 days');
    await pressDays('Monday', 'Wednesday', 'Thursday');
    expect(screen.getByText('Achieved')).toBeOnTheScreen();
  });

  test('does not show a challenge as achieved below its target', async () => {
    await openChallenges({ seed: createChallengeSeed({}) });
    await pressDays('Monday', 'Wednesday');
    expect(screen.queryByText('Achieved')).not.toBeOnTheScreen();
  });

  test('acceptance check 5: does not tick tomorrow', async () => {
    const services = await openChallenges({ seed: createChallengeSeed({}) });
    await pressDays('Friday');
    expect(getDay('Friday')).toBeDisabled();
    expect(readStoredState(services).challenges[0].doneDates).toEqual([]);
  });

  test('acceptance check 6: refuses a sixth challenge with a message', async () => {
    const services = await openChallenges({ seed: createChallengeSeed(...FULL_WEEK) });
    await pressButton('Add a challenge');
    expect(screen.getByText(/up to 5 challenges a week/)).toBeOnTheScreen();
    expect(readStoredState(services).challenges).toHaveLength(5);
  });

  test('removes the limit message once a challenge is deleted', async () => {
    await openChallenges({ seed: createChallengeSeed(...FULL_WEEK) });
    await pressButton('Add a challenge');
    await pressButton('Edit One');
    await pressButton('Delete challenge');
    await pressButton('Delete');
    expect(screen.queryByText('This week is full')).not.toBeOnTheScreen();
  });

  test('gives each of the seven days a name and a state', async () => {
    const seed = createChallengeSeed({ doneDates: ['2027-01-11'] });
    await openChallenges({ now: '2027-01-13T09:00', seed });
    const getNames = (state) =>
      screen.getAllByRole('checkbox', state).map(({ props }) => props.accessibilityLabel);
    expect({
      checked: getNames({ checked: true }),
      unchecked: getNames({ checked: false, disabled: false }),
      disabled: getNames({ disabled: true }),
    }).toEqual({
      checked: ['Monday, Walk outside'],
      unchecked: ['Tuesday, Walk outside', 'Wednesday, today, Walk outside'],
      disabled: ['Thursday', 'Friday', 'Saturday', 'Sunday'].map((day) => `${day}, Walk outside`),
    });
  });

  test('removes a tick that is pressed again', async () => {
    await openChallenges({ seed: createChallengeSeed({ doneDates: ['2027-01-11'] }) });
    await pressDays('Monday');
    expect(getDay('Monday')).not.toBeChecked();
  });

  test('keeps a tick after a restart', async () => {
    const services = await openChallenges({ seed: createChallengeSeed({}) });
    await pressDays('Tuesday');
    await restartApp(services);
    await openTab('Progress');
    expect(getDay('Tuesday')).toBeChecked();
  });

  test('plays the success haptic only for the tick that reaches the target', async () => {
    const services = await openChallenges({ seed: createChallengeSeed({ targetDays: 2 }) });
    await pressDays('Monday', 'Tuesday', 'Wednesday');
    expect(services.haptics.played).toEqual(['selection', 'success', 'selection']);
  });

  test('leaves a day unticked when the write fails', async () => {
    const services = await openChallenges({ seed: createChallengeSeed({}) });
    services.storage.failWrites();
    await pressDays('Monday');
    expect(getDay('Monday')).not.toBeChecked();
  });

  test('ticks the day on Retry after a failed write', async () => {
    const services = await openChallenges({ seed: createChallengeSeed({}) });
    services.storage.failWrites();
    await pressDays('Monday');
    services.storage.restoreWrites();
    await pressButton('Retry');
    expect(getDay('Monday')).toBeChecked();
  });

  test('does not rewrite moods for a tick', async () => {
    const services = await openChallenges({
      seed(store) {
        saveMoodEntry(store, { date: '2027-01-14', rating: 4, tags: [] });
        createChallengeSeed({})(store);
      },
    });
    services.storage.writes.length = 0;
    await pressDays('Monday');
    expect(services.storage.writes.map(({ key }) => key)).toEqual(['1/challenges']);
  });
});

describe('dates', () => {
  test('disables the next local day when it is already that day in UTC', async () => {
    const seed = createChallengeSeed({ weekStart: '2027-01-04' });
    await openChallenges({ now: '2027-01-06T20:25', timeZone: 'America/New_York', seed });
    expect(getDay('Wednesday')).toBeEnabled();
    expect(getDay('Thursday')).toBeDisabled();
  });

  test('counts Sunday in the week of the Monday before it in the US', async () => {
    const services = await openChallenges({ now: '2027-01-03T10:00', regionCode: 'US' });
    await addChallenge('Walk outside', '3 days');
    await pressDays('Thursday', 'Friday', 'Sunday');
    expect(screen.getByText('Achieved')).toBeOnTheScreen();
    expect(readStoredState(services).challenges[0]).toMatchObject({
      weekStart: '2026-12-28',
      doneDates: ['2026-12-31', '2027-01-01', '2027-01-03'],
    });
  });

  test('enables the new day at midnight while the app is open', async () => {
    const seed = createChallengeSeed({});
    const services = await openChallenges({ now: '2027-01-14T23:59', seed });
    await advanceTimers(services, 120);
    expect(getDay('Friday')).toBeEnabled();
  });

  test('explains a tick that arrives just after the week has ended', async () => {
    const seed = createChallengeSeed({});
    const services = await openChallenges({ now: '2027-01-17T23:59:59', seed });
    services.clock.advance({ seconds: 2 });
    await pressDays('Sunday');
    expect(screen.getByRole('alert')).toHaveTextContent(/The date has just changed/);
  });
});

describe('past weeks', () => {
  const seed = createChallengeSeed(
    { weekStart: '2026-12-28', title: 'Cook a meal', archived: true },
    { weekStart: '2027-01-04', targetDays: 2, doneDates: ['2027-01-05', '2027-01-10'] },
  );

  test('has no link before the first week has ended', async () => {
    await openChallenges({ seed: createChallengeSeed({}) });
    expect(screen.queryByRole('button', { name: /^Past weeks/ })).not.toBeOnTheScreen();
  });

  test('lists achieved and unfinished challenges, newest week first', async () => {
    await openChallenges({ seed });
    await pressButton('Past weeks. 1 challenge achieved');
    const titles = screen.getAllByText(/Walk outside|Cook a meal/);
    expect(titles.map(({ props }) => props.children)).toEqual(['Walk outside', 'Cook a meal']);
  });

  test('names the ticked days for screen readers', async () => {
    await openChallenges({ seed });
    await pressButton(/^Past weeks/);
    expect(screen.getByRole('img', { name: 'Ticked on Tuesday, Sunday' })).toBeOnTheScreen();
  });

  test('mounts only the first weeks of ten years', async () => {
    const challenges = Array.from({ length: 520 }, (_, weekIndex) => ({
      weekStart: addDays('2027-01-04', -7 * weekIndex),
      archived: true,
    }));
    await openChallenges({ seed: createChallengeSeed(...challenges) });
    await pressButton(/^Past weeks/);
    expect(screen.getAllByText('Walk outside').length).toBeLessThan(20);
  });
});
