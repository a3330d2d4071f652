import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/create-fake-services';
import { launchApp, renderApp } from '../render-app';
import { seedStore } from '../seed-store';
import { pressButton, pressButtonTwice } from '../user-actions';

async function createServicesWithProfile() {
  const services = createFakeServices();
  await seedStore(services, { profile: { nickname: 'Sam' } });
  return services;
}

async function launchWithOpenFailure(reason) {
  const services = await createServicesWithProfile();
  services.storage.openFailure = reason;
  await launchApp(services);
  return services;
}

test('hides the splash screen once the first screen has rendered', async () => {
  const services = await renderApp();
  expect(services.lifecycle.isSplashScreenVisible).toBe(false);
});

describe('when storage cannot be opened', () => {
  test('hides the splash screen', async () => {
    const services = await launchWithOpenFailure('temporary');
    expect(services.lifecycle.isSplashScreenVisible).toBe(false);
  });

  test('opens the dialler from Get help', async () => {
    const services = await launchWithOpenFailure('undecryptable');
    await pressButton('Get help');
    await pressButton(/^Call 999/);
    expect(services.telephony.dialledNumbers).toEqual(['999']);
  });

  test('loads the stored data after a successful retry', async () => {
    const services = await launchWithOpenFailure('temporary');
    services.storage.openFailure = undefined;
    await pressButton('Retry');
    expect(screen.getByText('Good morning, Sam')).toBeOnTheScreen();
  });

  test('reports a failed retry', async () => {
    await launchWithOpenFailure('temporary');
    await pressButton('Retry');
    expect(screen.getByRole('alert')).toHaveTextContent('It still won’t open.');
  });

  test('keeps the data when the user cancels "Start again"', async () => {
    const services = await launchWithOpenFailure('undecryptable');
    await pressButton('Start again');
    await pressButton('Keep my data');
    expect(services.storage.eraseCount).toBe(0);
  });

  test('erases the data when the user confirms "Start again"', async () => {
    const services = await launchWithOpenFailure('undecryptable');
    await pressButton('Start again');
    await pressButton('Delete and start again');
    expect([...services.storage.values.keys()]).toEqual(['metadata']);
  });

  test('erases once on a double tap', async () => {
    const services = await launchWithOpenFailure('undecryptable');
    await pressButton('Start again');
    await pressButtonTwice('Delete and start again');
    expect(services.storage.eraseCount).toBe(1);
  });

  test('reports a failed erase', async () => {
    const services = await launchWithOpenFailure('undecryptable');
    services.storage.eraseError = new Error('simulated erase failure');
    await pressButton('Start again');
    await pressButton('Delete and start again');
    expect(screen.getByRole('alert')).toHaveTextContent(/^That didn’t work/);
  });
});

describe('when the data has a newer schema version', () => {
  beforeEach(async () => {
    const services = await createServicesWithProfile();
    services.storage.values.set('metadata', JSON.stringify({ schemaVersion: 99, generation: 1 }));
    await launchApp(services);
  });

  test('asks for an update', () => {
    expect(screen.getByRole('heading', { name: 'Please update the app' })).toBeOnTheScreen();
  });

  test('does not offer to erase the data', () => {
    expect(screen.queryByRole('button', { name: 'Start again' })).not.toBeOnTheScreen();
  });
});

describe('after a render error', () => {
  async function launchWithRenderError() {
    const services = await createServicesWithProfile();
    // React logs each error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    const clockSpy = jest.spyOn(services.clock, 'getTimestamp').mockImplementation(() => {
      throw new Error('simulated render error');
    });
    await launchApp(services);
    clockSpy.mockRestore();
    consoleSpy.mockRestore();
  }

  test('reaches the crisis numbers', async () => {
    await launchWithRenderError();
    await pressButton('Get help');
    expect(screen.getByRole('button', { name: /^Call 999/ })).toBeOnTheScreen();
  });

  test('returns to Today on "Try again"', async () => {
    await launchWithRenderError();
    await pressButton('Try again');
    expect(screen.getByText('Good morning, Sam')).toBeOnTheScreen();
  });
});
