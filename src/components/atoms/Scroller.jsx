import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { layout } from '../../styles';

/** A page's body: it scrolls, and gives way to the keyboard. */
export default function Scroller({ style, children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <ScrollView
        contentContainerStyle={[layout.content, style]}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
