import {
  createOnboardedStore,
  launchStore,
  openAppInTimeZone,
  recordWrittenKeys,
} from '../../../test/rules/create-onboarded-store';
import { getRuleErrorCode } from '../../../test/rules/get-rule-error-code';
import { buildTestMood } from '../../../test/rules/record-builders';
import { feelingTags } from '../../content/feeling-tags';
import { findSkill } from '../../content/skills';
import { flattenMonths } from '../../domain/by-month';
import { getMoodFields } from '../../domain/mood-drafts';
import { getSuggestedSkillId } from '../../domain/mood-support';
import { StorageWriteError } from '../errors';
import { deleteMoodEntry, saveMoodDraft, saveMoodEntry } from './moods';

const date = '2027-01-14';
const input = { date, rating: 4, tags: ['Calm'], note: 'Saved' } as const;
const draft = { rating: 2, tags: [], note: 'Still typing ' } as const;

describe('saveMoodEntry', () => {
  test('overwrites the entry of the same day', () => {
    const store = createOnboardedStore();
    saveMoodEntry(store, { ...input, rating: 2 });
    saveMoodEntry(store, input);
    expect(flattenMonths(store.state.moodEntries)).toMatchObject([input]);
  });

  test.each([
    [' Café, "ok" \\ ŵ 🙂\nnext ', 'Café, "ok" \\ ŵ 🙂\nnext'],
    [' \n ', undefined],
  ])('stores the note %j as %j', (note, expected) => {
    const store = createOnboardedStore();
    saveMoodEntry(store, { ...input, note });
    expect(flattenMonths(launchStore(store.services).state.moodEntries)[0].note).toBe(expected);
  });

  test.each([
    ['2027-01-06', undefined],
    ['2027-01-07', 'future_date'],
  ])('judges %s by the local date on a New York evening', (entryDate, expected) => {
    const store = createOnboardedStore({ now: '2027-01-06T20:25', timeZone: 'America/New_York' });
    expect(getRuleErrorCode(() => saveMoodEntry(store, { ...input, date: entryDate }))).toBe(
      expected,
    );
  });

  test('saves to the date of the sheet after midnight', () => {
    const store = createOnboardedStore({ now: '2027-02-09T23:58' });
    const sheetDate = store.state.currentDate;
    store.services.clock.advance({ minutes: 5 });
    saveMoodEntry(store, { ...input, date: sheetDate });
    expect(flattenMonths(store.state.moodEntries)).toMatchObject([{ date: '2027-02-09' }]);
  });

  test('keeps an entry that travel makes future-dated', () => {
    const store = createOnboardedStore({ now: '2027-04-12T08:00', timeZone: 'Asia/Singapore' });
    saveMoodEntry(store, { ...input, date: '2027-04-12' });
    openAppInTimeZone(store, 'America/Los_Angeles');
    expect(store.state.currentDate).toBe('2027-04-11');
    expect(flattenMonths(store.state.moodEntries)).toMatchObject([{ date: '2027-04-12' }]);
  });

  test('writes only the month of the entry', () => {
    const store = createOnboardedStore();
    saveMoodEntry(store, { ...input, date: '2026-12-31' });
    expect(recordWrittenKeys(store, () => saveMoodEntry(store, input))).toEqual([
      '1/moodEntries/2027-01',
    ]);
  });

  test('keeps the draft when the write fails', () => {
    const store = createOnboardedStore();
    saveMoodDraft(store, date, draft);
    store.services.storage.failWrites((key) => key.includes('moodEntries'));
    expect(() => saveMoodEntry(store, input)).toThrow(StorageWriteError);
    expect(getMoodFields(store.state, date)).toEqual(draft);
  });
});

describe('drafts', () => {
  test('opens empty without an entry or a draft', () => {
    expect(getMoodFields(createOnboardedStore().state, date)).toEqual({ tags: [], note: '' });
  });

  test('restores an edit of a saved entry after a restart', () => {
    const store = createOnboardedStore();
    saveMoodEntry(store, input);
    saveMoodDraft(store, date, draft);
    expect(getMoodFields(launchStore(store.services).state, date)).toEqual(draft);
  });

  test('removes the draft on save', () => {
    const store = createOnboardedStore();
    saveMoodDraft(store, date, draft);
    saveMoodEntry(store, input);
    expect(store.state.drafts.moodsByDate).toEqual({});
  });

  test('stores no draft that matches the saved entry', () => {
    const store = createOnboardedStore();
    saveMoodEntry(store, input);
    saveMoodDraft(store, date, { rating: 4, tags: ['Calm'], note: 'Saved ' });
    expect(store.state.drafts.moodsByDate).toEqual({});
  });

  test('shows the saved entry when removing its draft failed', () => {
    const store = createOnboardedStore();
    saveMoodDraft(store, date, draft);
    store.services.storage.failWrites((key) => key === 'drafts');
    saveMoodEntry(store, input);
    expect(getMoodFields(launchStore(store.services).state, date).note).toBe('Saved');
  });
});

describe('deleteMoodEntry', () => {
  test('keeps the other days of the month', () => {
    const store = createOnboardedStore();
    saveMoodEntry(store, input);
    saveMoodEntry(store, { ...input, date: '2027-01-13' });
    deleteMoodEntry(store, date);
    expect(flattenMonths(store.state.moodEntries)).toMatchObject([{ date: '2027-01-13' }]);
  });

  test('leaves no copy of the note in storage', () => {
    const store = createOnboardedStore();
    saveMoodEntry(store, input);
    saveMoodDraft(store, date, { ...draft, note: 'Saved, and more' });
    deleteMoodEntry(store, date);
    expect([...store.services.storage.values.values()].join()).not.toContain('Saved');
  });
});

test('suggests four bundled skills across the bundled feeling tags', () => {
  const skillIds = new Set(
    feelingTags.map((tag) => getSuggestedSkillId(buildTestMood(date, 2, [tag]))),
  );
  expect([...skillIds].filter((skillId) => findSkill(skillId))).toHaveLength(4);
});
