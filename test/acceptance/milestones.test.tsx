import { screen } from '@testing-library/react-native';

import { getConsecutiveDates } from '../../src/domain/dates';
import { setAppLockEnabled } from '../../src/store/actions/device-settings';
import { recordLapse } from '../../src/store/actions/lapses';
import { updateProfile } from '../../src/store/actions/profile';
import {
  advanceClock,
  advanceTimers,
  flushUpdates,
  renderApp,
  restartApp,
  resumeApp,
} from '../render-app';
import { seedMoods } from '../seed-moods';
import { openTab, pressButton, pressControl } from '../user-actions';

const STREAK_TITLE = 'Seven days of check-ins';

/** Includes a sheet that another sheet or the lock screen covers. */
const getCelebrationTitles = () =>
  screen
    .queryAllByLabelText(/^Milestone: /, { includeHiddenElements: true })
    .map(({ props }) => props['aria-label'].replace('Milestone: ', ''));

const getEarnedBadgeNames = () =>
  screen
    .queryAllByRole('button', { name: /\. Reached / })
    .map(({ props }) => props.accessibilityLabel);

async function openMilestones(options?) {
  const services = await renderApp(options);
  await openTab('Progress', 'Milestones');
  return services;
}

function renderWithPendingWeek(options = {}) {
  return renderApp({
    profile: { recoveryStartDate: '2027-01-07' },
    isCelebrationPending: true,
    ...options,
  });
}

/** The seven-day milestone is earned one minute after launch. */
function renderBeforeMidnight() {
  return renderApp({ now: '2027-01-13T23:59', profile: { recoveryStartDate: '2027-01-07' } });
}

describe('acceptance check 8: a start date of 7 days ago', () => {
  async function setStartDate() {
    const services = await renderApp();
    await pressButton('Settings');
    await pressButton(/^Start date/);
    await pressButton(/Choose a date$/);
    await flushUpdates(() => services.picker.select('2027-01-07'));
    await pressButton('Save');
    await pressButton('Go back');
    return services;
  }

  test('earns the 1-day and 7-day milestones', async () => {
    await setStartDate();
    await pressButton('Keep going');
    await openTab('Progress', 'Milestones');
    expect(getEarnedBadgeNames()).toEqual([
      'One day. Reached 8 Jan 2027',
      'One week. Reached 14 Jan 2027',
    ]);
  });

  test('shows one celebration, led by the highest milestone', async () => {
    await setStartDate();
    expect(getCelebrationTitles()).toEqual(['One week']);
  });

  test('does not celebrate again after a restart', async () => {
    const services = await setStartDate();
    await pressButton('Keep going');
    await restartApp(services);
    expect(getCelebrationTitles()).toEqual([]);
  });
});

describe('the celebration', () => {
  test('names the lower milestones', async () => {
    await renderWithPendingWeek();
    expect(screen.getByRole('img', { name: 'You also reached: One day' })).toBeOnTheScreen();
  });

  test('plays one haptic', async () => {
    const services = await renderWithPendingWeek();
    expect(services.haptics.played).toEqual(['success']);
  });

  test('opens at midnight while the app is open', async () => {
    await advanceTimers(await renderBeforeMidnight(), 120);
    expect(getCelebrationTitles()).toEqual(['One week']);
  });

  test.each([
    ['a sheet', 'Good'],
    ['another screen', 'Settings'],
  ])('does not open over %s', async (_description, buttonName) => {
    const services = await renderBeforeMidnight();
    await pressButton(buttonName);
    await advanceTimers(services, 120);
    expect(getCelebrationTitles()).toEqual([]);
  });

  test('opens when the other sheet closes', async () => {
    const services = await renderBeforeMidnight();
    await pressButton('Good');
    await advanceTimers(services, 120);
    await pressButton('Close');
    expect(getCelebrationTitles()).toEqual(['One week']);
  });

  test('does not open while the app is locked', async () => {
    await renderWithPendingWeek({
      seed(store, services) {
        setAppLockEnabled(store, true);
        services.authentication.result = 'failure';
      },
    });
    expect(getCelebrationTitles()).toEqual([]);
  });

  async function returnFromCrisisAfterMidnight() {
    const services = await renderBeforeMidnight();
    await pressButton('Get help');
    await advanceTimers(services, 120);
    await pressButton('Go back');
    return services;
  }

  test('does not open straight after Crisis', async () => {
    await returnFromCrisisAfterMidnight();
    expect(getCelebrationTitles()).toEqual([]);
  });

  test('opens on the next app open after Crisis', async () => {
    await resumeApp(await returnFromCrisisAfterMidnight());
    expect(getCelebrationTitles()).toEqual(['One week']);
  });

  test('does not open when the app launches in the night after a lapse', async () => {
    const services = await renderApp({
      now: '2027-01-14T22:50',
      seed: (store) => recordLapse(store, { id: 'lapse', choice: 'start_new_count' }),
    });
    services.clock.setTime('2027-01-15T03:00');
    await restartApp(services);
    expect(getCelebrationTitles()).toEqual([]);
  });

  test('does not return after its own Get help', async () => {
    const services = await renderWithPendingWeek();
    await pressButton('Get help');
    await pressButton('Go back');
    await resumeApp(services);
    expect(getCelebrationTitles()).toEqual([]);
  });

  test('closes when the write that records it fails', async () => {
    const services = await renderWithPendingWeek();
    services.storage.failWrites();
    await pressButton('Keep going');
    expect(getCelebrationTitles()).toEqual([]);
  });

  test('does not reveal a hidden day count', async () => {
    await renderWithPendingWeek({
      seed: (store) => updateProfile(store, { isCounterHidden: true }),
    });
    expect(getCelebrationTitles()).toEqual([]);
  });
});

