import {
  createOnboardedStore,
  openAppAt,
  openAppInTimeZone,
  recordWrittenKeys,
} from '../../../test/rules/create-onboarded-store';
import { getRuleErrorCode } from '../../../test/rules/get-rule-error-code';
import { getCarryOverOffer } from '../../domain/challenge-rollover';
import { getActiveChallenges, isChallengeAchieved } from '../../domain/challenges';
import { StorageWriteError } from '../errors';
import {
  acceptCarryOver,
  declineCarryOver,
  deleteChallenge,
  saveChallenge,
  setChallengeDayDone,
} from './challenges';

const NEXT_MONDAY = '2027-01-18T09:00';
const FIVE_IDS = ['a', 'b', 'c', 'd', 'e'];

function addChallenges(store, ids: string[], targetDays = 3) {
  for (const id of ids) saveChallenge(store, { id, title: id, valueLink: 'Health', targetDays });
}

function createStoreWithChallenges(ids: string[], options = {}) {
  const store = createOnboardedStore(options);
  addChallenges(store, ids);
  return store;
}

const getOfferedIds = ({ state }) => getCarryOverOffer(state.challenges).map(({ id }) => id);
const getActive = ({ state }) => getActiveChallenges(state.challenges, state.currentDate);

describe('saveChallenge', () => {
  test('refuses a sixth challenge, even when the others are achieved', () => {
    const store = createOnboardedStore();
    addChallenges(store, FIVE_IDS, 1);
    for (const id of FIVE_IDS) setChallengeDayDone(store, id, '2027-01-14', true);
    expect(getRuleErrorCode(() => addChallenges(store, ['f']))).toBe('challenge_limit');
    expect(store.state.challenges).toHaveLength(5);
  });

  test('edits a challenge at the limit and keeps its ticks', () => {
    const store = createStoreWithChallenges(FIVE_IDS);
    setChallengeDayDone(store, 'a', '2027-01-12', true);
    saveChallenge(store, { id: 'a', title: ' Cook ', valueLink: '', targetDays: 2 });
    expect(store.state.challenges[0]).toEqual({
      id: 'a',
      title: 'Cook',
      targetDays: 2,
      weekStart: '2027-01-11',
      doneDates: ['2027-01-12'],
      archived: false,
    });
  });

  test('frees a slot on deletion', () => {
    const store = createStoreWithChallenges(FIVE_IDS);
    deleteChallenge(store, 'a');
    addChallenges(store, ['f']);
    expect(getActive(store).map(({ id }) => id)).toEqual(['b', 'c', 'd', 'e', 'f']);
  });

  test('refuses a blank title', () => {
    expect(getRuleErrorCode(() => addChallenges(createOnboardedStore(), ['   ']))).toBe(
      'blank_text',
    );
  });
});

describe('setChallengeDayDone', () => {
  test('counts Sunday in the week that began on Monday', () => {
    const store = createStoreWithChallenges(['a'], { now: '2027-01-03T12:00', regionCode: 'US' });
    for (const date of ['2026-12-31', '2027-01-01', '2027-01-03'])
      setChallengeDayDone(store, 'a', date, true);
    expect(store.state.challenges.filter(isChallengeAchieved)).toMatchObject([
      { weekStart: '2026-12-28' },
    ]);
  });

  test.each(['2027-01-07', '2027-01-03'])('refuses %s on a New York Wednesday evening', (date) => {
    const store = createStoreWithChallenges(['a'], {
      now: '2027-01-06T20:25',
      timeZone: 'America/New_York',
    });
    expect(getRuleErrorCode(() => setChallengeDayDone(store, 'a', date, true))).toBe(
      'date_not_tickable',
    );
  });

  test.each([
    [true, ['2027-01-14']],
    [false, []],
  ])('sets a ticked day to %s', (isDone, expected) => {
    const store = createStoreWithChallenges(['a']);
    setChallengeDayDone(store, 'a', '2027-01-14', true);
    setChallengeDayDone(store, 'a', '2027-01-14', isDone);
    expect(store.state.challenges[0].doneDates).toEqual(expected);
  });

  test('writes no other collection', () => {
    const store = createStoreWithChallenges(['a']);
    const keys = recordWrittenKeys(store, () =>
      setChallengeDayDone(store, 'a', '2027-01-14', true),
    );
    expect(keys).toEqual(['1/challenges']);
  });
});

