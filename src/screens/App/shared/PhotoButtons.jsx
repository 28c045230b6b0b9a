import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import Scroller from '../../../components/atoms/Scroller';
import TapButton from '../../../components/atoms/TapButton';
import TopBar from '../../../components/atoms/TopBar';
import Viewfinder from '../../../components/organisms/Viewfinder';
import { colors } from '../../../core/theme';
import useWords from '../../../hooks/view/useWords';
import { captureFromCamera, captureFromLibrary, useCameraAccess } from '../../../hooks/usePhotos';
import { layout } from '../../../styles';

function OneShot({ onPhoto, onClose }) {
  const { t } = useWords();
  return (
    <Modal statusBarTranslucent aria-label={t('camera.title')} onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView edges={['bottom']} style={styles.sheet}>
          <TopBar title={t('camera.title')} onBack={onClose} />
          <Scroller>
            <Viewfinder
              {...useCameraAccess()}
              onShutter={(camera) => captureFromCamera(camera, onPhoto).then(onClose)}
            />
          </Scroller>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

/** Gets one photo, from the camera or the library, without leaving the screen. */
export default function PhotoButtons({ onPhoto }) {
  const { t } = useWords();
  const [shooting, setShooting] = useState(false);
  return (
    <View style={layout.wrap}>
      <TapButton
        mode="outlined"
        icon="camera"
        label={t('camera.title')}
        onPress={() => setShooting(true)}
        style={styles.half}
      />
      <TapButton
        mode="outlined"
        icon="library"
        label={t('camera.library')}
        onPress={() => captureFromLibrary(onPhoto)}
        style={styles.half}
      />
      {shooting && <OneShot onPhoto={onPhoto} onClose={() => setShooting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, backgroundColor: colors.background },
  half: { flexGrow: 1 },
});
