import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import usePicture from '../../hooks/view/usePicture';
import { layout } from '../../styles';
import AppText from './AppText';
import Icon from './Icon';

function Layer({ url, size, label }) {
  const { t } = useI18n();
  const { image, problem } = usePicture(url, size);
  const fit = size === 'full' ? 'contain' : 'cover';
  if (problem && !label) return null;
  if (problem) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.frame]}>
        <AppText
          variant="small"
          color="text"
          maxFontSizeMultiplier={1.3}
          style={[layout.centredText, styles.problem]}
        >
          {t(`picture.${problem}`)}
        </AppText>
      </View>
    );
  }
  return (
    <Image
      {...image}
      contentFit={fit}
      placeholderContentFit={fit}
      accessibilityLabel={label}
      accessible={Boolean(label)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/**
 * A `thumb` fills its frame, and a `full` picture is never cropped. The icon shows until the picture
 * has loaded. If it cannot be, one with a `label` says why, and a decoration keeps the icon.
 */
function Picture({ url, size = 'thumb', label = '', icon = 'picture', style }) {
  return (
    <View style={[styles.frame, style]}>
      <Icon name={icon} size={24} color="muted" />
      {Boolean(url) && <Layer url={url} size={size} label={label} />}
    </View>
  );
}

export default memo(Picture);

const styles = StyleSheet.create({
  problem: { padding: 6 },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.shade,
  },
});
