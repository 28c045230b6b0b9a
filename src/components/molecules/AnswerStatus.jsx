import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppButton from '../atoms/AppButton';
import DeliveryLine from './DeliveryLine';

/** Where her answer stands. It is as tall as the buttons that it replaces, so no other card moves. */
export default function AnswerStatus({ delivery, named, outboxActions }) {
  const { t } = useI18n();
  const { standing, cause, action, canUndo, canEdit } = delivery;
  return (
    <View style={[layout.wrap, styles.row]}>
      {canUndo && (
        <AppButton
          mode="outlined"
          label={t('common.undo')}
          onPress={() => outboxActions.undo(delivery)}
        />
      )}
      <View aria-live="polite" style={styles.line}>
        <DeliveryLine standing={standing} cause={cause} action={named && action} />
      </View>
      {canEdit && (
        <AppButton
          mode="plain"
          label={t('common.edit')}
          onPress={() => outboxActions.edit(delivery)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, alignContent: 'center' },
  line: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
});
