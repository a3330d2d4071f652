import { createContext, use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True for content that is mounted but must stay private, such as the app under its lock. */
export const AnnouncementsMutedContext = createContext(false);

/** Has the screen reader speak `message` on mount and whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  const isMuted = use(AnnouncementsMutedContext);
  useEffect(() => {
    if (message !== undefined && !isMuted) AccessibilityInfo.announceForAccessibility(message);
  }, [isMuted, message]);
}
