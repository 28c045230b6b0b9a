import {
  declineForm,
  judgeRelease,
  judgeStep,
  officeObjection,
  releaseForm,
  stepValues,
} from '../../../../../rules/jobs.js';
import { changeJobStatus, requestRelease, withdrawRelease } from '../../../api/jobs.js';
import { markNoticeSeen } from '../../../api/notices.js';
import { succeeded } from './shared.js';

const UNDO_ACCEPT_MS = 4000;

const STEP_BEFORE = { in_progress: 'accepted', completed: 'in_progress' };

const stepKey = (jobId, status) => `job/${jobId}/${status}`;
const jobIn = ({ status, body }) => (status === 200 ? body : body.job);

/**
 * A write that an older release stored names no offer, and its request cannot change. The server
 * looks its offer up by its version; the phone can tell only whether the job was offered anew since.
 */
function withOffer(job, write) {
  if (write.offerId) return write;
  return { ...write, offerId: job.offeredAt <= write.updatedAt ? job.offerId : 'earlier' };
}

/** The refusal's code, if the office has taken away, cancelled or changed the offer that this write answers. */
const objectionTo = (job, write) =>
  job ? officeObjection(job, withOffer(job, write), job.assigneeId) : 'job_reassigned';

const isUnopposed = (job, write) => !objectionTo(job, write);

const onJob = {
  collection: 'jobs',
  recordId: ({ jobId }) => jobId,
  objectionTo,
  versionIn: (outcome) => jobIn(outcome)?.updatedAt,

  // An outcome can be an old one repeated, so it only ever moves a cached job forward. A job that
  // is still to be fetched is taken too, or a reply that was read earlier would step its chip back.
  settle(cached, outcome, { updatedAt }) {
    if (outcome.body.code === 'job_reassigned')
      return cached?.offeredAt > updatedAt ? cached : undefined;
    const job = jobIn(outcome);
    const isNewer = cached ? job?.updatedAt > cached.updatedAt : outcome.isAhead;
    return isNewer ? job : cached;
  },
};

/** Accept, Decline, Start and Complete: `{jobId, status, offerId, updatedAt, declineReason?, photoIds?}`. */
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
  stillHolds: isUnopposed,
  isShownBy: (job, write) =>
    isUnopposed(job, write) &&
    job.status === write.status &&
    (job.declineReason ?? null) === (write.declineReason ?? null),

  replay(job, write, { userId }) {
    const verdict = job && judgeStep(job, withOffer(job, write), { userId, hasProof: true });
    return verdict === 'apply' ? { ...job, ...stepValues(write) } : job;
  },
};

const hasReasonOf = (job, { reason = null }) => (job?.releaseReason ?? null) === reason;
const showsRelease = (job, write) => isUnopposed(job, write) && hasReasonOf(job, write);

const onRelease = {
  ...onJob,
  needs: ({ jobId }) => stepKey(jobId, 'accepted'),
  isRepeat: hasReasonOf,
  stillHolds: showsRelease,
  replay: (job, write, { userId }) =>
    job && judgeRelease(job, withOffer(job, write), { userId }) === 'apply'
      ? { ...job, releaseReason: write.reason ?? null }
      : job,
};

/** "I can't make it": `{jobId, reason, offerId, updatedAt}`. */
export const release = {
  ...onRelease,
  request: requestRelease,
  textForm: () => releaseForm,
  isShownBy: showsRelease,
};

/**
 * She can make it after all: `{jobId, offerId, updatedAt}`. A job with no request does not show that
 * this arrived, since her request may still be on its way.
 */
export const releaseWithdrawn = { ...onRelease, request: withdrawRelease };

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
