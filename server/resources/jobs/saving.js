// How the office's change to a job is saved: its offer, its history, and what its workers are told.
import { randomBytes, randomUUID } from 'node:crypto';
import { dayOf } from '../../../rules/days.js';
import { lastDayOf } from '../../../rules/jobs.js';
import { firstOfferId, offerCounts } from '../../../rules/offers.js';
import { sendMessage } from '../../sync/journal.js';
import { insertRow, updateRows } from '../../sync/rows.js';
import { nextVersion } from '../../time.js';
import { followJobDay } from '../invoices/billing.js';
import { noticeOfficeChange } from '../notices/changes.js';
import { addOfficeStep } from './history.js';
import { companyJob } from './queries.js';

const randomId = () => randomBytes(8).toString('hex');

export const daysOf = (job, timeZone) => ({
  day: dayOf(job.start, timeZone),
  lastDay: lastDayOf(job, timeZone),
});

/** Stores the job's terms, at its `address`, as its offer. */
function insertOffer(db, job) {
  const { offerId: id, id: jobId, assigneeId: userId, updatedAt: createdAt } = job;
  const { propertyId, address, type, day, start, end, payCents } = job;
  return db
    .insertInto('offers')
    .values({ id, jobId, userId, propertyId, address, type, day, start, end, payCents, createdAt })
    .execute();
}

/** `had` and `has` are the job before and after, each only if it is then hers. */
function messageKind(had, has, hasNotice) {
  if (!had) return 'job_assigned';
  if (!has || has.status === 'cancelled') {
    if (hasNotice) return has ? 'job_cancelled' : 'job_reassigned';
    // Losing a job that she declined is no news to her.
    return had.status !== 'declined' && 'job_withdrawn';
  }
  const isPayAlone = offerCounts(had.offerId, has) && had.payCents !== has.payCents;
  if (!isPayAlone) return 'job_changed';
  return has.status !== 'completed' && has.payCents > had.payCents ? 'job_raised' : 'pay_changed';
}

async function tellWorker(context, { userId, before, after, releaseRefusal }) {
  const [had, has] = [before, after].map((job) => (job?.assigneeId === userId ? job : null));
  const hasNotice =
    before && (await noticeOfficeChange(context, { userId, had, has, releaseRefusal }));
  const kind = messageKind(had, has, hasNotice);
  const { propertyName: title, day } = has ?? had;
  const opens = hasNotice ? 'notices' : undefined;
  if (kind) sendMessage(context, 'jobs', after.id, { kind, title, day, opens, to: userId });
}

/** Saves a new job with its first offer, and gives it. */
export async function insertJob(context, terms, address) {
  const { db, companyId, timeZone, now } = context;
  const row = await insertRow(context, 'jobs', {
    ...terms,
    ...daysOf(terms, timeZone),
    id: randomUUID(),
    companyId,
    status: 'pending',
    offerId: randomId(),
    createdAt: now,
    offeredAt: now,
    updatedAt: now,
  });
  await insertOffer(db, { ...row, address });
  const job = await companyJob(db, { companyId, id: row.id });
  await tellWorker(context, { userId: job.assigneeId, after: job });
  return job;
}

/** The values of an offer that she must answer anew, whatever had become of the job. */
export const newOffer = (job, now) => ({
  offerId: randomId(),
  offeredAt: nextVersion(job, now),
  status: 'pending',
  declineReason: null,
  releaseReason: null,
  startedAt: null,
  completedAt: null,
  completedBy: null,
  completionReason: null,
});

/** The values of an offer for which her answer to the job's current one still counts. */
export const carryingOffer = (job) => ({ offerId: `${firstOfferId(job.offerId)}_${randomId()}` });

/**
 * Saves `values`, and the offer that they name, if any. `step` and `reason` are for the job's
 * history. Gives the job as it is now.
 */
export async function saveChange(context, before, { address, ...values }, { step, reason } = {}) {
  const { db, companyId, now } = context;
  const updatedAt = nextVersion(before, now);
  const [row] = await updateRows(context, 'jobs', before.id, { ...values, updatedAt });
  if (values.offerId) await insertOffer(db, { ...row, address: address ?? before.address });
  const after = await companyJob(db, { companyId, id: before.id });
  if (after.day !== before.day) await followJobDay(context, after);
  await addOfficeStep(context, { status: step ?? values.status, reason }, before, after);
  const releaseRefusal = step === 'release_refused' ? reason : undefined;
  for (const userId of new Set([before.assigneeId, after.assigneeId]))
    await tellWorker(context, { userId, before, after, releaseRefusal });
  return after;
}
