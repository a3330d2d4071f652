import { screen } from '@testing-library/react-native';

import { sessions } from '../../src/content/sessions';
import { updateProfile } from '../../src/store/actions/profile';
import { advanceClock, advanceTimers, readStoredState, renderApp } from '../render-app';
import { completeWeek, completeWeeks, viewSteps } from '../seed-sessions';
import { openTab, pressButton, pressButtonTwice, pressControl } from '../user-actions';

const getOpenWeeks = () =>
  screen
    .getAllByRole('button', { name: /^Week \d+ · / })
    .map((row) => Number(row.props.accessibilityLabel.match(/\d+/)[0]));

const groupInWeek = (programmeWeek) => ({ mode: 'group', programmeWeek });

async function openSessionList(options?) {
  const services = await renderApp(options);
  await openTab('Sessions');
  return services;
}

/** Starts the featured session, and reads it from its first step to "Mark complete". */
async function completeFeaturedSession({ week, steps }) {
  await pressButton(`Start week ${week}`);
  for (let stepIndex = 1; stepIndex < steps.length; stepIndex++) await pressButton('Next');
  await pressButton('Mark complete');
}

test('acceptance check 3: week 2 unlocks seven days after week 1 is completed', async () => {
  const services = await openSessionList({ now: '2027-01-14T09:30' });
  await completeFeaturedSession(sessions[0]);
  await pressButton('Keep going');
  expect(screen.getAllByText('Week 2 · Opens Thursday 21 Jan')).toHaveLength(2);
  expect(getOpenWeeks()).toEqual([1]);
  await advanceClock(services, { days: 7 });
  expect(screen.getByRole('button', { name: /^Week 2 · Ready to start/ })).toBeOnTheScreen();
});

test('acceptance check 4: group week 5 opens weeks 1 to 5', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton(/^Programme,/);
  await pressControl('radio', /^With a group/);
  await pressControl('radio', 'Week 5');
  await pressButton('Save');
  await pressButton('Go back');
  await openTab('Sessions');
  expect(getOpenWeeks()).toEqual([1, 2, 3, 4, 5]);
});

test('a self-help user reaches each session milestone over twelve weeks', async () => {
  const milestonesByWeek = {
    1: 'Your first session',
    4: 'Four sessions',
    12: 'All twelve sessions',
  };
  const services = await openSessionList();
  for (const session of sessions) {
    await completeFeaturedSession(session);
    const milestoneTitle = milestonesByWeek[session.week];
    if (milestoneTitle) {
      expect(screen.getByRole('heading', { name: milestoneTitle })).toBeOnTheScreen();
      await pressButton('Keep going');
    }
    expect(screen.getByText(`${session.week} of 12 complete`)).toBeOnTheScreen();
    await advanceClock(services, { days: 7 });
  }
  expect(screen.getByRole('heading', { name: 'Look how far you’ve come' })).toBeOnTheScreen();
});

test('"Mark complete" leads to the list when the session was opened from Today', async () => {
  await renderApp({ seed: (store) => viewSteps(store, 1) });
  await pressButton(/^Week 1 · In progress/);
  await pressButtonTwice('Mark complete');
  await pressButton('Keep going');
  expect(screen.getByRole('tab', { name: 'Sessions' })).toBeSelected();
});

