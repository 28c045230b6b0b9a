import { useUnfinishedJobs } from '../../../hooks/useJobs';
import { useToday } from '../../../hooks/useNow';
import useI18n from '../../../hooks/view/useI18n';
import ScreenLayout from '../shared/ScreenLayout';
import JobList from './JobList';

export default function UnfinishedScreen() {
  const { t } = useI18n();
  const jobIds = useUnfinishedJobs(useToday()).map(({ id }) => id);
  return (
    <ScreenLayout title={t('unfinished.title')}>
      <JobList showsDay jobIds={jobIds} state="ready" icon="sent" empty={t('unfinished.empty')} />
    </ScreenLayout>
  );
}
