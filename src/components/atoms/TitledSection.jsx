import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW, colors } from '../../core/theme';
import { layout } from '../../styles';
import Copy from './Copy';
import Glyph from './Glyph';

export default function TitledSection({ title, icon, children }) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <View style={[layout.row, styles.bar]}>
        <Copy kind="title" color="onDark" role="heading" style={layout.fill}>
          {title}
        </Copy>
        <Glyph name={icon} color="onDark" />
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
