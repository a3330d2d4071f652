import { isRuleError, RuleError } from './rule-error';

test.each([
  ['the same code', new RuleError('challenge_limit', 'limit'), true],
  ['another code', new RuleError('future_date', 'date'), false],
  ['another error class', new Error('challenge_limit'), false],
])('matches an error of %s', (_, error, expected) => {
  expect(isRuleError(error, 'challenge_limit')).toBe(expected);
});
