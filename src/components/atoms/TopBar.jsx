import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../core/theme';
import useWords from '../../hooks/view/useWords';
import { layout } from '../../styles';
import Copy from './Copy';
import GlyphButton from './GlyphButton';

export default function TopBar({ title, detail, onBack }) {
  const { t } = useWords();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top, minHeight: 56 + top }, !onBack && styles.inset]}>
      {onBack && (
        <GlyphButton icon="back" color="onDark" label={t('common.back')} onPress={onBack} />
      )}
      <View style={layout.fill}>
        <Copy kind="heading" color="onDark" role="heading" numberOfLines={2}>
          {title}
        </Copy>
        {detail && (
          <Copy kind="small" color="onDark">
            {detail}
          </Copy>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 4,
    paddingRight: 16,
    backgroundColor: colors.primary,
  },
  inset: { paddingLeft: 16 },
});
