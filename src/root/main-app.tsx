import { useState, type ReactElement } from 'react';

import { AppLockGate } from '../features/app-lock/app-lock-gate';
import { LockScreen } from '../features/app-lock/lock-screen';
import { closeLockCrisis, openLockCrisis } from '../store/actions/lock-crisis';
import { useStore, useStoreState } from '../store/store-context';
import { NavigationRoot } from './navigation-root';
import { StackNavigator } from './stack-navigator';
import { StandaloneNavigator } from './standalone-navigator';
import { useAppLifecycle } from './use-app-lifecycle';

function LockNavigator({ isCrisisInitial }: { isCrisisInitial: boolean }): ReactElement {
  const store = useStore();
  const { deviceSettings } = useStoreState();
  return (
    <StandaloneNavigator
      regionCode={deviceSettings.regionCode}
      isCrisisInitial={isCrisisInitial}
      onCrisisOpen={() => openLockCrisis(store)}
      onCrisisClose={() => closeLockCrisis(store)}
    >
      <LockScreen />
    </StandaloneNavigator>
  );
}

export function MainApp(): ReactElement {
  // A call from Crisis locks the app, and the numbers must still be there on return.
  const [isCrisisOpen, setIsCrisisOpen] = useState(false);
  useAppLifecycle();
  return (
    <AppLockGate lockScreen={<LockNavigator isCrisisInitial={isCrisisOpen} />}>
      <NavigationRoot onRouteChange={(routeName) => setIsCrisisOpen(routeName === 'Crisis')}>
        <StackNavigator />
      </NavigationRoot>
    </AppLockGate>
  );
}
