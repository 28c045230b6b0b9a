import { View } from 'react-native';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import Icon from '../atoms/Icon';

/** A short state with its icon, so that colour is never the only signal. */
export default function StatusLine({
  icon = 'problem',
  color = 'danger',
  text,
  detail,
  style,
  role,
}) {
  return (
    <View role={role} style={[layout.row, style]}>
      <Icon name={icon} size={16} color={color} />
      <View style={layout.fill}>
        <AppText variant="smallStrong" color={color}>
          {text}
        </AppText>
        {Boolean(detail) && <AppText variant="small">{detail}</AppText>}
      </View>
    </View>
  );
}
