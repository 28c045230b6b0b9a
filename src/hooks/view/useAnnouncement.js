import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader say `text` when it appears or changes, and gives the props of the view that
 * shows it. The `alert` role does this in a browser, but says nothing on a phone.
 */
export default function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return { role: text ? 'alert' : undefined };
}
