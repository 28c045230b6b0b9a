import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, later } from '../../time.js';
import { allCompanies } from '../companies/queries.js';
import { eventsOf, numberAll } from './cursors.js';

const KEPT_MS = 30 * DAY;
const EVENTS_A_SLICE = 50;
const PAUSE_MS = 10;

/** The cursor up to which the next few events have all expired, if any has. */
async function nextExpired(db, companyId, now) {
  const oldest = await eventsOf(db, companyId)
    .select(['cursor', 'at'])
    .where('cursor', '>', 0)
    .orderBy('cursor')
    .limit(EVENTS_A_SLICE)
    .execute();
  const firstKept = oldest.findIndex(({ at }) => later(at, KEPT_MS) > now);
  return oldest[(firstKept < 0 ? oldest.length : firstKept) - 1]?.cursor;
}

async function deleteThrough(tx, companyId, expiredThrough) {
  const { numDeletedRows } = await tx
    .deleteFrom('office_events')
    .where('companyId', '=', companyId)
    .where('cursor', '<=', expiredThrough)
    .executeTakeFirst();
  // Another process has been here first.
  if (!numDeletedRows) return;
  await tx
    .insertInto('office_feeds')
    .values({ companyId, expiredThrough })
    .onConflict((it) => it.column('companyId').doUpdateSet({ expiredThrough }))
    .execute();
}

/** Events go strictly from the oldest cursor on, so that a reader who has missed one can be told. */
export async function expireOfficeEvents(database, now, signal) {
  for (const { id } of await allCompanies(database.read).execute()) {
    await numberAll(database, id, now);
    for (let cursor; (cursor = await nextExpired(database.read, id, now));) {
      await database.write((tx) => deleteThrough(tx, id, cursor));
      await sleep(PAUSE_MS, undefined, { signal });
    }
  }
}
