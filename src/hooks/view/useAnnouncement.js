import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const said = new Set();

/**
 * Has a screen reader say `text` when it appears or changes, and gives the props of the view that
 * shows it. The `alert` role does this in a browser, but says nothing on a phone. What lasts, and is
 * drawn again on each day and screen, is said `once`.
 */
export default function useAnnouncement(text, { once = false } = {}) {
  useEffect(() => {
    if (!text || (once && said.has(text))) return;
    if (once) said.add(text);
    AccessibilityInfo.announceForAccessibility(text);
  }, [text, once]);
  return { role: text ? 'alert' : undefined };
}
