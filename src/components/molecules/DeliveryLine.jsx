import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import StatusLine from './StatusLine';

const LOOKS = {
  sent: { icon: 'sent', color: 'success' },
  unsent: { icon: 'waiting', color: 'secondary' },
  unconfirmed: { icon: 'waiting', color: 'secondary' },
};

/** Whether the office has something that she did: a `standing` and, for a refusal, its `cause`. */
export default function DeliveryLine({ standing, cause, hint }) {
  const { t, explain } = useI18n();
  const detail = [cause && explain(cause), hint].filter(Boolean).join(' ');
  return (
    <StatusLine
      {...LOOKS[standing]}
      text={t(`delivery.${standing}`)}
      detail={detail}
      style={layout.shrink}
    />
  );
}
