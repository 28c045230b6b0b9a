import { useState } from 'react';
import { useJob } from '../../../hooks/useJobs';
import MissingRecord from '../shared/MissingRecord';

/**
 * Makes a screen, opened with a `jobId`, of a page that takes the `job`. The page keeps the job that
 * it was opened on, so that a reassignment does not throw away a form that she is filling in.
 */
export default function withJob(Page) {
  return function JobPage({ route }) {
    const { job, state } = useJob(route.params.jobId);
    const [opened] = useState(job);
    return opened ? <Page job={opened} /> : <MissingRecord name="job" state={state} />;
  };
}
