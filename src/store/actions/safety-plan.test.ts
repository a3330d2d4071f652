import { createOnboardedStore } from '../../../test/rules/create-onboarded-store';
import { getRuleErrorCode } from '../../../test/rules/get-rule-error-code';
import { EMPTY_SAFETY_PLAN, isSafetyPlanEmpty } from '../../domain/safety-plan';
import { saveSafetyPlan } from './safety-plan';

const contact = { id: 'contact', name: 'My sister', number: '+44 (0)7700 900-123' };

test('replaces one section and keeps the others', () => {
  const store = createOnboardedStore();
  saveSafetyPlan(store, { reasons: ['My health'], warningSigns: ['Payday'] });
  saveSafetyPlan(store, { warningSigns: [' Not sleeping ', ' '] });
  expect(store.state.safetyPlan).toEqual({
    ...EMPTY_SAFETY_PLAN,
    reasons: ['My health'],
    warningSigns: ['Not sleeping'],
  });
});

test('keeps a number as it was typed', () => {
  const store = createOnboardedStore();
  saveSafetyPlan(store, { contacts: [contact] });
  expect(store.state.safetyPlan.contacts).toEqual([contact]);
});

test.each([
  [{ number: 'ask mum' }, 'invalid_phone_number'],
  [{ name: ' ' }, 'blank_text'],
])('refuses a contact with %j', (fields, expected) => {
  const changes = { contacts: [{ ...contact, ...fields }] };
  expect(getRuleErrorCode(() => saveSafetyPlan(createOnboardedStore(), changes))).toBe(expected);
});

test.each([
  ['no plan', undefined, true],
  ['a plan without items', EMPTY_SAFETY_PLAN, true],
  ['a plan with one contact', { ...EMPTY_SAFETY_PLAN, contacts: [contact] }, false],
])('decides whether %s is empty', (_, plan, expected) => {
  expect(isSafetyPlanEmpty(plan)).toBe(expected);
});
