import { useState } from 'react';
import ConfirmDialog from '../../../components/organisms/ConfirmDialog';
import PhotoGrid from '../../../components/organisms/PhotoGrid';
import { planDiscard, retryPhoto } from '../../../hooks/usePhotos';
import useI18n from '../../../hooks/view/useI18n';

const QUESTIONS = { job: 'confirm.discardProof', incident: 'confirm.discardEvidence' };

/** Photos with their upload states. She can retry one in trouble, and discard any that is still queued. */
export default function PhotoList({ photos }) {
  const { t } = useI18n();
  const [plan, setPlan] = useState();
  const discardPhoto = (photo) => setPlan(planDiscard(photo));
  return (
    <>
      <PhotoGrid photos={photos} actions={{ retryPhoto, discardPhoto }} />
      {plan && (
        <ConfirmDialog
          {...t(QUESTIONS[plan.risk] ?? 'confirm.discardPhoto', { returnObjects: true })}
          onConfirm={plan.discard}
          onClose={() => setPlan()}
        />
      )}
    </>
  );
}
