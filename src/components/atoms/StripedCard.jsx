import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW, STATUS_TONES } from '../../core/theme';
import { sheetOf } from '../../styles';

export default function StripedCard({ status, style, ...props }) {
  return <View style={[styles.card, tones[status], style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 6, borderLeftWidth: 10, borderRadius: 10, boxShadow: CARD_SHADOW },
});

const tones = sheetOf(STATUS_TONES, ({ tint, stripe }) => ({
  backgroundColor: tint,
  borderColor: stripe,
}));
