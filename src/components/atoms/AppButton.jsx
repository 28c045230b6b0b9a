import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors } from '../../core/theme';
import { layout, sheetOf } from '../../styles';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** Unlike Paper's button, its label wraps, so Portuguese and large text are never cut short. */
export default function AppButton({
  label,
  mode = 'filled',
  color = 'primary',
  icon,
  busy,
  style,
  ...props
}) {
  const labelColor = mode === 'filled' ? 'onDark' : color;
  return (
    <Touchable
      style={[styles.button, styles[mode], LOOKS[mode]?.[color], style]}
      onDark={mode === 'filled'}
      disabled={busy}
      {...props}
    >
      {busy ? (
        <ActivityIndicator size={16} color={colors[labelColor]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={16} color={labelColor} />
      )}
      <AppText variant="strong" color={labelColor} style={[layout.shrink, layout.centredText]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 8,
  },
  outlined: { borderWidth: 1, backgroundColor: colors.surface },
});

const LOOKS = {
  filled: sheetOf(colors, (color) => ({ backgroundColor: color })),
  outlined: sheetOf(colors, (color) => ({ borderColor: color })),
};
