import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles';
import Copy from '../atoms/Copy';
import Touch from '../atoms/Touch';
import StatusChip from './StatusChip';

/** The front of a list card: title and details left, the chip top right, a time or sum bottom right. */
export default function CardFace({ title, status, detail, corner, onPress }) {
  const Face = onPress ? Touch : View;
  return (
    <Face onPress={onPress} style={styles.face}>
      <View style={styles.line}>
        <Copy kind="title" style={styles.lead}>
          {title}
        </Copy>
        <StatusChip status={status} />
      </View>
      <View style={styles.line}>
        <Copy style={styles.lead}>{detail}</Copy>
        <Copy kind="strong" style={layout.shrink}>
          {corner}
        </Copy>
      </View>
    </Face>
  );
}

const styles = StyleSheet.create({
  face: { gap: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 2 },
  lead: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
