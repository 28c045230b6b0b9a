import AnswerDialogs from '../../../components/organisms/AnswerDialogs';
import PhotoGrid from '../../../components/organisms/PhotoGrid';
import useAnswering from '../../../hooks/useAnswering';
import { usePhotos } from '../../../hooks/usePhotos';

/** The photos of one record, or of one `phase` of it, each with its upload state. */
export default function ParentPhotos({ parentId, phase }) {
  const { photos } = usePhotos(parentId);
  const { actions, dialog } = useAnswering();
  return (
    <>
      <PhotoGrid
        photos={photos.filter((photo) => !phase || photo.phase === phase)}
        actions={actions}
      />
      <AnswerDialogs {...dialog} />
    </>
  );
}
