import { useState } from 'react';
import ConfirmDialog from '../../../components/organisms/ConfirmDialog';
import PhotoGrid from '../../../components/organisms/PhotoGrid';
import { discardPhoto, retryPhoto } from '../../../hooks/usePhotos';
import useI18n from '../../../hooks/view/useI18n';

/** Photos with their upload states. She can retry one that failed, or discard it. */
export default function PhotoList({ photos }) {
  const { t } = useI18n();
  const [discarding, setDiscarding] = useState();
  return (
    <>
      <PhotoGrid photos={photos} actions={{ retryPhoto, discardPhoto: setDiscarding }} />
      {discarding && (
        <ConfirmDialog
          {...t('confirm.discardPhoto', { returnObjects: true })}
          onConfirm={() => discardPhoto(discarding)}
          onClose={() => setDiscarding()}
        />
      )}
    </>
  );
}
