// The end of every transaction: its journal becomes rows of the workers' feeds.
import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { cursorOf } from '../../rules/feed.js';
import { checking, prepared } from '../db/queries.js';
import { DAY, later } from '../time.js';
import { awaitDelivery } from './delivery.js';
import { journalOf, openJournal, record } from './journal.js';
import { feedEndOf } from './positions.js';
import { refuseUnrecorded } from './rows.js';

const KEPT_MS = 7 * DAY;

const raise = prepared((db, { userId, count, stamp }) =>
  db
    .updateTable('users')
    .set({ changeCount: sql`"changeCount" + ${count}`, stampBefore: sql.ref('stamp'), stamp })
    .where('id', '=', userId)
    .returning(['changeCount', 'stampBefore']),
);

const addRow = prepared((db, { isInReply, ...row }) => db.insertInto('changes').values(row));

/** Each worker's changes, with each record once unless it has several messages. */
function byWorker(changes) {
  const workers = new Map();
  const first = new Map();
  for (const change of changes) {
    const { userId, companyId, collection, recordId } = change;
    const key = `${userId} ${companyId} ${collection} ${recordId}`;
    const earlier = first.get(key);
    if (earlier && !(earlier.message && change.message)) {
      Object.assign(earlier, change);
      continue;
    }
    first.set(key, change);
    workers.get(userId)?.push(change) ?? workers.set(userId, [change]);
  }
  return workers;
}

/**
 * Her counter is raised under her row's lock, which is held until the commit. So positions rise in
 * commit order, and a phone cannot skip a late commit. Gives her new cursor.
 */
async function append(db, userId, changes, expiresAt) {
  const stamp = randomInt(36 ** 6).toString(36);
  const [user] = await raise(db, { userId, count: changes.length, stamp });
  const rows = changes.map(({ message, ...change }, at) => {
    const position = user.changeCount - changes.length + at + 1;
    const stampBefore = at === 0 ? user.stampBefore : stamp;
    return { ...change, position, stampBefore, expiresAt, ...message };
  });
  await Promise.all(rows.flatMap((row) => [addRow(db, row), awaitDelivery(db, row)]));
  await db.wake(userId);
  return cursorOf(user.changeCount, stamp);
}

/** Writes out and empties the journal. Gives the new cursor of each worker who got a change. */
async function publishChanges(db, now) {
  const workers = byWorker(journalOf(db).changes.splice(0));
  const cursors = [...workers.keys()]
    .sort()
    .map(async (id) => [id, await append(db, id, workers.get(id), later(now, KEPT_MS))]);
  return new Map(await Promise.all(cursors));
}

/**
 * Puts the record of her write in her feed, even if it did not change or she cannot see it. Her phone
 * takes it from the reply, and relies on the feed to correct that.
 */
export const nameToWriter = (context, collection, recordId) =>
  record(context, [{ userId: context.userId, collection, recordId, isInReply: true }]);

/** Publishes the journal, and gives her cursor after it. */
export async function cursorAfterWrite({ db, userId, now }) {
  const cursors = await publishChanges(db, now);
  return cursors.get(userId) ?? (await feedEndOf(db, userId)).cursor;
}

/** The same database, whose every write keeps a journal and publishes it before the commit. */
export const publishingChanges = (database, now) => ({
  ...database,
  write: (work) =>
    database.write(async (tx) => {
      const db = checking(tx, refuseUnrecorded);
      openJournal(db);
      const result = await work(db);
      await publishChanges(db, now());
      return result;
    }),
});
