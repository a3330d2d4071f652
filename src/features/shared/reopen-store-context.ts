import { createContext, use } from 'react';

export const ReopenStoreContext = createContext<(() => void) | undefined>(undefined);

/** Returns a function that loads a new store from storage and remounts every screen. */
export function useReopenStore(): () => void {
  const reopenStore = use(ReopenStoreContext);
  if (!reopenStore) throw new Error('useReopenStore requires a ReopenStoreContext provider');
  return reopenStore;
}
