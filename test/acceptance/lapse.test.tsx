import { screen } from '@testing-library/react-native';

import { safetyFacts } from '../../src/content/safety-facts';
import { setRegion } from '../../src/store/actions/device-settings';
import { updateProfile } from '../../src/store/actions/profile';
import { saveSafetyPlan } from '../../src/store/actions/safety-plan';
import { advanceClock, flushUpdates, readStoredState, renderApp } from '../render-app';
import {
  openTab,
  pressAndroidBack,
  pressButton,
  pressButtonTwice,
  pressControl,
  testOnAndroid,
} from '../user-actions';

// 47 days before the fake clock's date, 2027-01-14.
const START_DATE = '2026-11-28';
const LAPSE_LINK = /^I’ve had a lapse/;

function renderWithCount(options?) {
  return renderApp({ profile: { recoveryStartDate: START_DATE }, ...options });
}

async function openLapse(options?) {
  const services = await renderWithCount(options);
  await openTab('Tools');
  await pressButton(LAPSE_LINK);
  return services;
}

async function openCountChoice(options?) {
  const services = await openLapse(options);
  await pressButton('I’m safe');
  await pressButton('Next');
  return services;
}

async function saveChoice(name) {
  await pressControl('radio', name);
  await pressButton('Save');
}

describe('safety check', () => {
  test('opens from Crisis', async () => {
    await renderApp();
    await pressButton('Get help');
    await pressButton(LAPSE_LINK);
    expect(screen.getByRole('heading', { name: 'Are you safe right now?' })).toBeOnTheScreen();
  });

  test.each([
    ['the signs of an overdose', 'Blue or grey lips'],
    ['the steps for an overdose', 'Give naloxone if there is any.'],
    ['the limits of naloxone', safetyFacts.overdose.note],
    ['suicidal thoughts', safetyFacts.suicidalThoughts.text],
    ['tolerance', safetyFacts.tolerance.text],
    ['the signs of withdrawal', 'Severe shaking'],
    ['the danger of stopping suddenly', safetyFacts.withdrawal.note],
  ])('shows %s without a further press', async (_, text) => {
    await openLapse();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('opens Crisis for a user who is not safe', async () => {
    await openLapse();
    await pressButton('I need help');
    expect(screen.getByRole('heading', { name: 'Get help now' })).toBeOnTheScreen();
  });

  test('qualifies the emergency number of an unlisted region', async () => {
    await openLapse({ regionCode: 'BR' });
    expect(screen.getByText(/call your local emergency number/)).toBeOnTheScreen();
  });

  test('calls the emergency number of the chosen region', async () => {
    const services = await openLapse({ seed: (store) => setRegion(store, 'AU') });
    await pressButton(/^Call 000/);
    expect(services.telephony.dialledNumbers).toEqual(['000']);
  });

  test('calls a listening line', async () => {
    const services = await openLapse();
    await pressButton(/Samaritans$/);
    expect(services.telephony.dialledNumbers).toEqual(['116 123']);
  });
});

test('mentions no day count while the counter is hidden', async () => {
  await openLapse({ seed: (store) => updateProfile(store, { isCounterHidden: true }) });
  await pressButton('I’m safe');
  expect(screen.getByText(/^Every step you have taken still counts/)).toBeOnTheScreen();
});

describe('count choice', () => {
  test('keeps the start date', async () => {
    const services = await openCountChoice();
    await saveChoice(/^Keep my date/);
    expect(readStoredState(services).profile).toMatchObject({
      recoveryStartDate: START_DATE,
      lapses: [{ date: '2027-01-14' }],
    });
  });

  test('starts a new count from the chosen date', async () => {
    const services = await openCountChoice();
    await pressButton(/^When was the lapse/);
    await flushUpdates(() => services.picker.select('2027-01-12'));
    await saveChoice(/^Start a new count/);
    expect(readStoredState(services).profile).toMatchObject({
      recoveryStartDate: '2027-01-12',
      recoveryPeriods: [{ startDate: START_DATE, endDate: '2027-01-12' }],
    });
  });

  test.each([
    ['Carry on without a count', undefined],
    ['Start counting days', '2027-01-14'],
  ])('without a start date, "%s" stores start date %s', async (label, expectedDate) => {
    const services = await openCountChoice({ profile: {} });
    await saveChoice(new RegExp(`^${label}`));
    const { profile } = readStoredState(services);
    expect([profile.recoveryStartDate, profile.lapses.length]).toEqual([expectedDate, 1]);
  });

  test('asks for a choice before saving', async () => {
    await openCountChoice();
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Pick one option first.');
  });

  test('stores no lapse when skipped', async () => {
    const services = await openCountChoice();
    await pressButton('Skip this for now');
    expect(readStoredState(services).profile.lapses).toBeUndefined();
  });

  test('stores one lapse on a double tap', async () => {
    const services = await openCountChoice();
    await pressControl('radio', /^Start a new count/);
    await pressButtonTwice('Save');
    expect(readStoredState(services).profile.lapses).toHaveLength(1);
  });

  test('moves on once Retry succeeds after a failed write', async () => {
    const services = await openCountChoice();
    services.storage.failWrites();
    await saveChoice(/^Start a new count/);
    services.storage.restoreWrites();
    await pressButton('Retry');
    expect(screen.getByText('Your new count starts on 14 Jan 2027.')).toBeOnTheScreen();
  });

  test('dates the lapse to the day on which the flow opened', async () => {
    const services = await openCountChoice({ now: '2027-01-14T23:58' });
    await advanceClock(services, { minutes: 5 });
    await saveChoice(/^Keep my date/);
    expect(readStoredState(services).profile.lapses[0].date).toBe('2027-01-14');
  });

  test('saves after travel moves the current date back', async () => {
    const services = await openCountChoice({ now: '2027-01-14T01:00' });
    services.clock.setTimeZone('America/Los_Angeles');
    await advanceClock(services, { minutes: 1 });
    await saveChoice(/^Keep my date/);
    expect(readStoredState(services).profile.lapses[0].date).toBe('2027-01-13');
  });

  testOnAndroid('keeps the choice across Back to the previous step', async () => {
    await openCountChoice();
    await pressControl('radio', /^Keep my date/);
    await pressAndroidBack();
    await pressButton('Next');
    expect(screen.getByRole('radio', { name: /^Keep my date/ })).toBeChecked();
  });
});

test('offers the plan’s contacts as the next step', async () => {
  const contacts = [{ id: 'sister', name: 'My sister', number: '07700 900123' }];
  const services = await openCountChoice({ seed: (store) => saveSafetyPlan(store, { contacts }) });
  await saveChoice(/^Keep my date/);
  await pressButton(/My sister$/);
  expect(services.telephony.dialledNumbers).toEqual(['07700 900123']);
});

test('defers a milestone that is earned while the flow is open', async () => {
  const services = await openLapse({ profile: { recoveryStartDate: '2027-01-08' } });
  await advanceClock(services, { days: 1 });
  await pressButton('Close');
  expect(screen.queryByRole('button', { name: 'Keep going' })).toBeNull();
  await advanceClock(services, { minutes: 1 });
  expect(screen.getByRole('button', { name: 'Keep going' })).toBeOnTheScreen();
});

test('offers a start date from the lapse flow when there is none', async () => {
  await openCountChoice({ profile: {} });
  await pressButton('Skip this for now');
  await pressButton(/^Your days/);
  expect(screen.getByRole('button', { name: 'Set a start date' })).toBeOnTheScreen();
});
