import type { SafetyPlan } from '../../domain/records';
import { applySafetyPlanChanges } from '../../domain/safety-plan';
import type { Store } from '../store';
import { writeCollection } from '../write-records';

/**
 * Replaces the sections named in `changes`. Throws `RuleError` `invalid_phone_number` or
 * `blank_text` for a contact. A deferred celebration stays deferred, because the plan is edited
 * from Crisis and after a lapse.
 */
export function saveSafetyPlan(store: Store, changes: Partial<SafetyPlan>): void {
  writeCollection(store, 'safetyPlan', applySafetyPlanChanges(store.state.safetyPlan, changes));
}
