import { sql } from 'kysely';
import pLimit from 'p-limit';
import { findRows, whereMatching } from '../../db/queries.js';
import { later, MINUTE } from '../../time.js';
import { HASHES_AT_ONCE, passwordMatches } from './secrets.js';

const WINDOW_MS = 15 * MINUTE;
const PER_ACCOUNT = 10;
// A whole crew can share one router.
const PER_ADDRESS = 100;

const accountSubject = (userId) => `account ${userId}`;

async function isAnyUsedUp(db, allowances, now) {
  const counts = await findRows(db, 'guesses', { subject: Object.keys(allowances) });
  return counts.some((it) => it.expiresAt > now && it.count >= allowances[it.subject]);
}

async function countWrongGuess(db, subject, now) {
  await whereMatching(db.deleteFrom('guesses'), { subject })
    .where('expiresAt', '<=', now)
    .execute();
  await db
    .insertInto('guesses')
    .values({ subject, count: 1, expiresAt: later(now, WINDOW_MS) })
    .onConflict((it) => it.column('subject').doUpdateSet({ count: sql`guesses.count + 1` }))
    .execute();
}

export const forgetGuesses = (db, userId) =>
  db.deleteFrom('guesses').where('subject', '=', accountSubject(userId)).execute();

// Guesses wait before the first look at the limits, so a flood costs no hashing once one is reached.
const inTurn = pLimit(HASHES_AT_ONCE);

/**
 * Gives nothing for the right password, and otherwise `wrong_password` or `too_many_guesses`. Only
 * wrong guesses count. The verdict is given under a lock, and withheld if a limit was reached while
 * hashing, so guesses sent together learn no more than guesses sent one by one.
 */
export async function passwordProblem(database, { user, password, address, now }) {
  const allowances = {
    [`address ${address}`]: PER_ADDRESS,
    [accountSubject(user.id)]: PER_ACCOUNT,
  };
  return inTurn(async () => {
    if (await isAnyUsedUp(database.read, allowances, now)) return 'too_many_guesses';
    const isRight = await passwordMatches(password, user.passwordHash);
    return database.write(async (db) => {
      const subjects = Object.keys(allowances);
      for (const subject of subjects) await db.lock(`guesses of ${subject}`);
      if (await isAnyUsedUp(db, allowances, now)) return 'too_many_guesses';
      if (isRight) return void (await forgetGuesses(db, user.id));
      for (const subject of subjects) await countWrongGuess(db, subject, now);
      return 'wrong_password';
    });
  });
}
