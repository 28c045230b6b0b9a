// The job's sections that only list records; each adds through a page of its own.
import { useNavigation } from '@react-navigation/native';
import { EXTRA_STATUSES } from '../../../../rules/extras';
import RecordRow from '../../../components/molecules/RecordRow';
import { useList } from '../../../hooks/useList';
import { usePhotos } from '../../../hooks/usePhotos';
import { useJobRecords, useRecords } from '../../../hooks/useRecords';
import useI18n from '../../../hooks/view/useI18n';
import ParentPhotos from '../shared/ParentPhotos';
import RecordSection from '../shared/RecordSection';

/** `describe` gives the words of one record's row. */
function Rows({ records, describe, withPhotos = true, ...section }) {
  return (
    <RecordSection {...section} isEmpty={records.length === 0}>
      {records.map((it) => (
        <RecordRow key={it.id} status={it.status} standing={it.standing} {...describe(it)}>
          {withPhotos && <ParentPhotos parentId={it.id} />}
        </RecordRow>
      ))}
    </RecordSection>
  );
}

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
      <ParentPhotos parentId={job.id} />
    </RecordSection>
  );
}

export function SuppliesSection({ job, onAdd }) {
  const { t } = useI18n();
  const catalog = useList('catalog');
  const describe = ({ itemId, itemName, action, quantity }) => ({
    title: `${quantity} × ${itemName ?? catalog.byId.get(itemId)?.name ?? ''}`,
    detail: t(`supplyAction.${action}`),
  });
  return (
    <Rows
      name="supplies"
      {...useJobRecords('supplyLines', job)}
      describe={describe}
      onAdd={onAdd}
    />
  );
}

export function ExtrasSection({ job, onAdd }) {
  const { t, format } = useI18n();
  const { records, state } = useJobRecords('extras', job);
  const byStatus = EXTRA_STATUSES.flatMap((status) => records.filter((it) => it.status === status));
  const describe = ({ amountCents, minutes, description }) => ({
    title: format.money(amountCents),
    detail: minutes && t('extras.minutes', { count: minutes }),
    text: description,
  });
  return <Rows name="extras" records={byStatus} state={state} describe={describe} onAdd={onAdd} />;
}

export function IncidentsSection({ job, onAdd }) {
  const { t, format } = useI18n();
  const describe = ({ category, createdAt, description }) => ({
    title: t(`category.${category}`),
    detail: format.moment(createdAt),
    text: description,
  });
  return (
    <Rows
      name="incidents"
      icon="problem"
      {...useJobRecords('incidents', job)}
      describe={describe}
      onAdd={onAdd}
    />
  );
}

export function TicketsSection({ job, onAdd }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const tickets = useRecords('tickets', ({ propertyId }) => propertyId === job.propertyId);
  const describe = ({ id, title, priority }) => ({
    title,
    detail: t(`priority.${priority}`),
    onPress: () => navigation.navigate('Ticket', { ticketId: id }),
  });
  return (
    <Rows name="maintenance" {...tickets} describe={describe} withPhotos={false} onAdd={onAdd} />
  );
}
