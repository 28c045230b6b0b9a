import { StyleSheet, View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { colors } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import AppText from './AppText';
import IconButton from './IconButton';

/** Paper's own title is cut at one line, and its back button is 40 points, so both are ours. */
export default function AppBar({ title, detail, action, onBack }) {
  const { t } = useI18n();
  return (
    <Appbar.Header mode="small" style={styles.bar}>
      {onBack && (
        <IconButton icon="back" color="onDark" label={t('common.back')} onPress={onBack} />
      )}
      <Appbar.Content
        style={onBack ? styles.besideBack : styles.alone}
        title={
          <View>
            <AppText variant="heading" color="onDark" role="heading" numberOfLines={2}>
              {title}
            </AppText>
            {detail && (
              <AppText variant="small" color="onDark">
                {detail}
              </AppText>
            )}
          </View>
        }
      />
      {action}
    </Appbar.Header>
  );
}

const styles = StyleSheet.create({
  // A null height clears Paper's fixed one, so that the bar grows with large text.
  bar: { height: null, minHeight: 56, paddingRight: 16, backgroundColor: colors.primary },
  besideBack: { marginLeft: 4 },
  alone: { marginLeft: 12 },
});
