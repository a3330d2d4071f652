import { screen } from '@testing-library/react-native';

import { recordLapse } from '../../src/store/actions/lapses';
import { readStoredState, renderApp } from '../render-app';
import { pressButton, toggleSwitch } from '../user-actions';

async function openPeriods(lapseDates = []) {
  const services = await renderApp({
    profile: { recoveryStartDate: '2026-11-28' },
    seed(store) {
      for (const date of lapseDates) {
        recordLapse(store, { id: date, date, choice: 'start_new_count' });
      }
    },
  });
  await pressButton(/in recovery$/);
  return services;
}

async function selectLapseForRemoval(dateLabel) {
  await pressButton('Saved a lapse by mistake?');
  await pressButton(`Remove the lapse on ${dateLabel}`);
}

test('adds earlier periods to the total', async () => {
  await openPeriods(['2027-01-04']);
  expect(screen.getByText('47 days in total')).toBeOnTheScreen();
});

test('lists an earlier period with its dates', async () => {
  await openPeriods(['2027-01-04']);
  expect(screen.getByText('28 Nov 2026 to 4 Jan 2027')).toBeOnTheScreen();
});

test('reaches the oldest of six periods through Show more', async () => {
  await openPeriods([1, 2, 3, 4, 5, 6].map((day) => `2027-01-0${day}`));
  await pressButton('Show more');
  expect(screen.getByText('28 Nov 2026 to 1 Jan 2027')).toBeOnTheScreen();
});

test('restores the count when a lapse is removed', async () => {
  await openPeriods(['2027-01-04']);
  await selectLapseForRemoval('4 Jan 2027');
  await pressButton('Remove it');
  expect(screen.getByRole('button', { name: 'Start date, 28 Nov 2026' })).toBeOnTheScreen();
});

test('says what happens to the count before removing a lapse', async () => {
  await openPeriods(['2027-01-04']);
  await selectLapseForRemoval('4 Jan 2027');
  expect(screen.getByText(/Your count will run from 28 Nov 2026 again/)).toBeOnTheScreen();
});

test('removes the lapse on Retry after a failed write', async () => {
  const services = await openPeriods(['2027-01-04']);
  await selectLapseForRemoval('4 Jan 2027');
  services.storage.failWrites();
  await pressButton('Remove it');
  services.storage.restoreWrites();
  await pressButton('Retry');
  expect(readStoredState(services).profile.lapses).toEqual([]);
});

test('opens the start date form', async () => {
  await openPeriods();
  await pressButton('Start date, 28 Nov 2026');
  expect(screen.getByRole('heading', { name: 'Start date' })).toBeOnTheScreen();
});

test('hides the counter on Today', async () => {
  await openPeriods();
  await toggleSwitch('Show on Today');
  await pressButton('Go back');
  expect(screen.queryByText(/in recovery$/)).toBeNull();
});

test('shows a hidden counter again', async () => {
  await openPeriods();
  await toggleSwitch('Show on Today');
  await toggleSwitch('Show on Today');
  await pressButton('Go back');
  expect(screen.getByRole('button', { name: '47 days in recovery' })).toBeOnTheScreen();
});
