// A writer stores its event with no cursor, and so waits for nobody. Whoever reads next numbers the
// events that have committed, under one lock, so that a late commit lands after every cursor that
// was given out and is never skipped.
import { sql } from 'kysely';
import { prepared } from '../../db/queries.js';

const EVENTS_A_SLICE = 200;
// Cursors start from the clock, so that a restored server does not give one out a second time.
const CURSORS_A_MILLISECOND = 100;

export const eventsOf = (db, companyId) =>
  db.selectFrom('office_events').where('office_events.companyId', '=', companyId);

const anyUnnumbered = prepared((db, by) =>
  eventsOf(db, by.companyId).select('serial').where('cursor', 'is', null).limit(1),
);

const findBounds = prepared((db, by) =>
  db.selectNoFrom([
    db
      .selectFrom('office_feeds')
      .select('expiredThrough')
      .where('companyId', '=', by.companyId)
      .as('oldest'),
    eventsOf(db, by.companyId)
      .select((it) => it.fn.max('cursor').as('cursor'))
      .as('newest'),
  ]),
);

/** The cursors before the first event that is still held, and after the last. */
export async function boundsOf(db, companyId) {
  const [{ oldest, newest }] = await findBounds(db, { companyId });
  return { oldest: oldest ?? 0, newest: newest ?? oldest ?? 0 };
}

async function numberSlice(tx, companyId, now) {
  await tx.lock(`office events:${companyId}`);
  const { newest } = await boundsOf(tx, companyId);
  const base = Math.max(newest, Date.parse(now) * CURSORS_A_MILLISECOND);
  const oldestFirst = eventsOf(tx, companyId)
    .select('serial')
    .where('cursor', 'is', null)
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
  if ((await anyUnnumbered(database.read, { companyId })).length === 0) return false;
  // On a full disk the events that have a cursor can still be read. The rest follow once there is room.
  const count = await database.write((tx) => numberSlice(tx, companyId, now)).catch(() => 0);
  return count === EVENTS_A_SLICE;
}

export async function numberAll(database, companyId, now) {
  while (await numberSome(database, companyId, now));
}
