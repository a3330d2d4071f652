import { buildTestChallenge } from '../../test/rules/record-builders';
import {
  countRemainingWeekDays,
  getChallengeDays,
  getDailyChecklist,
  getDailyFocus,
  getPastWeeks,
} from './challenges';

const WEDNESDAY = '2027-01-13';

describe('getChallengeDays', () => {
  test('marks the ticked days', () => {
    const days = getChallengeDays(buildTestChallenge({ doneDates: ['2027-01-11'] }), WEDNESDAY);
    expect(days.map(({ isDone }) => isDone)).toEqual([true, ...Array(6).fill(false)]);
  });

  test.each([
    ['up to today', {}, [0, 1, 2]],
    ['and a future-dated tick', { doneDates: ['2027-01-14'] }, [0, 1, 2, 3]],
    ['of no archived challenge', { archived: true }, []],
    ['of no earlier week', { weekStart: '2027-01-04' }, []],
  ])('enables the days %s', (_, fields, expectedIndexes) => {
    const days = getChallengeDays(buildTestChallenge(fields), WEDNESDAY);
    expect(days.flatMap(({ canToggle }, index) => (canToggle ? index : []))).toEqual(
      expectedIndexes,
    );
  });
});

describe('getDailyFocus', () => {
  const achieved = buildTestChallenge({ id: 'a', targetDays: 1, doneDates: ['2027-01-11'] });
  const ticked = buildTestChallenge({ id: 'b', doneDates: [WEDNESDAY] });
  const pending = buildTestChallenge({ id: 'c' });

  test.each([
    ['no challenges', [], { status: 'nothing_set' }],
    [
      'only last week',
      [buildTestChallenge({ weekStart: '2027-01-04' })],
      { status: 'nothing_set' },
    ],
    ['all achieved or ticked', [achieved, ticked], { status: 'all_done' }],
    [
      'two still to do',
      [achieved, ticked, pending, buildTestChallenge()],
      { status: 'pending', challenge: pending },
    ],
  ])('gives the focus for %s', (_, challenges, expected) => {
    expect(getDailyFocus(challenges, WEDNESDAY)).toEqual(expected);
  });
});

test('lists the challenges ticked today and the first pending one', () => {
  const ticked = buildTestChallenge({ id: 'a', doneDates: [WEDNESDAY] });
  const pending = buildTestChallenge({ id: 'b' });
  const challenges = [ticked, pending, buildTestChallenge({ id: 'c' })];
  expect(getDailyChecklist(challenges, WEDNESDAY)).toEqual([ticked, pending]);
});

test.each([
  ['2027-01-11', 7],
  ['2027-01-17', 1],
])('counts the remaining days of the week from %s as %i', (date, expected) => {
  expect(countRemainingWeekDays(date)).toBe(expected);
});

test('groups earlier weeks, newest first', () => {
  const challenges = ['2026-12-28', '2027-01-04', '2027-01-11', '2026-12-28', '2027-01-18'].map(
    (weekStart, index) => buildTestChallenge({ id: String(index), weekStart }),
  );
  expect(getPastWeeks(challenges, WEDNESDAY)).toEqual([
    { weekStart: '2027-01-04', challenges: [challenges[1]] },
    { weekStart: '2026-12-28', challenges: [challenges[0], challenges[3]] },
  ]);
});
