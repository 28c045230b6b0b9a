import { useJobsToAnswer } from '../../../hooks/useJobs';
import JobListPage from './JobListPage';

export default function ToAnswerScreen() {
  return <JobListPage name="toAnswer" {...useJobsToAnswer()} />;
}
