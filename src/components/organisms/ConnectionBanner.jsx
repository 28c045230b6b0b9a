import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, TOUCH_TARGET } from '../../core/theme';
import { currentMessageOf, useToastStore } from '../../helpers/toast';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import Icon from '../atoms/Icon';
import Touchable from '../atoms/Touchable';

const LOOKS = {
  idle: { ground: 'primaryTint', color: 'muted', icon: 'synced' },
  sending: { ground: 'primaryTint', color: 'muted', icon: 'waiting' },
  cutOff: { ground: 'danger', color: 'onDark', icon: 'offline' },
  attention: { ground: 'secondary', color: 'onDark', icon: 'problem' },
  allSent: { ground: 'success', color: 'onDark', icon: 'sent' },
};

const LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.3 };

/**
 * It is always there and always as high, so that no change of connection moves the screen. A toast
 * takes its place for a moment.
 */
function ConnectionBanner({ look, problem, lastSyncAt, opens, onOpen, ...counts }) {
  const { t, format } = useI18n();
  const isReplaced = useToastStore((it) => Boolean(currentMessageOf(it)));
  const { ground, color, icon } = LOOKS[look];
  const counted = (name) => counts[name] > 0 && t(`banner.${name}`, { count: counts[name] });
  const parts = [
    problem && t(problem === 'noSignal' ? 'banner.offline' : `banner.${problem}`),
    ...['stuck', 'queued', 'stalled', 'notices'].map(counted),
  ].filter(Boolean);
  return (
    <View
      inert={isReplaced}
      aria-hidden={isReplaced}
      style={{ backgroundColor: colors[ground], height: TOUCH_TARGET }}
    >
      <Touchable
        onDark={color === 'onDark'}
        testID="banner"
        onPress={() => onOpen(opens)}
        style={[layout.row, styles.target]}
      >
        <Icon name={icon} size={16} color={color} />
        <View style={layout.fill}>
          <AppText
            variant="smallStrong"
            color={color}
            aria-live={color === 'onDark' ? 'polite' : undefined}
            {...LINE}
          >
            {parts.slice(0, 2).join(' · ') ||
              t(look === 'allSent' ? 'banner.allSent' : 'banner.nothingQueued')}
          </AppText>
          <AppText variant="small" color={color} {...LINE}>
            {lastSyncAt
              ? t('banner.synced', { when: format.recent(lastSyncAt) })
              : t('banner.neverSynced')}
          </AppText>
        </View>
        <Icon name="next" size={12} color={color} />
      </Touchable>
    </View>
  );
}

export default memo(ConnectionBanner);

const styles = StyleSheet.create({ target: { paddingHorizontal: 16 } });
