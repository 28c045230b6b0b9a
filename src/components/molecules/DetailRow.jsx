import { StyleSheet, View } from 'react-native';
import AppText from '../atoms/AppText';

/** A bold label and its value. A row with no value is left out. */
export default function DetailRow({ label, value }) {
  if (!value) return null;
  return (
    <View style={styles.row}>
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
      <AppText style={styles.value}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  value: { flexShrink: 1 },
});
