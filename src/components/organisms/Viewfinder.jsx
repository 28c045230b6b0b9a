import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppButton from '../atoms/AppButton';
import AppText from '../atoms/AppText';
import PageScrollView from '../atoms/PageScrollView';
import ErrorLine from '../molecules/ErrorLine';
import ListState from '../molecules/ListState';

/**
 * A page's body with the camera, or why there is none. The shutter and its `captions` stay in view,
 * however long the `children` are. `onShutter` gets the camera, and may give an error code, which
 * stays in view until the next shot.
 */
export default function Viewfinder({
  granted,
  onOpenSettings,
  onShutter,
  captions = [],
  children,
}) {
  const { t } = useI18n();
  const camera = useRef();
  const [stage, setStage] = useState('starting');
  const [failure, setFailure] = useState();
  if (granted === undefined) return <ListState state="loading" />;
  if (!granted) {
    return (
      <PageScrollView>
        <AppText>{t('camera.denied')}</AppText>
        <AppButton label={t('camera.openSettings')} onPress={onOpenSettings} />
      </PageScrollView>
    );
  }

  async function shoot() {
    setStage('saving');
    setFailure(undefined);
    setFailure(await onShutter(camera.current));
    setStage('ready');
  }

  const shutter = (
    <>
      {failure && <ErrorLine text={t(`errors.${failure}`)} />}
      <View aria-live="polite" style={[layout.wrap, styles.captions]}>
        {captions.map((caption) => (
          <AppText key={caption} variant="small" style={styles.caption}>
            {caption}
          </AppText>
        ))}
      </View>
      <AppButton icon="camera" label={t('camera.shoot')} busy={stage !== 'ready'} onPress={shoot} />
    </>
  );
  return (
    <PageScrollView footer={stage === 'broken' ? <ErrorLine text={t('camera.broken')} /> : shutter}>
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
    </PageScrollView>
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
  caption: { maxWidth: '100%' },
  captions: { justifyContent: 'space-between', rowGap: 0 },
});
