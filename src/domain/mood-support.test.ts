import { buildTestMood } from '../../test/rules/record-builders';
import { getSuggestedSkillId } from './mood-support';

test.each([
  [1, [], 'anchor-points'],
  [2, ['Tired', 'Lonely'], 'anchor-points'],
  [2, ['Anxious'], 'slow-breathing'],
  [2, ['Anxious', 'Ashamed'], 'kind-hand'],
  [1, ['Ashamed', 'Craving'], 'ride-the-urge'],
  [5, ['Craving'], 'ride-the-urge'],
  [3, ['Anxious'], undefined],
] as const)('after rating %i with tags %j suggests %s', (rating, tags, expected) => {
  expect(getSuggestedSkillId(buildTestMood('2027-01-14', rating, [...tags]))).toBe(expected);
});
