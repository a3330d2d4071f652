import type { Services } from '../../services/services';
import type { Store } from '../store';

/** Removes everything that the app keeps on the phone. Also works when storage cannot be opened. */
export async function eraseDeviceData({ notifications, files, storage }: Services): Promise<void> {
  // A failure must not block the erase. The next store has no profile, so it cancels again.
  await Promise.allSettled([notifications.cancelScheduled(), notifications.dismissDelivered()]);
  try {
    files.deleteCachedFiles();
  } finally {
    storage.erase();
  }
}

/**
 * Disables `store` for good and erases all data. The caller then calls `createStore`, which writes
 * the new `metadata`. After a rejection some data may remain: tell the user, and either call this
 * again with the same store or create a new store, which loads whatever is left.
 */
export async function deleteAllData(store: Store): Promise<void> {
  store.isDisabled = true;
  // A scheduling call in flight would otherwise add its trigger after the cancellation.
  await store.reminderQueue;
  await eraseDeviceData(store.services);
}
