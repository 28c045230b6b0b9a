import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW, STATUS_TONES } from '../../core/theme';

export default function StripedCard({ status, children, ...props }) {
  const { tint, stripe } = STATUS_TONES[status];
  return (
    <View style={[styles.card, { backgroundColor: tint }]} {...props}>
      <View style={[styles.stripe, { backgroundColor: stripe }]} />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: 10, boxShadow: CARD_SHADOW },
  stripe: { width: 10, borderTopLeftRadius: 10, borderBottomLeftRadius: 10 },
  body: { flex: 1, padding: 12, gap: 8 },
});
