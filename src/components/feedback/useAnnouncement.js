import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const LIVE_REGION_PROPS = { accessibilityLiveRegion: 'polite' };

/**
 * Has screen readers speak `message` whenever it changes, and returns the props for the View that
 * shows it. Android reads a live region. iOS has none, and cuts off an announcement unless queued.
 */
export default function useAnnouncement(message) {
  useEffect(() => {
    if (Platform.OS === 'ios' && message) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
  return Platform.OS === 'android' ? LIVE_REGION_PROPS : null;
}
