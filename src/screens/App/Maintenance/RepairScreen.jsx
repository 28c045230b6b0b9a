import { useState } from 'react';
import { noteForm } from '../../../../rules/notes';
import { UNFINISHED } from '../../../../rules/tickets';
import Copy from '../../../components/atoms/Copy';
import Scroller from '../../../components/atoms/Scroller';
import StripedCard from '../../../components/atoms/StripedCard';
import TapButton from '../../../components/atoms/TapButton';
import TitledSection from '../../../components/atoms/TitledSection';
import CardFace from '../../../components/molecules/CardFace';
import DeliveryLine from '../../../components/molecules/DeliveryLine';
import RecordRow from '../../../components/molecules/RecordRow';
import TextPrompt from '../../../components/organisms/TextPrompt';
import useWords from '../../../hooks/view/useWords';
import { queueWrite } from '../../../hooks/attempt';
import { queuePhoto, usePhotos } from '../../../hooks/usePhotos';
import { queueRecord } from '../../../hooks/useRecords';
import useTickets from '../../../hooks/useTickets';
import Frame from '../shared/Frame';
import MissingRecord from '../shared/MissingRecord';
import ParentPhotos from '../shared/ParentPhotos';
import PhotoButtons from '../shared/PhotoButtons';
import RecordSection from '../shared/RecordSection';

export default function RepairScreen({ route }) {
  const { t, format } = useWords();
  const { ticketId } = route.params;
  const {
    tickets: [ticket],
    state,
  } = useTickets(({ id }) => id === ticketId);
  const { photos } = usePhotos(ticketId);
  const [commenting, setCommenting] = useState(false);
  if (!ticket) return <MissingRecord name="repair" state={state} />;

  const after = {
    companyId: ticket.companyId,
    parentType: 'ticket',
    parentId: ticketId,
    phase: 'after',
  };
  return (
    <Frame title={t('repair.title')}>
      <Scroller>
        <StripedCard status={ticket.status}>
          <CardFace
            title={ticket.title}
            status={ticket.status}
            detail={ticket.propertyName}
            corner={t(`priority.${ticket.priority}`)}
          />
          <Copy selectable>{ticket.description}</Copy>
          {ticket.standing && <DeliveryLine standing={ticket.standing} />}
          {UNFINISHED.includes(ticket.status) && (
            <TapButton
              color="success"
              label={t('repair.markDone')}
              onPress={() => queueWrite(ticket, 'ticketDone', { ticketId })}
            />
          )}
        </StripedCard>
        {photos.some(({ phase }) => phase === 'before') && (
          <TitledSection title={t('repair.before')} icon="camera">
            <ParentPhotos parentId={ticketId} phase="before" />
          </TitledSection>
        )}
        <TitledSection title={t('repair.after')} icon="camera">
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
      </Scroller>
      {commenting && (
        <TextPrompt
          title={t('timeline.add')}
          schema={noteForm}
          confirm={{ label: t('common.save') }}
          onSave={({ text }) => queueRecord(ticket, 'ticketComment', { ticketId, text })}
          onClose={() => setCommenting(false)}
        />
      )}
    </Frame>
  );
}
