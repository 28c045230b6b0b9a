// The job's sections that only list records; each adds through a page of its own.
import { useNavigation } from '@react-navigation/native';
import { EXTRA_STATUSES } from '../../../../rules/extras';
import { isProofOf } from '../../../../rules/photos';
import AppText from '../../../components/atoms/AppText';
import TitledSection from '../../../components/atoms/TitledSection';
import RecordRow from '../../../components/molecules/RecordRow';
import { useList } from '../../../hooks/useList';
import { usePhotos } from '../../../hooks/usePhotos';
import { useJobRecords } from '../../../hooks/useRecords';
import useTickets, { opensTickets } from '../../../hooks/useTickets';
import useI18n from '../../../hooks/view/useI18n';
import ExtraRow from '../shared/ExtraRow';
import ParentPhotos from '../shared/ParentPhotos';
import PhotoList from '../shared/PhotoList';
import RecordSection from '../shared/RecordSection';
import IncidentRow from './IncidentRow';

export function PhotosSection({ job, onAdd }) {
  const { photos, state } = usePhotos(job.id, job.day);
  return (
    <RecordSection
      name="photos"
      icon="camera"
      state={state}
      isEmpty={photos.length === 0}
      onAdd={onAdd}
    >
      <PhotoList photos={photos.map((it) => ({ ...it, isNotProof: !isProofOf(it, job) }))} />
    </RecordSection>
  );
}

export function SuppliesSection({ job, onAdd }) {
  const { t } = useI18n();
  const catalog = useList('catalog');
  const { records, state } = useJobRecords('supplyLines', job);
  return (
    <RecordSection
      name="supplies"
      state={state}
      isEmpty={records.length === 0}
      drafts={catalog.rows.map(({ id }) => `supply/${job.id}/${id}`)}
      onAdd={onAdd}
    >
      {records.map(({ id, itemId, itemName, action, quantity, status, delivery }) => (
        <RecordRow
          key={id}
          title={`${quantity} × ${itemName ?? catalog.byId.get(itemId)?.name ?? ''}`}
          detail={t(`supplyAction.${action}`)}
          status={status}
          delivery={delivery}
        >
          <ParentPhotos parentId={id} />
        </RecordRow>
      ))}
    </RecordSection>
  );
}

export function ExtrasSection({ job, onAdd }) {
  const { records, state } = useJobRecords('extras', job);
  const byStatus = EXTRA_STATUSES.flatMap((status) => records.filter((it) => it.status === status));
  return (
    <RecordSection
      name="extras"
      state={state}
      isEmpty={records.length === 0}
      drafts={[`extra/${job.id}`]}
      onAdd={onAdd}
    >
      {byStatus.map((extra) => (
        <ExtraRow key={extra.id} extra={extra} />
      ))}
    </RecordSection>
  );
}

export function IncidentsSection({ job, onAdd }) {
  const { records, state } = useJobRecords('incidents', job);
  return (
    <RecordSection
      name="incidents"
      icon="problem"
      state={state}
      isEmpty={records.length === 0}
      drafts={[`incident/${job.id}`]}
      onAdd={onAdd}
    >
      {records.map((incident) => (
        <IncidentRow key={incident.id} incident={incident} job={job} />
      ))}
    </RecordSection>
  );
}

export function TicketsSection({ job, onAdd }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { tickets, state } = useTickets(({ propertyId }) => propertyId === job.propertyId);
  if (!opensTickets(job) && tickets.length === 0) {
    return (
      <TitledSection title={t('maintenance.title')} icon="maintenance">
        <AppText color="muted">{t('maintenance.hidden')}</AppText>
      </TitledSection>
    );
  }
  return (
    <RecordSection
      name="maintenance"
      state={state}
      isEmpty={tickets.length === 0}
      drafts={[`ticket/${job.propertyId}`]}
      onAdd={onAdd}
    >
      {tickets.map(({ id, title, priority, status, delivery }) => (
        <RecordRow
          key={id}
          title={title}
          detail={t(`priority.${priority}`)}
          status={status}
          delivery={delivery}
          onPress={() => navigation.navigate('Ticket', { ticketId: id })}
        />
      ))}
      {tickets.length > 0 && <AppText variant="small">{t('maintenance.window')}</AppText>}
    </RecordSection>
  );
}
