import {
  createOnboardedStore,
  launchStore,
  openAppAt,
} from '../../../test/rules/create-onboarded-store';
import { getMilestoneMessage } from '../../content/milestone-messages';
import { getPendingCelebration, MILESTONE_DEFINITIONS } from '../../domain/milestones';
import { handleAppOpen } from './app-open';
import { recordLapse } from './lapses';
import { deferCelebration, markMilestonesCelebrated } from './milestones';
import { deleteMoodEntry, saveMoodEntry } from './moods';
import { updateProfile } from './profile';

const getEarnedIds = ({ state }) => state.milestones.map(({ id }) => id);
const getPendingIds = ({ state }) =>
  getPendingCelebration(state, state.currentDate).map(({ id }) => id);
const isMilestonesKey = (key: string) => key.endsWith('milestones');

function createStoreOnDaySeven() {
  return createOnboardedStore({ profile: { recoveryStartDate: '2027-01-07' } });
}

function saveFebruaryMoods(store, days: number[]) {
  for (const day of days) saveMoodEntry(store, { date: '2027-02-0' + day, rating: 3, tags: [] });
}

test.each(MILESTONE_DEFINITIONS)('has a bundled message for $id', ({ id }) => {
  expect(getMilestoneMessage(id)).toMatchObject({ id });
});

describe('days milestones', () => {
  test.each([
    ['2027-05-23', '2027-05-23T23:59', undefined],
    ['2027-05-23', '2027-05-24T00:00', 'clean_days-1'],
    ['2027-03-01', '2028-02-28T23:59', 'clean_days-180'],
    ['2027-03-01', '2028-02-29T00:00', 'clean_days-365'],
  ])('from %s, leads the celebration at %s with %s', (recoveryStartDate, localTime, expectedId) => {
    const store = createOnboardedStore({
      now: recoveryStartDate + 'T09:00',
      profile: { recoveryStartDate },
    });
    openAppAt(store, localTime);
    expect(getPendingIds(store)[0]).toBe(expectedId);
  });

  test('shares one celebration, highest first', () => {
    expect(getPendingIds(createStoreOnDaySeven())).toEqual(['clean_days-7', 'clean_days-1']);
  });

  test('is not celebrated again after a restart', () => {
    const store = createStoreOnDaySeven();
    markMilestonesCelebrated(store);
    expect(getPendingIds(launchStore(store.services))).toEqual([]);
  });

  test('celebrates only the new milestone after an earlier start date', () => {
    const store = createStoreOnDaySeven();
    markMilestonesCelebrated(store);
    updateProfile(store, { recoveryStartDate: '2026-12-01' });
    expect(getPendingIds(store)).toEqual(['clean_days-30']);
  });

  test.each([
    ['2027-01-31', ['clean_days-1', 'clean_days-7', 'mood_streak-7']],
    ['2027-02-01', ['clean_days-1', 'mood_streak-7']],
    [undefined, ['mood_streak-7']],
  ])('recomputes only days milestones for start date %s', (recoveryStartDate, expectedIds) => {
    const store = createOnboardedStore({
      now: '2027-02-07T09:00',
      profile: { recoveryStartDate: '2027-01-01' },
    });
    saveFebruaryMoods(store, [1, 2, 3, 4, 5, 6, 7]);
    updateProfile(store, { recoveryStartDate });
    expect(getEarnedIds(store)).toEqual(expectedIds);
  });

  test('is not celebrated again after the date moves back and forward', () => {
    const store = createStoreOnDaySeven();
    markMilestonesCelebrated(store);
    openAppAt(store, '2027-01-13T20:00');
    openAppAt(store, '2027-01-14T09:00');
    expect(getPendingIds(store)).toEqual([]);
  });

  test.each([
    ['start_new_count', ['clean_days-1']],
    ['keep_date', []],
  ] as const)('after a lapse with %s celebrates %j the next day', (choice, expectedIds) => {
    const store = createStoreOnDaySeven();
    markMilestonesCelebrated(store);
    recordLapse(store, { id: 'lapse', choice });
    openAppAt(store, '2027-01-15T09:00');
    expect(getPendingIds(store)).toEqual(expectedIds);
  });
});

describe('mood streak', () => {
  const createFebruaryStore = () => createOnboardedStore({ now: '2027-02-07T22:00' });

  test.each([
    [[1, 2, 3, 4, 5, 6], []],
    [[1, 2, 3, 4, 5, 6, 7], ['mood_streak-7']],
    [[1, 2, 3, 5, 6, 7, 4], ['mood_streak-7']],
    [[7, 6, 5, 4, 3, 2, 1], ['mood_streak-7']],
  ])('after saving days %j celebrates %j', (days, expectedIds) => {
    const store = createFebruaryStore();
    saveFebruaryMoods(store, days);
    expect(getPendingIds(store)).toEqual(expectedIds);
  });

  test('is celebrated once when the seventh day is saved twice', () => {
    const store = createFebruaryStore();
    saveFebruaryMoods(store, [1, 2, 3, 4, 5, 6, 7]);
    markMilestonesCelebrated(store);
    saveFebruaryMoods(store, [7]);
    expect(getPendingIds(store)).toEqual([]);
  });

  test('stays earned after an entry is deleted', () => {
    const store = createFebruaryStore();
    saveFebruaryMoods(store, [1, 2, 3, 4, 5, 6, 7]);
    deleteMoodEntry(store, '2027-02-04');
    handleAppOpen(store);
    expect(getEarnedIds(store)).toEqual(['mood_streak-7']);
  });

  test('is earned at a later app open when its write failed', () => {
    const store = createFebruaryStore();
    store.services.storage.failWrites(isMilestonesKey);
    saveFebruaryMoods(store, [1, 2, 3, 4, 5, 6, 7]);
    store.services.storage.restoreWrites();
    openAppAt(store, '2027-06-01T09:00');
    expect(getPendingIds(store)).toEqual(['mood_streak-7']);
  });
});

describe('failed milestone writes', () => {
  test('does not celebrate the ended period after a new count', () => {
    const store = createStoreOnDaySeven();
    store.services.storage.failWrites(isMilestonesKey);
    recordLapse(store, { id: 'lapse', choice: 'start_new_count' });
    expect(getPendingIds(store)).toEqual([]);
  });

  test('defers a celebration that cannot be marked as shown', () => {
    const store = createStoreOnDaySeven();
    store.services.storage.failWrites();
    markMilestonesCelebrated(store);
    expect(store.state.isCelebrationDeferred).toBe(true);
  });
});

describe('deferral', () => {
  const saveRating = (rating) => (store) =>
    saveMoodEntry(store, { date: '2027-01-14', rating, tags: [] });

  test.each([
    ['a rating of 1', saveRating(1)],
    ['a lapse', (store) => recordLapse(store, { id: 'lapse', choice: 'keep_date' })],
  ])('starts after %s', (_, action) => {
    const store = createOnboardedStore();
    action(store);
    expect(store.state.isCelebrationDeferred).toBe(true);
  });

  test.each([
    ['the next save', saveRating(2)],
    ['the next app open', handleAppOpen],
  ])('ends with %s', (_, action) => {
    const store = createOnboardedStore();
    deferCelebration(store);
    action(store);
    expect(store.state.isCelebrationDeferred).toBe(false);
  });
});
