import { useUnfinishedJobs } from '../../../hooks/useJobs';
import { useToday } from '../../../hooks/useNow';
import JobListPage from './JobListPage';

export default function UnfinishedScreen() {
  const jobs = useUnfinishedJobs(useToday());
  return <JobListPage name="unfinished" jobIds={jobs.map(({ id }) => id)} state="ready" />;
}
