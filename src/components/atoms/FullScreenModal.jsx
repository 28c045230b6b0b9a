import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../../core/theme';
import AppBar from './AppBar';
import DoubleTapShield from './DoubleTapShield';

/** A page over the screen, which keeps its state meanwhile. */
export default function FullScreenModal({ title, onClose, children }) {
  return (
    <Modal statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView edges={['bottom']} style={styles.sheet}>
          <AppBar title={title} onBack={onClose} />
          {children}
        </SafeAreaView>
      </SafeAreaProvider>
      <DoubleTapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({ sheet: { flex: 1, backgroundColor: colors.background } });
