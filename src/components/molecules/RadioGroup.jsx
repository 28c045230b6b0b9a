import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import useReveal from '../../hooks/view/useReveal';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import Icon from '../atoms/Icon';
import Touchable from '../atoms/Touchable';
import ErrorLine from './ErrorLine';

/** One of a few `[value, words]` options, all in view. */
export default function RadioGroup({
  label,
  options,
  value,
  onChange,
  error,
  revealOn,
  hideLabel,
}) {
  const field = useReveal(revealOn);
  return (
    <View ref={field} style={styles.field}>
      {!hideLabel && <AppText variant="strong">{label}</AppText>}
      {error && <ErrorLine text={error} />}
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map(([option, words]) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.option, option === value && styles.chosen]}
          >
            {option === value && <Icon name="check" size={14} />}
            <AppText color="primary" style={layout.shrink}>
              {words}
            </AppText>
          </Touchable>
        ))}
      </View>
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
