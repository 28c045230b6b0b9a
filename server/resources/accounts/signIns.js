import { later, MINUTE } from '../../time.js';
import { digest, newToken } from './secrets.js';

// A sign-in is first a page that waits for her password, then a code that waits for the app.
const LIFE_MS = { page: 30 * MINUTE, code: MINUTE };

export async function issueSignIn(db, stage, request, now) {
  const token = newToken();
  await db
    .insertInto('sign_ins')
    .values({ ...request, stage, hash: digest(token), expiresAt: later(now, LIFE_MS[stage]) })
    .execute();
  return token;
}

const live = (query, stage, token, now) =>
  query.where('hash', '=', digest(token)).where('stage', '=', stage).where('expiresAt', '>', now);

export const readSignIn = (db, stage, token, now) =>
  live(db.selectFrom('sign_ins').selectAll(), stage, token, now).executeTakeFirst();

export const takeSignIn = (db, stage, token, now) =>
  live(db.deleteFrom('sign_ins').returningAll(), stage, token, now).executeTakeFirst();
