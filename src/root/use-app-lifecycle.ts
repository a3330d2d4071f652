import { useEffect, useRef } from 'react';

import { useAppStatus } from '../features/shared/use-app-status';
import { CLOCK_POLL_INTERVAL_MS, useInterval } from '../features/shared/use-interval';
import { handleAppOpen } from '../store/actions/app-open';
import { reconcileReminder } from '../store/actions/reminder';
import { readCurrentDate } from '../store/current-date';
import { useStore } from '../store/store-context';

/** Keeps the date, milestones and reminder current at launch, on resume and across midnight. */
export function useAppLifecycle(): void {
  const store = useStore();
  const wasInBackground = useRef(false);

  useEffect(() => {
    void reconcileReminder(store);
  }, [store]);

  useAppStatus((status) => {
    if (status === 'background') wasInBackground.current = true;
    // A system prompt on iOS only makes the app inactive, which is not a resume.
    if (status !== 'active' || !wasInBackground.current) return;
    wasInBackground.current = false;
    handleAppOpen(store);
    void reconcileReminder(store);
  });

  useInterval(() => {
    if (readCurrentDate(store) !== store.state.currentDate) handleAppOpen(store);
  }, CLOCK_POLL_INTERVAL_MS);
}
