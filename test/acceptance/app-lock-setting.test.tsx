import { screen } from '@testing-library/react-native';

import { setAppLockEnabled } from '../../src/store/actions/device-settings';
import { readStoredState, renderApp, resumeApp } from '../render-app';
import { pressButton, toggleSwitch } from '../user-actions';

const NO_SCREEN_LOCK_MESSAGE = /this phone has no screen lock/;

const renderWithLock = () => renderApp({ seed: (store) => setAppLockEnabled(store, true) });

async function toggleLock(services, result) {
  services.authentication.result = result;
  await pressButton('Settings');
  await toggleSwitch('Lock the app');
}

const isLockStored = (services) =>
  readStoredState(services).deviceSettings.isAppLockEnabled === true;

test.each([
  ['success', true],
  ['failure', false],
  ['unavailable', false],
])('switching on with the result %s stores %s', async (result, expectedValue) => {
  const services = await renderApp();
  await toggleLock(services, result);
  expect(isLockStored(services)).toBe(expectedValue);
});

test.each([
  ['success', false],
  ['failure', true],
  ['unavailable', false],
])('switching off with the result %s stores %s', async (result, expectedValue) => {
  const services = await renderWithLock();
  await toggleLock(services, result);
  expect(isLockStored(services)).toBe(expectedValue);
});

test('does not lock at the moment it is switched on', async () => {
  await toggleLock(await renderApp(), 'success');
  expect(screen.getByRole('switch', { name: 'Lock the app' })).toBeChecked();
});

test('reports a failed prompt', async () => {
  await toggleLock(await renderApp(), 'failure');
  expect(screen.getByRole('alert')).toHaveTextContent(/the lock is still off/);
});

test('explains that the phone needs a screen lock', async () => {
  await toggleLock(await renderApp(), 'unavailable');
  expect(screen.getByText(NO_SCREEN_LOCK_MESSAGE)).toBeOnTheScreen();
});

test('removes that explanation once a screen lock has been added', async () => {
  const services = await renderApp();
  await toggleLock(services, 'unavailable');
  services.authentication.result = 'success';
  await resumeApp(services);
  expect(screen.queryByText(NO_SCREEN_LOCK_MESSAGE)).not.toBeOnTheScreen();
});

test('warns when the phone’s screen lock has been removed', async () => {
  const services = await renderWithLock();
  services.authentication.result = 'unavailable';
  await pressButton('Settings');
  expect(screen.getByText(NO_SCREEN_LOCK_MESSAGE)).toBeOnTheScreen();
});

test('enables capture protection when switched on', async () => {
  const services = await renderApp();
  await toggleLock(services, 'success');
  expect(services.display.isCaptureProtected).toBe(true);
});

test('disables capture protection when switched off', async () => {
  const services = await renderWithLock();
  await toggleLock(services, 'success');
  expect(services.display.isCaptureProtected).toBe(false);
});
