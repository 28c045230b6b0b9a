import { FlatList, View } from 'react-native';
import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import CompanyProvider from '../../../components/atoms/CompanyProvider';
import StripedCard from '../../../components/atoms/StripedCard';
import ListState from '../../../components/molecules/ListState';
import NoticeCard from '../../../components/organisms/NoticeCard';
import OutboxDialog from '../../../components/organisms/OutboxDialog';
import OutboxEntry from '../../../components/organisms/OutboxEntry';
import { usePullToRefresh } from '../../../hooks/useList';
import { useNotices, useWaitingEntries } from '../../../hooks/useOutbox';
import useOutboxActions from '../../../hooks/useOutboxActions';
import useI18n from '../../../hooks/view/useI18n';
import { layout } from '../../../styles';
import PhotoList from '../shared/PhotoList';
import ScreenLayout from '../shared/ScreenLayout';

export default function OutboxScreen() {
  const { t, format } = useI18n();
  const { entries, photos, lastSyncAt } = useWaitingEntries();
  const notices = useNotices().map((notice) => ({ notice }));
  const { actions, dialog } = useOutboxActions();
  const { refreshing, onRefresh } = usePullToRefresh();

  const renderItem = ({ item: { notice, entry, membership } }) =>
    notice ? (
      <NoticeCard notice={notice} actions={actions} onDismiss={actions.dismiss} />
    ) : (
      <CompanyProvider membership={membership}>
        <StripedCard status="pending">
          <OutboxEntry showSubject entry={entry} actions={actions} />
        </StripedCard>
      </CompanyProvider>
    );

  return (
    <ScreenLayout title={t('outbox.title')}>
      <FlatList
        data={[...notices, ...entries]}
        keyExtractor={({ notice, entry }) => (notice ? `notice ${notice.key}` : entry.slot)}
        renderItem={renderItem}
        contentContainerStyle={layout.content}
        ListHeaderComponent={
          <View style={layout.stack}>
            <AppText color="muted">
              {lastSyncAt
                ? t('outbox.lastSync', { when: format.moment(lastSyncAt) })
                : t('outbox.neverSynced')}
            </AppText>
            <AppButton
              icon="outbox"
              label={t('outbox.sendNow')}
              busy={refreshing}
              onPress={onRefresh}
            />
          </View>
        }
        ListEmptyComponent={
          photos.length === 0 && <ListState state="ready" icon="sent" empty={t('outbox.empty')} />
        }
        ListFooterComponent={<PhotoList photos={photos} />}
      />
      {dialog && <OutboxDialog {...dialog} />}
    </ScreenLayout>
  );
}
