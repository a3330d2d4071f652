import { MAX_ACTIVE_CHALLENGE_COUNT } from '../../domain/challenges';
import type { Challenge } from '../../domain/records';
import { formatCount } from '../../domain/text';

export const CHALLENGE_LIMIT_MESSAGE = `You can have up to ${MAX_ACTIVE_CHALLENGE_COUNT} challenges a week, and that’s plenty. Delete one to make room, or wait for Monday.`;

/** "2 of 3 days", or "4 days, 1 extra" beyond the target. */
export function formatChallengeProgress({ doneDates, targetDays }: Challenge): string {
  const extraDayCount = doneDates.length - targetDays;
  return extraDayCount > 0
    ? `${doneDates.length} days, ${extraDayCount} extra`
    : `${doneDates.length} of ${formatCount(targetDays, 'day')}`;
}

/** "Health · 2 of 3 days" */
export function formatChallengeSummary(challenge: Challenge): string {
  const progress = formatChallengeProgress(challenge);
  return challenge.valueLink ? `${challenge.valueLink} · ${progress}` : progress;
}
