import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Does for VoiceOver what `aria-live` does elsewhere: iOS has no live regions. */
export function useLiveAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
