import { dependent, form, instant, listOf, oneOf, required, text, uuid } from './fields.js';

export const JOB_TYPES = ['cleaning', 'maintenance'];
export const JOB_STATUSES = [
  'pending',
  'accepted',
  'declined',
  'in_progress',
  'completed',
  'cancelled',
];

/** The status that a job must have for the worker to take each step. */
const STEP_FROM = {
  accepted: 'pending',
  declined: 'pending',
  in_progress: 'accepted',
  completed: 'in_progress',
};

export const PROOF_IDS_MAX = 200;

const REASON_MAX = 300;
const reason = text({ min: 3, max: REASON_MAX, codes: 'reason' });
const requiredReason = required(reason, 'reason_required');
const noReason = text({ max: REASON_MAX }).transform(() => null);

export const declineForm = form({ declineReason: requiredReason });

const stepStatus = oneOf(Object.keys(STEP_FROM));

export const stepForm = form({
  status: required(stepStatus),
  updatedAt: required(instant()),
  declineReason: dependent(reason, ({ status }) =>
    stepStatus.cast(status) === 'declined' ? requiredReason : noReason,
  ),
  at: instant(),
  photoIds: listOf(uuid(), PROOF_IDS_MAX),
});

/** She has said yes and has not finished: the job holds her time and opens the property. */
export const isCommitted = (job) => job.status === 'accepted' || job.status === 'in_progress';

export const canBeOfferedAgain = (job) => ['pending', 'accepted', 'declined'].includes(job.status);

export const canBeCancelled = (job) => job.status !== 'completed';

export const isOverdue = (job, now) => job.status === 'pending' && Date.parse(job.start) <= now;

export const overlaps = (one, other) => one.start < other.end && other.start < one.end;

/**
 * Who wins when a worker's step meets the job as it now stands. Gives `apply`, `unchanged`, or the
 * code of the refusal. Only versions are compared: no clock decides anything.
 */
export function judgeStep(job, step, { userId, hasProof }) {
  if (job.assigneeId !== userId) return 'job_reassigned';
  if (job.status === 'cancelled') return 'job_cancelled';
  if (step.updatedAt < job.offeredAt || step.updatedAt > job.updatedAt) return 'job_changed';
  if (job.status === step.status) {
    const sameReason = step.status !== 'declined' || step.declineReason === job.declineReason;
    return sameReason ? 'unchanged' : 'status_conflict';
  }
  if (STEP_FROM[step.status] !== job.status) return 'status_conflict';
  return step.status === 'completed' && !hasProof ? 'photo_required' : 'apply';
}

/** The job after a step that `judgeStep` allows. Its version is the server's to raise. */
export function takeStep(job, { status, declineReason }, at) {
  return {
    ...job,
    status,
    declineReason: status === 'declined' ? declineReason : null,
    startedAt: status === 'in_progress' ? at : job.startedAt,
    completedAt: status === 'completed' ? at : null,
  };
}
