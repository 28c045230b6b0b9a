import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import useWords from '../../hooks/view/useWords';
import { layout } from '../../styles';
import Copy from '../atoms/Copy';
import Glyph from '../atoms/Glyph';
import TapButton from '../atoms/TapButton';

const ICONS = { offline: 'offline', failed: 'problem' };

/** Stands in for a list with no rows. It says `empty` only once the list is known to be empty. */
export default function ListState({ state, empty, icon, onRetry }) {
  const { t } = useWords();
  const text = state === 'ready' ? empty : t(`list.${state}`);
  return (
    <View style={styles.state}>
      {state === 'loading' ? (
        <ActivityIndicator aria-label={text} />
      ) : (
        <Glyph name={ICONS[state] ?? icon} size={36} color="muted" />
      )}
      <Copy color="muted" style={layout.centredText}>
        {text}
      </Copy>
      {ICONS[state] && <TapButton mode="outlined" label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
});
