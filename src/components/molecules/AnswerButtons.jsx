import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppButton from '../atoms/AppButton';

export default function AnswerButtons({ job, jobActions }) {
  const { t } = useI18n();
  return (
    <View style={[layout.wrap, layout.foot]}>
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
