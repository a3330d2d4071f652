import { useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/** False for the length of a double tap after `value` changes. */
export function useIsSettled(value: string): boolean {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return value === settledValue;
}
