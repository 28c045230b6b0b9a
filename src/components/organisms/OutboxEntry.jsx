import { View } from 'react-native';
import { subjectName, writeName } from '../../helpers/wording';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppButton from '../atoms/AppButton';
import AppText from '../atoms/AppText';
import DeliveryLine from '../molecules/DeliveryLine';

/** One write: what it was, what she typed, where it stands, and what she can still do about it. */
export default function OutboxEntry({ entry, showsSubject, showsCause = true, outboxActions }) {
  const i18n = useI18n();
  const offered = [
    entry.canSendAgain && 'sendAgain',
    entry.canEdit && 'edit',
    entry.canUndo && 'undo',
    entry.canRetry && 'retry',
    entry.canDiscard && 'discard',
  ].filter(Boolean);
  return (
    <View style={layout.stack}>
      <View>
        <AppText variant="strong">{writeName(entry, i18n)}</AppText>
        {showsSubject && <AppText variant="small">{subjectName(entry, i18n)}</AppText>}
        {Boolean(entry.text) && <AppText selectable>{entry.text}</AppText>}
      </View>
      <DeliveryLine state={entry.state} cause={showsCause && entry.cause} />
      {offered.length > 0 && (
        <View style={layout.wrap}>
          {offered.map((action) => (
            <AppButton
              key={action}
              mode="outlined"
              label={i18n.t(`common.${action}`)}
              onPress={() => outboxActions[action](entry)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
