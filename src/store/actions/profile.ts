import {
  applyProfileChanges,
  buildProfile,
  type ProfileChanges,
  type ProfileInput,
  setProgrammeWeek,
} from '../../domain/profile';
import { readCurrentDate } from '../current-date';
import { requireProfile } from '../require-profile';
import type { Store } from '../store';
import { writeCollection } from '../write-records';
import { updateMilestonesAfterSave } from './milestones';

/** Throws `RuleError` `future_date` for a new start date after today. */
export function updateProfile(store: Store, changes: ProfileChanges): void {
  const profile = applyProfileChanges(requireProfile(store), changes, readCurrentDate(store));
  writeCollection(store, 'profile', profile);
  updateMilestonesAfterSave(store);
}

/**
 * Completes onboarding with the reminder off; call `setReminder` afterwards. A repeated call
 * updates the profile. Throws `RuleError` `future_date` for a start date after today.
 */
export function createProfile(store: Store, input: ProfileInput): void {
  if (store.state.profile) return updateProfile(store, input);
  writeCollection(store, 'profile', buildProfile(input, store.services.clock.getTimestamp()));
  updateMilestonesAfterSave(store);
}

/** Answers the group-week question with the same or the next week, and restarts its seven days. */
export function confirmProgrammeWeek(store: Store, week: number): void {
  const profile = setProgrammeWeek(requireProfile(store), week, readCurrentDate(store));
  writeCollection(store, 'profile', profile);
}
