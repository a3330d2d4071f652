import { useRef, useState } from 'react';

type Task<Args extends unknown[]> = (...args: Args) => Promise<void>;

/** Returns a wrapper of `task` that ignores calls while it runs, and whether it is running. */
export function useExclusiveTask<Args extends unknown[]>(task: Task<Args>): [Task<Args>, boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // The second press of a double tap can arrive before `isRunning` has rendered.
  const hasStarted = useRef(false);

  async function runTask(...args: Args): Promise<void> {
    if (hasStarted.current) return;
    hasStarted.current = true;
    setIsRunning(true);
    try {
      await task(...args);
    } finally {
      hasStarted.current = false;
      setIsRunning(false);
    }
  }

  return [runTask, isRunning];
}
