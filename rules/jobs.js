import { dayOf } from './days.js';
import { form, id, instant, listOf, oneOf, required, text, uuid } from './fields.js';
import { offerCounts } from './offers.js';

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

/** What each of her writes on a job says: the version and the offer that she saw, and when she tapped. */
export const answerFields = { updatedAt: required(instant()), offerId: id(), at: instant() };

export const stepForm = form({
  status: required(oneOf(Object.keys(STEP_FROM))),
  ...answerFields,
  declineReason: reason.when('status', ([status]) =>
    status === 'declined' ? requiredReason : noReason,
  ),
  photoIds: listOf(uuid(), PROOF_IDS_MAX),
});

/** She has said yes and has not finished: the job holds her time. */
export const isCommitted = (job) => job.status === 'accepted' || job.status === 'in_progress';

/** The job is still to be done. */
export const OPEN_STATUSES = ['pending', 'accepted', 'in_progress'];
export const isOpen = (job) => OPEN_STATUSES.includes(job.status);

const ACCESS_AFTER_END_MS = 7 * 86_400_000;

/** Door codes are given for no more than a week after the job's end. In milliseconds. */
export const accessEndsAt = (job) => Date.parse(job.end) + ACCESS_AFTER_END_MS;

export const opensProperty = (job, now) => isCommitted(job) && now <= accessEndsAt(job);

export const canBeCancelled = (job) => job.status !== 'completed';

export const isOverdue = (job, now) => job.status === 'pending' && Date.parse(job.start) <= now;

export const overlaps = (one, other) => one.start < other.end && other.start < one.end;

/** The last of the company's days that a job touches. One that ends at midnight stays off the next. */
export const lastDayOf = (job, timeZone) => dayOf(Date.parse(job.end) - 1, timeZone);

/** A job from the first release's cache has no `lastDay`. */
export const touchesDay = (job, day) => job.day <= day && day <= (job.lastDay ?? job.day);

/**
 * Returns the refusal code if the office has reassigned, cancelled or changed the job since the offer
 * that her write answers. A Decline must answer the very latest, since she may want the better terms.
 */
export function officeObjection(job, { offerId, status }, userId) {
  if (job.assigneeId !== userId) return 'job_reassigned';
  if (job.status === 'cancelled') return 'job_cancelled';
  const counts = status === 'declined' ? offerId === job.offerId : offerCounts(offerId, job);
  return counts ? undefined : 'job_changed';
}

/**
 * Who wins when a worker's step meets the job as it now stands. Gives `apply`, `unchanged`, or the
 * code of the refusal. No clock decides anything.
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

/**
 * The same verdicts, for her request to be released. A new `reason` replaces the last, and none takes
 * the request back.
 */
export function judgeRelease(job, { reason = null, offerId }, { userId }) {
  const objection = officeObjection(job, { offerId }, userId);
  if (objection) return objection;
  if (reason === (job.releaseReason ?? null)) return 'unchanged';
  return job.status === 'accepted' ? 'apply' : 'status_conflict';
}

/** What a step that `judgeStep` allows changes in the job. Its version is the server's to raise. */
export const stepValues = ({ status, declineReason, at }) => ({
  status,
  releaseReason: null,
  ...(status === 'declined' && { declineReason }),
  ...(status === 'in_progress' && { startedAt: at }),
  ...(status === 'completed' && { completedAt: at, completedBy: 'worker' }),
});
