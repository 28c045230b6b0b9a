import { StyleSheet } from 'react-native';
import { changeWords, lineWords } from '../../helpers/wording';
import useI18n from '../../hooks/view/useI18n';
import AppText from '../atoms/AppText';

/** One line of a notice. An old value is struck through, and the new one is bold. */
export default function NoticeLine({ line }) {
  const i18n = useI18n();
  if (!line.was) return <AppText>{lineWords(line, i18n)}</AppText>;
  const [opening, was, between, now] = changeWords(line, i18n);
  return (
    <AppText>
      {opening}
      <AppText color="muted" style={styles.old}>
        {was}
      </AppText>
      {between}
      <AppText variant="strong">{now}</AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({ old: { textDecorationLine: 'line-through' } });
