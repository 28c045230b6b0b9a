import { randomUUID } from 'node:crypto';
import { findRow, whereMatching } from '../../db/queries.js';
import { forgetGuesses } from './guesses.js';

export const userByEmail = (db, email) => findRow(db, 'users', { email });
export const userById = (db, id) => findRow(db, 'users', id);

/**
 * Makes sign-ins and password changes for one account run one at a time. It is a named lock, because
 * the change feed locks her `users` row last, and taking that row first could deadlock.
 */
export const lockAccount = (db, userId) => db.lock(`account ${userId}`);

/** Locks her account, and tells whether her password is still the one that was checked. */
export async function passwordUnchanged(db, { id, passwordHash }) {
  await lockAccount(db, id);
  return (await userById(db, id)).passwordHash === passwordHash;
}

export async function userFor(db, email) {
  await db
    .insertInto('users')
    .values({ id: randomUUID(), email, locale: 'en', changeCount: 0 })
    .onConflict((it) => it.column('email').doNothing())
    .execute();
  return userByEmail(db, email);
}

export const chooseLocale = (db, userId, locale) =>
  db.updateTable('users').set({ locale, isLocaleChosen: 1 }).where('id', '=', userId).execute();

/** A new password ends whatever the old one had opened: sessions, sign-ins and reset links. */
export async function replacePassword(db, userId, passwordHash) {
  await lockAccount(db, userId);
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await db.deleteFrom('sign_ins').where('userId', '=', userId).execute();
  await whereMatching(db.deleteFrom('links'), { userId, purpose: 'reset', usedAt: null }).execute();
  await forgetGuesses(db, userId);
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  // A phone that is waiting for changes learns now, and drops its door codes.
  await db.wake(userId);
}

/** Nobody can use the account until a link sets a new password. */
export const endPassword = (db, userId) => replacePassword(db, userId, null);
