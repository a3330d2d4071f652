import type { Session } from '../../content/sessions';
import { countDaysBetween, formatShortDate, formatWeekday } from '../../domain/dates';
import { getResumeStepIndex } from '../../domain/session-progress';
import type { SessionLock, SessionStatus } from '../../domain/session-status';

function formatLock(lock: SessionLock, currentDate: string): string {
  switch (lock.reason) {
    case 'unlock_date':
      return countDaysBetween(currentDate, lock.unlockDate) === 1
        ? 'Opens tomorrow'
        : `Opens ${formatWeekday(lock.unlockDate)} ${formatShortDate(lock.unlockDate)}`;
    case 'previous_week':
      return `Opens after week ${lock.previousWeek}`;
    case 'group_week':
      return 'Opens with your group';
  }
}

/** "Week 4 · Ready to start" */
export function formatStatus(status: SessionStatus<Session>, currentDate: string): string {
  const { session, progress } = status;
  const week = `Week ${session.week}`;
  switch (status.state) {
    case 'locked':
      return `${week} · ${formatLock(status.lock, currentDate)}`;
    case 'available':
      return `${week} · Ready to start`;
    case 'in_progress':
      return `${week} · In progress, step ${getResumeStepIndex(session, progress) + 1} of ${session.steps.length}`;
    case 'completed':
      return `${week} · Completed`;
  }
}
