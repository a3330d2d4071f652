import { hasSameRecords } from './collections';
import { findMoodEntry } from './moods';
import type { ByMonth, Drafts, MoodDraft, MoodEntry } from './records';
import { trimOptionalText } from './text';

export type MoodFields = Omit<MoodDraft, 'entryUpdatedAt'>;

interface MoodRecords {
  moodEntries: ByMonth<MoodEntry>;
  drafts: Drafts;
}

/** Returns what the Mood sheet opens with: the draft, else the saved entry, else empty fields. */
export function getMoodFields({ moodEntries, drafts }: MoodRecords, date: string): MoodFields {
  const entry = findMoodEntry(moodEntries, date);
  const draft = drafts.moodsByDate[date];
  // A draft outlives a save when its removal fails. It must not hide the newer entry.
  const source = draft && draft.entryUpdatedAt === entry?.updatedAt ? draft : entry;
  return { rating: source?.rating, tags: source?.tags ?? [], note: source?.note ?? '' };
}

export function hasUnsavedChanges(fields: MoodFields, entry: MoodEntry | undefined): boolean {
  return (
    fields.rating !== entry?.rating ||
    trimOptionalText(fields.note) !== entry?.note ||
    !hasSameRecords(fields.tags, entry?.tags ?? [])
  );
}
