import { answerCarryOver, rollOverChallenges } from '../../domain/challenge-rollover';
import { type ChallengeInput, setDayDone, upsertChallenge } from '../../domain/challenges';
import { getById, hasSameRecords, removeById, upsertById } from '../../domain/collections';
import type { Challenge } from '../../domain/records';
import { readCurrentDate } from '../current-date';
import type { Store } from '../store';
import { writeCollection } from '../write-records';
import { updateMilestonesAfterSave } from './milestones';

/** Rolls over first, in the same write, so `update` never sees a week that is out of date. */
function updateChallenges(
  store: Store,
  update: (challenges: Challenge[], currentDate: string) => Challenge[],
): void {
  const currentDate = readCurrentDate(store);
  const challenges = update(rollOverChallenges(store.state.challenges, currentDate), currentDate);
  if (!hasSameRecords(challenges, store.state.challenges)) {
    writeCollection(store, 'challenges', challenges);
  }
}

/** Applies the rollover and nothing else. */
export function updateChallengeWeek(store: Store): void {
  updateChallenges(store, (challenges) => challenges);
}

/** Upserts by `input.id`. Throws `RuleError` `challenge_limit` or `blank_text`. */
export function saveChallenge(store: Store, input: ChallengeInput): void {
  updateChallenges(store, (challenges, currentDate) =>
    upsertChallenge(challenges, input, currentDate),
  );
  updateMilestonesAfterSave(store);
}

/** Throws `RuleError` `date_not_tickable` for a future date or a week that has ended. */
export function setChallengeDayDone(
  store: Store,
  challengeId: string,
  date: string,
  isDone: boolean,
): void {
  updateChallenges(store, (challenges, currentDate) =>
    upsertById(challenges, setDayDone(getById(challenges, challengeId), date, isDone, currentDate)),
  );
  updateMilestonesAfterSave(store);
}

export function deleteChallenge(store: Store, challengeId: string): void {
  updateChallenges(store, (challenges) => removeById(challenges, challengeId));
}

/**
 * Copies the chosen challenges into this week and closes the whole offer. When they do not all
 * fit, it throws `RuleError` `challenge_limit` and the offer stays open.
 */
export function acceptCarryOver(store: Store, challengeIds: readonly string[]): void {
  updateChallenges(store, (challenges, currentDate) =>
    answerCarryOver(challenges, challengeIds, currentDate, store.services.generateId),
  );
}

export function declineCarryOver(store: Store): void {
  acceptCarryOver(store, []);
}
