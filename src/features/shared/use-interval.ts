import { useEffect, useEffectEvent } from 'react';

/** Polling also detects a change of clock or time zone, which a timeout to midnight would miss. */
export const CLOCK_POLL_INTERVAL_MS = 10_000;

export function useInterval(onTick: () => void, intervalMs: number, isEnabled = true): void {
  const handleTick = useEffectEvent(onTick);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isEnabled]);
}
