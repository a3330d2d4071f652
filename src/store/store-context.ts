import { createContext, use } from 'react';
import { useSnapshot } from 'valtio';

import type { Store, StoreState } from './store';

export const StoreContext = createContext<Store | undefined>(undefined);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('useStore requires a StoreContext provider');
  return store;
}

/** Re-renders the caller only when a property that it reads is replaced. */
export function useStoreState(): Readonly<StoreState> {
  // A snapshot returns `ref` values unchanged, so they keep their plain record types.
  return useSnapshot(useStore().state) as Readonly<StoreState>;
}
