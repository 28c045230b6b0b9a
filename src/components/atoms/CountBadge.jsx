import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import Copy from './Copy';

/** Its control's label says what is counted. */
export default function CountBadge({ count }) {
  if (!count) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Copy kind="smallStrong" color="onDark" maxFontSizeMultiplier={1.2} style={styles.count}>
        {count}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: 10,
    backgroundColor: colors.danger,
  },
  count: { fontSize: 12, lineHeight: 18, textAlign: 'center' },
});
