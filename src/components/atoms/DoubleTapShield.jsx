import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { forgetTap, TAP_RADIUS, useLastTap } from '../../hooks/view/useLastTap';

const DOUBLE_TAP_MS = 500;

/**
 * Covers the spot that she just tapped, so that a double tap's second half reaches nothing that has
 * since appeared there. The rest of the screen stays live. It goes last in each window.
 */
export default function DoubleTapShield() {
  const spot = useLastTap((state) => state.spot);
  useEffect(() => {
    const timer = spot && setTimeout(forgetTap, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  if (!spot) return null;
  const place = { left: spot.x - TAP_RADIUS, top: spot.y - TAP_RADIUS };
  return <View collapsable={false} style={[styles.shield, place]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * TAP_RADIUS, height: 2 * TAP_RADIUS },
});
