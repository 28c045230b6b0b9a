import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function watchKeyboard(onChange) {
  const listeners = ['keyboardDidShow', 'keyboardDidHide'].map((event) =>
    Keyboard.addListener(event, onChange),
  );
  return () => listeners.forEach((listener) => listener.remove());
}

const keyboardHeight = () => (Keyboard.isVisible() ? Keyboard.metrics().height : 0);

/**
 * How much of the screen's foot the keyboard or the home bar covers. Unlike KeyboardAvoidingView, it
 * also knows of a keyboard that was open before its user was drawn.
 */
export default function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const keyboard = useSyncExternalStore(watchKeyboard, keyboardHeight);
  // Android measures the keyboard from the top of the navigation bar, and iOS from the screen's edge.
  return Platform.OS === 'android' ? keyboard + bottom : Math.max(keyboard, bottom);
}
