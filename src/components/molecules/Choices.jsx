import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import { layout } from '../../styles';
import Copy from '../atoms/Copy';
import Glyph from '../atoms/Glyph';
import Touch from '../atoms/Touch';
import Remark from './Remark';

/** One of a few `[value, words]` options, all in view. */
export default function Choices({ label, options, value, onChange, error, hideLabel }) {
  return (
    <View style={styles.field}>
      {!hideLabel && <Copy kind="strong">{label}</Copy>}
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map(([option, words]) => (
          <Touch
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.option, option === value && styles.chosen]}
          >
            {option === value && <Glyph name="check" size={14} />}
            <Copy color="primary" style={layout.shrink}>
              {words}
            </Copy>
          </Touch>
        ))}
      </View>
      {error && <Remark text={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
