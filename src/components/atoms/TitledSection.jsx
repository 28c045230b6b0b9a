import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW, colors } from '../../core/theme';
import { layout } from '../../styles';
import AppText from './AppText';
import Icon from './Icon';

export default function TitledSection({ title, icon, children }) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <View style={[layout.row, styles.bar]}>
        <AppText variant="title" color="onDark" role="heading" style={layout.fill}>
          {title}
        </AppText>
        <Icon name={icon} color="onDark" />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    padding: 12,
    gap: 10,
    borderRadius: 8,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  bar: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 5,
    backgroundColor: colors.secondary,
  },
});
