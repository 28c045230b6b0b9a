import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors } from '../../core/theme';
import { layout } from '../../styles';
import AppText from './AppText';
import Touchable from './Touchable';

/** Paper's switch is under 48 points, so the whole row takes the tap and carries the label. */
export default function SwitchRow({ label, value, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={layout.row}
    >
      <AppText style={layout.fill}>{label}</AppText>
      <View inert aria-hidden pointerEvents="none" style={styles.switch}>
        <Switch value={value} color={colors.success} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ switch: { padding: 4 } });
