import { useContext } from 'react';
import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import StripedCard from '../../../components/atoms/StripedCard';
import OutboxEntry from '../../../components/organisms/OutboxEntry';
import { ActionsContext } from '../../../core/ActionsContext';
import { useNotices } from '../../../hooks/useNotices';
import { useOutbox, useSendNow } from '../../../hooks/useOutbox';
import useI18n from '../../../hooks/view/useI18n';
import CardList from '../shared/CardList';
import InCompany from '../shared/InCompany';
import LiveNoticeCard from '../shared/LiveNoticeCard';
import ScreenLayout from '../shared/ScreenLayout';
import QueuedPhotos from './QueuedPhotos';

/** All that the office does not have from her: refused writes, waiting writes, then photos. */
export default function OutboxScreen() {
  const { t, format } = useI18n();
  const { outboxActions } = useContext(ActionsContext);
  const { entries, photoGroups, lastSyncAt } = useOutbox();
  const refused = useNotices().filter(({ slots }) => slots.length > 0);
  const { sending, sendNow } = useSendNow();
  const rows = [
    ...refused.map((notice) => ({ key: `notice ${notice.key}`, notice })),
    ...entries.map((entry) => ({ key: entry.slot, entry })),
    ...photoGroups.map((group) => ({ key: group.parentId, group })),
  ];

  const renderItem = ({ item: { notice, entry, group } }) =>
    notice ? (
      <LiveNoticeCard notice={notice} />
    ) : (
      <InCompany of={entry ?? group}>
        <StripedCard status="pending">
          {entry && <OutboxEntry showsSubject entry={entry} outboxActions={outboxActions} />}
          {group && <QueuedPhotos group={group} />}
        </StripedCard>
      </InCompany>
    );

  return (
    <ScreenLayout title={t('outbox.title')}>
      <CardList
        data={rows}
        renderItem={renderItem}
        state="ready"
        icon="sent"
        empty={t('outbox.empty')}
        header={
          <>
            <AppText color="muted">
              {lastSyncAt
                ? t('outbox.lastSync', { when: format.moment(lastSyncAt) })
                : t('outbox.neverSynced')}
            </AppText>
            <AppButton icon="outbox" label={t('outbox.sendNow')} busy={sending} onPress={sendNow} />
          </>
        }
      />
    </ScreenLayout>
  );
}
