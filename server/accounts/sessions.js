import { DAY, later } from '../db/expiry.js';
import { prepared } from '../db/queries.js';
import { digest, newToken } from './secrets.js';

const IDLE_LIMIT_MS = 90 * DAY;
// A session's end is moved on at most once an hour, so that reads stay reads.
const RENEWAL_MS = DAY / 24;

const findSession = prepared((db, by) =>
  db.selectFrom('sessions').select(['userId', 'expiresAt']).where('hash', '=', by.hash),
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

export async function userOfToken(database, token, now) {
  const hash = digest(token);
  const [session] = await findSession(database.read, { hash });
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
  return session.userId;
}

export const closeSession = (db, token) =>
  db.deleteFrom('sessions').where('hash', '=', digest(token)).execute();
