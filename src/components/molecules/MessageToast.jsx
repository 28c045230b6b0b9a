import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import useAnnouncement from '../../hooks/view/useAnnouncement';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import Icon from '../atoms/Icon';
import Touchable from '../atoms/Touchable';

/** A tap ends it, and opens its `link` if it has one. News keeps to the banner's height. */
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

  return (
    <View {...announcement} testID="toast" style={[styles.toast, failed && styles.failed]}>
      <Touchable onDark onPress={press} style={[layout.row, styles.body]}>
        <AppText
          variant="small"
          color="onDark"
          maxFontSizeMultiplier={1.3}
          numberOfLines={title && 3}
          style={layout.fill}
        >
          {title && (
            <AppText variant="smallStrong" color="onDark">
              {title}
            </AppText>
          )}
          {Boolean(title && text) && '\n'}
          {text}
        </AppText>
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
