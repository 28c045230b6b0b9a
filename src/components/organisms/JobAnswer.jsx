import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppButton from '../atoms/AppButton';
import DeliveryLine from '../molecules/DeliveryLine';
import StatusLine from '../molecules/StatusLine';

/**
 * Her answer to a job and where it stands. The row that replaces the buttons is as tall as they
 * were and has nothing where Accept was, so the second tap of a double tap lands on nothing.
 */
export default function JobAnswer({ job, overdue, clashes, delivery, jobActions, outboxActions }) {
  const { t } = useI18n();
  const isPending = job.status === 'pending';
  const hint =
    (delivery?.standing === 'unconfirmed' && t('delivery.contactOffice')) ||
    (delivery?.cause?.code === 'job_changed' && isPending && t('delivery.answerAgain'));
  return (
    <>
      {overdue && <StatusLine text={t('schedule.overdue')} />}
      {clashes && <StatusLine text={t('schedule.overlap')} />}
      {delivery && (
        <View style={[layout.wrap, styles.answered]}>
          {delivery.canUndo && (
            <AppButton
              mode="outlined"
              label={t('common.undo')}
              onPress={() => outboxActions.undo(delivery)}
            />
          )}
          <View style={styles.line}>
            <DeliveryLine standing={delivery.standing} cause={delivery.cause} hint={hint} />
          </View>
          {delivery.canEdit && (
            <AppButton
              mode="plain"
              label={t('common.edit')}
              onPress={() => outboxActions.edit(delivery)}
            />
          )}
        </View>
      )}
      {isPending && (
        <View style={layout.wrap}>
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
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answered: { minHeight: TOUCH_TARGET, alignContent: 'center' },
  line: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
  half: { flexGrow: 1, flexBasis: 110 },
});
