import useWords from '../../hooks/view/useWords';
import { layout } from '../../styles';
import Remark from './Remark';

const LOOKS = {
  sent: { icon: 'sent', color: 'success' },
  unsent: { icon: 'waiting', color: 'secondary' },
  unconfirmed: { icon: 'waiting', color: 'secondary' },
};

/** Whether the office has something that she did: a `standing` and, for a refusal, its `cause`. */
export default function DeliveryLine({ standing, cause, hint }) {
  const { t, explain } = useWords();
  const detail = [cause && explain(cause), hint].filter(Boolean).join(' ');
  return (
    <Remark
      {...LOOKS[standing]}
      text={t(`delivery.${standing}`)}
      detail={detail}
      style={layout.shrink}
    />
  );
}
