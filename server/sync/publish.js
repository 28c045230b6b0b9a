// The end of every transaction: its journal becomes rows of the workers' feeds.
import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { markOf } from '../../rules/feed.js';
import { prepared, runTogether } from '../db/queries.js';
import { DAY, later } from '../time.js';
import { journalOf, openJournal } from './journal.js';

const KEPT_MS = 7 * DAY;

const raise = prepared((db, { userId, count, stamp, lastAwaited }) =>
  db
    .updateTable('users')
    .set({
      changeCount: sql`"changeCount" + ${count}`,
      awaited: sql`coalesce("changeCount" + ${lastAwaited}, awaited)`,
      stampBefore: sql.ref('stamp'),
      stamp,
    })
    .where('id', '=', userId)
    .returning(['changeCount', 'stampBefore']),
);

const addRow = prepared((db, row) => {
  const { userId, position, stampBefore, companyId, collection, recordId, expiresAt } = row;
  const { kind, title, day, opens } = row;
  const change = { userId, position, stampBefore, companyId, collection, recordId, expiresAt };
  return db.insertInto('changes').values({ ...change, kind, title, day, opens });
});

/** Takes each lock once, in the order of its id, and shares it only if all who ask for it do. */
function lockAll(db, kind, locks) {
  const exclusive = new Set(locks.filter(({ shared }) => !shared).map(({ id }) => id));
  const ids = [...new Set(locks.map(({ id }) => id))].sort();
  return Promise.all(ids.map((id) => db.lock(`${kind}:${id}`, { shared: !exclusive.has(id) })));
}

/** Held by a change to a membership, so that no audience is checked against a state about to end. */
export const lockCrew = (db, id) => lockAll(db, 'crew', [{ id }]);

/**
 * Of two transactions, one of which changes a record while the other changes who sees it, the second
 * must see the first. So each waits here for the jobs and properties that it touched.
 */
async function rowsOfAudiences(db, audiences) {
  const jobLocks = audiences.flatMap(({ jobLock }) => jobLock ?? []);
  const [, ...propertyLocks] = await Promise.all([
    lockAll(db, 'job', jobLocks),
    ...audiences.map((audience) => audience.propertyLocks?.() ?? []),
  ]);
  const [, ...rows] = await Promise.all([
    lockAll(db, 'property', propertyLocks.flat()),
    ...audiences.map((audience) => audience.rows()),
  ]);
  return rows.flat();
}

function activeMembers(db, companyId, rows) {
  const userIds = [...new Set(rows.map(({ userId }) => userId))];
  return db
    .selectFrom('memberships')
    .select(['userId', 'companyId', 'maintenanceEnabled'])
    .where('companyId', '=', companyId)
    .where('state', '=', 'active')
    .$if(userIds.every(Boolean), (members) => members.where('userId', 'in', userIds))
    .execute();
}

/** Keeps the rows whose worker's membership allows them, and gives the crew's to each member. */
async function forMembers(db, rows) {
  const unchecked = rows.filter(({ isChecked }) => !isChecked);
  if (unchecked.length === 0) return rows;
  const companyIds = [...new Set(unchecked.map(({ companyId }) => companyId))];
  const [, ...crews] = await Promise.all([
    lockAll(
      db,
      'crew',
      companyIds.map((id) => ({ id, shared: true })),
    ),
    ...companyIds.map((id) =>
      activeMembers(
        db,
        id,
        unchecked.filter(({ companyId }) => companyId === id),
      ),
    ),
  ]);
  const crewOf = new Map(
    companyIds.map((id, at) => [id, new Map(crews[at].map((it) => [it.userId, it]))]),
  );
  return rows.flatMap((row) => {
    if (row.isChecked) return row;
    const crew = crewOf.get(row.companyId);
    const allows = (member) => member && (member.maintenanceEnabled || !row.needsMaintenance);
    if (row.userId) return allows(crew.get(row.userId)) ? row : [];
    return [...crew.values()].filter(allows).map(({ userId }) => ({ ...row, userId }));
  });
}

const keyOf = (row) => `${row.userId} ${row.companyId} ${row.collection} ${row.recordId}`;

function withoutRepeats(known, found) {
  if (found.length === 0) return known;
  const named = new Set(known.map(keyOf));
  const isNew = (row) => !named.has(keyOf(row)) && named.add(keyOf(row));
  return [...known, ...found.filter((row) => isNew(row) || row.message)];
}

/**
 * Each worker's counter is raised under her row's lock, which is held until the commit. So positions
 * rise in commit order, and a cursor cannot skip a late commit. Gives a function from a number of
 * these rows to her mark after them.
 */
async function appendTo(db, userId, rows, expiresAt, { inserts, pending }) {
  const stamp = randomInt(36 ** 6).toString(36);
  const lastAwaited = rows.findLastIndex(({ keepPosition }) => keepPosition) + 1 || null;
  const [user] = await raise(db, { userId, count: rows.length, stamp, lastAwaited });
  const start = user.changeCount - rows.length;
  const stampAfter = (count) => (count === 0 ? user.stampBefore : stamp);
  rows.forEach(({ companyId, collection, recordId = null, message, keepPosition }, at) => {
    const { kind = null, title = null, day = null, opens = null } = message ?? {};
    const position = start + at + 1;
    const stampBefore = stampAfter(at);
    const row = { userId, position, stampBefore, companyId, collection, recordId, expiresAt };
    inserts.push([addRow, Object.assign(row, { kind, title, day, opens })]);
    if (keepPosition) pending.push(() => keepPosition(position));
  });
  pending.push(() => db.wake(userId));
  return (count) => markOf(start + count, stampAfter(count));
}

/**
 * Writes out and empties the transaction's journal. `alongside(marksOf, inserts)` may store the new marks
 * by adding to `inserts`. `marksOf(userId)` is nothing if she got no rows, or else gives her mark after
 * so many of them.
 */
export async function publishChanges(db, now, alongside) {
  const journal = journalOf(db);
  openJournal(db);
  const found = journal.audiences.length > 0 ? await rowsOfAudiences(db, journal.audiences) : [];
  const named = withoutRepeats(journal.rows, found);
  const rows = await forMembers(db, named);

  const rowsOf = new Map();
  for (const row of rows) rowsOf.get(row.userId)?.push(row) ?? rowsOf.set(row.userId, [row]);
  const pending = named
    .filter((row) => row.keepPosition && !rows.includes(row))
    .map((row) => () => row.keepPosition(null));
  const inserts = [];
  const userIds = [...rowsOf.keys()].sort();
  const expiresAt = later(now, KEPT_MS);
  const marks = await Promise.all(
    userIds.map((userId) =>
      appendTo(db, userId, rowsOf.get(userId), expiresAt, { inserts, pending }),
    ),
  );
  const result = await alongside?.((userId) => marks[userIds.indexOf(userId)], inserts);
  await Promise.all([runTogether(db, inserts), ...pending.map((statement) => statement())]);
  return result;
}

/** The same database, whose every write keeps a journal and publishes it before the commit. */
export const publishingChanges = (database, now) => ({
  ...database,
  write: (work) =>
    database.write(async (db) => {
      openJournal(db);
      const result = await work(db);
      const { rows, audiences } = journalOf(db);
      if (rows.length + audiences.length > 0) await publishChanges(db, now());
      return result;
    }),
});
