import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../core/theme';
import { holdOfficeMessages } from '../../helpers/toast';
import useAnnouncement from '../../hooks/view/useAnnouncement';
import useBottomInset from '../../hooks/view/useBottomInset';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppButton from './AppButton';
import AppText from './AppText';

const MARGIN = 12;

/** Takes the place of a dialog's buttons when she is about to lose what she entered. */
function LeaveQuestion({ onStay, onLeave }) {
  const { t } = useI18n();
  const { title, text, stay, label } = t('confirm.leave', { returnObjects: true });
  return (
    <>
      <View {...useAnnouncement(title)} style={styles.question}>
        <AppText variant="strong">{title}</AppText>
        <AppText>{text}</AppText>
      </View>
      <AppButton mode="plain" label={stay} onPress={onStay} />
      <AppButton color="danger" label={label} onPress={onLeave} />
    </>
  );
}

/**
 * A tap outside does not close it. Cancel and Back do, after asking if it `holdsInput`. It is built on
 * Paper's Modal, because Paper's Dialog names its backdrop in English only.
 */
export default function AppDialog({ title, confirm, onCancel, holdsInput, children }) {
  const { t } = useI18n();
  useEffect(() => holdOfficeMessages(), []);
  const [isAsking, setIsAsking] = useState(false);
  const cancel = holdsInput ? () => setIsAsking(true) : onCancel;
  const bottom = useBottomInset();
  // In points, since on iOS Paper gives a percentage to an inner view that has no height to share.
  const maxHeight = useWindowDimensions().height - useSafeAreaInsets().top - bottom - 2 * MARGIN;
  return (
    <Portal>
      <Modal
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={cancel}
        overlayAccessibilityLabel={t('common.behindDialog')}
        style={{ marginBottom: bottom }}
        contentContainerStyle={styles.sheet}
      >
        <View role="dialog" aria-modal aria-label={title} style={{ maxHeight }}>
          <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={[layout.wrap, styles.buttons]}>
            {isAsking ? (
              <LeaveQuestion onStay={() => setIsAsking(false)} onLeave={onCancel} />
            ) : (
              <>
                <AppButton mode="plain" label={t('common.cancel')} onPress={cancel} />
                <AppButton {...confirm} />
              </>
            )}
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 480,
    borderRadius: 10,
    backgroundColor: colors.surface,
  },
  body: { padding: 16, paddingBottom: 4, gap: 12 },
  question: { width: '100%', paddingHorizontal: 4 },
  buttons: { justifyContent: 'flex-end', padding: 12 },
});
