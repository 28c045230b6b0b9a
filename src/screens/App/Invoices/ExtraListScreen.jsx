import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/atoms/AppText';
import { CARD_SHADOW } from '../../../core/theme';
import { joined } from '../../../helpers/wording';
import { useList } from '../../../hooks/useList';
import { useRecords } from '../../../hooks/useRecords';
import useI18n from '../../../hooks/view/useI18n';
import CardList from '../shared/CardList';
import ExtraRow from '../shared/ExtraRow';
import ScreenLayout from '../shared/ScreenLayout';

const isPending = ({ status }) => Number(status === 'pending');

/** All her requests for extra pay, pending ones first, also those whose job is no longer hers. */
export default function ExtraListScreen() {
  const { t, format } = useI18n();
  const { records, state } = useRecords('extras', () => true);
  const jobs = useList('jobs').byId;
  // One that is still in her outbox has only its job's id.
  function aboutOf(extra) {
    const { propertyName, day } = { ...jobs.get(extra.jobId), ...extra };
    return joined([propertyName, day && format.shortDay(day)]);
  }
  return (
    <ScreenLayout title={t('extras.all')}>
      <CardList
        // It may hold nothing that takes focus, and a keyboard must still scroll it.
        tabIndex={0}
        data={records.reverse().sort((a, b) => isPending(b) - isPending(a))}
        renderItem={({ item }) => (
          <View style={styles.card}>
            <ExtraRow extra={item} about={aboutOf(item)} />
          </View>
        )}
        footer={<AppText variant="small">{t('extras.window')}</AppText>}
        state={state}
        icon="extras"
        empty={t('extras.empty')}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: 8, boxShadow: CARD_SHADOW } });
