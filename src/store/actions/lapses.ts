import { applyLapse, type LapseInput } from '../../domain/recovery';
import { readCurrentDate } from '../current-date';
import { requireProfile } from '../require-profile';
import type { Store } from '../store';
import { writeCollection } from '../write-records';
import { deferCelebration, updateMilestonesAfterSave } from './milestones';

/** Idempotent by `input.id`. Throws `RuleError` `future_date` for a date after today. */
export function recordLapse(store: Store, input: LapseInput): void {
  const profile = applyLapse(requireProfile(store), input, readCurrentDate(store));
  writeCollection(store, 'profile', profile);
  updateMilestonesAfterSave(store);
  deferCelebration(store);
}
