import { hasSameRecords } from './collections';
import { findMoodEntry } from './moods';
import type { ByMonth, Drafts, MoodDraft, MoodEntry } from './records';
import { trimOptionalText } from './text';

export type MoodFields = Omit<MoodDraft, 'entryUpdatedAt'>;

interface MoodRecords {
  moodEntries: ByMonth<MoodEntry>;
  drafts: Drafts;
}

export function findMoodDraft(
  { moodEntries, drafts }: MoodRecords,
  date: string,
): MoodDraft | undefined {
  const draft = drafts.moodsByDate[date];
  // A draft outlives a save when its removal fails. It must not hide the newer entry.
  return draft?.entryUpdatedAt === findMoodEntry(moodEntries, date)?.updatedAt ? draft : undefined;
}

/** Ignores a draft dated after `currentDate`, which cannot be saved yet. */
export function findLatestDraftDate(records: MoodRecords, currentDate: string): string | undefined {
  return Object.keys(records.drafts.moodsByDate)
    .filter((date) => date <= currentDate && findMoodDraft(records, date))
    .sort()
    .at(-1);
}

/** Returns what the Mood sheet opens with: the draft, else the saved entry, else empty fields. */
export function getMoodFields(records: MoodRecords, date: string): MoodFields {
  const source = findMoodDraft(records, date) ?? findMoodEntry(records.moodEntries, date);
  return { rating: source?.rating, tags: source?.tags ?? [], note: source?.note ?? '' };
}

export function hasUnsavedChanges(fields: MoodFields, entry: MoodEntry | undefined): boolean {
  return (
    fields.rating !== entry?.rating ||
    trimOptionalText(fields.note) !== entry?.note ||
    !hasSameRecords(fields.tags, entry?.tags ?? [])
  );
}
