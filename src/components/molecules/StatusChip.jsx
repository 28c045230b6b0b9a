import { StyleSheet, View } from 'react-native';
import { STATUS_TONES } from '../../core/theme';
import useWords from '../../helpers/useWords';
import Copy from '../atoms/Copy';

export default function StatusChip({ status }) {
  const { t } = useWords();
  return (
    <View style={[styles.chip, { backgroundColor: STATUS_TONES[status].chip }]}>
      <Copy kind="smallStrong" color="onDark">
        {t(`status.${status}`)}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', paddingHorizontal: 10, paddingVertical: 4, borderRadius: 14 },
});
