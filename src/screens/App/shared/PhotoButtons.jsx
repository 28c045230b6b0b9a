import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import AppBar from '../../../components/atoms/AppBar';
import AppButton from '../../../components/atoms/AppButton';
import DoubleTapShield from '../../../components/atoms/DoubleTapShield';
import PageScrollView from '../../../components/atoms/PageScrollView';
import Viewfinder from '../../../components/organisms/Viewfinder';
import { colors } from '../../../core/theme';
import { captureFromCamera, captureFromLibrary, useCameraAccess } from '../../../hooks/usePhotos';
import useI18n from '../../../hooks/view/useI18n';
import { layout } from '../../../styles';

function CameraModal({ onPhoto, onClose }) {
  const { t } = useI18n();
  return (
    <Modal statusBarTranslucent aria-label={t('camera.title')} onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView edges={['bottom']} style={styles.sheet}>
          <AppBar title={t('camera.title')} onBack={onClose} />
          <PageScrollView>
            <Viewfinder
              {...useCameraAccess()}
              onShutter={(camera) => captureFromCamera(camera, onPhoto).then(onClose)}
            />
          </PageScrollView>
        </SafeAreaView>
      </SafeAreaProvider>
      <DoubleTapShield />
    </Modal>
  );
}

/** Gets one photo, from the camera or the library, without leaving the screen. */
export default function PhotoButtons({ onPhoto }) {
  const { t } = useI18n();
  const [shooting, setShooting] = useState(false);
  return (
    <View style={layout.wrap}>
      <AppButton
        mode="outlined"
        icon="camera"
        label={t('camera.title')}
        onPress={() => setShooting(true)}
        style={styles.half}
      />
      <AppButton
        mode="outlined"
        icon="library"
        label={t('camera.library')}
        onPress={() => captureFromLibrary(onPhoto)}
        style={styles.half}
      />
      {shooting && <CameraModal onPhoto={onPhoto} onClose={() => setShooting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, backgroundColor: colors.background },
  half: { flexGrow: 1 },
});
