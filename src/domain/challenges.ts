import { compareStrings, upsertById } from './collections';
import { getWeekDates, getWeekStart } from './dates';
import type { Challenge } from './records';
import { RuleError } from './rule-error';
import { trimOptionalText, trimRequiredText } from './text';

export const MAX_ACTIVE_CHALLENGE_COUNT = 5;
export const MIN_CHALLENGE_TITLE_LENGTH = 3;
export const MAX_CHALLENGE_TITLE_LENGTH = 80;

export type ChallengeInput = Pick<Challenge, 'id' | 'title' | 'valueLink' | 'targetDays'>;

export interface ChallengeDay {
  date: string;
  isDone: boolean;
  canToggle: boolean;
}

export type DailyFocus =
  { status: 'nothing_set' } | { status: 'all_done' } | { status: 'pending'; challenge: Challenge };

export interface ChallengeWeek {
  weekStart: string;
  challenges: Challenge[];
}

/** The store accepts only distinct `doneDates` within the challenge's own week. */
export function isChallengeAchieved({ doneDates, targetDays }: Challenge): boolean {
  return doneDates.length >= targetDays;
}

export function countAchievedChallenges(challenges: readonly Challenge[]): number {
  return challenges.filter(isChallengeAchieved).length;
}

export function countDoneDays(challenges: readonly Challenge[]): number {
  return challenges.reduce((dayCount, { doneDates }) => dayCount + doneDates.length, 0);
}

/** Includes `currentDate`: 7 on a Monday and 1 on a Sunday. */
export function countRemainingWeekDays(currentDate: string): number {
  return getWeekDates(currentDate).filter((date) => date >= currentDate).length;
}

/** Returns this week's unarchived challenges, achieved or not, in order of creation. */
export function getActiveChallenges(
  challenges: readonly Challenge[],
  currentDate: string,
): Challenge[] {
  const currentWeekStart = getWeekStart(currentDate);
  return challenges.filter(
    ({ weekStart, archived }) => weekStart === currentWeekStart && !archived,
  );
}

export function countFreeChallengeSlots(
  challenges: readonly Challenge[],
  currentDate: string,
): number {
  const activeCount = getActiveChallenges(challenges, currentDate).length;
  return Math.max(0, MAX_ACTIVE_CHALLENGE_COUNT - activeCount);
}

/** An edit keeps the challenge's week and ticks. A new `id` joins this week, within the limit. */
export function upsertChallenge(
  challenges: readonly Challenge[],
  input: ChallengeInput,
  currentDate: string,
): Challenge[] {
  const fields = {
    id: input.id,
    title: trimRequiredText(input.title, 'title'),
    valueLink: trimOptionalText(input.valueLink),
    targetDays: input.targetDays,
  };
  const existing = challenges.find(({ id }) => id === input.id);
  if (existing) return upsertById(challenges, { ...existing, ...fields });
  const weekStart = getWeekStart(currentDate);
  if (countFreeChallengeSlots(challenges, currentDate) === 0) {
    throw new RuleError(
      'challenge_limit',
      `week ${weekStart} already has ${MAX_ACTIVE_CHALLENGE_COUNT} active challenges`,
    );
  }
  return [...challenges, { ...fields, weekStart, doneDates: [], archived: false }];
}

/** Returns Monday to Sunday. A tick that became future-dated after travel can still be removed. */
export function getChallengeDays(challenge: Challenge, currentDate: string): ChallengeDay[] {
  const isActive = !challenge.archived && challenge.weekStart === getWeekStart(currentDate);
  return getWeekDates(challenge.weekStart).map((date) => {
    const isDone = challenge.doneDates.includes(date);
    return { date, isDone, canToggle: isActive && (isDone || date <= currentDate) };
  });
}

export function setDayDone(
  challenge: Challenge,
  date: string,
  isDone: boolean,
  currentDate: string,
): Challenge {
  const day = getChallengeDays(challenge, currentDate).find((candidate) => candidate.date === date);
  if (!day?.canToggle) {
    throw new RuleError(
      'date_not_tickable',
      `date ${date} of week ${challenge.weekStart} cannot be ticked on ${currentDate}`,
    );
  }
  const otherDates = challenge.doneDates.filter((doneDate) => doneDate !== date);
  return { ...challenge, doneDates: isDone ? [...otherDates, date].sort() : otherDates };
}

export function getDailyFocus(challenges: readonly Challenge[], currentDate: string): DailyFocus {
  const activeChallenges = getActiveChallenges(challenges, currentDate);
  if (activeChallenges.length === 0) return { status: 'nothing_set' };
  const challenge = activeChallenges.find(
    (candidate) => !isChallengeAchieved(candidate) && !candidate.doneDates.includes(currentDate),
  );
  return challenge ? { status: 'pending', challenge } : { status: 'all_done' };
}

/** Returns the daily focus and the challenges ticked on `currentDate`, in order of creation. */
export function getDailyChecklist(
  challenges: readonly Challenge[],
  currentDate: string,
): Challenge[] {
  const focus = getDailyFocus(challenges, currentDate);
  const focusId = focus.status === 'pending' ? focus.challenge.id : undefined;
  return getActiveChallenges(challenges, currentDate).filter(
    ({ id, doneDates }) => id === focusId || doneDates.includes(currentDate),
  );
}

/** Returns the earlier weeks that have challenges, newest first. */
export function getPastWeeks(
  challenges: readonly Challenge[],
  currentDate: string,
): ChallengeWeek[] {
  const currentWeekStart = getWeekStart(currentDate);
  const weeksByStart = new Map<string, ChallengeWeek>();
  for (const challenge of challenges) {
    const { weekStart } = challenge;
    if (weekStart >= currentWeekStart) continue;
    const week = weeksByStart.get(weekStart) ?? { weekStart, challenges: [] };
    week.challenges.push(challenge);
    weeksByStart.set(weekStart, week);
  }
  return [...weeksByStart.values()].sort((first, second) =>
    compareStrings(second.weekStart, first.weekStart),
  );
}
