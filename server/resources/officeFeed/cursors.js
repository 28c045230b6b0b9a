// A writer stores its event with no cursor, and so waits for nobody. Whoever reads next numbers the
// events that have committed, under one lock, so that a late commit lands after every cursor that
// was given out and is never skipped.
import { sql } from 'kysely';
import { rowsWhere } from '../../db/queries.js';

const EVENTS_A_SLICE = 200;
// Cursors start from the clock, so that a restored server does not give one out a second time.
const CURSORS_A_MILLISECOND = 100;

export const eventsOf = (db, companyId) =>
  db.selectFrom('office_events').where('office_events.companyId', '=', companyId);

const unnumbered = (db, companyId) =>
  eventsOf(db, companyId).select('serial').where('cursor', 'is', null);

/** The cursors before the first event that is still held, and after the last. */
export async function boundsOf(db, companyId) {
  const expired = rowsWhere(db, 'office_feeds', { companyId }).select('expiredThrough');
  const { oldest, newest } = await eventsOf(db, companyId)
    .select((it) => [it.fn.max('cursor').as('newest'), expired.as('oldest')])
    .executeTakeFirst();
  return { oldest: oldest ?? 0, newest: newest ?? oldest ?? 0 };
}

async function numberSlice(tx, companyId, now) {
  await tx.lock(`office events:${companyId}`);
  const { newest } = await boundsOf(tx, companyId);
  const base = Math.max(newest, Date.parse(now) * CURSORS_A_MILLISECOND);
  const oldestFirst = unnumbered(tx, companyId)
    .orderBy('cursor')
    .orderBy('serial')
    .limit(EVENTS_A_SLICE);
  const { numAffectedRows } = await sql`update office_events set cursor = ${base} + ranked.place
    from (select serial, row_number() over (order by serial) as place from ${oldestFirst} as slice) as ranked
    where office_events.serial = ranked.serial`.execute(tx);
  return Number(numAffectedRows);
}

/** Numbers some of the committed events, and tells whether there may be more. */
export async function numberSome(database, companyId, now) {
  if (!(await unnumbered(database.read, companyId).limit(1).executeTakeFirst())) return false;
  // On a full disk the events that have a cursor can still be read. The rest follow once there is room.
  const count = await database.write((tx) => numberSlice(tx, companyId, now)).catch(() => 0);
  return count === EVENTS_A_SLICE;
}

export async function numberAll(database, companyId, now) {
  while (await numberSome(database, companyId, now));
}