describe('the Sessions tab', () => {
  test('opens only week 1 for a new self-help user', async () => {
    await openSessionList();
    expect(getOpenWeeks()).toEqual([1]);
  });

  test('says which week must come before a locked week', async () => {
    await openSessionList();
    expect(screen.getByText('Week 3 · Opens after week 2')).toBeOnTheScreen();
  });

  test('says that a later week opens with the group', async () => {
    await openSessionList({ profile: groupInWeek(5) });
    expect(screen.getByText('Week 6 · Opens with your group')).toBeOnTheScreen();
  });

  test('features the week of the group', async () => {
    await openSessionList({ profile: groupInWeek(5) });
    expect(screen.getByRole('button', { name: 'Start week 5' })).toBeOnTheScreen();
  });

  test('opens the next week after the group week is changed from the list', async () => {
    await openSessionList({ profile: groupInWeek(3) });
    await pressButton(/^Your group is on week 3/);
    await pressControl('radio', 'Week 4');
    await pressButton('Save');
    expect(getOpenWeeks()).toEqual([1, 2, 3, 4]);
  });

  test('counts the completed weeks', async () => {
    await openSessionList({ seed: (store, services) => completeWeeks(store, services, 3) });
    expect(screen.getByText('3 of 12 complete')).toBeOnTheScreen();
  });

  test('keeps a started week open after the group week is lowered', async () => {
    await openSessionList({
      profile: groupInWeek(5),
      seed(store) {
        viewSteps(store, 5, 1);
        updateProfile(store, { programmeWeek: 2 });
      },
    });
    expect(getOpenWeeks()).toEqual([1, 2, 5]);
  });

  test('counts calendar days to the unlock date when the clocks go back', async () => {
    await openSessionList({ now: '2027-10-25T00:30', seed: (store) => completeWeek(store, 1) });
    expect(screen.getAllByText('Week 2 · Opens Monday 1 Nov')).toHaveLength(2);
  });

  test('unlocks the next week at midnight while the app is open', async () => {
    const services = await openSessionList({
      now: '2027-01-20T23:59',
      seed(store, { clock }) {
        clock.setTime('2027-01-14T22:00');
        completeWeek(store, 1);
      },
    });
    expect(getOpenWeeks()).toEqual([1]);
    await advanceTimers(services, 70);
    expect(getOpenWeeks()).toEqual([1, 2]);
  });

  test('offers the skills while the next week is locked', async () => {
    await openSessionList({ seed: (store) => completeWeek(store, 1) });
    await pressButton('Practise a skill');
    expect(screen.getByRole('button', { name: 'Start Ride the urge' })).toBeOnTheScreen();
  });
});

describe('the next session on Today', () => {
  test('opens the session at the step where it was left', async () => {
    await renderApp({ seed: (store) => viewSteps(store, 1, 3) });
    await pressButton('Week 1 · In progress, step 3 of 10. Your next step');
    expect(screen.getByRole('heading', { name: 'It worked, for a while' })).toBeOnTheScreen();
  });

  test('leads to the list while the next week is locked', async () => {
    await renderApp({ seed: (store) => completeWeek(store, 1) });
    await pressButton('Week 2 · Opens Thursday 21 Jan. Anchor points');
    expect(screen.getByRole('heading', { name: 'All weeks' })).toBeOnTheScreen();
  });

  test('says "tomorrow" on the day before the unlock date', async () => {
    const services = await renderApp({ seed: (store) => completeWeek(store, 1) });
    await advanceClock(services, { days: 6 });
    expect(screen.getByText('Week 2 · Opens tomorrow')).toBeOnTheScreen();
  });

  test('says when the programme is finished', async () => {
    await renderApp({ seed: (store, services) => completeWeeks(store, services, 12) });
    expect(screen.getByRole('button', { name: /^All twelve weeks complete/ })).toBeOnTheScreen();
  });
});

describe('the group-week question', () => {
  const queryQuestion = () => screen.queryByText('Has your group moved on?');

  async function renderAppAfterDays(days) {
    const services = await renderApp({ profile: groupInWeek(4) });
    await advanceClock(services, { days });
    return services;
  }

  test('is not asked six days after the week was set', async () => {
    await renderAppAfterDays(6);
    expect(queryQuestion()).not.toBeOnTheScreen();
  });

  test('opens the next week on "Yes"', async () => {
    await renderAppAfterDays(7);
    await pressButton('Yes, week 5');
    expect(screen.getByRole('button', { name: /^Week 5 · Ready to start/ })).toBeOnTheScreen();
  });

  test('advances one week on a double tap', async () => {
    const services = await renderAppAfterDays(7);
    await pressButtonTwice('Yes, week 5');
    expect(readStoredState(services).profile.programmeWeek).toBe(5);
  });

  test('is asked again seven days after "Not yet"', async () => {
    const services = await renderAppAfterDays(7);
    await pressButton('Not yet');
    expect(queryQuestion()).not.toBeOnTheScreen();
    await advanceClock(services, { days: 7 });
    expect(screen.getByRole('button', { name: 'Yes, week 5' })).toBeOnTheScreen();
  });

  test('stays open when the answer cannot be saved', async () => {
    const services = await renderAppAfterDays(7);
    services.storage.failWrites();
    await pressButton('Yes, week 5');
    expect(queryQuestion()).toBeOnTheScreen();
  });
});
