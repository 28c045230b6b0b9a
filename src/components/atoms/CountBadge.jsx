import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../core/theme';
import AppText from './AppText';

/**
 * Screen readers skip it: its control's label says what is counted. Paper's badge is animated, too
 * costly to draw on every day of the week.
 */
function CountBadge({ count }) {
  if (!count) return null;
  return (
    <AppText
      aria-hidden
      variant="smallStrong"
      color="onDark"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={styles.badge}
    >
      {count}
    </AppText>
  );
}

export default memo(CountBadge);

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 3,
    borderRadius: 11,
    overflow: 'hidden',
    backgroundColor: colors.danger,
    fontSize: 12,
    lineHeight: 18,
    textAlign: 'center',
  },
});
