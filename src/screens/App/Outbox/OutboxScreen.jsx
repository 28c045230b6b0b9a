import { useContext } from 'react';
import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import StripedCard from '../../../components/atoms/StripedCard';
import GoneCard from '../../../components/molecules/GoneCard';
import OutboxEntry from '../../../components/organisms/OutboxEntry';
import SteadyCard from '../../../components/organisms/SteadyCard';
import { ActionsContext } from '../../../core/ActionsContext';
import { writeName } from '../../../helpers/wording';
import { useNotices } from '../../../hooks/useNotices';
import { useOutbox, useSendNow } from '../../../hooks/useOutbox';
import useI18n from '../../../hooks/view/useI18n';
import { layout } from '../../../styles';
import InCompany from '../shared/InCompany';
import LiveNoticeCard from '../shared/LiveNoticeCard';
import ScreenLayout from '../shared/ScreenLayout';
import SteadyList from '../shared/SteadyList';
import QueuedPhotos from './QueuedPhotos';

function WaitingWrite({ entry, isGone }) {
  const i18n = useI18n();
  const { outboxActions } = useContext(ActionsContext);
  return (
    <SteadyCard>
      {isGone ? (
        <GoneCard title={writeName(entry, i18n)} text={i18n.t('steady.leftOutbox')} />
      ) : (
        <StripedCard status="pending" style={layout.grow}>
          <OutboxEntry showsSubject entry={entry} outboxActions={outboxActions} />
        </StripedCard>
      )}
    </SteadyCard>
  );
}

const renderRow = ({ notice, entry, isGone }) =>
  notice ? (
    <LiveNoticeCard notice={notice} isGone={isGone} />
  ) : (
    <InCompany of={entry}>
      <WaitingWrite entry={entry} isGone={isGone} />
    </InCompany>
  );

/** All that the office does not have from her: refused writes, waiting writes, then photos. */
export default function OutboxScreen() {
  const { t, format } = useI18n();
  const { entries, photoGroups, lastSyncAt } = useOutbox();
  const refused = useNotices().filter(({ slots }) => slots.length > 0);
  const { sending, sendNow } = useSendNow();
  const rows = [
    ...refused.map((notice) => ({ key: `notice ${notice.key}`, notice })),
    ...entries.map((entry) => ({ key: entry.slot, entry })),
  ];
  const isEmpty = rows.length + photoGroups.length === 0;
  return (
    <ScreenLayout title={t('outbox.title')}>
      <SteadyList
        // Once all has gone there is nothing left to tap, so no row needs its place kept.
        key={isEmpty}
        rows={rows}
        renderRow={renderRow}
        isEmpty={isEmpty}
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
        footer={
          <>
            {photoGroups.map((group) => (
              <InCompany key={group.parentId} of={group}>
                <QueuedPhotos group={group} />
              </InCompany>
            ))}
          </>
        }
      />
    </ScreenLayout>
  );
}
