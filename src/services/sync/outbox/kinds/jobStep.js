import { declineForm, judgeStep, takeStep } from '../../../../../rules/jobs.js';
import { tapOf } from './shared.js';

const jobIn = ({ status, body }) => (status === 200 ? body : body.job);

/** Accept, Decline, Start and Complete: `{jobId, status, updatedAt, declineReason?, photoIds?}`. */
export default {
  collection: 'jobs',
  recordId: ({ jobId }) => jobId,
  request: ({ jobId, ...step }, item) => ({
    method: 'PATCH',
    path: `/jobs/${jobId}/status`,
    body: { ...step, at: tapOf(item) },
  }),
  actionOf: ({ status }) => status,
  textForm: ({ status }) => (status === 'declined' ? declineForm : undefined),
  isRepeat: (job, step) => job?.status === step.status,

  replay(job, step, item) {
    const verdict = job && judgeStep(job, step, { userId: item.userId, hasProof: true });
    return verdict === 'apply' ? takeStep(job, step, tapOf(item)) : job;
  },

  // An outcome can be an old one repeated, so it only ever moves a cached job forward.
  settle(cached, outcome, step) {
    if (outcome.body.code === 'job_reassigned') {
      return cached?.offeredAt > step.updatedAt ? cached : undefined;
    }
    const job = jobIn(outcome);
    return cached && job?.updatedAt > cached.updatedAt ? job : cached;
  },

  alsoChanges: ({ status }) => ({ accepted: ['blockedDays'], completed: ['invoices'] })[status],
  versionIn: (outcome) => jobIn(outcome)?.updatedAt,
};
