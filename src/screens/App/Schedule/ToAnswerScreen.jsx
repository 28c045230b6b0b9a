import { useJobsToAnswer } from '../../../hooks/useJobs';
import useI18n from '../../../hooks/view/useI18n';
import ScreenLayout from '../shared/ScreenLayout';
import { useOtherCompanyRows } from './alerts';
import JobList from './JobList';

export default function ToAnswerScreen() {
  const { t, companyName: name } = useI18n();
  const alerts = useOtherCompanyRows();
  return (
    <ScreenLayout title={t('toAnswer.title')}>
      <JobList
        showsDay
        {...useJobsToAnswer()}
        alerts={alerts}
        icon="sent"
        empty={t(alerts.length > 0 ? 'toAnswer.emptyHere' : 'toAnswer.empty', { name })}
      />
    </ScreenLayout>
  );
}
