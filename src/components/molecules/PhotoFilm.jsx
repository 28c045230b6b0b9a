import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const SWIPE_POINTS = 40;
const SIDEWAYS_POINTS = 12;

/** Slides its children, each as wide as itself, so that the one at `shown` is in view. */
export default function PhotoFilm({ shown, onTurn, onPress, children }) {
  const [width, setWidth] = useState(0);
  const offset = useSharedValue(0);
  const rest = -shown * width;
  useEffect(() => offset.set(withTiming(rest)), [offset, rest]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SIDEWAYS_POINTS, SIDEWAYS_POINTS])
    .onUpdate(({ translationX }) => offset.set(rest + translationX))
    .onEnd(({ translationX }) => {
      offset.set(withTiming(rest));
      if (Math.abs(translationX) > SWIPE_POINTS) onTurn(-Math.sign(translationX));
    });
  const tap = Gesture.Tap().runOnJS(true).maxDistance(SIDEWAYS_POINTS).onStart(onPress);

  // These are the app's only gestures, so their root is here and start-up does not load their code.
  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={Gesture.Race(swipe, tap)} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Animated.View pointerEvents="none" style={[styles.film, slide]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  film: { flexDirection: 'row' },
});
