import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppButton from '../atoms/AppButton';
import DeliveryLine from './DeliveryLine';

/** The one thing that she can do about her answer now, as `[label, onPress]`. */
function buttonFor(job, delivery, { jobActions, outboxActions }) {
  if (delivery.canUndo) return ['common.undo', () => outboxActions.undoAnswer(delivery)];
  if (job.releaseReason) return ['release.takeBack', () => jobActions.takeBackRelease(job)];
  if (delivery.canRetry) return ['common.retry', () => outboxActions.retry(delivery)];
  return [];
}

/** Whether the office has her answer. It is as tall as Accept and Decline, whose place it takes. */
export default function AnswerStatus({ job, delivery, action, actions }) {
  const { t } = useI18n();
  const [label, onPress] = buttonFor(job, delivery, actions);
  return (
    <View style={[layout.wrap, layout.foot, styles.row]}>
      {label && <AppButton key={label} mode="outlined" label={t(label)} onPress={onPress} />}
      <View aria-live="polite" style={styles.line}>
        <DeliveryLine state={delivery.state} cause={delivery.cause} action={action} />
      </View>
      {delivery.canEdit && (
        <AppButton
          mode="plain"
          label={t('common.edit')}
          onPress={() => actions.outboxActions.edit(delivery)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, alignContent: 'center' },
  line: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
});
