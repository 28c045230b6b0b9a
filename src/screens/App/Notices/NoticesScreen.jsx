import { useNotices } from '../../../hooks/useNotices';
import useI18n from '../../../hooks/view/useI18n';
import LiveNoticeCard from '../shared/LiveNoticeCard';
import ScreenLayout from '../shared/ScreenLayout';
import SteadyList from '../shared/SteadyList';

export default function NoticesScreen() {
  const { t } = useI18n();
  return (
    <ScreenLayout title={t('notice.title')}>
      <SteadyList
        rows={useNotices()}
        renderRow={(notice) => <LiveNoticeCard notice={notice} isGone={notice.isGone} />}
        state="ready"
        icon="sent"
        empty={t('notice.none')}
      />
    </ScreenLayout>
  );
}
