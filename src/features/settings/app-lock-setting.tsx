import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactElement } from 'react';

import { useServices } from '../../services/services-context';
import { setAppLockEnabled } from '../../store/actions/device-settings';
import { useStore, useStoreState } from '../../store/store-context';
import { SwitchRow } from '../../ui/list';
import { useToast } from '../../ui/toast/toast-provider';
import { useAuthentication } from '../app-lock/use-authentication';
import { useAppStatus } from '../shared/use-app-status';
import { useExclusiveTask } from '../shared/use-exclusive-task';
import { useSaveHandler } from '../shared/use-save-handler';
import { SettingNotice } from './setting-notice';

export function AppLockSetting(): ReactElement {
  const store = useStore();
  const { authentication, haptics } = useServices();
  const { showToast } = useToast();
  const authenticateUser = useAuthentication();
  const { isAppLockEnabled = false } = useStoreState().deviceSettings;
  const [hasScreenLock, setHasScreenLock] = useState(true);

  // The phone's screen lock may have been removed since the setting was switched on.
  useEffect(() => {
    if (isAppLockEnabled) authentication.isAvailable().then(setHasScreenLock, () => undefined);
  }, [authentication, isAppLockEnabled]);

  // The notice sends the user to the phone's settings to add one.
  useAppStatus((status) => {
    if (status === 'active' && !hasScreenLock) {
      authentication.isAvailable().then(setHasScreenLock, () => undefined);
    }
  });

  const [changeSetting] = useExclusiveTask(async (isEnabled: boolean) => {
    const result = await authenticateUser(isEnabled ? 'Turn on the lock' : 'Turn off the lock');
    setHasScreenLock(result !== 'unavailable');
    if (result === 'failure') {
      const message = `We couldn’t check it was you, so the lock is still ${isEnabled ? 'off' : 'on'}.`;
      return showToast({ message, isError: true });
    }
    if (result === 'unavailable' && isEnabled) return;
    setAppLockEnabled(store, isEnabled);
    haptics.playSelection();
  });
  const saveSetting = useSaveHandler(changeSetting);

  return (
    <>
      <SwitchRow icon={Lock} label="Lock the app" value={isAppLockEnabled} onChange={saveSetting} />
      {!hasScreenLock && (
        <SettingNotice message="The app can’t lock, because this phone has no screen lock. Set a passcode in your phone’s settings first." />
      )}
    </>
  );
}
