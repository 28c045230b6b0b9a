import { View } from 'react-native';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppButton from '../atoms/AppButton';
import AppText from '../atoms/AppText';
import DeliveryLine from '../molecules/DeliveryLine';

/** One write: what it was, what she typed, where it stands, and what she can still do about it. */
export default function OutboxEntry({ entry, showSubject, actions }) {
  const { t, format } = useI18n();
  const subject = showSubject && [entry.title, entry.when && format.moment(entry.when)];
  const offered = [
    entry.canEdit && 'edit',
    entry.canUndo && 'undo',
    entry.standing === 'stuck' && 'discard',
  ].filter((action) => action && actions);
  return (
    <View style={layout.stack}>
      <AppText variant="strong">
        {[t(`writes.${entry.action}`), ...(subject || [])].filter(Boolean).join(' · ')}
      </AppText>
      {Boolean(entry.text) && <AppText selectable>{entry.text}</AppText>}
      <DeliveryLine standing={entry.standing} cause={entry.cause} />
      {offered.length > 0 && (
        <View style={layout.wrap}>
          {offered.map((action) => (
            <AppButton
              key={action}
              mode="outlined"
              label={t(`common.${action}`)}
              onPress={() => actions[action](entry)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
