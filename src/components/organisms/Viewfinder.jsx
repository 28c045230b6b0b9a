import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import AppButton from '../atoms/AppButton';
import AppText from '../atoms/AppText';
import ErrorLine from '../molecules/ErrorLine';
import ListState from '../molecules/ListState';

/** The camera and its shutter, or why there is none. `onShutter` gets the camera. */
export default function Viewfinder({ granted, onOpenSettings, onShutter, children }) {
  const { t } = useI18n();
  const camera = useRef();
  const [stage, setStage] = useState('starting');
  if (granted === undefined) return <ListState state="loading" />;
  if (!granted) {
    return (
      <>
        <AppText>{t('camera.denied')}</AppText>
        <AppButton label={t('camera.openSettings')} onPress={onOpenSettings} />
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
          // With rotation lock on, an iPhone would save a landscape shot on its side.
          responsiveOrientationWhenOrientationLocked
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setStage('ready')}
          onMountError={() => setStage('broken')}
        />
      </View>
      {children}
      {stage === 'broken' ? (
        <ErrorLine text={t('camera.broken')} />
      ) : (
        <AppButton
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
