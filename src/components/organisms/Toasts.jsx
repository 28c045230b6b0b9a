import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { TAB_BAR_HEIGHT } from '../../core/theme';
import { currentMessageOf, useToastStore } from '../../helpers/toast';
import useBottomInset from '../../hooks/view/useBottomInset';
import MessageToast from '../molecules/MessageToast';

const CONFIG = {
  message: ({ isVisible, props: { message, onOpen } }) =>
    isVisible && <MessageToast key={message.id} message={message} onOpen={onOpen} />,
  // The library draws this type, unseen, until the first message.
  success: () => null,
};

/** Shows the message queue above the tab bar, or above the keyboard: the library minds only iOS's. */
export default function Toasts({ onOpen }) {
  const message = useToastStore(currentMessageOf);
  useEffect(() => {
    if (message) Toast.show({ type: 'message', props: { message, onOpen } });
    else Toast.hide();
  }, [message, onOpen]);
  return (
    <View pointerEvents="box-none" style={[styles.area, { bottom: useBottomInset() }]}>
      <Toast
        config={CONFIG}
        position="bottom"
        bottomOffset={TAB_BAR_HEIGHT + 12}
        autoHide={false}
        avoidKeyboard={false}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden' },
});
