import { randomUUID } from 'node:crypto';
import { dayOf } from '../../../rules/days.js';
import { canBeCancelled, canBeOfferedAgain, isCommitted, lastDayOf } from '../../../rules/jobs.js';
import { invalidField, Refusal, wrongState } from '../../http/refusal.js';
import { billJob } from '../invoices/billing.js';
import { addPayHistory } from '../invoices/history.js';
import { lockWorkers } from '../memberships/queries.js';
import { proofHasArrived } from '../photos/named.js';
import { tapTime } from '../../sync/tapTime.js';
import { addOfficeStep } from './history.js';
import { recordOfficeChange } from './officeChange.js';
import { companyJob, lockedJob, nextVersion } from './queries.js';

/** A change to any of these is a new offer, which she must answer again. So is a cut in pay. */
const TERMS = ['start', 'end', 'propertyId', 'assigneeId', 'type'];

const isInCrew = ({ db, companyId }, userId) =>
  db
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', userId)
    .where('companyId', '=', companyId)
    .where('state', '!=', 'revoked')
    .executeTakeFirst();

/** Checks the terms that `changed` names. */
async function checkTerms(context, job, changed) {
  const { db, companyId } = context;
  if (job.end <= job.start) throw invalidField('end', 'after the start');
  const property = await db
    .selectFrom('properties')
    .select('id')
    .where('id', '=', job.propertyId)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  if (!property) throw new Refusal('unknown_reference', { field: 'propertyId' });
  if (changed.includes('assigneeId') && !(await isInCrew(context, job.assigneeId)))
    throw new Refusal('unknown_reference', { field: 'assigneeId' });
}

const daysOf = (job, timeZone) => ({
  day: dayOf(job.start, timeZone),
  lastDay: lastDayOf(job, timeZone),
});

/** Saves `values`, enters the step in the job's history, and tells her. Gives the job as it is now. */
async function saveChange(context, job, values) {
  const { db, companyId } = context;
  await db.updateTable('jobs').set(values).where('id', '=', job.id).execute();
  const saved = await companyJob(db, { companyId, id: job.id });
  await recordOfficeChange(context, job, saved);
  await addOfficeStep(context, values.status ?? 'repriced', job, saved);
  return saved;
}

const newOffer = (updatedAt) => ({
  status: 'pending',
  declineReason: null,
  releaseReason: null,
  startedAt: null,
  offeredAt: updatedAt,
  updatedAt,
});

export async function offerJob(context, terms) {
  const { db, companyId, timeZone, now } = context;
  await lockWorkers(context, [terms.assigneeId]);
  await checkTerms(context, terms, TERMS);
  const id = randomUUID();
  const versions = { createdAt: now, offeredAt: now, updatedAt: now };
  await db
    .insertInto('jobs')
    .values({ ...terms, ...versions, ...daysOf(terms, timeZone), id, companyId, status: 'pending' })
    .execute();
  await recordOfficeChange(context, undefined, await companyJob(db, { companyId, id }));
  return id;
}

/** A raise alone keeps her Accept, sent or queued, but offers a declined job again. */
function isNewOffer(job, next) {
  if (TERMS.some((name) => next[name] !== job[name])) return true;
  return (next.payCents ?? 0) < (job.payCents ?? 0) || job.status === 'declined';
}

/** Her line follows, as long as it is on a draft. */
async function correctPay(context, job, payCents) {
  const updatedAt = nextVersion(job, context.now);
  const invoiceId = await billJob(context, await saveChange(context, job, { payCents, updatedAt }));
  await addPayHistory(context, {
    userId: job.assigneeId,
    action: 'job_pay_corrected',
    invoiceId,
    refId: job.id,
    label: `${job.propertyName}, ${job.day}`,
    beforeCents: job.payCents,
    afterCents: payCents,
  });
}

export async function changeJob(context, id, edit) {
  const { timeZone, now } = context;
  const job = await lockedJob(context, id, edit.assigneeId);
  const changed = Object.keys(edit).filter((name) => edit[name] !== job[name]);
  if (changed.length === 0) return;
  if (job.status === 'completed' && changed.every((name) => name === 'payCents'))
    return correctPay(context, job, edit.payCents);
  const next = { ...job, ...edit };
  const offersAgain = isNewOffer(job, next);
  // A revoked worker cannot finish what she started, so that job can go straight to someone else.
  const isTakenOver = changed.includes('assigneeId') && !(await isInCrew(context, job.assigneeId));
  if (job.status === 'in_progress' && offersAgain && !isTakenOver)
    throw wrongState(job, 'Offer it again first, or correct its pay once it is completed.');
  if (!canBeOfferedAgain(job) && !isCommitted(job)) throw wrongState(job);

  await checkTerms(context, next, changed);
  const updatedAt = nextVersion(job, now);
  await saveChange(context, job, {
    ...edit,
    ...(offersAgain && newOffer(updatedAt)),
    ...daysOf(next, timeZone),
    updatedAt,
  });
}

export async function reofferJob(context, id) {
  const job = await lockedJob(context, id);
  if (!canBeOfferedAgain(job) && !isCommitted(job)) throw wrongState(job);
  if (!(await isInCrew(context, job.assigneeId))) throw new Refusal('worker_revoked');
  if (job.status !== 'pending')
    await saveChange(context, job, newOffer(nextVersion(job, context.now)));
}

export async function completeJob(context, id) {
  const { db, now } = context;
  const job = await lockedJob(context, id);
  if (job.status === 'completed') return;
  if (job.status !== 'in_progress') throw wrongState(job);
  if (!(await proofHasArrived(db, id))) throw new Refusal('proof_missing');
  const completedAt = tapTime(undefined, job.startedAt, now);
  const values = { status: 'completed', completedAt, updatedAt: nextVersion(job, now) };
  await billJob(context, await saveChange(context, job, values));
}

export async function cancelJob(context, id) {
  const job = await lockedJob(context, id);
  if (job.status === 'cancelled') return;
  if (!canBeCancelled(job)) throw wrongState(job);
  const updatedAt = nextVersion(job, context.now);
  await saveChange(context, job, { status: 'cancelled', releaseReason: null, updatedAt });
}
