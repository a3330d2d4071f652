import { createOnboardedStore, openAppAt } from '../../../test/rules/create-onboarded-store';
import { recordLapse } from './lapses';
import { saveMoodEntry } from './moods';
import { logPractice } from './practice';

// The default date is 2027-01-14.

const saveRating = (store, rating, date = '2027-01-14') =>
  saveMoodEntry(store, { date, rating, tags: [] });

describe.each([
  ['a lapse', (store) => recordLapse(store, { id: 'lapse', choice: 'start_new_count' })],
  ['a rating of 1', (store) => saveRating(store, 1)],
])('after %s', (_description, saveRecord) => {
  function openAppAfterRecord(time) {
    const store = createOnboardedStore();
    saveRecord(store);
    openAppAt(store, time);
    return store;
  }

  test.each([
    ['2027-01-15T00:00', true],
    ['2027-01-15T08:59', true],
    ['2027-01-15T09:00', false],
    ['2027-01-16T03:00', false],
  ])('an app open at %s sets isCelebrationDeferred to %s', (time, expected) => {
    expect(openAppAfterRecord(time).state.isCelebrationDeferred).toBe(expected);
  });

  test('a save during the night keeps the deferral', () => {
    const store = openAppAfterRecord('2027-01-15T03:00');
    logPractice(store, { id: 'log', kind: 'skill', refId: 'ride-the-urge' });
    expect(store.state.isCelebrationDeferred).toBe(true);
  });
});

test('a rating of 2 causes no overnight deferral', () => {
  const store = createOnboardedStore();
  saveRating(store, 2);
  openAppAt(store, '2027-01-15T03:00');
  expect(store.state.isCelebrationDeferred).toBe(false);
});

test('a better rating on the next day ends the overnight deferral', () => {
  const store = createOnboardedStore();
  saveRating(store, 1);
  openAppAt(store, '2027-01-15T07:00');
  saveRating(store, 4, '2027-01-15');
  expect(store.state.isCelebrationDeferred).toBe(false);
});
