// Whether an offer or a notice has reached her phone. A row of `undelivered` names a record, or with
// an empty id a whole list, from its change until her phone says that it has stored that position.
import { sql } from 'kysely';
import { prepared } from '../db/queries.js';
import { COLLECTIONS } from './collections.js';

const keep = prepared((db, { userId, companyId, collection, recordId, position }) =>
  db
    .insertInto('undelivered')
    .values({ userId, companyId, collection, recordId, position })
    .onConflict((it) =>
      it.columns(['userId', 'recordId', 'collection', 'companyId']).doUpdateSet({ position }),
    ),
);

export async function awaitDelivery(db, change) {
  if (COLLECTIONS[change.collection]?.tracksDelivery && !change.isInReply)
    await keep(db, { ...change, recordId: change.recordId ?? '' });
}

const upTo = (rows, by) =>
  rows.where('userId', '=', by.userId).where('position', '<=', by.position);
const findAny = prepared((db, by) =>
  upTo(db.selectFrom('undelivered'), by).select('position').limit(1),
);

/** Writes only if something was on its way to her, so that other polls stay reads. */
export async function confirmDelivery(database, by) {
  if ((await findAny(database.read, by)).length === 0) return;
  await database
    .write((db) => upTo(db.deleteFrom('undelivered'), by).execute())
    // A full disk must not stop her reading; her next poll tries again.
    .catch(() => {});
}

/** For the rows of a collection's table: 1 if that worker's phone has the record as it now reads, or else 0. */
export function isOnPhone(collection, userColumn) {
  const column = (name) => sql.ref(`${COLLECTIONS[collection].table}.${name}`);
  return sql`(select count(*) from memberships as member
    where member."userId" = ${sql.ref(userColumn)} and member."companyId" = ${column('companyId')}
    and member.state = 'active' and not exists (select 1 from undelivered
      where undelivered."userId" = member."userId" and undelivered."companyId" = member."companyId"
      and collection = ${sql.lit(collection)} and "recordId" in ('', ${column('id')})))`;
}
