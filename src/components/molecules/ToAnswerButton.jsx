import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import AppText from '../atoms/AppText';
import CountBadge from '../atoms/CountBadge';
import Touchable from '../atoms/Touchable';

/** For the app bar. It stays there at a count of none, so that the bar never changes its shape. */
function ToAnswerButton({ count, onPress }) {
  const { t, withUnanswered } = useI18n();
  const label = t('toAnswer.title');
  return (
    <Touchable
      onDark
      aria-label={withUnanswered(label, count)}
      onPress={onPress}
      style={styles.target}
    >
      <View aria-hidden style={[styles.pill, count > 0 && styles.waiting]}>
        <AppText
          variant="smallStrong"
          color={count > 0 ? 'primary' : 'onDark'}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </AppText>
      </View>
      <CountBadge count={count} />
    </Touchable>
  );
}

export default memo(ToAnswerButton);

const styles = StyleSheet.create({
  target: { paddingHorizontal: 4, marginRight: -8, borderRadius: 8 },
  pill: {
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: 16,
    borderColor: colors.onDark,
  },
  waiting: { backgroundColor: colors.surface },
});
