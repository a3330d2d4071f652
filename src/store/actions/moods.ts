import { getMonthRecords } from '../../domain/by-month';
import { getMonthKey } from '../../domain/dates';
import { hasUnsavedChanges, type MoodFields } from '../../domain/mood-drafts';
import { hasLowestRating } from '../../domain/mood-support';
import { buildMoodEntry, findMoodEntry, type MoodInput } from '../../domain/moods';
import type { MoodEntry } from '../../domain/records';
import { ignoreWriteError } from '../errors';
import type { Store } from '../store';
import { writeDrafts, writeMonth } from '../write-records';
import { deferCelebration, updateMilestonesAfterSave } from './milestones';

function getOtherEntriesInMonth(store: Store, date: string): MoodEntry[] {
  const monthEntries = getMonthRecords(store.state.moodEntries, getMonthKey(date));
  return monthEntries.filter((entry) => entry.date !== date);
}

export function discardMoodDraft(store: Store, date: string): void {
  const { [date]: draft, ...moodsByDate } = store.state.drafts.moodsByDate;
  if (draft) writeDrafts(store, { ...store.state.drafts, moodsByDate });
}

/** Stores `fields` as typed, or discards the draft when they match the saved entry. */
export function saveMoodDraft(store: Store, date: string, fields: MoodFields): void {
  const { drafts, moodEntries } = store.state;
  const entry = findMoodEntry(moodEntries, date);
  if (!hasUnsavedChanges(fields, entry)) return discardMoodDraft(store, date);
  const draft = { ...fields, entryUpdatedAt: entry?.updatedAt };
  writeDrafts(store, { ...drafts, moodsByDate: { ...drafts.moodsByDate, [date]: draft } });
}

/** Overwrites the entry of `input.date`. Throws `RuleError` `future_date` for a date after today. */
export function saveMoodEntry(store: Store, input: MoodInput): void {
  const entry = buildMoodEntry(input, store.services.clock.getTimestamp());
  const monthEntries = [...getOtherEntriesInMonth(store, entry.date), entry];
  writeMonth(store, 'moodEntries', getMonthKey(entry.date), monthEntries);
  // The entry is saved, and `getMoodFields` ignores a draft that is older than it.
  ignoreWriteError(() => discardMoodDraft(store, entry.date));
  updateMilestonesAfterSave(store, entry.date);
  if (hasLowestRating(entry)) deferCelebration(store);
}

export function deleteMoodEntry(store: Store, date: string): void {
  // The draft goes first, so that a successful deletion leaves no copy of the note.
  discardMoodDraft(store, date);
  writeMonth(store, 'moodEntries', getMonthKey(date), getOtherEntriesInMonth(store, date));
}
