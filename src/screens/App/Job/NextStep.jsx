import { useContext, useState } from 'react';
import { PROOF_IDS_MAX } from '../../../../rules/jobs';
import { isProofOf } from '../../../../rules/photos';
import { ACCESS_FIELDS } from '../../../../rules/properties';
import AppButton from '../../../components/atoms/AppButton';
import DetailRow from '../../../components/molecules/DetailRow';
import ErrorLine from '../../../components/molecules/ErrorLine';
import ConfirmDialog from '../../../components/organisms/ConfirmDialog';
import { ActionsContext } from '../../../core/ActionsContext';
import useAccess from '../../../hooks/useAccess';
import { usePhotos } from '../../../hooks/usePhotos';
import useI18n from '../../../hooks/view/useI18n';

function Start({ job }) {
  const { t } = useI18n();
  const { jobActions } = useContext(ActionsContext);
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

/** It needs a photo that counts. It also hides the access details, so it shows them one last time. */
function Complete({ job, onOpenCamera }) {
  const { t } = useI18n();
  const { jobActions } = useContext(ActionsContext);
  const { photos } = usePhotos(job.id);
  const { secrets } = useAccess(job);
  const [wasRefused, setWasRefused] = useState(false);
  const [isAsking, setIsAsking] = useState(false);

  const proofIds = photos.filter((photo) => isProofOf(photo, job)).map(({ id }) => id);
  const details = ACCESS_FIELDS.filter((name) => secrets?.[name]);
  const complete = () => jobActions.complete(job, proofIds.slice(-PROOF_IDS_MAX));

  function press() {
    if (proofIds.length === 0) setWasRefused(true);
    else if (details.length > 0) setIsAsking(true);
    else complete();
  }

  return (
    <>
      <AppButton label={t('job.complete')} color="success" onPress={press} />
      {wasRefused && proofIds.length === 0 && (
        <>
          <ErrorLine
            text={t('errors.photo_required')}
            detail={photos.length > 0 && t('proof.noneCounts')}
          />
          <AppButton
            mode="outlined"
            icon="camera"
            label={t('camera.open')}
            onPress={onOpenCamera}
          />
        </>
      )}
      {isAsking && (
        <ConfirmDialog
          {...t('confirm.complete', { returnObjects: true })}
          color="success"
          onConfirm={complete}
          onClose={() => setIsAsking(false)}
        >
          {details.map((name) => (
            <DetailRow key={name} label={t(`access.${name}`)} value={secrets[name]} />
          ))}
        </ConfirmDialog>
      )}
    </>
  );
}

export default function NextStep(props) {
  return props.job.status === 'accepted' ? <Start {...props} /> : <Complete {...props} />;
}
