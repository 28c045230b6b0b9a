import { randomUUID } from 'node:crypto';
import { forgetGuesses } from './guesses.js';

const users = (db) => db.selectFrom('users').selectAll();

export const userByEmail = (db, email) => users(db).where('email', '=', email).executeTakeFirst();

export const userById = (db, id) => users(db).where('id', '=', id).executeTakeFirst();

/** Locks her row, and tells whether her password is still the one that was checked. */
export async function passwordUnchanged(db, { id, passwordHash }) {
  const user = await users(db).where('id', '=', id).forUpdate().executeTakeFirst();
  return user.passwordHash === passwordHash;
}

export async function userFor(db, email) {
  await db
    .insertInto('users')
    .values({ id: randomUUID(), email, locale: 'en', changeCount: 0 })
    .onConflict((it) => it.column('email').doNothing())
    .execute();
  return userByEmail(db, email);
}

/** A new password ends whatever the old one had opened: sessions, sign-ins and reset links. */
export async function replacePassword(db, userId, passwordHash) {
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await db.deleteFrom('sign_ins').where('userId', '=', userId).execute();
  await db
    .deleteFrom('links')
    .where('userId', '=', userId)
    .where('purpose', '=', 'reset')
    .execute();
  await forgetGuesses(db, userId);
}
