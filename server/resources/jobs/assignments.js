// Who had a job, and where. What she sends about a job that was once hers is still heard.
import { found } from '../../http/refusal.js';

const pastAssignments = (db, userId) =>
  db
    .selectFrom('past_assignments')
    .select(['past_assignments.propertyId', 'endedAt'])
    .where('userId', '=', userId);

/** Keeps the job's worker and property, if the office has just changed either. */
export async function keepAssignment(db, before, after) {
  if (before.assigneeId === after.assigneeId && before.propertyId === after.propertyId) return;
  const { id: jobId, assigneeId: userId, propertyId } = before;
  await db
    .insertInto('past_assignments')
    .values({ jobId, userId, propertyId, endedAt: after.updatedAt })
    .execute();
}

export async function requireOnceHers(db, job, userId) {
  if (job.assigneeId === userId) return;
  found(await pastAssignments(db, userId).where('jobId', '=', job.id).executeTakeFirst());
}

/**
 * The property that she meant: the one that she names, if the job was ever hers there, or else the
 * one that it had while it was hers at her tap.
 */
export async function propertyAtTap({ db, userId }, job, { propertyId, at }) {
  const past = await pastAssignments(db, userId)
    .where('jobId', '=', job.id)
    .orderBy('endedAt')
    .execute();
  const all = job.assigneeId === userId ? [...past, job] : past;
  const meant =
    all.find((it) => it.propertyId === propertyId) ??
    past.find(({ endedAt }) => at < endedAt) ??
    all.at(-1);
  return found(meant).propertyId;
}

export const hadJobAt = ({ db, userId, companyId }, propertyId) =>
  pastAssignments(db, userId)
    .innerJoin('properties', 'properties.id', 'past_assignments.propertyId')
    .where('past_assignments.propertyId', '=', propertyId)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
