import { useCallback, useRef } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import { RevealContext } from '../../hooks/view/useReveal';
import { layout } from '../../styles';

const REVEAL_MARGIN = 12;

/**
 * A page's body: it scrolls, and gives way to the keyboard. On iOS the scroll view does so itself. A
 * `footer` stays in view below it.
 */
export default function PageScrollView({ style, footer, children }) {
  const scroller = useRef();
  const reveal = useCallback(
    (view) =>
      view.measureLayout(scroller.current.getInnerViewRef(), (_left, top) =>
        scroller.current?.scrollTo({ y: Math.max(top - REVEAL_MARGIN, 0) }),
      ),
    [],
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={layout.fill}
    >
      <ScrollView
        ref={scroller}
        contentContainerStyle={[layout.content, style]}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </ScrollView>
      {footer && <View style={[layout.content, styles.footer]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexGrow: 0,
    gap: 6,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
