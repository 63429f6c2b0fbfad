import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True under the lock screen, where nothing may be read aloud. */
export const AnnouncementsMutedContext = createContext(false);

/** Has the screen reader speak `message` once, whenever it changes to a non-empty value. */
export function useAnnouncement(message: string | undefined): void {
  const isMuted = useContext(AnnouncementsMutedContext);
  const announceText = useEffectEvent((text: string) => {
    if (!isMuted) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  });
  useEffect(() => {
    if (message) {
      announceText(message);
    }
  }, [message]);
}
