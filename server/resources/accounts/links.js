import { findRow, whereMatching } from '../../db/queries.js';
import { DAY, later, MINUTE } from '../../time.js';
import { joinCompany } from '../memberships/joining.js';
import { membershipsOf } from '../memberships/queries.js';
import { digest, newToken } from './secrets.js';
import { replacePassword, passwordUnchanged, userById } from './users.js';

const LINK_LIFE_MS = 7 * DAY;
// How long a used link still recognises its own form, sent again by a double tap or a reload.
const REPEAT_MS = 10 * MINUTE;

const ofMember = (query, { userId, companyId }) => whereMatching(query, { userId, companyId });

export const endLinks = (db, member) => ofMember(db.deleteFrom('links'), member).execute();

/** The address of a one-use page: an `invite`, or a password `reset`. The operator's has no `companyId`. */
export async function issueLink({ db, config, now }, { purpose, userId, companyId = null }) {
  const token = newToken();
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

const hasJoinedAnother = (memberships, companyId) =>
  memberships.some((one) => one.joinedAt && one.companyId !== companyId);

/**
 * A company sees its own links, so it may reset only an account that is no other company's concern:
 * she works for it alone, or is invited to it and has never worked for another.
 */
export function mayReset(memberships, companyId) {
  const { state } = memberships.find((one) => one.companyId === companyId);
  if (state === 'invited') return !hasJoinedAnother(memberships, companyId);
  return state === 'active' && memberships.filter((one) => one.state === 'active').length === 1;
}

/**
 * Gives a link with its user, or nothing if it is unknown or has expired. Every link sets a new
 * password, since a company that has held one of her links may know the old one. An invite
 * `asksCurrent` too, unless she has only ever worked for this company.
 */
export async function readLink(db, { purpose, token, now }) {
  const link = await findRow(db, 'links', { hash: digest(token), purpose });
  if (!link || link.expiresAt <= now) return undefined;
  const { userId, companyId } = link;
  const memberships = await membershipsOf(db, userId);
  if (purpose === 'reset' && companyId && !mayReset(memberships, companyId)) return undefined;
  return {
    ...link,
    user: await userById(db, userId),
    companyName: memberships.find((one) => one.companyId === companyId)?.companyName,
    asksCurrent: purpose === 'invite' && hasJoinedAnother(memberships, companyId),
    leadsToWork: Boolean(companyId) || memberships.some(({ state }) => state === 'active'),
  };
}

/**
 * Uses a link up, and with it the company's other link for her. Gives false if the link or her
 * account has changed since the page was read. The new password ends her sessions, so none from before a
 * revocation comes back to life.
 */
export async function redeemLink(db, { link, token, passwordHash, now }) {
  if (!(await passwordUnchanged(db, link.user))) return false;
  const current = await readLink(db, { purpose: link.purpose, token, now });
  if (!current || current.usedAt || current.asksCurrent !== link.asksCurrent) return false;

  const spending = db.updateTable('links').set({ usedAt: now, expiresAt: later(now, REPEAT_MS) });
  if (link.companyId) {
    await joinCompany({ db, companyId: link.companyId, now }, link.userId);
    await ofMember(spending, link).where('expiresAt', '>', now).execute();
  } else {
    await spending.where('hash', '=', link.hash).execute();
  }
  await replacePassword(db, link.userId, passwordHash);
  return true;
}
