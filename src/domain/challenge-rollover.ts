import { isChallengeAchieved, upsertChallenge } from './challenges';
import { getWeekStart } from './dates';
import type { Challenge } from './records';

// `isCarryOverPending` is absent until the rollover archives a challenge, true while it is on
// offer, and false once the offer is answered or superseded.

function isOnOffer(challenge: Challenge): boolean {
  return challenge.archived && challenge.isCarryOverPending === true;
}

function closeOffer(challenge: Challenge): Challenge {
  return isOnOffer(challenge) ? { ...challenge, isCarryOverPending: false } : challenge;
}

function updateArchived(challenge: Challenge, currentWeekStart: string): Challenge {
  if (challenge.weekStart < currentWeekStart) {
    if (challenge.archived || isChallengeAchieved(challenge)) return challenge;
    // Keeping an earlier answer stops a week that ends twice from being offered twice.
    const isCarryOverPending = challenge.isCarryOverPending ?? true;
    return { ...challenge, archived: true, isCarryOverPending };
  }
  // Travel or a clock change has moved the date back into a week that was rolled over.
  const isRolledOver = challenge.archived && challenge.isCarryOverPending !== undefined;
  return isRolledOver ? { ...challenge, archived: false } : challenge;
}

/**
 * Archives the unfinished challenges of earlier weeks and offers those of the latest such week.
 * An unchanged challenge keeps its reference.
 */
export function rollOverChallenges(
  challenges: readonly Challenge[],
  currentDate: string,
): Challenge[] {
  const currentWeekStart = getWeekStart(currentDate);
  const updated = challenges.map((challenge) => updateArchived(challenge, currentWeekStart));
  const latestWeekStart = updated.reduce(
    (latest, { archived, weekStart }) => (archived && weekStart > latest ? weekStart : latest),
    '',
  );
  return updated.map((challenge) =>
    challenge.weekStart < latestWeekStart ? closeOffer(challenge) : challenge,
  );
}

/** Returns the challenges on offer; empty when there is no offer. */
export function getCarryOverOffer(challenges: readonly Challenge[]): Challenge[] {
  return challenges.filter(isOnOffer);
}

/** Copies the offered challenges named in `acceptedIds` into this week and closes the offer. */
export function answerCarryOver(
  challenges: readonly Challenge[],
  acceptedIds: readonly string[],
  currentDate: string,
  generateId: () => string,
): Challenge[] {
  let updated = challenges.map(closeOffer);
  for (const challenge of getCarryOverOffer(challenges)) {
    if (acceptedIds.includes(challenge.id)) {
      updated = upsertChallenge(updated, { ...challenge, id: generateId() }, currentDate);
    }
  }
  return updated;
}
