import { dayOf } from './days.js';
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

/** "I can't make it", on a job that she has accepted. */
export const releaseForm = form({ reason: requiredReason });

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

/** She has said yes and has not finished: the job holds her time. */
export const isCommitted = (job) => job.status === 'accepted' || job.status === 'in_progress';

const ACCESS_AFTER_END_MS = 7 * 86_400_000;

/** Door codes are given for no more than a week after the job's end. In milliseconds. */
export const accessEndsAt = (job) => Date.parse(job.end) + ACCESS_AFTER_END_MS;

export const opensProperty = (job, now) => isCommitted(job) && now <= accessEndsAt(job);

export const canBeOfferedAgain = (job) => ['pending', 'accepted', 'declined'].includes(job.status);

export const canBeCancelled = (job) => job.status !== 'completed';

export const isOverdue = (job, now) => job.status === 'pending' && Date.parse(job.start) <= now;

export const overlaps = (one, other) => one.start < other.end && other.start < one.end;

/** The last of the company's days that a job touches. One that ends at midnight stays off the next. */
export const lastDayOf = (job, timeZone) => dayOf(Date.parse(job.end) - 1, timeZone);

/** A job from the first release's cache has no `lastDay`. */
export const touchesDay = (job, day) => job.day <= day && day <= (job.lastDay ?? job.day);

/** Why nothing that she sends about this version of the job can count. */
function officeObjection(job, { updatedAt }, userId) {
  if (job.assigneeId !== userId) return 'job_reassigned';
  if (job.status === 'cancelled') return 'job_cancelled';
  if (updatedAt < job.offeredAt || updatedAt > job.updatedAt) return 'job_changed';
}

/**
 * Who wins when a worker's step meets the job as it now stands. Gives `apply`, `unchanged`, or the
 * code of the refusal. Only versions are compared: no clock decides anything.
 */
export function judgeStep(job, step, { userId, hasProof }) {
  const objection = officeObjection(job, step, userId);
  if (objection) return objection;
  if (job.status === step.status) {
    const sameReason = step.status !== 'declined' || step.declineReason === job.declineReason;
    return sameReason ? 'unchanged' : 'status_conflict';
  }
  if (STEP_FROM[step.status] !== job.status) return 'status_conflict';
  return step.status === 'completed' && !hasProof ? 'photo_required' : 'apply';
}

/** The same verdicts, for her request to be released. A new reason replaces the last. */
export function judgeRelease(job, request, { userId }) {
  const objection = officeObjection(job, request, userId);
  if (objection) return objection;
  if (job.status !== 'accepted') return 'status_conflict';
  return request.reason === job.releaseReason ? 'unchanged' : 'apply';
}

/** The job after a step that `judgeStep` allows. Its version is the server's to raise. */
export function takeStep(job, { status, declineReason }, at) {
  return {
    ...job,
    status,
    declineReason: status === 'declined' ? declineReason : null,
    releaseReason: null,
    startedAt: status === 'in_progress' ? at : job.startedAt,
    completedAt: status === 'completed' ? at : null,
  };
}
