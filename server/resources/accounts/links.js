import { DAY, later } from '../../time.js';
import { activeMembershipsOf, membershipsOf } from '../memberships/queries.js';
import { digest, newToken } from './secrets.js';
import { replacePassword, passwordUnchanged, userById } from './users.js';

const LINK_LIFE_MS = 7 * DAY;

export const endLinks = (db, { userId, companyId }) =>
  db.deleteFrom('links').where('userId', '=', userId).where('companyId', '=', companyId).execute();

/**
 * The address of a one-use page: an `invite`, or a password `reset`. It replaces the company's
 * earlier link for her. The operator's reset has no `companyId`.
 */
export async function issueLink({ db, config, now }, { purpose, userId, companyId = null }) {
  const token = newToken();
  if (companyId) await endLinks(db, { userId, companyId });
  await db
    .insertInto('links')
    .values({
      hash: digest(token),
      purpose,
      userId,
      companyId,
      expiresAt: later(now, LINK_LIFE_MS),
    })
    .execute();
  return `${config.publicUrl}/${purpose}/${token}`;
}

export async function worksOnlyFor(db, { userId, companyId }) {
  const active = await activeMembershipsOf(db, userId);
  return active.length === 1 && active[0].companyId === companyId;
}

/**
 * What a link's page must ask, or nothing if the link is dead. A company sees its own links, so
 * one that may know her password must lose it when she joins another: that takes a new one.
 */
export async function readLink(db, { purpose, token, now }) {
  const link = await db
    .selectFrom('links')
    .selectAll()
    .where('hash', '=', digest(token))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!link) return undefined;
  if (purpose === 'reset' && link.companyId && !(await worksOnlyFor(db, link))) return undefined;

  const user = await userById(db, link.userId);
  const memberships = await membershipsOf(db, user.id);
  const asksCurrent = purpose === 'invite' && Boolean(user.passwordHash);
  const knownElsewhere = memberships.some(
    (one) => one.joinedAt && one.companyId !== link.companyId,
  );
  const companyName = memberships.find((one) => one.companyId === link.companyId)?.companyName;
  return { ...link, user, companyName, asksCurrent, asksNew: !asksCurrent || knownElsewhere };
}

/** Uses a link up. Gives false if it, or what its page had to ask, changed since it was read. */
export async function redeemLink(db, { link, token, passwordHash, now }) {
  if (!(await passwordUnchanged(db, link.user))) return false;
  const current = await readLink(db, { purpose: link.purpose, token, now });
  if (current?.asksNew !== link.asksNew) return false;

  await db.deleteFrom('links').where('hash', '=', link.hash).execute();
  if (passwordHash) await replacePassword(db, link.userId, passwordHash);
  if (link.purpose === 'invite') {
    await db
      .updateTable('memberships')
      .set({ state: 'active', joinedAt: now })
      .where('userId', '=', link.userId)
      .where('companyId', '=', link.companyId)
      .where('state', '=', 'invited')
      .execute();
  }
  return true;
}
