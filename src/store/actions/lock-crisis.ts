import type { Store } from '../store';
import { deferCelebration } from './milestones';

export function openLockCrisis(store: Store): void {
  store.state.isLockCrisisOpen = true;
}

export function closeLockCrisis(store: Store): void {
  store.state.isLockCrisisOpen = false;
  deferCelebration(store);
}
