import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import StatusLine from './StatusLine';

const LOOKS = {
  sent: { icon: 'sent', color: 'success' },
  unsent: { icon: 'waiting', color: 'secondary' },
  unconfirmed: { icon: 'waiting', color: 'secondary' },
};
const MAY_HAVE_ARRIVED = ['unconfirmed', 'stuck'];

/** Whether the office has something that she did. `action` names it, where what is above does not. */
export default function DeliveryLine({ standing, cause, action }) {
  const { t, explain } = useI18n();
  const words = [action && t(`writes.${action}`), t(`delivery.${standing}`)];
  const doubt = MAY_HAVE_ARRIVED.includes(standing) && t('delivery.mayHaveIt');
  return (
    <StatusLine
      {...LOOKS[standing]}
      text={words.filter(Boolean).join(' · ')}
      detail={cause ? explain(cause) : doubt}
      style={layout.shrink}
    />
  );
}
