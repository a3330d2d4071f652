import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services-context';
import { useStoreState } from '../../store/store-context';
import { createThemedStyles } from '../../ui/theme';
import { AnnouncementsMutedContext } from '../../ui/use-announcement';
import { useBackButton } from '../../ui/use-back-button';
import { AppLockContext } from './app-lock-context';
import { useLockState } from './use-lock-state';

function useCaptureProtection(isEnabled: boolean): void {
  const { display } = useServices();
  useEffect(() => {
    // The lock works without it, and the next launch tries again.
    display.setCaptureProtection(isEnabled).catch(() => undefined);
  }, [display, isEnabled]);
}

/** Keeps the keyboard and Android's Back from acting on the hidden app. */
function InputBlocker(): null {
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(() => BackHandler.exitApp());
  return null;
}

interface AppLockGateProps {
  lockScreen: ReactNode;
  children: ReactNode;
}

/** Keeps `children` mounted while locked, so that unlocking returns to the same screen and text. */
export function AppLockGate({ lockScreen, children }: AppLockGateProps): ReactElement {
  const styles = useStyles();
  const { isAppLockEnabled = false } = useStoreState().deviceSettings;
  const lockState = useLockState(isAppLockEnabled);
  // Also hidden during an exemption, or its expiry would show a frame of content before the lock.
  const isHidden = lockState.isLocked || lockState.backgroundCause !== undefined;
  useCaptureProtection(isAppLockEnabled);

  return (
    <AppLockContext value={lockState}>
      <View style={styles.gate}>
        <View
          aria-hidden={isHidden}
          collapsable={false}
          style={[styles.content, isHidden && styles.hidden]}
        >
          <AnnouncementsMutedContext value={isHidden}>{children}</AnnouncementsMutedContext>
        </View>
        {lockState.isLocked && (
          <View
            role="dialog"
            aria-modal
            accessibilityViewIsModal
            aria-label="App lock"
            style={StyleSheet.absoluteFill}
          >
            {/* Mounted first, so that the Back handlers of `lockScreen` have priority over it. */}
            <InputBlocker />
            {lockScreen}
          </View>
        )}
      </View>
    </AppLockContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gate: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
