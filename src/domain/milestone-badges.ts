import { countAchievedChallenges } from './challenges';
import { addDays, getDateOfTimestamp } from './dates';
import {
  MILESTONE_DEFINITIONS,
  type MilestoneDefinition,
  type MilestoneKind,
  type MilestoneRecords,
} from './milestones';
import { countCurrentStreak } from './moods';
import type { Profile } from './records';
import { countRecoveryDays, findReachedBeforeDate } from './recovery';
import { countCompletedSessions } from './session-progress';

type BadgeState = { status: 'earned' | 'reached_before'; date: string } | { status: 'upcoming' };

export type MilestoneBadge = MilestoneDefinition &
  BadgeState & {
    /** Days, sessions or challenges so far, from 0 to `threshold`. */
    progressCount: number;
  };

function countProgressByKind(
  { profile, sessionProgress, moodEntries, challenges }: MilestoneRecords,
  currentDate: string,
): Record<MilestoneKind, number> {
  return {
    clean_days: (profile && countRecoveryDays(profile, currentDate)) ?? 0,
    sessions: countCompletedSessions(sessionProgress),
    mood_streak: countCurrentStreak(moodEntries, currentDate),
    challenges: countAchievedChallenges(challenges),
  };
}

// A days badge is derived from the profile, so it agrees with the counter and shows the day on
// which it was reached, not the day on which the app was next opened.
function getDaysBadgeState(profile: Profile, threshold: number, dayCount: number): BadgeState {
  if (profile.recoveryStartDate && dayCount >= threshold) {
    return { status: 'earned', date: addDays(profile.recoveryStartDate, threshold) };
  }
  const date = findReachedBeforeDate(profile, threshold);
  return date ? { status: 'reached_before', date } : { status: 'upcoming' };
}

function getStoredBadgeState({ milestones }: MilestoneRecords, id: string): BadgeState {
  const earnedAt = milestones.find((milestone) => milestone.id === id)?.earnedAt;
  return earnedAt
    ? { status: 'earned', date: getDateOfTimestamp(earnedAt) }
    : { status: 'upcoming' };
}

/** Returns every badge, by kind and then by threshold. */
export function getMilestoneBadges(
  records: MilestoneRecords,
  currentDate: string,
): MilestoneBadge[] {
  const countsByKind = countProgressByKind(records, currentDate);
  return MILESTONE_DEFINITIONS.map((definition) => {
    const { id, kind, threshold } = definition;
    const state =
      kind === 'clean_days' && records.profile
        ? getDaysBadgeState(records.profile, threshold, countsByKind.clean_days)
        : getStoredBadgeState(records, id);
    const progressCount =
      state.status === 'earned' ? threshold : Math.min(countsByKind[kind], threshold);
    return { ...definition, ...state, progressCount };
  });
}

/**
 * Returns the badge for "Coming up": the next days badge while the counter shows, else the badge
 * of another kind that is nearest to being earned.
 */
export function findUpcomingBadge(
  badges: readonly MilestoneBadge[],
  profile: Profile | undefined,
): MilestoneBadge | undefined {
  const unearned = badges.filter(({ status }) => status !== 'earned');
  const daysBadge = unearned.find(({ kind }) => kind === 'clean_days');
  if (daysBadge && profile?.recoveryStartDate && !profile.isCounterHidden) return daysBadge;
  return unearned
    .filter(({ kind }) => kind !== 'clean_days')
    .sort(
      (first, second) =>
        second.progressCount / second.threshold - first.progressCount / first.threshold,
    )[0];
}
