import { usePhotos } from '../../../hooks/usePhotos';
import PhotoList from './PhotoList';

/** The photos of one record, or of one `phase` of it. */
export default function ParentPhotos({ parentId, phase }) {
  const { photos } = usePhotos(parentId);
  return <PhotoList photos={photos.filter((photo) => !phase || photo.phase === phase)} />;
}
