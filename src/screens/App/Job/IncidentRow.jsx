import RecordRow from '../../../components/molecules/RecordRow';
import StatusLine from '../../../components/molecules/StatusLine';
import { useMembership } from '../../../hooks/useCompanies';
import { queuePhoto, usePhotos } from '../../../hooks/usePhotos';
import useI18n from '../../../hooks/view/useI18n';
import PhotoButtons from '../shared/PhotoButtons';
import PhotoList from '../shared/PhotoList';

/** An incident needs a photo, so one that has lost its last asks its reporter for another. */
export default function IncidentRow({ incident, job }) {
  const { t, format } = useI18n();
  const { id, category, createdAt, description, delivery } = incident;
  const { photos, state } = usePhotos(id, job.day);
  const details = {
    companyId: job.companyId,
    parentType: 'incident',
    parentId: id,
    phase: 'proof',
  };
  const { userId } = useMembership();
  // One that is still in her outbox has no `userId` yet.
  const canAdd = (incident.userId ?? userId) === userId && job.status !== 'cancelled';
  const hasNone = state === 'ready' && photos.length === 0;
  return (
    <RecordRow
      title={t(`category.${category}`)}
      detail={format.moment(createdAt)}
      text={description}
      delivery={delivery}
    >
      <PhotoList photos={photos} />
      {hasNone && <StatusLine text={t('incidents.noPhoto')} />}
      {hasNone && canAdd && <PhotoButtons onPhoto={(photoId) => queuePhoto(photoId, details)} />}
    </RecordRow>
  );
}
