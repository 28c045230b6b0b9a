import { KeyboardAvoidingView, Platform, ScrollView } from 'react-native';
import { layout } from '../../styles';

/** A page's body: it scrolls, and gives way to the keyboard. On iOS the scroll view does so itself. */
export default function PageScrollView({ style, children }) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={layout.fill}
    >
      <ScrollView
        contentContainerStyle={[layout.content, style]}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
