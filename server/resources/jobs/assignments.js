// Who was offered a job, and where. What she sends about a job that was once hers is still taken.
import { rowsWhere } from '../../db/queries.js';
import { found } from '../../http/refusal.js';

/** The offers of this job that she has had, oldest first. */
const offersOfJob = (db, job, userId) =>
  rowsWhere(db, 'offers', { userId, jobId: job.id }).selectAll().orderBy('createdAt').execute();

export const wasEverAssigned = async (db, job, userId) =>
  job.assigneeId === userId || (await offersOfJob(db, job, userId)).length > 0;

/**
 * The id of the offer that her write answers: the one that it names, or else the one that was
 * current at the version that it names. Nothing if the server knows no such offer or version.
 */
export async function answeredOfferId({ db, userId }, job, write) {
  const { offerId } = write;
  const updatedAt = write.updatedAt ?? job.updatedAt;
  if (offerId ? offerId === job.offerId : updatedAt === job.updatedAt) return job.offerId;
  if (!offerId && updatedAt > job.updatedAt) return undefined;
  const offers = await offersOfJob(db, job, userId);
  return offers.findLast((it) => (offerId ? it.id === offerId : it.createdAt <= updatedAt))?.id;
}

/**
 * Her offer of a job when she took a photo or made a report: the one that she names, or else the
 * latest that she had at her tap, at the property that she names if the job was ever hers there.
 */
export async function offerAtTap({ db, userId }, job, { offerId, propertyId, at }) {
  const all = await offersOfJob(db, job, userId);
  const there = all.filter((it) => it.propertyId === propertyId);
  const offers = there.length > 0 ? there : all;
  return found(
    all.find(({ id }) => id === offerId) ??
      offers.findLast(({ createdAt }) => !at || createdAt <= at) ??
      offers[0],
  );
}

export const hadJobAt = ({ db, userId, companyId }, propertyId) =>
  rowsWhere(db, 'offers', { userId, propertyId, companyId })
    .innerJoin('properties', 'properties.id', 'offers.propertyId')
    .select('offers.id')
    .limit(1)
    .executeTakeFirst();
