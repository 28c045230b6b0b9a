import DetailRow from '../../../components/molecules/DetailRow';
import RecordRow from '../../../components/molecules/RecordRow';
import { joined } from '../../../helpers/wording';
import useI18n from '../../../hooks/view/useI18n';
import ParentPhotos from './ParentPhotos';

/** A request for extra pay, with the office's decision. `about` says which job, away from its page. */
export default function ExtraRow({ extra, about }) {
  const { t, format } = useI18n();
  const { id, amountCents, minutes, description, status, delivery, rejectionReason } = extra;
  const { requestedCents } = extra;
  const isCorrected = requestedCents && requestedCents !== amountCents;
  return (
    <RecordRow
      title={format.money(amountCents)}
      detail={joined([about, minutes && t('extras.minutes', { count: minutes })])}
      text={description}
      status={status}
      delivery={delivery}
    >
      {isCorrected && (
        <DetailRow label={t('extras.requested')} value={format.money(requestedCents)} />
      )}
      <DetailRow label={t('extras.rejectionReason')} value={rejectionReason} />
      <ParentPhotos parentId={id} />
    </RecordRow>
  );
}
