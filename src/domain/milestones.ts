import { flattenMonths } from './by-month';
import { countAchievedChallenges } from './challenges';
import { addDays, getDateOfTimestamp, getTimeOfTimestamp } from './dates';
import { findRecentLowestEntry } from './mood-support';
import { countLongestStreak, getMoodEntriesInRange } from './moods';
import { type Milestone, type Profile, type UserRecords, WEEK_COUNT } from './records';
import { countRecoveryDays, getEndedPeriods } from './recovery';
import { countCompletedSessions } from './session-progress';

export type MilestoneKind = Milestone['kind'];
export type MilestoneDefinition = Pick<Milestone, 'id' | 'kind' | 'threshold'>;
export type MilestoneRecords = Pick<
  UserRecords,
  'profile' | 'sessionProgress' | 'moodEntries' | 'challenges' | 'milestones'
>;

const MOOD_STREAK_LENGTH = 7;
const OVERNIGHT_DEFERRAL_END_TIME = '09:00';

function defineMilestones(kind: MilestoneKind, thresholds: number[]): MilestoneDefinition[] {
  return thresholds.map((threshold) => ({ id: `${kind}-${threshold}`, kind, threshold }));
}

export const MILESTONE_DEFINITIONS: readonly MilestoneDefinition[] = [
  ...defineMilestones('clean_days', [1, 7, 30, 90, 180, 365]),
  ...defineMilestones('sessions', [1, 4, WEEK_COUNT]),
  ...defineMilestones('mood_streak', [MOOD_STREAK_LENGTH]),
  ...defineMilestones('challenges', [5]),
];

function hasReachedDays(profile: Profile, dayCount: number, date: string): boolean {
  return (countRecoveryDays(profile, date) ?? 0) >= dayCount;
}

/** Only a days milestone can be lost: to a new count, or to a later or removed start date. */
function isStillEarned(milestone: Milestone, profile: Profile, currentDate: string): boolean {
  const { kind, threshold, earnedAt, periodIndex = 0 } = milestone;
  if (!earnedAt) return false;
  if (kind !== 'clean_days') return true;
  if (periodIndex !== getEndedPeriods(profile).length) return false;
  // Checking the earned date too stops a clock that moves back from causing a second celebration.
  return (
    hasReachedDays(profile, threshold, currentDate) ||
    hasReachedDays(profile, threshold, getDateOfTimestamp(earnedAt))
  );
}

function countLongestStreakNear(records: MilestoneRecords, date: string | undefined): number {
  if (!date) return countLongestStreak(flattenMonths(records.moodEntries));
  const range = {
    startDate: addDays(date, 1 - MOOD_STREAK_LENGTH),
    endDate: addDays(date, MOOD_STREAK_LENGTH - 1),
  };
  return countLongestStreak(getMoodEntriesInRange(records.moodEntries, range));
}

/**
 * Returns the earned milestones; an unchanged one keeps its reference. `savedDate` limits the
 * search for a mood streak to the days around it, so that a save does not scan the history.
 */
export function evaluateMilestones(
  records: MilestoneRecords,
  timestamp: string,
  savedDate?: string,
): Milestone[] {
  const { profile, milestones } = records;
  if (!profile) return milestones;
  const currentDate = getDateOfTimestamp(timestamp);
  const earned = milestones.filter((milestone) => isStillEarned(milestone, profile, currentDate));

  const isReached = ({ kind, threshold }: MilestoneDefinition): boolean => {
    switch (kind) {
      case 'clean_days':
        return hasReachedDays(profile, threshold, currentDate);
      case 'sessions':
        return countCompletedSessions(records.sessionProgress) >= threshold;
      case 'mood_streak':
        return countLongestStreakNear(records, savedDate) >= threshold;
      case 'challenges':
        return countAchievedChallenges(records.challenges) >= threshold;
    }
  };

  const newlyEarned = MILESTONE_DEFINITIONS.filter(
    (definition) => !earned.some(({ id }) => id === definition.id) && isReached(definition),
  ).map((definition) => ({
    ...definition,
    earnedAt: timestamp,
    isCelebrationPending: true,
    periodIndex: definition.kind === 'clean_days' ? getEndedPeriods(profile).length : undefined,
  }));
  return [...earned, ...newlyEarned];
}

/**
 * Returns the milestones for one celebration sheet, highest first; empty when there is none.
 * Days milestones are omitted while the counter is hidden, because the sheet would show the count.
 */
export function getPendingCelebration(
  { profile, milestones }: Pick<UserRecords, 'profile' | 'milestones'>,
  currentDate: string,
): MilestoneDefinition[] {
  if (!profile) return [];
  // A lost milestone is still stored if the write after a lapse or a new start date failed.
  const pendingIds = milestones
    .filter((milestone) => milestone.isCelebrationPending)
    .filter(({ kind }) => kind !== 'clean_days' || !profile.isCounterHidden)
    .filter((milestone) => isStillEarned(milestone, profile, currentDate))
    .map(({ id }) => id);
  return MILESTONE_DEFINITIONS.filter(({ id }) => pendingIds.includes(id)).sort(
    (first, second) => second.threshold - first.threshold,
  );
}

/** True from midnight until 09:00 after a lapse or a rating of 1, although a new day has begun. */
export function isCelebrationDeferredOvernight(
  { profile, moodEntries }: Pick<UserRecords, 'profile' | 'moodEntries'>,
  timestamp: string,
): boolean {
  if (getTimeOfTimestamp(timestamp) >= OVERNIGHT_DEFERRAL_END_TIME) return false;
  const currentDate = getDateOfTimestamp(timestamp);
  const previousDate = addDays(currentDate, -1);
  const hasRecentLapse = (profile?.lapses ?? []).some(({ date }) => date >= previousDate);
  return hasRecentLapse || findRecentLowestEntry(moodEntries, currentDate) !== undefined;
}

export function markCelebrated(milestone: Milestone): Milestone {
  return milestone.isCelebrationPending ? { ...milestone, isCelebrationPending: false } : milestone;
}
