import { DAY, later } from '../../time.js';
import { prepared } from '../../db/queries.js';
import { Refusal } from '../../http/refusal.js';
import { digest, newToken } from './secrets.js';

const IDLE_LIMIT_MS = 90 * DAY;
// A session's end is moved on at most once an hour, so that reads stay reads.
const RENEWAL_MS = DAY / 24;

// Joins her membership of the company, since most requests need both and one query is cheaper than two.
const findSession = prepared((db, by) =>
  db
    .selectFrom('sessions')
    .leftJoin('memberships', (join) =>
      join
        .onRef('memberships.userId', '=', 'sessions.userId')
        .on('companyId', '=', by.companyId)
        .on('state', '=', 'active'),
    )
    .select(['sessions.userId', 'expiresAt', 'companyId', 'maintenanceEnabled'])
    .where('hash', '=', by.hash),
);

export async function openSession(db, userId, now) {
  const token = newToken();
  const expiresAt = later(now, IDLE_LIMIT_MS + RENEWAL_MS);
  await db
    .insertInto('sessions')
    .values({ hash: digest(token), userId, expiresAt })
    .execute();
  return token;
}

/** Gives `{userId}` for a live session, with `companyId` if she is an active member of the one asked for. */
export async function callerOfToken(database, { token, companyId, now }) {
  const hash = digest(token);
  const [session] = await findSession(database.read, { hash, companyId });
  if (!session || session.expiresAt <= now) return undefined;
  if (Date.parse(session.expiresAt) - Date.parse(now) < IDLE_LIMIT_MS) {
    const expiresAt = later(now, IDLE_LIMIT_MS + RENEWAL_MS);
    await database
      .write((db) =>
        db.updateTable('sessions').set({ expiresAt }).where('hash', '=', hash).execute(),
      )
      // A full disk must not stop her reading; the next request renews it.
      .catch(() => {});
  }
  return session;
}

/** For a request that has waited, during which its session may have been ended. */
export async function confirmSession(db, token) {
  const [session] = await findSession(db, { hash: digest(token), companyId: null });
  if (!session) throw new Refusal('unauthenticated');
}

export const closeSession = (db, token) =>
  db.deleteFrom('sessions').where('hash', '=', digest(token)).execute();
