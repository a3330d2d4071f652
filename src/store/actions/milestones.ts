import { hasSameRecords } from '../../domain/collections';
import {
  evaluateMilestones,
  isCelebrationDeferredOvernight,
  markCelebrated,
} from '../../domain/milestones';
import type { Milestone } from '../../domain/records';
import { readCurrentDate } from '../current-date';
import { ignoreWriteError } from '../errors';
import type { Store } from '../store';
import { writeCollection } from '../write-records';

/** A failure is ignored, because the next app open evaluates every milestone again. */
function writeMilestones(store: Store, milestones: Milestone[]): void {
  if (hasSameRecords(milestones, store.state.milestones)) return;
  ignoreWriteError(() => writeCollection(store, 'milestones', milestones));
}

/** Evaluates every milestone against the whole history. Never throws on a failed write. */
export function updateMilestones(store: Store): void {
  writeMilestones(store, evaluateMilestones(store.state, store.services.clock.getTimestamp()));
}

/** Ends a deferral by `deferCelebration`, and applies the overnight one. */
export function resetCelebrationDeferral(store: Store): void {
  const timestamp = store.services.clock.getTimestamp();
  store.state.isCelebrationDeferred = isCelebrationDeferredOvernight(store.state, timestamp);
}

/** Resets the deferral and evaluates milestones, searching moods only around `savedDate`. */
export function updateMilestonesAfterSave(store: Store, savedDate = readCurrentDate(store)): void {
  const timestamp = store.services.clock.getTimestamp();
  resetCelebrationDeferral(store);
  writeMilestones(store, evaluateMilestones(store.state, timestamp, savedDate));
}

/** Defers the celebration sheet until the next app open or save. */
export function deferCelebration(store: Store): void {
  store.state.isCelebrationDeferred = true;
}

/** Never throws on a failed write: it defers the celebration, so the sheet does not reopen at once. */
export function markMilestonesCelebrated(store: Store): void {
  writeMilestones(store, store.state.milestones.map(markCelebrated));
  if (store.state.milestones.some((milestone) => milestone.isCelebrationPending)) {
    deferCelebration(store);
  }
}
