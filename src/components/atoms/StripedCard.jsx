import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW, STATUS_TONES } from '../../core/theme';

export default function StripedCard({ status, style, children, ...props }) {
  const { tint, stripe } = STATUS_TONES[status];
  return (
    <View style={[styles.card, { backgroundColor: tint }, style]} {...props}>
      <View style={[styles.stripe, { backgroundColor: stripe }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, paddingLeft: 22, gap: 6, borderRadius: 10, boxShadow: CARD_SHADOW },
  stripe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 10,
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
  },
});
