import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { dismissUnreadableValues } from '../../store/actions/device-settings';
import { useStore, useStoreState } from '../../store/store-context';
import { Notice } from '../../ui/notice';
import { useSaveHandler } from '../shared/use-save-handler';

/** Once dismissed, it returns only when a further stored value fails to load. */
export function UnreadableDataNotice(): ReactElement | null {
  const store = useStore();
  const { deviceSettings, unreadableValueCount } = useStoreState();
  const dismissNotice = useSaveHandler(() => dismissUnreadableValues(store));
  if (unreadableValueCount <= (deviceSettings.dismissedUnreadableValueCount ?? 0)) return null;

  return (
    <Notice
      icon={Archive}
      title="Some saved data couldn’t be read"
      message="A few things may be missing. We’ve kept the damaged part, and it goes into your exports. The rest is fine."
      action={{ label: 'Got it', onPress: dismissNotice }}
    />
  );
}
