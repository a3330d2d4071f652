import { getDateOfTimestamp } from '../domain/dates';
import type { Store } from './store';

/** Reads the clock, because `state.currentDate` is only refreshed when the app opens. */
export function readCurrentDate(store: Store): string {
  return getDateOfTimestamp(store.services.clock.getTimestamp());
}
