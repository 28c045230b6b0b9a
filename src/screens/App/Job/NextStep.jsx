import { useContext, useState } from 'react';
import { PROOF_IDS_MAX } from '../../../../rules/jobs';
import { isProofOf } from '../../../../rules/photos';
import AppButton from '../../../components/atoms/AppButton';
import ErrorLine from '../../../components/molecules/ErrorLine';
import { ActionsContext } from '../../../core/ActionsContext';
import { usePhotos } from '../../../hooks/usePhotos';
import useI18n from '../../../hooks/view/useI18n';

export default function NextStep({ job }) {
  const { t } = useI18n();
  const { jobActions } = useContext(ActionsContext);
  const { photos } = usePhotos(job.id);
  const [tried, setTried] = useState(false);

  if (job.status === 'accepted') {
    return (
      <>
        <AppButton label={t('job.start')} onPress={() => jobActions.start(job)} />
        {!job.releaseReason && (
          <AppButton
            mode="plain"
            color="danger"
            label={t('release.open')}
            onPress={() => jobActions.release(job)}
          />
        )}
      </>
    );
  }

  const proof = photos.filter((photo) => isProofOf(photo, job));
  const photoIds = proof.slice(-PROOF_IDS_MAX).map(({ id }) => id);
  const complete = () => (proof.length > 0 ? jobActions.complete(job, photoIds) : setTried(true));
  return (
    <>
      <AppButton label={t('job.complete')} color="success" onPress={complete} />
      {tried && proof.length === 0 && <ErrorLine text={t('errors.photo_required')} />}
    </>
  );
}