describe('rollover', () => {
  test('archives only unfinished challenges', () => {
    const store = createStoreWithChallenges(['a']);
    addChallenges(store, ['b'], 1);
    setChallengeDayDone(store, 'b', '2027-01-14', true);
    openAppAt(store, NEXT_MONDAY);
    expect(store.state.challenges.map(({ archived }) => archived)).toEqual([true, false]);
  });

  test.each([
    ['2027-01-17T23:59', []],
    ['2027-01-18T00:01', ['a']],
    ['2027-09-01T09:00', ['a']],
  ])('at %s offers %j', (localTime, expectedIds) => {
    const store = createStoreWithChallenges(['a']);
    openAppAt(store, localTime);
    expect(getOfferedIds(store)).toEqual(expectedIds);
  });

  test('offers only the latest week with unfinished challenges', () => {
    const store = createStoreWithChallenges(['a']);
    openAppAt(store, NEXT_MONDAY);
    addChallenges(store, ['b']);
    openAppAt(store, '2027-01-25T09:00');
    expect(getOfferedIds(store)).toEqual(['b']);
  });

  test('repeats a failed rollover in the next challenge action', () => {
    const store = createStoreWithChallenges(['a']);
    store.services.storage.failWrites();
    openAppAt(store, NEXT_MONDAY);
    store.services.storage.restoreWrites();
    addChallenges(store, ['b']);
    expect(getOfferedIds(store)).toEqual(['a']);
  });

  test('reopens the week when travel returns to Sunday', () => {
    const store = createStoreWithChallenges(['a'], { timeZone: 'Asia/Singapore' });
    openAppAt(store, NEXT_MONDAY);
    openAppInTimeZone(store, 'America/Los_Angeles');
    expect(getActive(store)).toMatchObject([{ id: 'a' }]);
    expect(getOfferedIds(store)).toEqual([]);
  });

  test.each([
    ['answered', declineCarryOver, []],
    ['unanswered', () => undefined, ['a']],
  ])('keeps an offer %s when the week ends a second time', (_, answer, expectedIds) => {
    const store = createStoreWithChallenges(['a']);
    openAppAt(store, NEXT_MONDAY);
    answer(store);
    openAppAt(store, '2027-01-17T20:00');
    openAppAt(store, NEXT_MONDAY);
    expect(getOfferedIds(store)).toEqual(expectedIds);
  });
});

describe('carry-over', () => {
  function createStoreWithOffer() {
    const store = createStoreWithChallenges(['a', 'b']);
    setChallengeDayDone(store, 'a', '2027-01-14', true);
    openAppAt(store, NEXT_MONDAY);
    return store;
  }

  test('copies a chosen challenge into this week without its ticks', () => {
    const store = createStoreWithOffer();
    acceptCarryOver(store, ['a']);
    expect(getActive(store)).toEqual([
      {
        id: expect.any(String),
        title: 'a',
        valueLink: 'Health',
        targetDays: 3,
        weekStart: '2027-01-18',
        doneDates: [],
        archived: false,
      },
    ]);
  });

  test('closes the offer for the challenges that were not chosen', () => {
    const store = createStoreWithOffer();
    acceptCarryOver(store, ['a']);
    expect(getOfferedIds(store)).toEqual([]);
  });

  test('copies once on a double tap', () => {
    const store = createStoreWithOffer();
    acceptCarryOver(store, ['a', 'b']);
    acceptCarryOver(store, ['a', 'b']);
    expect(getActive(store)).toHaveLength(2);
  });

  test('copies nothing when declined', () => {
    const store = createStoreWithOffer();
    declineCarryOver(store);
    expect(getActive(store)).toEqual([]);
  });

  test('keeps the offer when the copies would exceed the limit', () => {
    const store = createStoreWithOffer();
    addChallenges(store, ['c', 'd', 'e', 'f']);
    expect(getRuleErrorCode(() => acceptCarryOver(store, ['a', 'b']))).toBe('challenge_limit');
    expect(getOfferedIds(store)).toEqual(['a', 'b']);
  });

  test('keeps the offer when the write fails', () => {
    const store = createStoreWithOffer();
    store.services.storage.failWrites();
    expect(() => acceptCarryOver(store, ['a'])).toThrow(StorageWriteError);
    expect(getOfferedIds(store)).toEqual(['a', 'b']);
  });
});

test('earns the challenges milestone with the fifth achieved challenge', () => {
  const store = createOnboardedStore();
  addChallenges(store, FIVE_IDS, 1);
  const milestoneCounts = FIVE_IDS.map((id) => {
    setChallengeDayDone(store, id, '2027-01-14', true);
    return store.state.milestones.length;
  });
  expect(milestoneCounts).toEqual([0, 0, 0, 0, 1]);
});
