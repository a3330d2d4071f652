import { CRAVING_TAG, feelingTags } from './feeling-tags';

test('has no duplicate tag', () => {
  expect(feelingTags).toEqual([...new Set(feelingTags)]);
});

test('includes the craving tag', () => {
  expect(feelingTags).toContain(CRAVING_TAG);
});
