import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../core/theme';
import useWords from '../../hooks/view/useWords';
import { layout } from '../../styles';
import TapButton from '../atoms/TapButton';
import DeliveryLine from '../molecules/DeliveryLine';
import Remark from '../molecules/Remark';

/**
 * Her answer to a job and where it stands. The row that replaces the buttons is as tall as they
 * were and has nothing where Accept was, so the second tap of a double tap lands on nothing.
 */
export default function JobAnswer({ job, overdue, clashes, delivery, actions }) {
  const { t } = useWords();
  const isPending = job.status === 'pending';
  const hint =
    (delivery?.standing === 'unconfirmed' && t('delivery.contactOffice')) ||
    (delivery?.cause?.code === 'job_changed' && isPending && t('delivery.answerAgain'));
  return (
    <>
      {overdue && <Remark text={t('schedule.overdue')} />}
      {clashes && <Remark text={t('schedule.overlap')} />}
      {delivery && (
        <View style={[layout.wrap, styles.answered]}>
          {delivery.canUndo && (
            <TapButton
              mode="outlined"
              label={t('common.undo')}
              onPress={() => actions.undo(delivery)}
            />
          )}
          <View style={styles.line}>
            <DeliveryLine standing={delivery.standing} cause={delivery.cause} hint={hint} />
          </View>
          {delivery.canEdit && (
            <TapButton
              mode="plain"
              label={t('common.edit')}
              onPress={() => actions.edit(delivery)}
            />
          )}
        </View>
      )}
      {isPending && (
        <View style={layout.wrap}>
          <TapButton
            mode="outlined"
            color="danger"
            label={t('answer.decline')}
            onPress={() => actions.decline(job)}
            style={styles.half}
          />
          <TapButton
            label={t('answer.accept')}
            onPress={() => actions.accept(job)}
            style={styles.half}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answered: { minHeight: TOUCH_TARGET, alignContent: 'center' },
  line: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
  half: { flexGrow: 1, flexBasis: 110 },
});
