import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/view/useI18n';
import useSettled from '../../hooks/view/useSettled';
import { layout } from '../../styles';
import AppButton from '../atoms/AppButton';

/** They rest for a moment when the terms change, so that she never answers ones that she has not seen. */
export default function AnswerButtons({ job, jobActions }) {
  const { t } = useI18n();
  return (
    <View pointerEvents={useSettled(job.offeredAt) ? undefined : 'none'} style={layout.wrap}>
      <AppButton
        mode="outlined"
        color="danger"
        label={t('answer.decline')}
        onPress={() => jobActions.decline(job)}
        style={styles.half}
      />
      <AppButton
        label={t('answer.accept')}
        onPress={() => jobActions.accept(job)}
        style={styles.half}
      />
    </View>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 110 } });
