import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors } from '../../core/theme';
import AppText from './AppText';

const ABOVE_TABS = 72;

const looks = (color) =>
  function ToastBody({ text1, isVisible }) {
    return (
      isVisible && (
        <View role="alert" style={[styles.toast, { backgroundColor: colors[color] }]}>
          <AppText color="onDark">{text1}</AppText>
        </View>
      )
    );
  };
const LOOKS = { news: looks('text'), success: looks('text'), failure: looks('danger') };

/** Taps pass through a toast to whatever it covers. */
export default function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Toast
        config={LOOKS}
        position="bottom"
        bottomOffset={bottom + ABOVE_TABS}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: 480, padding: 14, borderRadius: 8 },
});
