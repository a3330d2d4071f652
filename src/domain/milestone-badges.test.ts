import {
  buildTestMood,
  buildTestProfile,
  groupMoodsByMonth,
} from '../../test/rules/record-builders';
import { findUpcomingBadge, getMilestoneBadges } from './milestone-badges';
import type { Milestone, Profile } from './records';

const moodEntries = groupMoodsByMonth([buildTestMood('2027-01-12'), buildTestMood('2027-01-13')]);

function getBadges(profile: Profile, milestones: Milestone[] = []) {
  const records = { profile, milestones, moodEntries, sessionProgress: [], challenges: [] };
  return getMilestoneBadges(records, '2027-01-14');
}

test.each([
  ['clean_days-7', { status: 'earned', date: '2027-01-08', progressCount: 7 }],
  ['clean_days-30', { status: 'reached_before', date: '2026-12-28', progressCount: 13 }],
  ['clean_days-90', { status: 'upcoming', progressCount: 13 }],
  ['sessions-1', { status: 'earned', date: '2026-12-03', progressCount: 1 }],
  ['mood_streak-7', { status: 'upcoming', progressCount: 2 }],
  ['challenges-5', { status: 'upcoming', progressCount: 0 }],
])('describes badge %s as %j', (id, expected) => {
  const profile = buildTestProfile({
    recoveryStartDate: '2027-01-01',
    recoveryPeriods: [{ startDate: '2026-11-28', endDate: '2027-01-01' }],
  });
  const badges = getBadges(profile, [
    { id: 'sessions-1', kind: 'sessions', threshold: 1, earnedAt: '2026-12-03T09:00:00+00:00' },
  ]);
  expect(badges.find((badge) => badge.id === id)).toMatchObject(expected);
});

test.each([
  ['a counter', { recoveryStartDate: '2026-11-28' }, 'clean_days-90'],
  ['a hidden counter', { recoveryStartDate: '2026-11-28', isCounterHidden: true }, 'mood_streak-7'],
  ['no start date', {}, 'mood_streak-7'],
  ['every days badge earned', { recoveryStartDate: '2020-01-01' }, 'mood_streak-7'],
])('chooses the upcoming badge with %s', (_, fields, expectedId) => {
  const profile = buildTestProfile(fields);
  expect(findUpcomingBadge(getBadges(profile), profile)?.id).toBe(expectedId);
});
