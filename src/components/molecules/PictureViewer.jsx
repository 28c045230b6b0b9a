import { StyleSheet } from 'react-native';
import { colors } from '../../core/theme';
import FullScreenModal from '../atoms/FullScreenModal';
import Picture from '../atoms/Picture';

export default function PictureViewer({ url, label, onClose }) {
  return (
    <FullScreenModal title={label} onClose={onClose}>
      <Picture url={url} size="full" label={label} style={styles.picture} />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1, backgroundColor: colors.viewfinder } });
