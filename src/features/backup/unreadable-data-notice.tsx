import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { dismissUnreadableValues } from '../../store/actions/device-settings';
import { useStore, useStoreState } from '../../store/store-context';
import { Notice } from '../../ui/notice';
import { useSaveHandler } from '../shared/use-save-handler';

const DATA_MESSAGE =
  'A few things may be missing. We’ve kept the damaged part, and it goes into your exports. The rest is fine.';
const LOCK_MESSAGE = 'We turned the app lock on to be safe. You can turn it off in Settings.';

/** Once dismissed, it returns only when a further stored value fails to load. */
export function UnreadableDataNotice(): ReactElement | null {
  const store = useStore();
  const { deviceSettings, unreadableValueCount } = useStoreState();
  const dismissNotice = useSaveHandler(() => dismissUnreadableValues(store));
  if (unreadableValueCount <= (deviceSettings.dismissedUnreadableValueCount ?? 0)) return null;
  const isLockFromReset = deviceSettings.wasReset && deviceSettings.isAppLockEnabled;

  return (
    <Notice
      icon={Archive}
      title="Some saved data couldn’t be read"
      message={isLockFromReset ? `${DATA_MESSAGE}\n\n${LOCK_MESSAGE}` : DATA_MESSAGE}
      action={{ label: 'Got it', onPress: dismissNotice }}
    />
  );
}
