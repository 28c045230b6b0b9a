import { randomUUID } from 'node:crypto';
import { Refusal, wrongState } from '../../http/refusal.js';
import { insertRow, updateRows } from '../../sync/rows.js';
import { endLinks, issueLink } from '../accounts/links.js';
import { lockAccount, userFor } from '../accounts/users.js';

/** Where the office can have named a worker before she joined, as table and column. */
const NAMED_IN = [
  ['jobs', 'assigneeId'],
  ['notices', 'userId'],
  ['extras', 'userId'],
  ['invoices', 'userId'],
  ['pay_history', 'userId'],
  ['memberships', 'userId'],
];

async function accountFor({ db, companyId }, email) {
  const { id: userId } = await userFor(db, email);
  await lockAccount(db, userId);
  const membership = await db
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  return { userId, membership };
}

async function newInviteUrl(context, userId) {
  const { db, companyId } = context;
  await endLinks(db, { userId, companyId });
  return issueLink(context, { purpose: 'invite', userId, companyId });
}

/** Gives `{membershipId, inviteUrl}`. Her earlier invite, if any, stops working. */
export async function invite(context, email, terms) {
  const { userId, membership } = await accountFor(context, email);
  if (membership?.state === 'active') throw new Refusal('already_member', { field: 'email' });
  const { companyId } = context;
  const id = membership?.id ?? randomUUID();
  const values = { ...terms, state: 'invited' };
  if (membership) await updateRows(context, 'memberships', id, values);
  else await insertRow(context, 'memberships', { ...values, id, userId, companyId });
  return { membershipId: id, inviteUrl: await newInviteUrl(context, userId) };
}

/**
 * Moves an unused invite, with the work that waits for it, to the account of another email, and gives
 * its new address. Neither account changes, since either may be in use at another company.
 */
export async function correctEmail(context, worker, email) {
  const { db, companyId } = context;
  if (worker.state !== 'invited' || worker.joinedAt)
    throw wrongState(
      { status: worker.state },
      'Only the email of an unused invite can be changed.',
    );
  const { userId, membership } = await accountFor(context, email);
  if (userId === worker.id) return newInviteUrl(context, userId);
  if (membership) throw new Refusal('already_member', { field: 'email' });

  await endLinks(db, { userId: worker.id, companyId });
  for (const [table, column] of NAMED_IN)
    await updateRows(context, table, { companyId, [column]: worker.id }, { [column]: userId });
  await db
    .updateTable('offers')
    .set({ userId })
    .where('userId', '=', worker.id)
    .where(
      'propertyId',
      'in',
      db.selectFrom('properties').select('id').where('companyId', '=', companyId),
    )
    .execute();
  return newInviteUrl(context, userId);
}
