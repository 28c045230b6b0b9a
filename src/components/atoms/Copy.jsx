import { StyleSheet, Text } from 'react-native';
import { colors, fonts } from '../../core/theme';
import { paint } from '../../styles';

export default function Copy({ kind = 'body', color, style, ...props }) {
  return <Text style={[styles.body, styles[kind], paint.ink[color], style]} {...props} />;
}

const styles = StyleSheet.create({
  body: { fontFamily: fonts.regular, fontSize: 15, color: colors.text },
  strong: { fontFamily: fonts.bold },
  small: { fontSize: 13, color: colors.muted },
  smallStrong: { fontFamily: fonts.bold, fontSize: 13 },
  title: { fontFamily: fonts.bold, fontSize: 18 },
  heading: { fontFamily: fonts.bold, fontSize: 20, color: colors.primary },
});
