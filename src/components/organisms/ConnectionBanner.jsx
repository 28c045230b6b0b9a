import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, TOUCH_TARGET } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import Icon from '../atoms/Icon';
import Touchable from '../atoms/Touchable';

const HEIGHT = 28;
const LOOKS = {
  idle: { ground: 'primaryTint', color: 'muted', icon: 'synced' },
  offline: { ground: 'danger', color: 'onDark', icon: 'offline' },
  busy: { ground: 'secondary', color: 'onDark', icon: 'waiting' },
  attention: { ground: 'secondary', color: 'onDark', icon: 'problem' },
  allSent: { ground: 'success', color: 'onDark', icon: 'sent' },
};

/** It is always there and always one line high, so that no change of connection moves the screen. */
function ConnectionBanner({ state, queued, stalled, notices, lastSyncAt, opens, onOpen }) {
  const { t, format } = useI18n();
  const { ground, color, icon } = LOOKS[state];
  const news = [
    state === 'offline' && t('banner.offline'),
    state === 'allSent' && t('banner.allSent'),
    queued > 0 && t('banner.queued', { count: queued }),
    stalled > 0 && t('banner.stalled', { count: stalled }),
    notices > 0 && t('banner.notices', { count: notices }),
  ].filter(Boolean);
  const synced = lastSyncAt
    ? t('banner.synced', { when: format.recent(lastSyncAt) })
    : t('outbox.neverSynced');
  return (
    <View style={[styles.banner, { backgroundColor: colors[ground] }]}>
      <View style={styles.icon}>
        <Icon name={icon} size={14} color={color} />
      </View>
      <Touchable onDark testID="banner" onPress={() => onOpen(opens)} style={styles.target}>
        <View aria-live={state === 'idle' ? undefined : 'polite'} style={[layout.row, styles.line]}>
          <AppText
            variant={state === 'idle' ? 'small' : 'smallStrong'}
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
            style={layout.fill}
          >
            {news.slice(0, 2).join(' · ') || synced}
          </AppText>
          <Icon name="next" size={12} color={color} />
        </View>
      </Touchable>
    </View>
  );
}

export default memo(ConnectionBanner);

const styles = StyleSheet.create({
  banner: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  icon: { width: 56, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
  // The target reaches up into the app bar, clear of its back button.
  target: { flex: 1, height: TOUCH_TARGET, justifyContent: 'flex-end' },
  line: { height: HEIGHT, paddingRight: 16 },
});
