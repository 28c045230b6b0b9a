import { useEffect, useState } from 'react';
import { PROOF_IDS_MAX } from '../../../../rules/jobs';
import TapButton from '../../../components/atoms/TapButton';
import Remark from '../../../components/molecules/Remark';
import useWords from '../../../hooks/view/useWords';
import { queueStep } from '../../../hooks/useAnswering';
import { usePhotos } from '../../../hooks/usePhotos';

// Complete appears where Start was, so it sleeps through the second half of a double tap.
const SETTLE_MS = 600;

export default function NextStep({ job }) {
  const { t } = useWords();
  const { photos } = usePhotos(job.id);
  const [settled, setSettled] = useState(false);
  const [tried, setTried] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setSettled, SETTLE_MS, true);
    return () => clearTimeout(timer);
  }, []);

  if (job.status === 'accepted')
    return <TapButton label={t('job.start')} onPress={() => queueStep(job, 'in_progress')} />;

  const photoIds = photos.slice(-PROOF_IDS_MAX).map(({ id }) => id);
  const complete = () =>
    photoIds.length > 0 ? queueStep(job, 'completed', { photoIds }) : setTried(true);
  return (
    <>
      <TapButton label={t('job.complete')} color="success" disabled={!settled} onPress={complete} />
      {tried && photoIds.length === 0 && <Remark text={t('errors.photo_required')} />}
    </>
  );
}
