import { StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';
import { colors, fonts } from '../../core/theme';

/** A label on a colour. Paper's chip is a button, so this one is told to let taps through. */
export default function AppChip({ label, color }) {
  return (
    <Chip
      accessible
      accessibilityRole="text"
      pointerEvents="none"
      style={[styles.chip, { backgroundColor: color }]}
      textStyle={styles.label}
    >
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', borderRadius: 14, borderWidth: 0 },
  label: {
    marginVertical: 4,
    marginLeft: 10,
    marginRight: 10,
    fontFamily: fonts.bold,
    fontSize: 13,
    color: colors.onDark,
  },
});
