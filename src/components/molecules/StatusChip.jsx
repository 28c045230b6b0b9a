import { StyleSheet, View } from 'react-native';
import useWords from '../../hooks/view/useWords';
import { paint } from '../../styles';
import Copy from '../atoms/Copy';

export default function StatusChip({ status }) {
  const { t } = useWords();
  return (
    <View style={[styles.chip, paint.chip[status]]}>
      <Copy kind="smallStrong" color="onDark">
        {t(`status.${status}`)}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', paddingHorizontal: 10, paddingVertical: 4, borderRadius: 14 },
});
