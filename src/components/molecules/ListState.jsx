import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppButton from '../atoms/AppButton';
import AppText from '../atoms/AppText';
import Icon from '../atoms/Icon';

const ICONS = { offline: 'offline', failed: 'problem' };

/** Stands in for a list with no rows. It says `empty` only once the list is known to be empty. */
export default function ListState({ state, empty, icon, onRetry }) {
  const { t } = useI18n();
  const text = state === 'ready' ? empty : t(`list.${state}`);
  return (
    <View style={styles.state}>
      {state === 'loading' ? (
        <ActivityIndicator aria-label={text} />
      ) : (
        <Icon name={ICONS[state] ?? icon} size={36} color="muted" />
      )}
      <AppText color="muted" style={layout.centredText}>
        {text}
      </AppText>
      {ICONS[state] && <AppButton mode="outlined" label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
});
