import type { Challenge } from '../../domain/records';
import { formatCount } from '../../domain/text';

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
