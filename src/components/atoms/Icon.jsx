import { config } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';
import * as icons from '../../core/icons';
import { colors } from '../../core/theme';

// In a browser it would add a style sheet that these icons do not use.
config.autoAddCss = false;

/** An icon is decoration: the words or the label beside it carry the meaning. */
function Icon({ name, size = 18, color = 'primary' }) {
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icons[name]} size={size} color={colors[color]} />
    </View>
  );
}

export default memo(Icon);
