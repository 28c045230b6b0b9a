import {
  declineForm,
  judgeRelease,
  judgeStep,
  releaseForm,
  takeStep,
} from '../../../../../rules/jobs.js';
import { changeJobStatus, requestRelease } from '../../../api/jobs.js';
import { markNoticeSeen } from '../../../api/notices.js';
import { succeeded } from './shared.js';

const UNDO_ACCEPT_MS = 4000;

const STEP_BEFORE = { in_progress: 'accepted', completed: 'in_progress' };

const stepKey = (jobId, status) => `job/${jobId}/${status}`;
const jobIn = ({ status, body }) => (status === 200 ? body : body.job);
const answersThisOffer = (job, { updatedAt }) => job?.offeredAt <= updatedAt;

const onJob = {
  collection: 'jobs',
  recordId: ({ jobId }) => jobId,
  isSentAgainAfterRestore: true,
  versionIn: (outcome) => jobIn(outcome)?.updatedAt,

  // An outcome can be an old one repeated, so it only ever moves a cached job forward.
  settle(cached, outcome, { updatedAt }) {
    if (outcome.body.code === 'job_reassigned')
      return cached?.offeredAt > updatedAt ? cached : undefined;
    const job = jobIn(outcome);
    return cached && job?.updatedAt > cached.updatedAt ? job : cached;
  },
};

/** Accept, Decline, Start and Complete: `{jobId, status, updatedAt, declineReason?, photoIds?}`. */
export const step = {
  ...onJob,
  request: changeJobStatus,
  actionOf: ({ status }) => status,
  isAnswer: ({ status }) => !STEP_BEFORE[status],
  holdMs: ({ status }) => (status === 'accepted' ? UNDO_ACCEPT_MS : 0),
  provides: ({ jobId, status }) => stepKey(jobId, status),
  needs: ({ jobId, status }) => STEP_BEFORE[status] && stepKey(jobId, STEP_BEFORE[status]),
  textForm: ({ status }) => (status === 'declined' ? declineForm : undefined),
  isRepeat: (job, { status }) => job?.status === status,
  isShownBy: (job, write) =>
    answersThisOffer(job, write) &&
    job.status === write.status &&
    (job.declineReason ?? null) === (write.declineReason ?? null),

  replay(job, write, { userId }) {
    const verdict = job && judgeStep(job, write, { userId, hasProof: true });
    return verdict === 'apply' ? takeStep(job, write, write.at) : job;
  },
};

/** "I can't make it": `{jobId, reason, updatedAt}`. */
export const release = {
  ...onJob,
  request: requestRelease,
  needs: ({ jobId }) => stepKey(jobId, 'accepted'),
  textForm: () => releaseForm,
  isRepeat: (job, { reason }) => job?.releaseReason === reason,
  isShownBy: (job, write) => answersThisOffer(job, write) && job.releaseReason === write.reason,
  replay: (job, write, { userId }) =>
    job && judgeRelease(job, write, { userId }) === 'apply'
      ? { ...job, releaseReason: write.reason }
      : job,
};

/** A change that was folded into the notice after her tap is still news. */
const unlessSeen = (notice, { updatedAt }) => (notice?.updatedAt > updatedAt ? notice : undefined);

/** "Got it": `{id, updatedAt}`. */
export const noticeSeen = {
  collection: 'notices',
  recordId: ({ id }) => id,
  request: markNoticeSeen,
  isRepeat: (shown) => !shown,
  replay: unlessSeen,
  settle: (cached, outcome, write) => (succeeded(outcome) ? unlessSeen(cached, write) : cached),
};
