import { createContext, use } from 'react';

import type { LockState } from './use-lock-state';

export const AppLockContext = createContext<LockState | undefined>(undefined);

export function useAppLock(): LockState {
  const lockState = use(AppLockContext);
  if (!lockState) throw new Error('useAppLock requires an AppLockGate ancestor');
  return lockState;
}

export function useIsLocked(): boolean {
  return useAppLock().isLocked;
}

/** Returns a function that runs `task`, which opens system UI, without relocking the app. */
export function useLockExemption(): <T>(task: () => Promise<T>) => Promise<T> {
  return useAppLock().runExemptTask;
}
