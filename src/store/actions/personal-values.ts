import { buildPersonalValues } from '../../domain/personal-values';
import type { Store } from '../store';
import { writeCollection } from '../write-records';
import { updateMilestonesAfterSave } from './milestones';

/** Replaces all personal values. Throws `RuleError` `personal_value_limit`. */
export function savePersonalValues(store: Store, labels: readonly string[]): void {
  writeCollection(store, 'personalValues', buildPersonalValues(labels));
  updateMilestonesAfterSave(store);
}
