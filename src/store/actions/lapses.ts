import { applyLapse, getEndedPeriods, type LapseInput, removeLapse } from '../../domain/recovery';
import { readCurrentDate } from '../current-date';
import { requireProfile } from '../require-profile';
import type { Store } from '../store';
import { writeCollection } from '../write-records';
import {
  deferCelebration,
  markMilestonesCelebrated,
  updateMilestones,
  updateMilestonesAfterSave,
} from './milestones';

/** Idempotent by `input.id`. Throws `RuleError` `future_date` for a date after today. */
export function recordLapse(store: Store, input: LapseInput): void {
  const profile = applyLapse(requireProfile(store), input, readCurrentDate(store));
  writeCollection(store, 'profile', profile);
  updateMilestonesAfterSave(store);
  deferCelebration(store);
}

/** Does nothing for an unknown `id`. */
export function deleteLapse(store: Store, id: string): void {
  const previousProfile = requireProfile(store);
  const profile = removeLapse(previousProfile, id);
  writeCollection(store, 'profile', profile);
  if (getEndedPeriods(profile).length === getEndedPeriods(previousProfile).length) return;
  // The restored count earns its days milestones again, but they have been celebrated before.
  updateMilestones(store);
  markMilestonesCelebrated(store);
}
