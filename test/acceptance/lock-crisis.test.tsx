import { screen } from '@testing-library/react-native';

import { setAppLockEnabled } from '../../src/store/actions/device-settings';
import { saveSafetyPlan } from '../../src/store/actions/safety-plan';
import { renderApp, resumeApp } from '../render-app';
import { pressButton } from '../user-actions';

async function returnFromCrisisCall() {
  const services = await renderApp({
    seed(store) {
      setAppLockEnabled(store, true);
      saveSafetyPlan(store, { contacts: [{ id: 'a', name: 'My sister', number: '07700 900123' }] });
    },
  });
  await pressButton('Get help');
  await pressButton('Call 116 123, Samaritans');
  await resumeApp(services);
  return services;
}

test('shows the public numbers on return from a call, without unlocking', async () => {
  await returnFromCrisisCall();
  expect(screen.getByRole('button', { name: 'Call 116 123, Samaritans' })).toBeOnTheScreen();
});

test('hides the personal plan on return from a call', async () => {
  await returnFromCrisisCall();
  expect(screen.queryByText('My sister')).not.toBeOnTheScreen();
});

test('goes back from those numbers to the lock screen', async () => {
  await returnFromCrisisCall();
  await pressButton('Go back');
  expect(screen.getByRole('heading', { name: 'Wellbeing is locked' })).toBeOnTheScreen();
});
