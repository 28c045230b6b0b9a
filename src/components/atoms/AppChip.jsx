import { StyleSheet } from 'react-native';
import AppText from './AppText';

/** A label on the colour in `style`. Paper's chip is an animated button, too costly to draw on every card. */
export default function AppChip({ label, style }) {
  return (
    <AppText variant="smallStrong" color="onDark" style={[styles.chip, style]}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    // Wide enough for a job's chip before and after her answer, so the title beside it wraps the same.
    minWidth: 82,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 14,
    overflow: 'hidden',
    textAlign: 'center',
  },
});
