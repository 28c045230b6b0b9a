import { randomUUID } from 'node:crypto';
import { rowsWhere } from '../../db/queries.js';
import { Refusal, wrongState } from '../../http/refusal.js';
import { insertRow, updateRows } from '../../sync/rows.js';
import { endLinks, issueLink } from '../accounts/links.js';
import { lockAccount, userFor } from '../accounts/users.js';
import { membershipOf } from '../memberships/queries.js';

/** Where the office can have named a worker before she joined, as table and column. */
const NAMED_IN = [
  ['jobs', 'assigneeId'],
  ['notices', 'userId'],
  ['extras', 'userId'],
  ['invoices', 'userId'],
  ['pay_history', 'userId'],
  ['memberships', 'userId'],
];

async function accountFor(context, email) {
  const { id: userId } = await userFor(context.db, email);
  await lockAccount(context.db, userId);
  return { userId, membership: await membershipOf(context, userId) };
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
  const properties = rowsWhere(db, 'properties', { companyId }).select('id');
  const offered = (it) => it('userId', '=', worker.id).and('propertyId', 'in', properties);
  await updateRows(context, 'offers', offered, { userId });
  return newInviteUrl(context, userId);
}
