import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import { layout } from '../../styles';
import Copy from '../atoms/Copy';
import Touch from '../atoms/Touch';
import DeliveryLine from './DeliveryLine';
import StatusChip from './StatusChip';

/** One record in a section: a note, a supply line, an extra, an incident, a step of a ticket. */
export default function RecordRow({ title, detail, text, status, standing, onPress, children }) {
  const Row = onPress ? Touch : View;
  return (
    <Row onPress={onPress} style={styles.row}>
      <View style={layout.wrap}>
        <View style={styles.lead}>
          <Copy kind="strong">{title}</Copy>
          {Boolean(detail) && <Copy kind="small">{detail}</Copy>}
        </View>
        {status && <StatusChip status={status} />}
      </View>
      {Boolean(text) && <Copy selectable>{text}</Copy>}
      {standing && <DeliveryLine standing={standing} />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: 10, gap: 6, borderRadius: 8, backgroundColor: colors.background },
  lead: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
