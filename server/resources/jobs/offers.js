import { randomUUID } from 'node:crypto';
import { dayOf } from '../../../rules/days.js';
import { canBeCancelled, canBeOfferedAgain, isCommitted, lastDayOf } from '../../../rules/jobs.js';
import { invalidField, Refusal, wrongState } from '../../http/refusal.js';
import { lockWorkers } from '../memberships/queries.js';
import { recordOfficeChange } from './officeChange.js';
import { addHistory, companyJob, lockedJob, nextVersion } from './queries.js';

/** A change to any of these is a new offer, which she must answer again. So is a cut in pay. */
const TERMS = ['start', 'end', 'propertyId', 'assigneeId', 'type'];

/** Checks the terms that `changed` names. */
async function checkTerms({ db, companyId }, job, changed) {
  if (job.end <= job.start) throw invalidField('end', 'after the start');
  const property = await db
    .selectFrom('properties')
    .select('id')
    .where('id', '=', job.propertyId)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  if (!property) throw new Refusal('unknown_reference', { field: 'propertyId' });
  if (!changed.includes('assigneeId')) return;
  const assignee = await db
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', job.assigneeId)
    .where('companyId', '=', companyId)
    .where('state', '!=', 'revoked')
    .executeTakeFirst();
  if (!assignee) throw new Refusal('unknown_reference', { field: 'assigneeId' });
}

const daysOf = (job, timeZone) => ({
  day: dayOf(job.start, timeZone),
  lastDay: lastDayOf(job, timeZone),
});

async function saveChange(context, job, values) {
  const { db, companyId, now } = context;
  await db.updateTable('jobs').set(values).where('id', '=', job.id).execute();
  await recordOfficeChange(context, job, await companyJob(db, { companyId, id: job.id }));
  if (!values.status) return;
  const step = { status: values.status, outcome: 'applied', at: now, arrivedAt: now };
  await addHistory(db, { ...step, jobId: job.id, userId: null, declineReason: null });
}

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

export async function changeJob(context, id, edit) {
  const { timeZone, now } = context;
  const job = await lockedJob(context, id, edit.assigneeId);
  const changed = Object.keys(edit).filter((name) => edit[name] !== job[name]);
  if (changed.length === 0) return;
  const next = { ...job, ...edit };
  const offersAgain = isNewOffer(job, next);
  if (!canBeOfferedAgain(job) && (offersAgain || !isCommitted(job))) throw wrongState(job);

  await checkTerms(context, next, changed);
  const updatedAt = nextVersion(job, now);
  const offer = {
    status: 'pending',
    declineReason: null,
    releaseReason: null,
    offeredAt: updatedAt,
  };
  await saveChange(context, job, {
    ...edit,
    ...(offersAgain && offer),
    ...daysOf(next, timeZone),
    updatedAt,
  });
}

export async function cancelJob(context, id) {
  const job = await lockedJob(context, id);
  if (job.status === 'cancelled') return;
  if (!canBeCancelled(job)) throw wrongState(job);
  const updatedAt = nextVersion(job, context.now);
  await saveChange(context, job, { status: 'cancelled', releaseReason: null, updatedAt });
}
