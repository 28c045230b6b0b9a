import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import IconButton from '../atoms/IconButton';
import Picture from '../atoms/Picture';

const SWIPE_POINTS = 40;
const SIDEWAYS_POINTS = 12;

/** House photos, turned by a swipe or by the arrows. */
export default function HouseCarousel({ urls }) {
  const { t } = useI18n();
  const [wanted, setWanted] = useState(0);
  const [width, setWidth] = useState(0);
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

  return (
    <View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View
          collapsable={false}
          style={styles.window}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Animated.View pointerEvents="none" style={[styles.film, slide]}>
            {urls.map((url, at) => (
              <Picture
                key={url}
                url={url}
                label={t('access.housePhoto', { number: at + 1 })}
                style={styles.photo}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {urls.length > 1 && (
        <View style={layout.row}>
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
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { borderRadius: 8, overflow: 'hidden' },
  film: { flexDirection: 'row' },
  photo: { width: '100%', aspectRatio: 1.8 },
});
