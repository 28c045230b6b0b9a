import { FlatList, View } from 'react-native';
import CompanyScope from '../../../components/atoms/CompanyScope';
import Copy from '../../../components/atoms/Copy';
import StripedCard from '../../../components/atoms/StripedCard';
import TapButton from '../../../components/atoms/TapButton';
import ListState from '../../../components/molecules/ListState';
import AnswerDialogs from '../../../components/organisms/AnswerDialogs';
import NoticeCard from '../../../components/organisms/NoticeCard';
import OutboxEntry from '../../../components/organisms/OutboxEntry';
import PhotoGrid from '../../../components/organisms/PhotoGrid';
import useWords from '../../../hooks/view/useWords';
import useAnswering from '../../../hooks/useAnswering';
import { usePullToRefresh } from '../../../hooks/useList';
import { useNotices, useWaitingEntries } from '../../../hooks/useOutbox';
import { layout } from '../../../styles';
import Frame from '../shared/Frame';

export default function OutboxScreen() {
  const { t, format } = useWords();
  const { entries, photos, lastSyncAt } = useWaitingEntries();
  const notices = useNotices().map((notice) => ({ notice }));
  const { actions, dialog } = useAnswering();
  const { refreshing, onRefresh } = usePullToRefresh();

  const renderItem = ({ item: { notice, entry, membership } }) =>
    notice ? (
      <NoticeCard notice={notice} actions={actions} onDismiss={actions.dismiss} />
    ) : (
      <CompanyScope membership={membership}>
        <StripedCard status="pending">
          <OutboxEntry showSubject entry={entry} actions={actions} />
        </StripedCard>
      </CompanyScope>
    );

  return (
    <Frame title={t('outbox.title')}>
      <FlatList
        data={[...notices, ...entries]}
        keyExtractor={({ notice, entry }) => (notice ? `notice ${notice.key}` : entry.slot)}
        renderItem={renderItem}
        contentContainerStyle={layout.content}
        ListHeaderComponent={
          <View style={layout.stack}>
            <Copy color="muted">
              {lastSyncAt
                ? t('outbox.lastSync', { when: format.moment(lastSyncAt) })
                : t('outbox.neverSynced')}
            </Copy>
            <TapButton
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
        ListFooterComponent={<PhotoGrid photos={photos} actions={actions} />}
      />
      <AnswerDialogs {...dialog} />
    </Frame>
  );
}
