import type { MoodEntry, Profile } from '../src/domain/records';
import { COLLECTION_NAMES } from '../src/store/collections';
import { createStore } from '../src/store/create-store';
import type { Store } from '../src/store/store';
import { writeCollection } from '../src/store/write-records';
import { createFakeServices, type FakeServices } from './fakes/create-fake-services';
import storageDump from './fixtures/storage-v1.json';

export const PROFILE: Profile = {
  mode: 'self_help',
  reminderEnabled: false,
  createdAt: '2027-01-01T09:00:00+00:00',
};

export function buildMoodEntry(date: string): MoodEntry {
  return { date, rating: 3, tags: [], updatedAt: `${date}T20:00:00+00:00` };
}

export function createServicesWithValues(values: Record<string, string>): FakeServices {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(values)) services.storage.values.set(key, value);
  return services;
}

/** Returns services whose storage holds the version 1 fixture, with `overrides` by key. */
export function createPopulatedServices(overrides: Record<string, string> = {}): FakeServices {
  return createServicesWithValues({ ...storageDump, ...overrides });
}

export function createStoreWithProfile(services: FakeServices): Store {
  const store = createStore(services);
  writeCollection(store, 'profile', PROFILE);
  return store;
}

export function dumpStorage(services: FakeServices): Record<string, string> {
  return Object.fromEntries(services.storage.values);
}

export function getRecords({ state }: Store) {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, state[name]]));
}

export function getStoredState(store: Store) {
  const { drafts, deviceSettings } = store.state;
  return { ...getRecords(store), drafts, deviceSettings };
}
