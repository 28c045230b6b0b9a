// A worker's own writes on a job. Her membership's lock is the job's lock too.
import { instant, required } from '../../../rules/fields.js';
import { judgeRelease, judgeStep, releaseForm, stepForm, takeStep } from '../../../rules/jobs.js';
import { prepared, runTogether } from '../../db/queries.js';
import { found, Refusal } from '../../http/refusal.js';
import { recordFor, restate } from '../../sync/journal.js';
import { billJob } from '../invoices/billing.js';
import { endNotice, openNoticeId } from '../notices/queries.js';
import { addEvent, eventOf, tellOffice } from '../../sync/officeEvents.js';
import { hasProofOrToCome, namePhotos } from '../photos/named.js';
import { dayIsBlocked, liftBlocks } from '../unavailability/queries.js';
import { tapTime } from '../../sync/tapTime.js';
import { requireOnceHers } from './assignments.js';
import { recordDependents } from './dependents.js';
import { addHistory, jobById, jobShape, nextVersion, saveStatus } from './queries.js';

const EVENTS = {
  accepted: 'job_accepted',
  declined: 'job_declined',
  in_progress: 'job_started',
  completed: 'job_completed',
  release_requested: 'release_requested',
};

// The two further columns save most Accepts a statement each.
const findForStep = prepared((db, by) => jobById(db, by).select([dayIsBlocked, openNoticeId]));

async function jobOnceHers({ db, userId, companyId, params }) {
  const [row] = await findForStep(db, { companyId, id: params.id });
  const { createdAt, isBlocked, noticeId, ...job } = found(row);
  await requireOnceHers(db, job, userId);
  return { job, createdAt, isBlocked, noticeId };
}

/** A step that answers an older offer was tapped before the present one was made. */
const earliestTap = (job, step, createdAt) => {
  if (step.updatedAt < job.offeredAt) return createdAt;
  return (step.status === 'completed' && job.startedAt) || job.offeredAt;
};

function refusalOf(verdict, job) {
  if (verdict === 'photo_required') return new Refusal(verdict, { field: 'photoIds' });
  return new Refusal(verdict, verdict === 'job_reassigned' ? {} : { job });
}

/** Enters her step in the job's history, applied or refused. Gives the job as `change` leaves it. */
async function carryOut(context, { job, verdict, status, reason, at }, change) {
  const { db, userId, now } = context;
  if (verdict === 'unchanged') {
    restate(context, 'jobs', job.id);
    return job;
  }
  const entry = {
    jobId: job.id,
    userId,
    status,
    outcome: verdict === 'apply' ? 'applied' : verdict,
    declineReason: reason ?? null,
    at,
    arrivedAt: now,
  };
  if (verdict !== 'apply') {
    const refusal = { step: status, code: verdict };
    await Promise.all([
      addHistory(db, entry),
      tellOffice(context, 'step_refused', job, { jobId: job.id, refusal }),
    ]);
    restate(context, 'jobs', job.id);
    throw refusalOf(verdict, job);
  }
  const changed = Object.assign(change(), { updatedAt: nextVersion(job, now) });
  const event = eventOf(context, EVENTS[status], changed, { jobId: job.id });
  await runTogether(db, [
    [saveStatus, changed],
    [addHistory, entry],
    [addEvent, event],
  ]);
  recordFor(context, userId, 'jobs', job.id);
  return changed;
}

export const stepKind = {
  method: 'PATCH',
  path: '/jobs/:id/status',
  summary: 'Accept, decline, start or complete a job',
  body: stepForm,
  reply: jobShape,
  async apply(context) {
    const { db, userId, now, body: step } = context;
    const { status, declineReason: reason, photoIds } = step;
    const { job, createdAt, isBlocked, noticeId } = await jobOnceHers(context);
    const hasProof = status === 'completed' && (await hasProofOrToCome(db, job, photoIds));
    const verdict = judgeStep(job, step, { userId, hasProof });
    const at = tapTime(step.at, earliestTap(job, step, createdAt), now);
    const stepped = await carryOut(context, { job, verdict, status, reason, at }, () =>
      takeStep(job, step, at),
    );
    if (verdict === 'unchanged') return job;

    if (job.status === 'pending') {
      recordDependents(context, job, stepped);
      if (noticeId) await endNotice(context, noticeId);
    }
    if (status === 'accepted' && isBlocked) await liftBlocks(context, job);
    if (status === 'completed') {
      await namePhotos(context, 'job', job.id, photoIds);
      await billJob(context, stepped);
    }
    return stepped;
  },
};

export const releaseKind = {
  method: 'POST',
  path: '/jobs/:id/release-request',
  summary: 'Ask to be released from an accepted job, which stays hers until the office answers',
  body: releaseForm.shape({ updatedAt: required(instant()), at: instant() }),
  reply: jobShape,
  async apply(context) {
    const { userId, now, body: request } = context;
    const { job, createdAt } = await jobOnceHers(context);
    const verdict = judgeRelease(job, request, { userId });
    const { reason } = request;
    const at = tapTime(request.at, earliestTap(job, request, createdAt), now);
    return carryOut(context, { job, verdict, status: 'release_requested', reason, at }, () => ({
      ...job,
      releaseReason: reason,
    }));
  },
};
