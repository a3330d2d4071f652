import { getMonthRecords } from '../../domain/by-month';
import { getMonthKey } from '../../domain/dates';
import { hasPracticeLog, type PracticeInput } from '../../domain/practice';
import type { Store } from '../store';
import { writeMonth } from '../write-records';
import { updateMilestonesAfterSave } from './milestones';

/** Idempotent by `input.id`: generate one ID for each listen or run of a skill. */
export function logPractice(store: Store, input: PracticeInput): void {
  const { practiceLogs } = store.state;
  const at = store.services.clock.getTimestamp();
  const month = getMonthKey(at);
  if (hasPracticeLog(practiceLogs, input.id, month)) return;
  const monthLogs = [...getMonthRecords(practiceLogs, month), { ...input, at }];
  writeMonth(store, 'practiceLogs', month, monthLogs);
  updateMilestonesAfterSave(store);
}
