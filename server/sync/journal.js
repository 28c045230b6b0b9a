// What one transaction has changed, kept until `publish.js` writes it to the workers' feeds.
import { COLLECTIONS } from '../../rules/feed.js';

const journals = new WeakMap();

/**
 * `rows` are changes whose worker is known. `audiences` are worked out at the end, under their
 * locks: each is `{jobLock?, propertyLocks?(), rows()}`, and a lock is `{id, shared}`.
 */
export const openJournal = (db) => journals.set(db, { rows: [], audiences: [] });

export const journalOf = (db) => journals.get(db);

/**
 * One row of a worker's feed. With no `recordId` the whole collection is stale, and with no `userId`
 * it is for the whole crew. `more` may hold:
 * - `message`: `{kind, title?, day?, opens?}`, which the writer herself never gets;
 * - `needsMaintenance`: only for a worker who has it;
 * - `keepPosition(position)`: stores where the row went, or null, so that the office can tell later
 *   whether her phone has it.
 */
export function rowFor(context, userId, collection, recordId, more) {
  const isWriter = Boolean(userId) && userId === context.userId;
  return {
    userId,
    companyId: context.companyId,
    collection,
    recordId,
    // The writer's membership is locked and was checked, and anyone else's is checked at the end.
    isChecked: isWriter && !more?.needsMaintenance,
    ...more,
    message: isWriter ? undefined : more?.message,
  };
}

/** Tells one worker of a record. The caller holds her membership's lock. */
export function recordFor(context, userId, collection, recordId, more) {
  journalOf(context.db).rows.push(rowFor(context, userId, collection, recordId, more));
}

/**
 * Names to the writer a record that her write met but did not change. Her phone takes it from the
 * reply, and relies on the feed to say the last word on it.
 */
export const restate = (context, collection, recordId) =>
  recordFor(context, context.userId, collection, recordId);

/** Tells every worker of the company of a record or, with no id, to fetch the collection again. */
export const recordForCrew = (context, collection, recordId, more) =>
  recordFor(context, undefined, collection, recordId, more);

/** Tells one worker to fetch all of the company's lists again. */
export function recordEveryList(context, userId) {
  for (const collection of COLLECTIONS) recordFor(context, userId, collection);
}

export function recordAudience(context, audience) {
  journalOf(context.db).audiences.push(audience);
}
