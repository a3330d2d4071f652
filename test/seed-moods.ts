import { addDays, getConsecutiveDates } from '../src/domain/dates';
import type { MoodEntry, Rating } from '../src/domain/records';
import { saveMoodEntry } from '../src/store/actions/moods';
import type { Store } from '../src/store/store';
import { writeMonth } from '../src/store/write-records';
import { buildTestMood, groupMoodsByMonth } from './rules/record-builders';

export function seedMoods(store: Store, dates: string[], rating: Rating = 3, tags: string[] = []) {
  for (const date of dates) saveMoodEntry(store, { date, rating, tags });
}

/** Stores an entry for each of the last `dayCount` days, with one write a month for speed. */
export function seedDailyMoods(store: Store, dayCount: number, note?: string) {
  const dates = getConsecutiveDates(addDays(store.state.currentDate, 1 - dayCount), dayCount);
  const entries = dates.map((date): MoodEntry => ({ ...buildTestMood(date), note }));
  for (const [month, monthEntries] of Object.entries(groupMoodsByMonth(entries))) {
    writeMonth(store, 'moodEntries', month, monthEntries);
  }
}
