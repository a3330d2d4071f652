import type { ProfileInput } from '../../src/domain/profile';
import { handleAppOpen } from '../../src/store/actions/app-open';
import { createProfile } from '../../src/store/actions/profile';
import { createStore } from '../../src/store/create-store';
import type { Store } from '../../src/store/store';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../fakes/create-fake-services';

export interface TestStore extends Store {
  readonly services: FakeServices;
}

/** Simulates a launch on the storage of `services`. */
export function launchStore(services: FakeServices): TestStore {
  const store = createStore(services) as TestStore;
  handleAppOpen(store);
  return store;
}

/** The clock defaults to Thursday 2027-01-14 09:30 in London. */
export function createOnboardedStore({
  profile,
  ...options
}: FakeServicesOptions & { profile?: Partial<ProfileInput> } = {}): TestStore {
  const store = launchStore(createFakeServices(options));
  createProfile(store, { mode: 'self_help', ...profile });
  return store;
}

export function openAppAt(store: TestStore, localTime: string): void {
  store.services.clock.setTime(localTime);
  handleAppOpen(store);
}

export function openAppInTimeZone(store: TestStore, timeZone: string): void {
  store.services.clock.setTimeZone(timeZone);
  handleAppOpen(store);
}

/** Returns the keys that `action` writes, in order. */
export function recordWrittenKeys(store: TestStore, action: () => void): string[] {
  const { writes } = store.services.storage;
  const startIndex = writes.length;
  action();
  return writes.slice(startIndex).map(({ key }) => key);
}
