import { useState } from 'react';
import { isCommitted } from '../../../../rules/jobs';
import { useJob } from '../../../hooks/useJobs';
import useI18n from '../../../hooks/view/useI18n';
import MissingRecord from '../shared/MissingRecord';

/** She adds to a job that she has taken on, also just after finishing it. */
export const isTakenOn = (job) => isCommitted(job) || job.status === 'completed';

/**
 * Makes a screen, opened with a `jobId`, of a page that takes the `job`. The page ends, saying why,
 * once the job is no longer hers to work on.
 */
export function withJob(Page) {
  return function JobPage({ route }) {
    const { t } = useI18n();
    const { job, state } = useJob(route.params.jobId);
    if (job && isTakenOn(job)) return <Page job={job} />;
    const objection = job?.status === 'cancelled' ? 'errors.job_cancelled' : 'errors.job_changed';
    const why = job ? { reason: t(objection) } : { reason: t('job.gone'), state };
    return <MissingRecord title={t('job.title')} {...why} />;
  };
}

/**
 * The same for a form, which stays open on the `job` as she found it: what she saw or did there is
 * still worth sending after a reassignment. A cancelled job is read-only, and `closedBy` then says so.
 */
export function withJobForm(Form) {
  return function JobForm({ route }) {
    const { t } = useI18n();
    const { job, state } = useJob(route.params.jobId);
    const [opened] = useState(job);
    if (!opened)
      return <MissingRecord title={t('job.title')} reason={t('job.gone')} state={state} />;
    return (
      <Form job={opened} closedBy={job?.status === 'cancelled' && t('errors.job_cancelled')} />
    );
  };
}
