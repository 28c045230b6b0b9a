import { StyleSheet, View } from 'react-native';
import Copy from '../atoms/Copy';

/** A bold label and its value. A row with no value is left out. */
export default function FactRow({ label, value }) {
  if (!value) return null;
  return (
    <View style={styles.row}>
      <Copy kind="strong" style={styles.label}>
        {label}
      </Copy>
      <Copy style={styles.value}>{value}</Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  value: { flexShrink: 1 },
});
