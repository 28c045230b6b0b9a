import { View } from 'react-native';
import useWords from '../../hooks/view/useWords';
import { layout } from '../../styles';
import Copy from '../atoms/Copy';
import TapButton from '../atoms/TapButton';
import DeliveryLine from '../molecules/DeliveryLine';

/** One write: what it was, what she typed, where it stands, and what she can still do about it. */
export default function OutboxEntry({ entry, showSubject, actions }) {
  const { t, format } = useWords();
  const subject = showSubject && [entry.title, entry.when && format.moment(entry.when)];
  const offered = [
    entry.canEdit && 'edit',
    entry.canUndo && 'undo',
    entry.standing === 'stuck' && 'discard',
  ].filter((action) => action && actions);
  return (
    <View style={layout.stack}>
      <Copy kind="strong">
        {[t(`writes.${entry.action}`), ...(subject || [])].filter(Boolean).join(' · ')}
      </Copy>
      {Boolean(entry.text) && <Copy selectable>{entry.text}</Copy>}
      <DeliveryLine standing={entry.standing} cause={entry.cause} />
      {offered.length > 0 && (
        <View style={layout.wrap}>
          {offered.map((action) => (
            <TapButton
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
