import { addDays, DAYS_PER_WEEK, getDateOfTimestamp } from './dates';
import { getProgrammeWeek } from './profile';
import type { Profile, SessionProgress } from './records';
import { getSessionProgress, type SessionOutline } from './session-progress';

export type SessionLock =
  | { reason: 'unlock_date'; unlockDate: string }
  | { reason: 'previous_week'; previousWeek: number }
  | { reason: 'group_week' };

export type SessionStatus<T extends SessionOutline> = { session: T; progress: SessionProgress } & (
  { state: SessionProgress['state'] } | { state: 'locked'; lock: SessionLock }
);

interface ProgrammeRecords {
  profile: Profile | undefined;
  sessionProgress: SessionProgress[];
}

function findSessionLock(
  week: number,
  sessions: readonly SessionOutline[],
  { profile, sessionProgress }: ProgrammeRecords,
  currentDate: string,
): SessionLock | undefined {
  if (profile?.mode === 'group') {
    return week > getProgrammeWeek(profile) ? { reason: 'group_week' } : undefined;
  }
  const previousSession = sessions.find((session) => session.week === week - 1);
  if (!previousSession) return undefined;
  const { completedAt } = getSessionProgress(sessionProgress, previousSession.id);
  if (!completedAt) return { reason: 'previous_week', previousWeek: previousSession.week };
  const unlockDate = addDays(getDateOfTimestamp(completedAt), DAYS_PER_WEEK);
  return currentDate < unlockDate ? { reason: 'unlock_date', unlockDate } : undefined;
}

export function getSessionStatus<T extends SessionOutline>(
  session: T,
  sessions: readonly T[],
  records: ProgrammeRecords,
  currentDate: string,
): SessionStatus<T> {
  const progress = getSessionProgress(records.sessionProgress, session.id);
  // A started or completed week never locks again.
  const lock =
    progress.state === 'available' && findSessionLock(session.week, sessions, records, currentDate);
  return lock
    ? { session, progress, state: 'locked', lock }
    : { session, progress, state: progress.state };
}

export function getSessionStatuses<T extends SessionOutline>(
  sessions: readonly T[],
  records: ProgrammeRecords,
  currentDate: string,
): SessionStatus<T>[] {
  return sessions.map((session) => getSessionStatus(session, sessions, records, currentDate));
}

/**
 * Returns the group's week, else the first session in progress, available or locked, in that
 * order. Returns `undefined` once every session is completed.
 */
export function findNextSession<T extends SessionOutline>(
  sessions: readonly T[],
  records: ProgrammeRecords,
  currentDate: string,
): SessionStatus<T> | undefined {
  const { profile } = records;
  const groupWeek = profile?.mode === 'group' ? getProgrammeWeek(profile) : undefined;
  const remaining = getSessionStatuses(sessions, records, currentDate).filter(
    ({ state }) => state !== 'completed',
  );
  return (
    remaining.find(({ session }) => session.week === groupWeek) ??
    remaining.find(({ state }) => state === 'in_progress') ??
    remaining.find(({ state }) => state === 'available') ??
    remaining[0]
  );
}
