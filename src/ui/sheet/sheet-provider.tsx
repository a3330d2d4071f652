import { PortalProvider } from '@gorhom/portal';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type CountUpdater = (update: (count: number) => number) => void;

const IsSheetOpenContext = createContext(false);
const UpdateSheetCountContext = createContext<CountUpdater | undefined>(undefined);

/** Hosts sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, updateSheetCount] = useState(0);
  const isSheetOpen = openSheetCount > 0;
  return (
    <UpdateSheetCountContext value={updateSheetCount}>
      <IsSheetOpenContext value={isSheetOpen}>
        <PortalProvider>
          <View aria-hidden={isSheetOpen} collapsable={false} style={styles.content}>
            {children}
          </View>
        </PortalProvider>
      </IsSheetOpenContext>
    </UpdateSheetCountContext>
  );
}

export function useIsSheetOpen(): boolean {
  return use(IsSheetOpenContext);
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const updateSheetCount = use(UpdateSheetCountContext);
  if (!updateSheetCount) throw new Error('useSheetRegistration requires a SheetProvider');
  useEffect(() => {
    updateSheetCount((count) => count + 1);
    return () => updateSheetCount((count) => count - 1);
  }, [updateSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
