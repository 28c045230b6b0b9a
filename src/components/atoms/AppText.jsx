import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors, fonts } from '../../core/theme';
import { sheetOf } from '../../styles';

/**
 * `variant` names one of the styles below, and `color` one of the theme's colours. Paper's text would
 * build its style anew for each of the many on a screen.
 */
function AppText({ variant = 'body', color, style, ...props }) {
  return <Text style={[styles[variant], inks[color], style]} {...props} />;
}

export default memo(AppText);

const regular = { fontFamily: fonts.regular, color: colors.text, textAlign: 'left' };
const bold = { ...regular, fontFamily: fonts.bold };

const styles = StyleSheet.create({
  body: { ...regular, fontSize: 15 },
  strong: { ...bold, fontSize: 15 },
  small: { ...regular, fontSize: 13, color: colors.muted },
  smallStrong: { ...bold, fontSize: 13 },
  title: { ...bold, fontSize: 18 },
  heading: { ...bold, fontSize: 20, color: colors.primary },
});

const inks = sheetOf(colors, (color) => ({ color }));
