import { StyleSheet } from 'react-native';
import useWords from '../../hooks/view/useWords';
import { layout, paint } from '../../styles';
import Copy from '../atoms/Copy';
import Glyph from '../atoms/Glyph';
import Touch from '../atoms/Touch';

const LOOKS = {
  offline: { color: 'danger', icon: 'offline' },
  busy: { color: 'secondary', icon: 'waiting' },
  attention: { color: 'secondary', icon: 'problem' },
  allSent: { color: 'success', icon: 'sent' },
};

export default function ConnectionBanner({ mood, queued, notices, onPress }) {
  const { t } = useWords();
  if (!mood) return null;
  const words = [
    mood === 'offline' && t('banner.offline'),
    mood === 'allSent' && t('banner.allSent'),
    queued > 0 && t('banner.queued', { count: queued }),
    notices > 0 && t('banner.notices', { count: notices }),
  ];
  return (
    <Touch onPress={onPress} style={[layout.row, styles.banner, paint.fill[LOOKS[mood].color]]}>
      <Glyph name={LOOKS[mood].icon} color="onDark" />
      <Copy kind="strong" color="onDark" aria-live="polite" style={layout.fill}>
        {words.filter(Boolean).join(' · ')}
      </Copy>
      <Glyph name="next" size={14} color="onDark" />
    </Touch>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: 16, paddingVertical: 4 } });