describe('the mood streak', () => {
  function renderOnSeventhDay(dates = getConsecutiveDates('2027-02-01', 6)) {
    return renderApp({ now: '2027-02-07T22:00', seed: (store) => seedMoods(store, dates) });
  }

  async function saveRating(label) {
    await pressButton(label);
    await pressButton('Save');
  }

  test('counts 6 on the seventh evening before a save', async () => {
    await renderOnSeventhDay();
    await openTab('Progress', 'Milestones');
    expect(screen.getByText('6 of 7 so far')).toBeOnTheScreen();
  });

  test('is celebrated after the seventh save', async () => {
    await renderOnSeventhDay();
    await saveRating('Good');
    expect(getCelebrationTitles()).toEqual([STREAK_TITLE]);
  });

  test('is not celebrated again after a second save', async () => {
    await renderOnSeventhDay();
    await saveRating('Good');
    await pressButton('Keep going');
    await saveRating('Edit today’s check-in');
    expect(getCelebrationTitles()).toEqual([]);
  });

  test('is not celebrated straight after a rating of 1', async () => {
    await renderOnSeventhDay();
    await saveRating('Awful');
    expect(getCelebrationTitles()).toEqual([]);
  });

  test('is earned by adding the missed day', async () => {
    const dates = getConsecutiveDates('2027-02-01', 7).filter((date) => date !== '2027-02-04');
    await renderOnSeventhDay(dates);
    await openTab('Progress', 'Journal');
    await pressButton('Add a missed day');
    await pressButton('Thursday 4 February');
    await pressControl('radio', 'Okay');
    await pressButton('Save');
    expect(getCelebrationTitles()).toEqual([STREAK_TITLE]);
  });
});

describe('the badges', () => {
  const profile = { recoveryStartDate: '2026-11-28' };

  test('shows the days left to the next badge', async () => {
    await openMilestones({ profile });
    expect(screen.getByText('43 days to go')).toBeOnTheScreen();
  });

  test('shows the message of an earned badge again when it is tapped', async () => {
    await openMilestones({ profile });
    await pressButton(/^Thirty days/);
    expect(getCelebrationTitles()).toEqual(['Thirty days']);
  });

  test('earns nothing on the start date', async () => {
    await openMilestones({ now: '2027-05-23T23:59', profile: { recoveryStartDate: '2027-05-23' } });
    expect(getEarnedBadgeNames()).toEqual([]);
  });

  test('earns the 365-day badge on a leap day', async () => {
    const services = await renderApp({
      now: '2028-02-28T09:00',
      profile: { recoveryStartDate: '2027-03-01' },
    });
    await advanceClock(services, { days: 1 });
    expect(getCelebrationTitles()).toEqual(['One year']);
  });

  test('says when a badge was reached before a new count', async () => {
    await openMilestones({
      profile,
      seed: (store) => recordLapse(store, { id: 'lapse', choice: 'start_new_count' }),
    });
    expect(screen.getByRole('img', { name: /^Thirty days/ })).toHaveAccessibleName(
      'Thirty days. Reached before, on 28 Dec 2026',
    );
  });

  test('opens the start date form when there is no start date', async () => {
    await openMilestones();
    await pressButton('Add a start date');
    expect(screen.getByRole('heading', { name: 'Start date' })).toBeOnTheScreen();
  });

  test('shows no days badge while the counter is hidden', async () => {
    await openMilestones({
      profile,
      seed: (store) => updateProfile(store, { isCounterHidden: true }),
    });
    expect(screen.queryAllByText(/\bdays\b/, { includeHiddenElements: true })).toEqual([]);
  });
});
