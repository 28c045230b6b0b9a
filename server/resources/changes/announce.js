import { sql } from 'kysely';
import { DAY, later } from '../../time.js';
import { prepared } from '../../db/queries.js';

const KEPT_MS = 7 * DAY;

const nextPosition = prepared((db, { userId }) =>
  db
    .updateTable('users')
    .set({ changeCount: sql`"changeCount" + 1` })
    .where('id', '=', userId)
    .returning('changeCount as position'),
);

const addChange = prepared((db, { userId, position, companyId, kind, title, expiresAt }) =>
  db.insertInto('changes').values({ userId, position, companyId, kind, title, expiresAt }),
);

/**
 * Tells these workers' phones, once the transaction commits, that the office changed something.
 * Each has her own counter, raised under her row's lock, so positions rise in commit order and a
 * cursor cannot skip a late commit.
 */
export async function announce({ db, companyId, now }, userIds, kind, title = null) {
  const change = { companyId, kind, title, expiresAt: later(now, KEPT_MS) };
  const ids = [...new Set(userIds)].sort();
  const raised = await Promise.all(ids.map((userId) => nextPosition(db, { userId })));
  await Promise.all(
    ids.flatMap((userId, at) => [
      addChange(db, { userId, position: raised[at][0].position, ...change }),
      db.wake(userId),
    ]),
  );
}

/** For a change that any of the crew may have on screen. It prompts a refresh and no notice. */
export async function announceToCrew(context) {
  const crew = await context.db
    .selectFrom('memberships')
    .select('userId')
    .where('companyId', '=', context.companyId)
    .where('state', '=', 'active')
    .execute();
  await announce(
    context,
    crew.map(({ userId }) => userId),
    'data_changed',
  );
}
