import { judgeStep, stepForm, takeStep } from '../../../rules/jobs.js';
import { Refusal } from '../../http/refusal.js';
import { billJob } from '../invoices/billing.js';
import { namePhotos, proofHasArrived } from '../photos/named.js';
import { liftBlock } from '../unavailability/queries.js';
import { tapTime } from '../writes/tapTime.js';
import {
  addHistory,
  jobShape,
  lockedForStep,
  nextVersion,
  requireOnceHers,
  saveStatus,
} from './queries.js';

/** A step that answers an older offer was tapped before the present one was made. */
const earliestTap = (job, step, createdAt) => {
  if (step.updatedAt < job.offeredAt) return createdAt;
  return (step.status === 'completed' && job.startedAt) || job.offeredAt;
};

function refusalOf(verdict, job) {
  if (verdict === 'photo_required') return new Refusal(verdict, { field: 'photoIds' });
  return new Refusal(verdict, verdict === 'job_reassigned' ? {} : { job });
}

export const stepKind = {
  method: 'PATCH',
  path: '/jobs/:id/status',
  summary: 'Accept, decline, start or complete a job',
  body: stepForm,
  reply: jobShape,
  async apply(context) {
    const { db, userId, companyId, now, params, body: step } = context;
    const { createdAt, isBlocked, ...job } = await lockedForStep(db, { companyId, id: params.id });
    await requireOnceHers(db, job, userId);
    const hasProof =
      step.status === 'completed' &&
      (step.photoIds?.length > 0 || (await proofHasArrived(db, job.id)));
    const verdict = judgeStep(job, step, { userId, hasProof });
    if (verdict === 'unchanged') return job;

    const at = tapTime(step.at, earliestTap(job, step, createdAt), now);
    const entry = {
      jobId: job.id,
      userId,
      status: step.status,
      outcome: verdict === 'apply' ? 'applied' : verdict,
      declineReason: step.declineReason ?? null,
      at,
      arrivedAt: now,
    };
    if (verdict !== 'apply') {
      await addHistory(db, entry);
      throw refusalOf(verdict, job);
    }

    const stepped = { ...takeStep(job, step, at), updatedAt: nextVersion(job, now) };
    await Promise.all([
      addHistory(db, entry),
      saveStatus(db, stepped),
      step.status === 'accepted' &&
        isBlocked &&
        liftBlock(db, { userId, companyId, date: job.day }),
    ]);
    if (step.status === 'completed') {
      await namePhotos(db, 'job', job.id, step.photoIds);
      await billJob(context, stepped);
    }
    return stepped;
  },
};
