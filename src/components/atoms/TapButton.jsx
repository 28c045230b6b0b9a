import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors } from '../../core/theme';
import { layout, paint } from '../../styles';
import Copy from './Copy';
import Glyph from './Glyph';
import Touch from './Touch';

/** Unlike Paper's button, its label wraps, so Portuguese and large text are never cut short. */
export default function TapButton({
  label,
  mode = 'filled',
  color = 'primary',
  icon,
  busy,
  style,
  ...props
}) {
  const ink = mode === 'filled' ? 'onDark' : color;
  const looks = {
    filled: paint.fill[color],
    outlined: [paint.fill.surface, paint.outline[color]],
  };
  return (
    <Touch style={[styles.button, looks[mode], style]} disabled={busy} {...props}>
      {busy ? (
        <ActivityIndicator size={16} color={colors[ink]} aria-hidden />
      ) : (
        icon && <Glyph name={icon} size={16} color={ink} />
      )}
      <Copy kind="strong" color={ink} style={[layout.shrink, layout.centredText]}>
        {label}
      </Copy>
    </Touch>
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
});
