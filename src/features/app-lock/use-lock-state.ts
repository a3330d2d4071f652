import { useRef, useState } from 'react';

import { useServices } from '../../services/services-context';
import { useAppStatus } from '../shared/use-app-status';

/** An exemption ends after this long in the background. */
const EXEMPTION_TIMEOUT_MS = 120_000;

export interface LockState {
  isLocked: boolean;
  /** Why the app is in the background. Undefined in the foreground, and while the lock is off. */
  backgroundCause: 'user' | 'exempt_task' | undefined;
  unlock: () => void;
  runExemptTask: <T>(task: () => Promise<T>) => Promise<T>;
}

/** A start time in the future means that the clock was set back, which must not extend it. */
function hasExemptionExpired(startTimestamp: string, currentTimestamp: string): boolean {
  const elapsedMs = Date.parse(currentTimestamp) - Date.parse(startTimestamp);
  return elapsedMs < 0 || elapsedMs > EXEMPTION_TIMEOUT_MS;
}

/** Locks at launch and on `background`. `inactive` is ignored: every iOS system prompt causes it. */
export function useLockState(isEnabled: boolean): LockState {
  const { clock } = useServices();
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [backgroundCause, setBackgroundCause] = useState<LockState['backgroundCause']>();
  const exemptTaskCount = useRef(0);
  const exemptionStart = useRef<string>(undefined);

  function handleBackground(): void {
    if (exemptTaskCount.current > 0) {
      exemptionStart.current ??= clock.getTimestamp();
      setBackgroundCause('exempt_task');
    } else {
      setIsLocked(true);
      setBackgroundCause('user');
    }
  }

  // Android settles a task before it reports `active`, so the timeout is checked here.
  function handleActive(): void {
    const startTimestamp = exemptionStart.current;
    exemptionStart.current = undefined;
    setBackgroundCause(undefined);
    if (isEnabled && startTimestamp && hasExemptionExpired(startTimestamp, clock.getTimestamp())) {
      setIsLocked(true);
    }
  }

  useAppStatus((status) => {
    if (status === 'background' && isEnabled) handleBackground();
    if (status === 'active') handleActive();
  });

  async function runExemptTask<T>(task: () => Promise<T>): Promise<T> {
    exemptTaskCount.current += 1;
    try {
      return await task();
    } finally {
      exemptTaskCount.current -= 1;
    }
  }

  return { isLocked, backgroundCause, unlock: () => setIsLocked(false), runExemptTask };
}
