import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppButton from '../../../components/atoms/AppButton';
import FullScreenModal from '../../../components/atoms/FullScreenModal';
import ErrorLine from '../../../components/molecules/ErrorLine';
import Viewfinder from '../../../components/organisms/Viewfinder';
import { captureFromCamera, captureFromLibrary, useCameraAccess } from '../../../hooks/useCamera';
import useI18n from '../../../hooks/view/useI18n';
import { layout } from '../../../styles';

function CameraModal({ onShutter, onClose }) {
  const { t } = useI18n();
  return (
    <FullScreenModal title={t('camera.title')} onClose={onClose}>
      <Viewfinder {...useCameraAccess()} onShutter={(camera) => onShutter(camera).then(onClose)} />
    </FullScreenModal>
  );
}

/**
 * Gets one photo, from the camera or the library, without leaving the screen. `onPreparing` is told
 * when one is on its way, which can take seconds, and when that is over.
 */
export default function PhotoButtons({ onPhoto, onPreparing }) {
  const { t } = useI18n();
  const [shooting, setShooting] = useState(false);
  const [isPreparing, setIsPreparing] = useState(false);
  const [failure, setFailure] = useState();

  async function prepare(capturing) {
    const tell = (isUnderWay) => [setIsPreparing, onPreparing].forEach((it) => it?.(isUnderWay));
    tell(true);
    setFailure(undefined);
    setFailure(await capturing);
    tell(false);
  }

  return (
    <View style={layout.wrap}>
      {failure && (
        <View style={styles.failure}>
          <ErrorLine text={t(`errors.${failure}`)} />
        </View>
      )}
      {isPreparing ? (
        <AppButton mode="outlined" busy label={t('camera.preparing')} style={styles.share} />
      ) : (
        <>
          <AppButton
            mode="outlined"
            icon="camera"
            label={t('camera.title')}
            onPress={() => setShooting(true)}
            style={styles.share}
          />
          <AppButton
            mode="outlined"
            icon="library"
            label={t('camera.library')}
            onPress={() => prepare(captureFromLibrary(onPhoto))}
            style={styles.share}
          />
        </>
      )}
      {shooting && (
        <CameraModal
          onShutter={(camera) => prepare(captureFromCamera(camera, onPhoto))}
          onClose={() => setShooting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ failure: { width: '100%' }, share: { flexGrow: 1 } });
