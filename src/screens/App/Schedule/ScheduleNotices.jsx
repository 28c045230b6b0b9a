import NoticeCard from '../../../components/organisms/NoticeCard';
import { useOwnNotices } from '../../../hooks/useOutbox';

// The banner counts every notice, and opens the list of them all.
const NOTICES_SHOWN = 3;

export default function ScheduleNotices({ actions }) {
  return useOwnNotices()
    .slice(-NOTICES_SHOWN)
    .map((notice) => (
      <NoticeCard key={notice.key} notice={notice} actions={actions} onDismiss={actions.dismiss} />
    ));
}
