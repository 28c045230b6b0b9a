import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import useAnnouncement from '../../hooks/view/useAnnouncement';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import Icon from '../atoms/Icon';
import Touchable from '../atoms/Touchable';

/** A tap ends it, and opens its `link` if it has one. The office's news keeps to the banner's two lines. */
export default function MessageToast({ message, onOpen }) {
  const { title, text, link, failed, duration, onEnd } = message;
  const announcement = useAnnouncement([title, text].filter(Boolean).join('. '));
  useEffect(() => {
    const timer = setTimeout(onEnd, duration);
    return () => clearTimeout(timer);
  }, [onEnd, duration]);

  function press() {
    onEnd();
    if (link) onOpen(link);
  }

  const line = { color: 'onDark', maxFontSizeMultiplier: 1.3, numberOfLines: link && 1 };
  return (
    <View {...announcement} testID="toast" style={[styles.toast, failed && styles.failed]}>
      <Touchable onDark onPress={press} style={[layout.row, styles.body]}>
        <View style={layout.fill}>
          {title && (
            <AppText variant="smallStrong" {...line}>
              {title}
            </AppText>
          )}
          {text && (
            <AppText variant="small" {...line}>
              {text}
            </AppText>
          )}
        </View>
        {link && <Icon name="next" size={12} color="onDark" />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', backgroundColor: colors.text },
  failed: { backgroundColor: colors.danger },
  body: { paddingHorizontal: 16 },
});
