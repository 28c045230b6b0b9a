import { useState } from 'react';
import { noteForm } from '../../../../rules/notes';
import { UNFINISHED } from '../../../../rules/tickets';
import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import PageScrollView from '../../../components/atoms/PageScrollView';
import StripedCard from '../../../components/atoms/StripedCard';
import TitledSection from '../../../components/atoms/TitledSection';
import CardSummary from '../../../components/molecules/CardSummary';
import DeliveryLine from '../../../components/molecules/DeliveryLine';
import RecordRow from '../../../components/molecules/RecordRow';
import TextDialog from '../../../components/organisms/TextDialog';
import { queueWrite } from '../../../hooks/attempt';
import { queuePhoto, usePhotos } from '../../../hooks/usePhotos';
import { queueRecord } from '../../../hooks/useRecords';
import useTickets from '../../../hooks/useTickets';
import useI18n from '../../../hooks/view/useI18n';
import MissingRecord from '../shared/MissingRecord';
import ParentPhotos from '../shared/ParentPhotos';
import PhotoButtons from '../shared/PhotoButtons';
import RecordSection from '../shared/RecordSection';
import ScreenLayout from '../shared/ScreenLayout';

export default function MaintenanceTicketScreen({ route }) {
  const { t, format } = useI18n();
  const { ticketId } = route.params;
  const {
    tickets: [ticket],
    state,
  } = useTickets(({ id }) => id === ticketId);
  const { photos } = usePhotos(ticketId);
  const [commenting, setCommenting] = useState(false);
  if (!ticket) return <MissingRecord name="ticket" state={state} />;

  const after = {
    companyId: ticket.companyId,
    parentType: 'ticket',
    parentId: ticketId,
    phase: 'after',
  };
  return (
    <ScreenLayout title={t('ticket.title')}>
      <PageScrollView>
        <StripedCard status={ticket.status}>
          <CardSummary
            title={ticket.title}
            status={ticket.status}
            detail={ticket.propertyName}
            corner={t(`priority.${ticket.priority}`)}
          />
          <AppText selectable>{ticket.description}</AppText>
          {ticket.standing && <DeliveryLine standing={ticket.standing} />}
          {UNFINISHED.includes(ticket.status) && (
            <AppButton
              color="success"
              label={t('ticket.markDone')}
              onPress={() => queueWrite(ticket, 'ticketDone', { ticketId })}
            />
          )}
        </StripedCard>
        {photos.some(({ phase }) => phase === 'before') && (
          <TitledSection title={t('ticket.before')} icon="camera">
            <ParentPhotos parentId={ticketId} phase="before" />
          </TitledSection>
        )}
        <TitledSection title={t('ticket.after')} icon="camera">
          <ParentPhotos parentId={ticketId} phase="after" />
          <PhotoButtons onPhoto={(photo) => queuePhoto(photo, after)} />
        </TitledSection>
        <RecordSection name="timeline" state="ready" onAdd={() => setCommenting(true)}>
          {ticket.timeline.map(({ id, authorName, at, status, text }) => (
            <RecordRow
              key={id}
              title={authorName ?? t('timeline.office')}
              detail={format.moment(at)}
              status={status}
              text={text}
            />
          ))}
        </RecordSection>
      </PageScrollView>
      {commenting && (
        <TextDialog
          title={t('timeline.add')}
          schema={noteForm}
          confirm={{ label: t('common.save') }}
          onSave={({ text }) => queueRecord(ticket, 'ticketComment', { ticketId, text })}
          onClose={() => setCommenting(false)}
        />
      )}
    </ScreenLayout>
  );
}
