import { parsePhoneNumber } from './phone-numbers';
import type { SafetyPlan } from './records';
import { RuleError } from './rule-error';
import { trimRequiredText, trimTextList } from './text';

export type SafetyContact = SafetyPlan['contacts'][number];

export const EMPTY_SAFETY_PLAN: SafetyPlan = {
  warningSigns: [],
  anchorPoints: [],
  reasons: [],
  contacts: [],
  saferSurroundings: [],
};

export function isSafetyPlanEmpty(plan: SafetyPlan | undefined): boolean {
  return Object.values(plan ?? EMPTY_SAFETY_PLAN).every((items) => items.length === 0);
}

/** Keeps `number` as it was typed. `parsePhoneNumber` gives the form to dial. */
function buildContact({ id, name, number }: SafetyContact): SafetyContact {
  if (!parsePhoneNumber(number)) {
    throw new RuleError('invalid_phone_number', `number of contact ${id} cannot be dialled`);
  }
  return { id, name: trimRequiredText(name, 'name'), number: number.trim() };
}

/** Replaces the sections named in `changes`, trimmed and without blank items. */
export function applySafetyPlanChanges(
  plan: SafetyPlan | undefined,
  changes: Partial<SafetyPlan>,
): SafetyPlan {
  const current = plan ?? EMPTY_SAFETY_PLAN;
  return {
    warningSigns: trimTextList(changes.warningSigns ?? current.warningSigns),
    anchorPoints: trimTextList(changes.anchorPoints ?? current.anchorPoints),
    reasons: trimTextList(changes.reasons ?? current.reasons),
    contacts: changes.contacts?.map(buildContact) ?? current.contacts,
    saferSurroundings: trimTextList(changes.saferSurroundings ?? current.saferSurroundings),
  };
}
