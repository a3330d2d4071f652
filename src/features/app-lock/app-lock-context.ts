// UNBUILT
export function useIsLocked(): boolean {
  return false;
}

/** Returns a function that runs `task`, which opens system UI, without relocking the app. */
export function useLockExemption(): <T>(task: () => Promise<T>) => Promise<T> {
  return (task) => task();
}
