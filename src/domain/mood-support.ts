import { addDays } from './dates';
import { findMoodEntry } from './moods';
import type { ByMonth, MoodEntry } from './records';

const URGE_TAG = 'Craving';
const DEFAULT_SKILL_ID = 'anchor-points';

// In order of priority. Each tag and skill ID names bundled content.
const TAG_SKILLS = [
  { tag: URGE_TAG, skillId: 'ride-the-urge' },
  { tag: 'Ashamed', skillId: 'kind-hand' },
  { tag: 'Anxious', skillId: 'slow-breathing' },
];

/** Returns the one skill that Today offers after a rating of 1 or 2, or after a craving. */
export function getSuggestedSkillId({ rating, tags }: MoodEntry): string | undefined {
  if (rating > 2 && !tags.includes(URGE_TAG)) return undefined;
  return TAG_SKILLS.find(({ tag }) => tags.includes(tag))?.skillId ?? DEFAULT_SKILL_ID;
}

/** The lowest rating adds "Talk to someone" to Today and defers any celebration. */
export function hasLowestRating(entry: MoodEntry): boolean {
  return entry.rating === 1;
}

/** Returns today's entry, or yesterday's while today has none, if that entry is rated 1. */
export function findRecentLowestEntry(
  entries: ByMonth<MoodEntry>,
  currentDate: string,
): MoodEntry | undefined {
  const entry =
    findMoodEntry(entries, currentDate) ?? findMoodEntry(entries, addDays(currentDate, -1));
  return entry && hasLowestRating(entry) ? entry : undefined;
}
