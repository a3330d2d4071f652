import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../services/services-context';

/** The first subscriber also receives the tap that launched the app. */
export function useReminderTap(onTap: () => void, isEnabled = true): void {
  const { notifications } = useServices();
  const handleTap = useEffectEvent(onTap);
  useEffect(() => {
    if (!isEnabled) return undefined;
    return notifications.subscribeToTaps(() => handleTap());
  }, [isEnabled, notifications]);
}
