import { StyleSheet } from 'react-native';
import useI18n from '../../hooks/view/useI18n';
import AppText from '../atoms/AppText';

const TERMS = {
  property: ({ propertyName }) => propertyName,
  time: (terms, { format }) => format.dayAndSpan(terms),
  type: ({ type }, { t }) => t(`jobType.${type}`),
  pay: ({ payCents }, { format }) => format.money(payCents ?? 0),
};

/** Each of a job's terms that differs between `before` and `after`, with both values. */
export default function TermChanges({ before, after }) {
  const i18n = useI18n();
  const { t } = i18n;
  return Object.entries(TERMS).map(([name, wordsOf]) => {
    const [was, now] = [wordsOf(before, i18n), wordsOf(after, i18n)];
    if (was === now) return null;
    return (
      <AppText key={name}>
        {t(`job.${name}`)}: {t('notice.was')}{' '}
        <AppText color="muted" style={styles.old}>
          {was}
        </AppText>
        , {t('notice.now')} <AppText variant="strong">{now}</AppText>
      </AppText>
    );
  });
}

const styles = StyleSheet.create({ old: { textDecorationLine: 'line-through' } });
