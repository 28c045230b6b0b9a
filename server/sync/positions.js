import { sql } from 'kysely';
import { markOf, positionOf } from '../../rules/feed.js';
import { prepared } from '../db/queries.js';

const findHead = prepared((db, by) =>
  db
    .selectFrom('users')
    .select(['changeCount as position', 'stamp', 'awaited', 'received'])
    .where('id', '=', by.userId),
);

/** Where her feed ends, and how far her phone is known to have come. */
export const headOf = async (db, userId) => (await findHead(db, { userId }))[0];

export async function currentMark(db, userId) {
  const { position, stamp } = await headOf(db, userId);
  return markOf(position, stamp);
}

const stampAt = prepared((db, by) =>
  db
    .selectFrom('changes')
    .select('stampBefore')
    .where('userId', '=', by.userId)
    .where('position', '=', by.next),
);

/** Whether this server gave out the mark, and still holds what came after it. */
export async function isKnownMark(db, userId, head, mark) {
  const position = positionOf(mark);
  if (position >= head.position) return mark === markOf(head.position, head.stamp);
  const [row] = await stampAt(db, { userId, next: position + 1 });
  return Boolean(row) && mark === markOf(position, row.stampBefore);
}

/** Written only while an offer or a notice is on its way to her, so that other polls stay reads. */
export async function noteReceived(database, userId, head, position) {
  if (head.received >= head.awaited || position <= head.received || position > head.position)
    return;
  await database
    .write((db) =>
      db
        .updateTable('users')
        .set({ received: position })
        .where('id', '=', userId)
        .where('received', '<', position)
        .execute(),
    )
    // A full disk must not stop her reading; her next poll tries again.
    .catch(() => {});
}

const received = (userId, position) =>
  sql`(select count(*) from users
    where users.id = ${sql.ref(userId)} and users.received >= ${sql.ref(position)})`;

/** For rows of `jobs`: 1 if her phone has the present offer, or else 0. */
export const offerReceived = received('jobs.assigneeId', 'jobs.offerPosition');

/** For rows of `notices`: 1 if her phone has it as it now reads, or else 0. */
export const noticeReceived = received('notices.userId', 'notices.position');
