import type { ReactElement } from 'react';

import { AppLockGate } from '../features/app-lock/app-lock-gate';
import { LockScreen } from '../features/app-lock/lock-screen';
import { closeLockCrisis, openLockCrisis } from '../store/actions/lock-crisis';
import { useStore, useStoreState } from '../store/store-context';
import { NavigationRoot } from './navigation-root';
import { StackNavigator } from './stack-navigator';
import { StandaloneNavigator } from './standalone-navigator';
import { useAppLifecycle } from './use-app-lifecycle';

function LockNavigator(): ReactElement {
  const store = useStore();
  const { deviceSettings } = useStoreState();
  return (
    <StandaloneNavigator
      regionCode={deviceSettings.regionCode}
      onCrisisOpen={() => openLockCrisis(store)}
      onCrisisClose={() => closeLockCrisis(store)}
    >
      <LockScreen />
    </StandaloneNavigator>
  );
}

export function MainApp(): ReactElement {
  useAppLifecycle();
  return (
    <AppLockGate lockScreen={<LockNavigator />}>
      <NavigationRoot>
        <StackNavigator />
      </NavigationRoot>
    </AppLockGate>
  );
}
