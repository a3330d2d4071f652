import { setReminder } from '../../store/actions/reminder';
import { useStore } from '../../store/store-context';
import { useLockExemption } from '../app-lock/app-lock-context';

export const DEFAULT_REMINDER_TIME = '20:00';

/** Returns `setReminder`, exempt from the lock: Android's permission prompt causes `background`. */
export function useReminderHandler(): (time: string | undefined) => Promise<void> {
  const store = useStore();
  const runExemptTask = useLockExemption();
  return (time) => runExemptTask(() => setReminder(store, time));
}
