import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { colors } from '../../core/theme';
import useWords from '../../hooks/view/useWords';
import { layout } from '../../styles';
import Copy from './Copy';
import TapButton from './TapButton';

/** A dialog. A tap outside does not close it, and Back does only while it holds nothing to lose. */
export default function Prompt({ title, confirm, onCancel, holdsInput, children }) {
  const { t } = useWords();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={layout.fill}>
          <Modal
            visible
            dismissable={false}
            dismissableBackButton={!holdsInput}
            onDismiss={onCancel}
            overlayAccessibilityLabel={t('common.behindDialog')}
            contentContainerStyle={styles.sheet}
          >
            <View role="dialog" aria-modal aria-label={title} style={layout.shrink}>
              <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
                <Copy kind="heading" role="heading">
                  {title}
                </Copy>
                {children}
              </ScrollView>
              <View style={[layout.wrap, styles.buttons]}>
                <TapButton mode="plain" label={t('common.cancel')} onPress={onCancel} />
                <TapButton {...confirm} />
              </View>
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 480,
    maxHeight: '94%',
    borderRadius: 10,
    backgroundColor: colors.surface,
  },
  body: { padding: 16, paddingBottom: 4, gap: 12 },
  buttons: { justifyContent: 'flex-end', padding: 12 },
});
