import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import { endMessage } from '../../helpers/toast';
import useAnnouncement from '../../hooks/view/useAnnouncement';
import useI18n from '../../hooks/view/useI18n';
import useSettled, { SETTLE_MS } from '../../hooks/view/useSettled';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import IconButton from '../atoms/IconButton';
import Touchable from '../atoms/Touchable';

/**
 * A tap goes to what she was aiming at. So it passes through a toast that has no `link` or has only
 * just come, and one that has only just gone still takes it, in place of an Accept beneath.
 */
export default function MessageToast({ message, onOpen }) {
  const { id, title, text, link, failed, duration } = message;
  const { t } = useI18n();
  const takesTaps = useSettled(id, { atFirst: false }) && link;
  const announcement = useAnnouncement([title, text].filter(Boolean).join('. '));
  const [gone, setGone] = useState(false);
  useEffect(() => {
    const timer = gone
      ? setTimeout(endMessage, link ? SETTLE_MS : 0, id)
      : setTimeout(setGone, duration, true);
    return () => clearTimeout(timer);
  }, [id, link, duration, gone]);

  function open() {
    endMessage(id);
    onOpen(link);
  }

  const Body = link ? Touchable : View;
  return (
    <View
      {...announcement}
      pointerEvents={takesTaps ? undefined : 'none'}
      style={[styles.toast, failed && styles.failed, gone && styles.gone]}
    >
      <Body {...(link && { onDark: true, onPress: open })} style={[layout.fill, styles.body]}>
        {title && (
          <AppText variant="smallStrong" color="onDark">
            {title}
          </AppText>
        )}
        <AppText color="onDark">{text}</AppText>
      </Body>
      {link && (
        <IconButton
          icon="remove"
          color="onDark"
          label={t('messages.close')}
          onPress={() => endMessage(id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    width: '92%',
    maxWidth: 480,
    borderRadius: 8,
    backgroundColor: colors.text,
  },
  gone: { opacity: 0 },
  failed: { backgroundColor: colors.danger },
  body: { paddingVertical: 12, paddingHorizontal: 14, borderRadius: 8 },
});
