import { createOnboardedStore } from '../../../test/rules/create-onboarded-store';
import { getRuleErrorCode } from '../../../test/rules/get-rule-error-code';
import { getValueLinkOptions } from '../../domain/personal-values';
import { savePersonalValues } from './personal-values';

test('drops blank and repeated values', () => {
  const store = createOnboardedStore();
  savePersonalValues(store, ['Health', ' My dog ', '', 'health']);
  expect(store.state.personalValues).toEqual(['Health', 'My dog']);
});

test.each([
  [['a', 'b', 'c', 'd', 'e'], undefined],
  [['a', 'b', 'c', 'd', 'e', 'f'], 'personal_value_limit'],
])('applies the limit of five to %j', (labels, expected) => {
  expect(getRuleErrorCode(() => savePersonalValues(createOnboardedStore(), labels))).toBe(expected);
});

test('leads the value-link options with personal values', () => {
  expect(getValueLinkOptions(['My dog', 'Family'], ['Health', 'Family'])).toEqual([
    'My dog',
    'Family',
    'Health',
  ]);
});
