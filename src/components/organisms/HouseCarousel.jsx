import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import IconButton from '../atoms/IconButton';
import Picture from '../atoms/Picture';
import PictureViewer from '../molecules/PictureViewer';

const SWIPE_POINTS = 40;
const SIDEWAYS_POINTS = 12;

/** House photos, turned by a swipe or by the arrows, and opened larger by a tap. */
export default function HouseCarousel({ urls }) {
  const { t } = useI18n();
  const [wanted, setWanted] = useState(0);
  const [width, setWidth] = useState(0);
  const [isOpen, setIsOpen] = useState(false);
  const shown = Math.min(wanted, urls.length - 1);
  const offset = useSharedValue(0);
  const rest = -shown * width;
  useEffect(() => offset.set(withTiming(rest)), [offset, rest]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));

  const turn = (by) => setWanted((shown + by + urls.length) % urls.length);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SIDEWAYS_POINTS, SIDEWAYS_POINTS])
    .onUpdate(({ translationX }) => offset.set(rest + translationX))
    .onEnd(({ translationX }) => {
      offset.set(withTiming(rest));
      if (Math.abs(translationX) > SWIPE_POINTS) turn(-Math.sign(translationX));
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SIDEWAYS_POINTS)
    .onStart(() => setIsOpen(true));
  const labelOf = (at) => t('access.housePhoto', { number: at + 1 });

  // The gestures' root is here and not around the app, so that start-up does not load their code.
  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={Gesture.Race(swipe, tap)} touchAction="pan-y">
        <View
          collapsable={false}
          style={styles.window}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Animated.View pointerEvents="none" style={[styles.film, slide]}>
            {urls.map((url, at) => (
              <Picture key={url} url={url} size="full" label={labelOf(at)} style={styles.photo} />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[layout.row, styles.controls]}>
        {urls.length > 1 && (
          <>
            <IconButton
              repeatable
              icon="previous"
              label={t('access.previousPhoto')}
              onPress={() => turn(-1)}
            />
            <AppText
              variant="small"
              style={[layout.fill, layout.centredText]}
            >{`${shown + 1} / ${urls.length}`}</AppText>
            <IconButton
              repeatable
              icon="next"
              label={t('access.nextPhoto')}
              onPress={() => turn(1)}
            />
          </>
        )}
        <IconButton
          icon="enlarge"
          label={t('photos.enlarge', { label: labelOf(shown) })}
          onPress={() => setIsOpen(true)}
        />
      </View>
      {isOpen && (
        <PictureViewer url={urls[shown]} label={labelOf(shown)} onClose={() => setIsOpen(false)} />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  window: { borderRadius: 8, overflow: 'hidden' },
  film: { flexDirection: 'row' },
  photo: { width: '100%', aspectRatio: 4 / 3 },
  controls: { justifyContent: 'flex-end' },
});
