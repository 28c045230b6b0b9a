import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import usePicture from '../../hooks/view/usePicture';
import Icon from './Icon';

function Layer({ url, size, label }) {
  const picture = usePicture(url, size);
  const fit = size === 'full' ? 'contain' : 'cover';
  if (!picture.source) return null;
  return (
    <Image
      {...picture}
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
 * has loaded, and stays if there is none.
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
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.shade,
  },
});
