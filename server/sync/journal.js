// What one transaction has changed, kept until publish.js writes it to the workers' feeds.
import { sql } from 'kysely';

const journals = new WeakMap();

export const openJournal = (db) => journals.set(db, { changes: [], lockedCompanies: new Set() });

export const journalOf = (db) => journals.get(db);

/** A change is `{userId, collection, recordId}`. With a null id, she must fetch the whole list again. */
export function record({ db, companyId }, changes) {
  for (const change of changes) journalOf(db).changes.push({ ...change, companyId });
}

/**
 * Adds a message, `{kind, title?, day?, opens?}`, to a record that this transaction has
 * changed. It goes to each worker for whom the record changed, or only `to` one, and never to the
 * writer.
 */
export function sendMessage(context, collection, recordId, { to, ...message }) {
  const readers = journalOf(context.db)
    .changes.filter((it) => it.collection === collection && it.recordId === recordId)
    .map(({ userId }) => userId)
    .filter((userId) => userId !== context.userId && userId === (to ?? userId));
  record(
    context,
    [...new Set(readers)].map((userId) => ({ userId, collection, recordId, message })),
  );
}

/** If `work` throws, what it wrote is undone, in the database and in the journal. */
export async function inSavepoint(db, work) {
  const { changes } = journalOf(db);
  const { length } = changes;
  // It need not be released: a rollback goes to the latest of its name, and the commit ends them all.
  await sql`savepoint write`.execute(db);
  try {
    return await work();
  } catch (error) {
    changes.length = length;
    // A fault that has ended the whole transaction is the one to report.
    await sql`rollback to write`.execute(db).catch(() => Promise.reject(error));
    throw error;
  }
}
