import { buildTestMood, groupMoodsByMonth } from '../../test/rules/record-builders';
import { findLatestDraftDate } from './mood-drafts';

const draft = { tags: [], note: 'Unsaved' };

test('finds the latest draft that is not in the future', () => {
  const moodsByDate = { '2027-01-15': draft, '2027-01-13': draft, '2027-01-02': draft };
  const records = { moodEntries: {}, drafts: { moodsByDate } };
  expect(findLatestDraftDate(records, '2027-01-14')).toBe('2027-01-13');
});

test('ignores a draft that is older than the saved entry', () => {
  const moodEntries = groupMoodsByMonth([buildTestMood('2027-01-14')]);
  const records = { moodEntries, drafts: { moodsByDate: { '2027-01-14': draft } } };
  expect(findLatestDraftDate(records, '2027-01-14')).toBeUndefined();
});
