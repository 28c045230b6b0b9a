import { isCommitted } from '../../../../rules/jobs';
import PageScrollView from '../../../components/atoms/PageScrollView';
import { useMembership } from '../../../hooks/useCompanies';
import { useJob } from '../../../hooks/useJobs';
import useI18n from '../../../hooks/view/useI18n';
import MissingRecord from '../shared/MissingRecord';
import ScreenLayout from '../shared/ScreenLayout';
import AccessSection from './AccessSection';
import JobHeader from './JobHeader';
import NextStep from './NextStep';
import NotesSection from './NotesSection';
import {
  ExtrasSection,
  IncidentsSection,
  PhotosSection,
  TicketsSection,
  SuppliesSection,
} from './sections';

export default function JobScreen({ route, navigation }) {
  const { t } = useI18n();
  const { maintenanceEnabled } = useMembership();
  const { state, ...answer } = useJob(route.params.jobId);
  const { job } = answer;
  if (!job) return <MissingRecord name="job" state={state} />;

  // She adds to a job that she has taken on, also just after finishing it.
  const isHers = isCommitted(job) || job.status === 'completed';
  const opens = (page, params = { jobId: job.id }) =>
    isHers && (() => navigation.navigate(page, params));
  return (
    <ScreenLayout title={t('job.title')}>
      <PageScrollView>
        <JobHeader answer={answer}>
          {isCommitted(job) && <NextStep key={job.status} job={job} />}
        </JobHeader>
        <AccessSection job={job} />
        <PhotosSection job={job} onAdd={opens('ProofCamera')} />
        <NotesSection job={job} readOnly={job.status === 'cancelled'} />
        <SuppliesSection job={job} onAdd={opens('Supplies')} />
        <ExtrasSection job={job} onAdd={opens('ExtraPay')} />
        <IncidentsSection job={job} onAdd={opens('IncidentReport')} />
        {maintenanceEnabled && (
          <TicketsSection job={job} onAdd={opens('NewTicket', { propertyId: job.propertyId })} />
        )}
      </PageScrollView>
    </ScreenLayout>
  );
}
