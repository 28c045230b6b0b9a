import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { colors, fonts } from '../../core/theme';

/** `variant` names one of the styles below, and `color` one of the theme's colours. */
function AppText({ variant = 'body', color, style, ...props }) {
  return <Text style={[styles[variant], color && { color: colors[color] }, style]} {...props} />;
}

export default memo(AppText);

const styles = StyleSheet.create({
  body: { fontSize: 15 },
  strong: { fontFamily: fonts.bold, fontSize: 15 },
  small: { fontSize: 13, color: colors.muted },
  smallStrong: { fontFamily: fonts.bold, fontSize: 13 },
  title: { fontFamily: fonts.bold, fontSize: 18 },
  heading: { fontFamily: fonts.bold, fontSize: 20, color: colors.primary },
});
