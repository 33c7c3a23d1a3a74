import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** VoiceOver has no live regions, so a message that appears is announced explicitly. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
