import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../services/services';

// Haptic feedback is decorative, so its failure must not affect the action that it accompanies.
export const haptics: Haptics = {
  playSelection: () => void selectionAsync().catch(() => undefined),
  playSuccess: () =>
    void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
};
