import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { fonts } from '../../core/theme';

/** Screen readers skip it: its control's label says what is counted. */
function CountBadge({ count }) {
  if (!count) return null;
  return (
    <Badge aria-hidden size={18} maxFontSizeMultiplier={1.2} style={styles.badge}>
      {count}
    </Badge>
  );
}

export default memo(CountBadge);

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: 0, fontFamily: fonts.bold, fontSize: 12 },
});
