import { useState } from 'react';
import { UNFINISHED } from '../../../../rules/tickets';
import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import PageScrollView from '../../../components/atoms/PageScrollView';
import StripedCard from '../../../components/atoms/StripedCard';
import TitledSection from '../../../components/atoms/TitledSection';
import CardSummary from '../../../components/molecules/CardSummary';
import DeliveryLine from '../../../components/molecules/DeliveryLine';
import RecordRow from '../../../components/molecules/RecordRow';
import ConfirmDialog from '../../../components/organisms/ConfirmDialog';
import { queueWrite } from '../../../hooks/attempt';
import { useMembership } from '../../../hooks/useCompanies';
import { useNotices } from '../../../hooks/useNotices';
import { queuePhoto, usePhotos } from '../../../hooks/usePhotos';
import { queueRecord } from '../../../hooks/useRecords';
import useTickets from '../../../hooks/useTickets';
import useI18n from '../../../hooks/view/useI18n';
import DraftTextDialog from '../shared/DraftTextDialog';
import LiveNoticeCard from '../shared/LiveNoticeCard';
import MissingRecord from '../shared/MissingRecord';
import ParentPhotos from '../shared/ParentPhotos';
import PhotoButtons from '../shared/PhotoButtons';
import RecordSection from '../shared/RecordSection';
import ScreenLayout from '../shared/ScreenLayout';

/** Sends the version that she saw, so that the server refuses it if the office has changed the status since. */
function MarkDone({ ticket }) {
  const { t } = useI18n();
  const [asked, setAsked] = useState();
  return (
    <>
      <AppButton color="success" label={t('ticket.markDone')} onPress={() => setAsked(ticket)} />
      {asked && (
        <ConfirmDialog
          {...t('confirm.markDone', { returnObjects: true })}
          color="success"
          onConfirm={() =>
            queueWrite(asked, 'ticketDone', { ticketId: asked.id, updatedAt: asked.updatedAt })
          }
          onClose={() => setAsked()}
        />
      )}
    </>
  );
}

function TicketPage({ ticket, onComment }) {
  const { t, format } = useI18n();
  const { id: ticketId, companyId } = ticket;
  const { photos } = usePhotos(ticketId);
  const refused = useNotices().find(({ key }) => key === ticketId);
  const after = { companyId, parentType: 'ticket', parentId: ticketId, phase: 'after' };
  return (
    <ScreenLayout title={t('ticket.title')}>
      <PageScrollView>
        <StripedCard status={ticket.status}>
          <CardSummary
            title={ticket.title}
            status={ticket.status}
            detail={[ticket.propertyName, ticket.address].filter(Boolean).join('\n')}
            corner={t(`priority.${ticket.priority}`)}
          />
          <AppText selectable>{ticket.description}</AppText>
          {ticket.delivery && <DeliveryLine state={ticket.delivery} />}
          {UNFINISHED.includes(ticket.status) && <MarkDone ticket={ticket} />}
        </StripedCard>
        {refused && <LiveNoticeCard notice={refused} />}
        {photos.some(({ phase }) => phase === 'before') && (
          <TitledSection title={t('ticket.before')} icon="camera">
            <ParentPhotos parentId={ticketId} phase="before" />
          </TitledSection>
        )}
        <TitledSection title={t('ticket.after')} icon="camera">
          <ParentPhotos parentId={ticketId} phase="after" />
          <PhotoButtons onPhoto={(id) => queuePhoto(id, after)} />
        </TitledSection>
        <RecordSection
          name="timeline"
          state="ready"
          drafts={[`comment/${ticketId}`]}
          onAdd={onComment}
        >
          {ticket.timeline.map(({ id, authorName, at, status, text }) => (
            <RecordRow
              key={id}
              title={authorName ?? t('common.office')}
              detail={format.moment(at)}
              status={status}
              text={text}
            />
          ))}
        </RecordSection>
      </PageScrollView>
    </ScreenLayout>
  );
}

/** The comment's dialog is kept apart from the page, so that it stays if the ticket is taken away. */
export default function MaintenanceTicketScreen({ route }) {
  const { t } = useI18n();
  const { ticketId } = route.params;
  const { maintenanceEnabled } = useMembership();
  const {
    tickets: [ticket],
    state,
  } = useTickets(({ id }) => id === ticketId);
  const [commentingOn, setCommentingOn] = useState();
  const missing = maintenanceEnabled
    ? { reason: t('ticket.gone'), state }
    : { reason: t('maintenance.off') };
  const isOpen = maintenanceEnabled && ticket;
  return (
    <>
      {isOpen ? (
        <TicketPage ticket={ticket} onComment={() => setCommentingOn(ticket)} />
      ) : (
        <MissingRecord title={t('ticket.title')} {...missing} />
      )}
      {commentingOn && (
        <DraftTextDialog
          name={`comment/${ticketId}`}
          title={t('timeline.add')}
          about={isOpen ? undefined : missing.reason}
          label={t('common.save')}
          onSave={(comment) => queueRecord(commentingOn, 'ticketComment', { ...comment, ticketId })}
          onClose={() => setCommentingOn()}
        />
      )}
    </>
  );
}
