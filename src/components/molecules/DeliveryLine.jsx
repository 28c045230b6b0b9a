import { deliveryWords } from '../../helpers/wording';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import StatusLine from './StatusLine';

const WAITING = { icon: 'waiting', color: 'secondary' };
const LOOKS = {
  sent: { icon: 'sent', color: 'success' },
  unsent: WAITING,
  blocked: WAITING,
  unconfirmed: WAITING,
};
const MAY_HAVE_ARRIVED = ['unconfirmed', 'stuck'];

/** Whether the office has something that she did. Give its `action` if nothing above says what it was. */
export default function DeliveryLine({ state, cause, action }) {
  const i18n = useI18n();
  const doubt = MAY_HAVE_ARRIVED.includes(state) && i18n.t('delivery.mayHaveIt');
  return (
    <StatusLine
      {...LOOKS[state]}
      text={deliveryWords({ action, state }, i18n)}
      detail={cause ? i18n.explain(cause) : doubt}
      style={layout.shrink}
    />
  );
}
