import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import useAnnouncement from '../../hooks/view/useAnnouncement';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import Icon from '../atoms/Icon';
import Touchable from '../atoms/Touchable';

/** Something that needs her, in as little room as a finger allows. A tap opens the whole of it. */
export default function AlertRow({ tone: { icon, color, tint }, headline, detail, onPress }) {
  useAnnouncement([headline, detail].filter(Boolean).join(' '), { once: true });
  return (
    <Touchable
      onPress={onPress}
      style={[
        layout.row,
        styles.row,
        { borderColor: colors[color], backgroundColor: colors[tint] },
      ]}
    >
      <Icon name={icon} size={16} color={color} />
      <View style={layout.fill}>
        <AppText variant="smallStrong" color={color}>
          {headline}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="small" color="text">
            {detail}
          </AppText>
        )}
      </View>
      <Icon name="next" size={12} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 12, paddingVertical: 4, borderWidth: 1, borderRadius: 10 },
});
