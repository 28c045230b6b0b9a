import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import { layout } from '../../styles';
import Copy from './Copy';
import Touch from './Touch';

/** The whole row is the switch, so that it is one large target with one label. */
export default function Toggle({ label, value, onChange }) {
  return (
    <Touch role="switch" aria-checked={value} onPress={() => onChange(!value)} style={layout.row}>
      <Copy style={layout.fill}>{label}</Copy>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 4, borderRadius: 16, backgroundColor: colors.muted },
  on: { alignItems: 'flex-end', backgroundColor: colors.success },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.surface },
});
