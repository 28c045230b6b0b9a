import { useState } from 'react';
import { isCommitted } from '../../../../rules/jobs';
import { useJob } from '../../../hooks/useJobs';
import useI18n from '../../../hooks/view/useI18n';
import MissingRecord from '../shared/MissingRecord';

/** She can add photos and reports to a job that is accepted, in progress or completed. */
export const isTakenOn = (job) => isCommitted(job) || job.status === 'completed';

/**
 * Wraps a page, and gives it the `job` that the route's `jobId` names. Once she can no longer work on
 * that job, the reason is shown in the page's place.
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
