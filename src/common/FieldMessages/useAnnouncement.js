import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Reads a message out on iOS, which has no live regions. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
