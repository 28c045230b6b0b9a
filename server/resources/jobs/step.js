// A worker's own writes on a job.
import { editOf } from '../../../rules/fields.js';
import {
  answerFields,
  judgeRelease,
  judgeStep,
  releaseForm,
  stepForm,
  stepValues,
} from '../../../rules/jobs.js';
import { offerCounts } from '../../../rules/offers.js';
import { prepared, rowsWhere } from '../../db/queries.js';
import { found, Refusal } from '../../http/refusal.js';
import { tellOffice } from '../../sync/officeEvents.js';
import { keeping } from '../../sync/perform.js';
import { updateRows } from '../../sync/rows.js';
import { nextVersion, tapTime } from '../../time.js';
import { billJob } from '../invoices/billing.js';
import { noticeAnswer, noticeNewerOffer, noticeStep } from '../notices/changes.js';
import { namePhotos } from '../proof/named.js';
import { hasProofOrToCome } from '../proof/queries.js';
import { blocksOnJob, liftBlocks } from '../unavailability/queries.js';
import { answeredOfferId, wasEverAssigned } from './assignments.js';
import { addHistory } from './history.js';
import { jobShape, jobsOf } from './queries.js';

const EVENTS = {
  accepted: 'job_accepted',
  declined: 'job_declined',
  in_progress: 'job_started',
  completed: 'job_completed',
  release_requested: 'release_requested',
  release_withdrawn: 'release_withdrawn',
};

// Most steps meet neither a notice nor a blocked day. Asking here saves them a query for each.
const findJob = prepared((db, { companyId, userId, id }) =>
  jobsOf(db, companyId)
    .select((it) => [
      'jobs.createdAt',
      it.exists(rowsWhere(db, 'notices', { jobId: id, userId }).select('id')).as('hasNotice'),
      it.exists(blocksOnJob(db)).as('isBlocked'),
    ])
    .where('jobs.id', '=', id),
);

/** The job as it stands, and her write with the offer that it answers and the time of her tap. */
async function readWrite(context) {
  const { db, userId, companyId, params, body, now } = context;
  const [row] = await findJob(db, { companyId, userId, id: params.id });
  const { createdAt, hasNotice, isBlocked, ...job } = found(row);
  found(await wasEverAssigned(db, job, userId));
  const offerId = await answeredOfferId(context, job, body);
  const earliest = offerCounts(offerId, job) ? (job.startedAt ?? job.offeredAt) : createdAt;
  const write = { ...body, offerId, at: tapTime(body.at, earliest, now) };
  return { job, write, hasNotice, isBlocked };
}

function refusalOf(code, job) {
  if (code === 'photo_required') return new Refusal(code, { field: 'photoIds' });
  if (code === 'status_conflict') return new Refusal(code, { job, params: { status: job.status } });
  return new Refusal(code, code === 'job_reassigned' ? {} : { job });
}

/**
 * Carries out the verdict on her step, whose `values` change the job, and enters the step in the
 * job's history whether it is applied or refused. Gives the job as it is now.
 */
async function carryOut(context, { job, write, hasNotice }, { verdict, step, values }) {
  if (verdict === 'unchanged') return job;
  const { userId, now } = context;
  const jobId = job.id;
  const reason = write.declineReason ?? write.reason;
  const entry = { jobId, userId, status: step, reason, at: write.at };
  if (verdict !== 'apply') {
    throw keeping(refusalOf(verdict, job), async () => {
      await addHistory(context, { ...entry, outcome: verdict });
      await tellOffice(context, 'step_refused', job, { jobId, refusal: { step, code: verdict } });
    });
  }
  const saved = { ...values, updatedAt: nextVersion(job, now) };
  const changed = { ...job, ...saved };
  await updateRows(context, 'jobs', jobId, saved);
  await addHistory(context, { ...entry, outcome: 'applied' });
  await tellOffice(context, EVENTS[step], changed, { jobId });
  const isAnswer = job.status === 'pending';
  if (hasNotice) await (isAnswer ? noticeAnswer : noticeStep)(context, changed);
  if (isAnswer) await noticeNewerOffer(context, changed, write.offerId);
  return changed;
}

const stepKind = {
  method: 'PATCH',
  path: '/jobs/:id/status',
  summary: 'Accept, decline, start or complete a job',
  body: stepForm,
  reply: jobShape,
  async apply(context) {
    const { db, userId } = context;
    const read = await readWrite(context);
    const { job, write, isBlocked } = read;
    const { status: step, photoIds } = write;
    const hasProof = step === 'completed' && (await hasProofOrToCome(db, job, photoIds));
    const verdict = judgeStep(job, write, { userId, hasProof });
    const values = stepValues(write);
    const stepped = await carryOut(context, read, { verdict, step, values });
    if (verdict === 'apply' && step === 'accepted' && isBlocked) await liftBlocks(context, job);
    if (verdict === 'apply' && step === 'completed') {
      await namePhotos(context, 'job', job.id, photoIds);
      await billJob(context, stepped);
    }
    return stepped;
  },
};

/** A request to be released has a `reason`, and its withdrawal has none. */
const releaseWrite = (step, route) => ({
  ...route,
  path: '/jobs/:id/release-request',
  reply: jobShape,
  async apply(context) {
    const read = await readWrite(context);
    const verdict = judgeRelease(read.job, read.write, context);
    const values = { releaseReason: read.write.reason ?? null };
    return carryOut(context, read, { verdict, step, values });
  },
});

const releaseKind = releaseWrite('release_requested', {
  method: 'POST',
  summary: 'Ask to be released from an accepted job, which stays hers until the office answers',
  body: releaseForm.shape(answerFields),
});

const withdrawalKind = releaseWrite('release_withdrawn', {
  method: 'DELETE',
  summary: 'Take back her request to be released: she can make it after all',
  body: editOf(answerFields),
  isBodyOptional: true,
});

export const writes = [stepKind, releaseKind, withdrawalKind];
