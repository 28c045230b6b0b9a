import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import useWords from '../../hooks/view/useWords';
import Copy from '../atoms/Copy';
import TapButton from '../atoms/TapButton';
import ListState from '../molecules/ListState';
import Remark from '../molecules/Remark';

/** The camera and its shutter, or why there is none. `onShutter` gets the camera. */
export default function Viewfinder({ granted, onOpenSettings, onShutter, children }) {
  const { t } = useWords();
  const camera = useRef();
  const [stage, setStage] = useState('starting');
  if (granted === undefined) return <ListState state="loading" />;
  if (!granted) {
    return (
      <>
        <Copy>{t('camera.denied')}</Copy>
        <TapButton label={t('camera.openSettings')} onPress={onOpenSettings} />
      </>
    );
  }

  async function shoot() {
    setStage('saving');
    await onShutter(camera.current);
    setStage('ready');
  }

  return (
    <>
      <View aria-hidden style={styles.view}>
        <CameraView
          ref={camera}
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setStage('ready')}
          onMountError={() => setStage('broken')}
        />
      </View>
      {children}
      {stage === 'broken' ? (
        <Remark text={t('camera.broken')} />
      ) : (
        <TapButton
          icon="camera"
          label={t('camera.shoot')}
          busy={stage !== 'ready'}
          onPress={shoot}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    minHeight: 200,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.viewfinder,
  },
});
