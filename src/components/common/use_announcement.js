import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Makes a screen reader speak each new `message`. No native role does that. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
