import { StyleSheet } from 'react-native';
import { colors } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import Icon from '../atoms/Icon';
import Touchable from '../atoms/Touchable';

const LOOKS = {
  offline: { color: 'danger', icon: 'offline' },
  busy: { color: 'secondary', icon: 'waiting' },
  attention: { color: 'secondary', icon: 'problem' },
  allSent: { color: 'success', icon: 'sent' },
};

export default function ConnectionBanner({ mood, queued, notices, onPress }) {
  const { t } = useI18n();
  if (!mood) return null;
  const words = [
    mood === 'offline' && t('banner.offline'),
    mood === 'allSent' && t('banner.allSent'),
    queued > 0 && t('banner.queued', { count: queued }),
    notices > 0 && t('banner.notices', { count: notices }),
  ];
  return (
    <Touchable
      onDark
      onPress={onPress}
      style={[layout.row, styles.banner, { backgroundColor: colors[LOOKS[mood].color] }]}
    >
      <Icon name={LOOKS[mood].icon} color="onDark" />
      <AppText variant="strong" color="onDark" aria-live="polite" style={layout.fill}>
        {words.filter(Boolean).join(' · ')}
      </AppText>
      <Icon name="next" size={14} color="onDark" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: 16, paddingVertical: 4 } });
