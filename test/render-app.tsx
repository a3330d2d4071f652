import { act, render, screen } from '@testing-library/react-native';

import { App } from '../src/root/app';
import { createStore } from '../src/store/create-store';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from './fakes/create-fake-services';
import { seedStore, type SeedOptions } from './seed-store';

export async function launchApp(services: FakeServices) {
  jest.useFakeTimers();
  render(<App services={services} />);
  await flushUpdates();
}

/** Runs `emitEvent`, then lets the resulting promises, store notifications and frames finish. */
export async function flushUpdates(emitEvent?: () => unknown) {
  await act(async () => {
    emitEvent?.();
  });
  await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Launches the whole app with fake services, by default for a user who has finished onboarding. */
export async function renderApp(options: FakeServicesOptions & SeedOptions = {}) {
  const services = createFakeServices(options);
  await seedStore(services, options);
  await launchApp(services);
  return services;
}

/** Simulates a killed process and a new launch on the same device. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  await launchApp(services);
}

export async function resumeApp(services: FakeServices) {
  await flushUpdates(() => services.lifecycle.emit('background'));
  await flushUpdates(() => services.lifecycle.emit('active'));
}

/** Moves the clock while the app is in the background. */
export async function advanceClock(
  services: FakeServices,
  duration: Parameters<FakeServices['clock']['advance']>[0],
) {
  services.clock.advance(duration);
  await resumeApp(services);
}

/** Moves the clock and the timers together while the app stays open. */
export async function advanceTimers(services: FakeServices, seconds: number) {
  services.clock.advance({ seconds });
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

/** Loads what is in storage, independently of the running app's state. */
export function readStoredState(services: FakeServices) {
  return createStore(services).state;
}
