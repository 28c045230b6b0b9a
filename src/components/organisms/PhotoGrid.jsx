import { View } from 'react-native';
import { layout } from '../../styles';
import PhotoTile from '../molecules/PhotoTile';

export default function PhotoGrid({ photos, actions }) {
  if (photos.length === 0) return null;
  return (
    <View style={layout.tiles}>
      {photos.map((photo) => (
        <PhotoTile key={photo.id} photo={photo} actions={actions} />
      ))}
    </View>
  );
}
