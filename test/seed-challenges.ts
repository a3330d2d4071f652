import type { Challenge } from '../src/domain/records';
import type { Store } from '../src/store/store';
import { writeCollection } from '../src/store/write-records';
import { buildTestChallenge } from './rules/record-builders';

/** Returns a `seed` that stores one challenge for each item. The launch rolls over earlier weeks. */
export function createChallengeSeed(...items: Partial<Challenge>[]) {
  const challenges = items.map((fields, index) =>
    buildTestChallenge({ id: `challenge-${index}`, ...fields }),
  );
  return (store: Store) => writeCollection(store, 'challenges', challenges);
}
