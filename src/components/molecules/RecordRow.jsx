import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import Touchable from '../atoms/Touchable';
import DeliveryLine from './DeliveryLine';
import StatusChip from './StatusChip';

/** One record in a section: a note, a supply line, an extra, an incident, a step of a ticket. */
export default function RecordRow({ title, detail, text, status, delivery, onPress, children }) {
  const Row = onPress ? Touchable : View;
  return (
    <Row onPress={onPress} style={styles.row}>
      <View style={layout.wrap}>
        <View style={styles.lead}>
          <AppText variant="strong">{title}</AppText>
          {Boolean(detail) && <AppText variant="small">{detail}</AppText>}
        </View>
        {status && <StatusChip status={status} />}
      </View>
      {Boolean(text) && <AppText selectable>{text}</AppText>}
      {delivery && <DeliveryLine state={delivery} />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: 10, gap: 6, borderRadius: 8, backgroundColor: colors.background },
  lead: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
