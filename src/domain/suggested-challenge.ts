import { type ChallengeInput, countFreeChallengeSlots, getActiveChallenges } from './challenges';
import type { Challenge } from './records';

export type SuggestedChallenge = Omit<ChallengeInput, 'id'>;

/** Matches by title within the current week, so a later week can add the same challenge again. */
export function getSuggestionState(
  suggestion: SuggestedChallenge,
  challenges: readonly Challenge[],
  currentDate: string,
): 'added' | 'available' | 'limit_reached' {
  const activeChallenges = getActiveChallenges(challenges, currentDate);
  if (activeChallenges.some(({ title }) => title === suggestion.title)) return 'added';
  return countFreeChallengeSlots(challenges, currentDate) > 0 ? 'available' : 'limit_reached';
}
