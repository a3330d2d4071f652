import { readCurrentDate } from '../current-date';
import { ignoreWriteError } from '../errors';
import type { Store } from '../store';
import { updateChallengeWeek } from './challenges';
import { resetCelebrationDeferral, updateMilestones } from './milestones';

/** Call at launch, on resume, at midnight and after a restore. Never throws on a failed write. */
export function handleAppOpen(store: Store): void {
  store.state.currentDate = readCurrentDate(store);
  resetCelebrationDeferral(store);
  // The next app open or challenge action repeats a rollover that failed.
  ignoreWriteError(() => updateChallengeWeek(store));
  updateMilestones(store);
}
