import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import Touchable from '../atoms/Touchable';
import StatusChip from './StatusChip';

/** The front of a list card: title and details left, the chip top right, a time or sum bottom right. */
export default function CardSummary({ title, subtitle, status, detail, corner, onPress }) {
  const Body = onPress ? Touchable : View;
  return (
    <Body onPress={onPress} style={styles.body}>
      <View style={styles.line}>
        <AppText variant="title" style={styles.lead}>
          {title}
        </AppText>
        <StatusChip status={status} />
      </View>
      {Boolean(subtitle) && <AppText variant="small">{subtitle}</AppText>}
      <View style={styles.line}>
        <AppText style={styles.lead}>{detail}</AppText>
        <AppText variant="strong" style={layout.shrink}>
          {corner}
        </AppText>
      </View>
    </Body>
  );
}

const styles = StyleSheet.create({
  body: { gap: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 2 },
  lead: { flexGrow: 1, flexShrink: 1, flexBasis: 120, minWidth: 0 },
});
