import { randomUUID } from 'node:crypto';
import { dayOf } from '../../../rules/days.js';
import { canBeCancelled, canBeOfferedAgain } from '../../../rules/jobs.js';
import { announce } from '../changes/announce.js';
import { invalidField, Refusal, wrongState } from '../../http/refusal.js';
import { addHistory, lockedJob, nextVersion } from './queries.js';

/** A change to any of these is a new offer, which she must answer again. */
const TERMS = ['start', 'end', 'propertyId', 'assigneeId', 'payCents'];

/** Checks the terms that `changed` names, and gives the property's name, locked against a rename. */
async function checkTerms({ db, companyId }, job, changed) {
  if (job.end <= job.start) throw invalidField('end', 'after the start');
  const property = await db
    .selectFrom('properties')
    .select('name')
    .where('id', '=', job.propertyId)
    .where('companyId', '=', companyId)
    .forShare()
    .executeTakeFirst();
  if (!property) throw new Refusal('unknown_reference', { field: 'propertyId' });
  if (!changed.includes('assigneeId')) return property.name;
  const assignee = await db
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', job.assigneeId)
    .where('companyId', '=', companyId)
    .where('state', '!=', 'revoked')
    .executeTakeFirst();
  if (!assignee) throw new Refusal('unknown_reference', { field: 'assigneeId' });
  return property.name;
}

async function saveChange({ db, now }, job, values) {
  await db.updateTable('jobs').set(values).where('id', '=', job.id).execute();
  if (!values.status) return;
  const step = { status: values.status, outcome: 'applied', at: now, arrivedAt: now };
  await addHistory(db, { ...step, jobId: job.id, userId: null, declineReason: null });
}

export async function offerJob(context, terms) {
  const { db, companyId, timeZone, now } = context;
  const propertyName = await checkTerms(context, terms, TERMS);
  const id = randomUUID();
  const versions = { createdAt: now, offeredAt: now, updatedAt: now };
  const day = dayOf(terms.start, timeZone);
  await db
    .insertInto('jobs')
    .values({ ...terms, ...versions, id, companyId, propertyName, day, status: 'pending' })
    .execute();
  await announce(context, [terms.assigneeId], 'job_assigned', propertyName);
  return id;
}

export async function changeJob(context, id, edit) {
  const { db, companyId, timeZone, now } = context;
  const job = await lockedJob(db, { companyId, id });
  const changed = Object.keys(edit).filter((name) => edit[name] !== job[name]);
  if (changed.length === 0) return;
  const isNewOffer = changed.some((name) => TERMS.includes(name));
  if (isNewOffer ? !canBeOfferedAgain(job) : job.status === 'cancelled') throw wrongState(job);

  const next = { ...job, ...edit };
  const propertyName = await checkTerms(context, next, changed);
  const updatedAt = nextVersion(job, now);
  const offer = { status: 'pending', declineReason: null, offeredAt: updatedAt };
  const day = dayOf(next.start, timeZone);
  await saveChange(context, job, {
    ...edit,
    ...(isNewOffer && offer),
    propertyName,
    day,
    updatedAt,
  });

  if (!changed.includes('assigneeId')) {
    const kind = isNewOffer ? 'job_changed' : 'data_changed';
    return announce(context, [job.assigneeId], kind, propertyName);
  }
  await db
    .insertInto('former_assignees')
    .values({ jobId: id, userId: job.assigneeId })
    .onConflict((it) => it.doNothing())
    .execute();
  await announce(context, [job.assigneeId], 'job_reassigned', job.propertyName);
  await announce(context, [next.assigneeId], 'job_assigned', propertyName);
}

export async function cancelJob(context, id) {
  const job = await lockedJob(context.db, { companyId: context.companyId, id });
  if (job.status === 'cancelled') return;
  if (!canBeCancelled(job)) throw wrongState(job);
  await saveChange(context, job, { status: 'cancelled', updatedAt: nextVersion(job, context.now) });
  await announce(context, [job.assigneeId], 'job_cancelled', job.propertyName);
}
