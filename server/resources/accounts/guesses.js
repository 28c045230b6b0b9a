import { sql } from 'kysely';
import { later, MINUTE } from '../../time.js';
import { passwordMatches } from './secrets.js';

const WINDOW_MS = 15 * MINUTE;
const PER_ACCOUNT = 10;
// A whole crew can share one router.
const PER_ADDRESS = 100;

async function countGuess(db, subject, now) {
  await db
    .deleteFrom('guesses')
    .where('subject', '=', subject)
    .where('expiresAt', '<=', now)
    .execute();
  const { count } = await db
    .insertInto('guesses')
    .values({ subject, count: 1, expiresAt: later(now, WINDOW_MS) })
    .onConflict((it) => it.column('subject').doUpdateSet({ count: sql`guesses.count + 1` }))
    .returning('count')
    .executeTakeFirst();
  return count;
}

const accountSubject = (userId) => `account ${userId}`;

export const forgetGuesses = (db, userId) =>
  db.deleteFrom('guesses').where('subject', '=', accountSubject(userId)).execute();

/**
 * Gives nothing for the right password, and otherwise `wrong_password` or `too_many_guesses`. A
 * guess is counted before it is checked, so that guesses sent together cannot pass the limit.
 */
export async function passwordProblem(database, { user, password, address, now }) {
  const addressSubject = `address ${address}`;
  const allowed = await database.write(
    async (db) =>
      (await countGuess(db, addressSubject, now)) <= PER_ADDRESS &&
      (await countGuess(db, accountSubject(user.id), now)) <= PER_ACCOUNT,
  );
  if (!allowed) return 'too_many_guesses';
  if (!(await passwordMatches(password, user.passwordHash))) return 'wrong_password';
  await database.write(async (db) => {
    await db
      .updateTable('guesses')
      .set({ count: sql`count - 1` })
      .where('subject', '=', addressSubject)
      .execute();
    await forgetGuesses(db, user.id);
  });
}
