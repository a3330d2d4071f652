import type { ProfileInput } from '../src/domain/profile';
import { markMilestonesCelebrated } from '../src/store/actions/milestones';
import { createProfile } from '../src/store/actions/profile';
import { createStore } from '../src/store/create-store';
import type { Store } from '../src/store/store';
import type { FakeServices } from './fakes/create-fake-services';

export interface SeedOptions {
  /** Fields of the profile of an existing user, or `null` for a new install. */
  profile?: Partial<ProfileInput> | null;
  /** Adds records through the real actions. It may move the clock, which is restored afterwards. */
  seed?: (store: Store, services: FakeServices) => void | Promise<void>;
  /** By default, milestones that the seeded records earn count as already celebrated. */
  isCelebrationPending?: boolean;
}

/** Writes the data that exists before the app launches. */
export async function seedStore(
  services: FakeServices,
  { profile = {}, seed, isCelebrationPending }: SeedOptions,
) {
  if (profile === null) return;
  const launchTime = services.clock.getTimestamp().slice(0, 19);
  const store = createStore(services);
  createProfile(store, { mode: 'self_help', ...profile });
  await seed?.(store, services);
  services.clock.setTime(launchTime);
  if (!isCelebrationPending) markMilestonesCelebrated(store);
}
