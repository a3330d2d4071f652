import { countDaysBetween, DAYS_PER_WEEK, getDateOfTimestamp } from './dates';
import { type Profile, WEEK_COUNT } from './records';
import { assertNotInFuture } from './rule-error';
import { trimOptionalText } from './text';

export const MAX_NICKNAME_LENGTH = 30;

export type ProfileInput = Pick<
  Profile,
  'nickname' | 'recoveryStartDate' | 'mode' | 'programmeWeek'
>;

/** An absent key keeps its value; a key set to `undefined` clears it. */
export type ProfileChanges = Partial<ProfileInput & Pick<Profile, 'isCounterHidden'>>;

export function getProgrammeWeek(profile: Profile): number {
  return profile.programmeWeek ?? 1;
}

export function setProgrammeWeek(profile: Profile, week: number, currentDate: string): Profile {
  return { ...profile, programmeWeek: week, programmeWeekSetOn: currentDate };
}

export function applyProfileChanges(
  profile: Profile,
  changes: ProfileChanges,
  currentDate: string,
): Profile {
  const merged = { ...profile, ...changes };
  // A stored start date can be in the future after travel. It must not block other changes.
  if (merged.recoveryStartDate && merged.recoveryStartDate !== profile.recoveryStartDate) {
    assertNotInFuture(merged.recoveryStartDate, currentDate);
  }
  const updated = { ...merged, nickname: trimOptionalText(merged.nickname) };
  const isProgrammeChanged =
    updated.mode !== profile.mode || updated.programmeWeek !== profile.programmeWeek;
  return updated.mode === 'group' && isProgrammeChanged
    ? setProgrammeWeek(updated, getProgrammeWeek(updated), currentDate)
    : updated;
}

export function buildProfile(input: ProfileInput, timestamp: string): Profile {
  const { nickname, recoveryStartDate, mode } = input;
  const programmeWeek = mode === 'group' ? input.programmeWeek : undefined;
  return applyProfileChanges(
    { mode: 'self_help', reminderEnabled: false, createdAt: timestamp },
    { nickname, recoveryStartDate, mode, programmeWeek },
    getDateOfTimestamp(timestamp),
  );
}

/** Whether Today asks if the group has moved on to the next week. */
export function isGroupWeekQuestionDue(profile: Profile, currentDate: string): boolean {
  if (profile.mode !== 'group' || getProgrammeWeek(profile) === WEEK_COUNT) return false;
  const setDate = profile.programmeWeekSetOn ?? getDateOfTimestamp(profile.createdAt);
  // The absolute value stops a date stored under a wrong clock from suppressing the question.
  return Math.abs(countDaysBetween(setDate, currentDate)) >= DAYS_PER_WEEK;
}
