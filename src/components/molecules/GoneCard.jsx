import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import AppText from '../atoms/AppText';

/** Holds the place of a card that has left its list, so that the cards below stay where they are. */
export default function GoneCard({ title, text, children }) {
  return (
    <View style={styles.card}>
      {Boolean(title) && <AppText variant="strong">{title}</AppText>}
      <AppText variant="small">{text}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    padding: 12,
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: 10,
    borderColor: colors.border,
  },
});
