// What the office can do to a job. Each function takes the job as it stands.
import { canBeCancelled, isOpen } from '../../../rules/jobs.js';
import { findRow } from '../../db/queries.js';
import { invalidField, Refusal, wrongState } from '../../http/refusal.js';
import { updateRows } from '../../sync/rows.js';
import { tapTime } from '../../time.js';
import { billJob } from '../invoices/billing.js';
import { addPayHistory } from '../invoices/history.js';
import { membershipOf } from '../memberships/queries.js';
import { forgetNamedPhotos } from '../proof/named.js';
import { hasProof } from '../proof/queries.js';
import { addOfficeStep } from './history.js';
import { jobsOf } from './queries.js';
import { carryingOffer, daysOf, insertJob, newOffer, saveChange } from './saving.js';

async function isInCrew(context, userId) {
  const membership = await membershipOf(context, userId);
  return membership && membership.state !== 'revoked';
}

async function addressOf({ db, companyId }, propertyId) {
  const property = await findRow(db, 'properties', { id: propertyId, companyId });
  if (!property) throw new Refusal('unknown_reference', { field: 'propertyId' });
  return property.address;
}

/** Checks the terms that the office has given, over those of `job`. Gives the property's address. */
async function checkTerms(context, terms, job = {}) {
  const { start, end, propertyId, assigneeId } = { ...job, ...terms };
  if (end <= start) throw invalidField('end', 'after the start');
  const address = await addressOf(context, propertyId);
  if (assigneeId !== job.assigneeId && !(await isInCrew(context, assigneeId)))
    throw new Refusal('unknown_reference', { field: 'assigneeId' });
  return address;
}

export const offerJob = async (context, terms) =>
  insertJob(context, terms, await checkTerms(context, terms));

/** Makes her draft invoice follow a change to a completed job, and enters it in the pay history. */
async function rebill(context, action, before, after) {
  await addPayHistory(context, {
    userId: before.assigneeId,
    action,
    invoiceId: await billJob(context, after),
    refId: before.id,
    label: `${before.propertyName}, ${before.day}`,
    beforeCents: before.payCents,
    afterCents: after.status === 'completed' ? after.payCents : null,
  });
}

const reprice = (context, job, payCents) =>
  saveChange(context, job, { ...carryingOffer(job), payCents }, { step: 'repriced' });

/** A raise keeps her Accept, sent or queued. Any other change, or a declined job, is offered anew. */
export async function changeJob(context, job, edit) {
  const changed = Object.keys(edit).filter((name) => edit[name] !== job[name]);
  if (changed.length === 0) return;
  const isPayAlone = changed.every((name) => name === 'payCents');
  if (isPayAlone && job.status === 'completed')
    return rebill(context, 'job_pay_corrected', job, await reprice(context, job, edit.payCents));
  if (isPayAlone && isOpen(job) && (edit.payCents ?? 0) >= (job.payCents ?? 0))
    return reprice(context, job, edit.payCents);

  if (!isOpen(job) && job.status !== 'declined') throw wrongState(job, 'Offer it again first.');
  // A revoked worker cannot finish what she started, so that job can go straight to someone else.
  const isTakenOver = changed.includes('assigneeId') && !(await isInCrew(context, job.assigneeId));
  if (job.status === 'in_progress' && !isTakenOver)
    throw wrongState(job, 'Offer it again first, or correct its pay once it is completed.');
  await saveChange(context, job, {
    ...edit,
    ...daysOf({ ...job, ...edit }, context.timeZone),
    ...newOffer(job, context.now),
    address: await checkTerms(context, edit, job),
  });
}

export async function reofferJob(context, job) {
  if (!(await isInCrew(context, job.assigneeId))) throw new Refusal('worker_revoked');
  if (job.status === 'pending') return;
  const address = await addressOf(context, job.propertyId);
  const offered = await saveChange(context, job, { ...newOffer(job, context.now), address });
  if (job.status !== 'completed') return;
  await forgetNamedPhotos(context.db, job.id);
  await rebill(context, 'job_reopened', job, offered);
}

/** A property's new address reaches each job that is still to be done there. Her answer stands. */
export async function followAddress(context, propertyId) {
  const address = await addressOf(context, propertyId);
  const jobs = await jobsOf(context.db, context.companyId)
    .where('jobs.propertyId', '=', propertyId)
    .where('jobs.status', 'not in', ['declined', 'completed', 'cancelled'])
    .execute();
  for (const job of jobs)
    await saveChange(context, job, { ...carryingOffer(job), address }, { step: 'readdressed' });
}

/** With a `reason`, the office's word stands in for a proof photo. */
export async function completeJob(context, job, { reason }) {
  const isProven = await hasProof(context.db, job.id);
  if (job.status === 'completed') {
    if (reason && !isProven) await vouchFor(context, job, reason);
    return;
  }
  if (!isOpen(job)) throw wrongState(job);
  if (!reason && job.status !== 'in_progress')
    throw wrongState(job, 'Give a reason to complete a job that she has not started.');
  if (!reason && !isProven) throw new Refusal('proof_missing');
  const values = {
    status: 'completed',
    completedAt: tapTime(undefined, job.startedAt, context.now),
    completedBy: 'office',
    completionReason: reason ?? null,
    releaseReason: null,
  };
  await billJob(context, await saveChange(context, job, values, { reason }));
}

/** Her job does not change, so she is told nothing but its line on her invoice. */
async function vouchFor(context, job, reason) {
  await updateRows(context, 'jobs', job.id, { completionReason: reason });
  await addOfficeStep(context, { status: 'completed', reason }, job, job);
  await billJob(context, job);
}

export async function cancelJob(context, job) {
  if (job.status === 'cancelled') return;
  if (!canBeCancelled(job)) throw wrongState(job, 'Offer it again first.');
  await saveChange(context, job, { status: 'cancelled', releaseReason: null });
}

export async function refuseRelease(context, job, { message: reason }) {
  if (!job.releaseReason) throw wrongState(job, 'She is not asking to be released from it.');
  await saveChange(context, job, { releaseReason: null }, { step: 'release_refused', reason });
}
