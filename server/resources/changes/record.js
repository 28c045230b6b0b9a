// How a write names what it changed, where who sees it depends on the jobs.
import { companyJob } from '../jobs/queries.js';
import { holdersOfJob, readersOfNotes, viewersOfProperty, viewersOfTicket } from '../sight.js';
import { recordAudience, recordFor, rowFor } from '../../sync/journal.js';

/** The writer is always told, even of a record that she cannot see. */
function recordSeenBy(context, { collection, id, more, viewers, jobLock, propertyLocks }) {
  if (context.userId) recordFor(context, context.userId, collection, id);
  recordAudience(context, {
    jobLock,
    propertyLocks,
    rows: async () => (await viewers()).map((it) => rowFor(context, it, collection, id, more)),
  });
}

/** A supply line, an incident or a photo, which whoever holds its job sees. */
export const recordOnJob = (context, collection, { id, jobId }, message) =>
  recordSeenBy(context, {
    collection,
    id,
    more: { message },
    jobLock: { id: jobId, shared: true },
    viewers: () => holdersOfJob(context.db, jobId),
  });

/** A request for extra pay or its photo, which only its own worker sees. */
export const recordPrivate = (context, collection, { id, jobId, userId }, message) =>
  recordSeenBy(context, {
    collection,
    id,
    more: { message },
    jobLock: { id: jobId, shared: true },
    viewers: () => [userId],
  });

export function recordNote(context, { id, jobId }, message) {
  const { db, companyId } = context;
  let job;
  recordSeenBy(context, {
    collection: 'notes',
    id,
    more: { message },
    jobLock: { id: jobId, shared: true },
    async propertyLocks() {
      // Read again under the job's lock, since the office may have moved it.
      job = await companyJob(db, { companyId, id: jobId });
      return [{ id: job.propertyId }];
    },
    viewers: () => readersOfNotes(db, job),
  });
}

/** A ticket, or one of its photos. */
export const recordOnTicket = (context, ticket, collection, id, message) =>
  recordSeenBy(context, {
    collection,
    id,
    more: { message, needsMaintenance: true },
    propertyLocks: () => [{ id: ticket.propertyId }],
    viewers: () => viewersOfTicket(context.db, ticket),
  });

/** Jobs and tickets carry their property's name, so a rename makes those lists stale. */
export const recordProperty = (context, id, { isRenamed } = {}) =>
  recordAudience(context, {
    propertyLocks: () => [{ id }],
    rows: async () =>
      (await viewersOfProperty(context.db, id)).flatMap((userId) => [
        rowFor(context, userId, 'properties', id),
        ...(isRenamed
          ? [
              rowFor(context, userId, 'jobs'),
              rowFor(context, userId, 'tickets', undefined, { needsMaintenance: true }),
            ]
          : []),
      ]),
  });
