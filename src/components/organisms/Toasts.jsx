import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { currentMessageOf, useToastStore } from '../../helpers/toast';
import MessageToast from '../molecules/MessageToast';

const CONFIG = {
  message: ({ isVisible, props: { message, onOpen } }) =>
    isVisible && <MessageToast key={message.id} message={message} onOpen={onOpen} />,
  // The library draws this type, unseen, until the first message.
  success: () => null,
};

// The library's own spring would swing out over what lies below.
const SLIDE = { type: 'timing', duration: 120 };

function ToastArea({ message, onOpen }) {
  const insets = useSafeAreaInsets();
  const top = useToastStore((it) => it.top) ?? insets.top;
  useEffect(() => {
    if (message) Toast.show({ type: 'message', props: { message, onOpen } });
    else Toast.hide();
  }, [message, onOpen]);
  return (
    <View pointerEvents="box-none" style={[styles.area, { top }]}>
      <Toast
        config={CONFIG}
        topOffset={0}
        autoHide={false}
        swipeable={false}
        animationConfig={SLIDE}
      />
    </View>
  );
}

/** Shows the current message in the banner's place, where it covers no control and moves nothing. */
export default function Toasts({ onOpen }) {
  const message = useToastStore(currentMessageOf);
  // Start-up does without the library, which waits for the first message.
  const [isNeeded, setIsNeeded] = useState(false);
  if (message && !isNeeded) setIsNeeded(true);
  return isNeeded && <ToastArea message={message} onOpen={onOpen} />;
}

const styles = StyleSheet.create({
  area: { position: 'absolute', bottom: 0, left: 0, right: 0, overflow: 'hidden' },
});
