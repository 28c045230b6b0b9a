import { Image } from 'expo-image';
import { memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { PictureContext } from '../../core/PictureContext';
import { colors } from '../../core/theme';
import Icon from './Icon';

/** The icon shows until the picture has loaded, and stays if there is none. */
function Picture({ url, label = '', icon = 'picture', style }) {
  const sourceOf = useContext(PictureContext);
  return (
    <View style={[styles.frame, style]}>
      <Icon name={icon} size={24} color="muted" />
      {url && (
        <Image
          source={sourceOf(url)}
          accessibilityLabel={label}
          accessible={Boolean(label)}
          style={StyleSheet.absoluteFill}
        />
      )}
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
