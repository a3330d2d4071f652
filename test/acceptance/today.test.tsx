import { screen } from '@testing-library/react-native';

import { quotes } from '../../src/content/quotes';
import { updateProfile } from '../../src/store/actions/profile';
import { advanceClock, advanceTimers, renderApp, resumeApp } from '../render-app';

// 2027-01-06 is 2,562 days after 2020-01-01.
const getQuoteOfDay = (dayNumber) => quotes[dayNumber % quotes.length].text;

test.each([
  ['05:00', 'Good morning, Sam'],
  ['12:00', 'Good afternoon, Sam'],
  ['17:00', 'Good evening, Sam'],
  ['21:00', 'Hello, Sam'],
])('greets the user at %s with "%s"', async (time, greeting) => {
  await renderApp({ now: `2027-01-14T${time}`, profile: { nickname: 'Sam' } });
  expect(screen.getByRole('heading', { name: greeting })).toBeOnTheScreen();
});

test('updates the greeting while the app is open', async () => {
  const services = await renderApp({ now: '2027-01-14T11:59' });
  await advanceTimers(services, 70);
  expect(screen.getByRole('heading', { name: 'Good afternoon' })).toBeOnTheScreen();
});

test('words the start date without a zero', async () => {
  await renderApp({ now: '2027-05-23T23:59', profile: { recoveryStartDate: '2027-05-23' } });
  expect(screen.getByRole('button', { name: 'Today is where it starts' })).toBeOnTheScreen();
});

test('counts the first day from midnight', async () => {
  await renderApp({ now: '2027-05-24T00:00', profile: { recoveryStartDate: '2027-05-23' } });
  expect(screen.getByRole('button', { name: '1 day in recovery' })).toBeOnTheScreen();
});

test('omits a hidden counter', async () => {
  await renderApp({
    profile: { recoveryStartDate: '2027-01-04' },
    seed: (store) => updateProfile(store, { isCounterHidden: true }),
  });
  expect(screen.queryByText(/in recovery/)).not.toBeOnTheScreen();
});

test('selects the quote by the local date, not the UTC date', async () => {
  await renderApp({ now: '2027-01-06T20:25', timeZone: 'America/New_York' });
  expect(screen.getByText(getQuoteOfDay(2562))).toBeOnTheScreen();
});

test('advances the counter at midnight while the app is open', async () => {
  const services = await renderApp({
    now: '2027-01-10T23:59',
    profile: { recoveryStartDate: '2027-01-01' },
  });
  await advanceTimers(services, 120);
  expect(screen.getByRole('button', { name: '10 days in recovery' })).toBeOnTheScreen();
});

test('advances the quote at midnight while the app is open', async () => {
  const services = await renderApp({ now: '2027-01-10T23:59' });
  await advanceTimers(services, 120);
  expect(screen.getByText(getQuoteOfDay(2567))).toBeOnTheScreen();
});

test('shows the new date on resume', async () => {
  const services = await renderApp({ now: '2027-01-14T09:30' });
  await advanceClock(services, { days: 2 });
  expect(screen.getByText('Saturday 16 January')).toBeOnTheScreen();
});

test('shows the date of the new time zone on resume', async () => {
  const services = await renderApp({ now: '2027-04-12T08:00', timeZone: 'Asia/Singapore' });
  services.clock.setTimeZone('America/Los_Angeles');
  await resumeApp(services);
  expect(screen.getByText('Sunday 11 April')).toBeOnTheScreen();
});
