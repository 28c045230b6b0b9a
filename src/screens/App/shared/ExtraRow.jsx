import DetailRow from '../../../components/molecules/DetailRow';
import RecordRow from '../../../components/molecules/RecordRow';
import useI18n from '../../../hooks/view/useI18n';
import ParentPhotos from './ParentPhotos';

/** A request for extra pay, with the office's decision. `about` says which job, away from its page. */
export default function ExtraRow({ extra, about }) {
  const { t, format } = useI18n();
  const { id, amountCents, minutes, description, status, standing, rejectionReason } = extra;
  const detail = [about, minutes && t('extras.minutes', { count: minutes })];
  return (
    <RecordRow
      title={format.money(amountCents)}
      detail={detail.filter(Boolean).join(' · ')}
      text={description}
      status={status}
      standing={standing}
    >
      <DetailRow label={t('extras.rejectionReason')} value={rejectionReason} />
      <ParentPhotos parentId={id} />
    </RecordRow>
  );
}
