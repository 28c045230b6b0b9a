import { useNotices } from '../../../hooks/useNotices';
import useI18n from '../../../hooks/view/useI18n';
import CardList from '../shared/CardList';
import LiveNoticeCard from '../shared/LiveNoticeCard';
import ScreenLayout from '../shared/ScreenLayout';

export default function NoticesScreen() {
  const { t } = useI18n();
  return (
    <ScreenLayout title={t('notice.title')}>
      <CardList
        data={useNotices()}
        renderItem={({ item }) => <LiveNoticeCard notice={item} />}
        state="ready"
        icon="sent"
        empty={t('notice.none')}
      />
    </ScreenLayout>
  );
}
