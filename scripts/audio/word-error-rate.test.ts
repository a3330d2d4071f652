import { calculateWordErrorRate } from './word-error-rate';

test.each([
  ['a substitution', 'put down the road'],
  ['a deletion', 'put the rope'],
  ['an insertion', 'put down all the rope'],
])('counts %s as one error', (_, actualText) => {
  expect(calculateWordErrorRate('put down the rope', actualText)).toBe(0.25);
});

test('ignores case, punctuation and the style of apostrophe', () => {
  expect(calculateWordErrorRate('Don’t wait. Call.', "don't wait call")).toBe(0);
});

test('returns 1 for an empty transcript', () => {
  expect(calculateWordErrorRate('put down the rope', '')).toBe(1);
});
