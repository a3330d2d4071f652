import type { Store } from '../store';
import { writeDeviceSettings } from '../write-records';

export function setRegion(store: Store, regionCode: string): void {
  writeDeviceSettings(store, { regionCode });
}

export function setAppLockEnabled(store: Store, isAppLockEnabled: boolean): void {
  writeDeviceSettings(store, { isAppLockEnabled });
}

export function dismissUnreadableValues(store: Store): void {
  writeDeviceSettings(store, {
    dismissedUnreadableValueCount: store.state.unreadableValueCount,
    wasReset: undefined,
  });
}
