import { useState } from 'react';
import { PROOF_IDS_MAX } from '../../../../rules/jobs';
import AppButton from '../../../components/atoms/AppButton';
import ErrorLine from '../../../components/molecules/ErrorLine';
import { queueStep } from '../../../hooks/useJobActions';
import { usePhotos } from '../../../hooks/usePhotos';
import useI18n from '../../../hooks/view/useI18n';

export default function NextStep({ job }) {
  const { t } = useI18n();
  const { photos } = usePhotos(job.id);
  const [tried, setTried] = useState(false);

  if (job.status === 'accepted')
    return <AppButton label={t('job.start')} onPress={() => queueStep(job, 'in_progress')} />;

  const photoIds = photos.slice(-PROOF_IDS_MAX).map(({ id }) => id);
  const complete = () =>
    photoIds.length > 0 ? queueStep(job, 'completed', { photoIds }) : setTried(true);
  return (
    <>
      <AppButton label={t('job.complete')} color="success" onPress={complete} />
      {tried && photoIds.length === 0 && <ErrorLine text={t('errors.photo_required')} />}
    </>
  );
}
