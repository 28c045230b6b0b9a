import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { NewTermsContext } from '../../hooks/view/useArrangement';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppButton from '../atoms/AppButton';

export default function AnswerButtons({ job, jobActions }) {
  const { t } = useI18n();
  // They are covered then, but a screen reader or a keyboard could still press them.
  const disabled = useContext(NewTermsContext);
  return (
    <View style={[layout.wrap, layout.foot]}>
      <AppButton
        mode="outlined"
        color="danger"
        label={t('answer.decline')}
        onPress={() => jobActions.decline(job)}
        disabled={disabled}
        style={styles.half}
      />
      <AppButton
        label={t('answer.accept')}
        onPress={() => jobActions.accept(job)}
        disabled={disabled}
        style={styles.half}
      />
    </View>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 110 } });
