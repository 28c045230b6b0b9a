import { isCommitted } from '../../../../rules/jobs';
import Afterwards from '../../../components/atoms/Afterwards';
import Scroller from '../../../components/atoms/Scroller';
import useWords from '../../../hooks/view/useWords';
import { useMembership } from '../../../hooks/useCompanies';
import { useJob } from '../../../hooks/useJobs';
import Frame from '../shared/Frame';
import MissingRecord from '../shared/MissingRecord';
import AccessSection from './AccessSection';
import JobHeader from './JobHeader';
import NextStep from './NextStep';
import NotesSection from './NotesSection';
import {
  ExtrasSection,
  IncidentsSection,
  PhotosSection,
  RepairsSection,
  SuppliesSection,
} from './sections';

export default function JobScreen({ route, navigation }) {
  const { t } = useWords();
  const { maintenanceEnabled } = useMembership();
  const { state, ...answer } = useJob(route.params.jobId);
  const { job } = answer;
  if (!job) return <MissingRecord name="job" state={state} />;

  // She adds to a job that she has taken on, also just after finishing it.
  const isHers = isCommitted(job) || job.status === 'completed';
  const opens = (page, params = { jobId: job.id }) =>
    isHers && (() => navigation.navigate(page, params));
  return (
    <Frame title={t('job.title')}>
      <Scroller>
        <JobHeader answer={answer}>
          {isCommitted(job) && <NextStep key={job.status} job={job} />}
        </JobHeader>
        <AccessSection job={job} />
        <Afterwards>
          <PhotosSection job={job} onAdd={opens('ProofCamera')} />
          <NotesSection job={job} readOnly={job.status === 'cancelled'} />
          <SuppliesSection job={job} onAdd={opens('Supplies')} />
          <ExtrasSection job={job} onAdd={opens('ExtraPay')} />
          <IncidentsSection job={job} onAdd={opens('IncidentReport')} />
          {maintenanceEnabled && (
            <RepairsSection job={job} onAdd={opens('NewRepair', { propertyId: job.propertyId })} />
          )}
        </Afterwards>
      </Scroller>
    </Frame>
  );
}
