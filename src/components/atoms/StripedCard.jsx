import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW } from '../../core/theme';
import { paint } from '../../styles';

export default function StripedCard({ status, children, ...props }) {
  return (
    <View style={[styles.card, paint.tint[status]]} {...props}>
      <View style={[styles.stripe, paint.stripe[status]]} />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: 10, boxShadow: CARD_SHADOW },
  stripe: { width: 10, borderTopLeftRadius: 10, borderBottomLeftRadius: 10 },
  body: { flex: 1, padding: 12, gap: 8 },
});
