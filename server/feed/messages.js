// A row of the feed may carry a message, which tells her in words what changed.
import { rowsWhere } from '../db/queries.js';

const NEWEST_MESSAGES = 20;

export const messageOf = ({ kind, companyId, title, day, collection, recordId, opens }) => ({
  kind,
  companyId,
  title: title ?? undefined,
  day: day ?? undefined,
  collection: opens ?? collection,
  recordId,
});

/** For a client that asks for no records: the last few between two positions, oldest first. */
export async function newestMessages(db, { userId, after, until }) {
  const companies = rowsWhere(db, 'memberships', { userId, state: 'active' }).select('companyId');
  const rows = await rowsWhere(db, 'changes', { userId })
    .selectAll()
    .where('companyId', 'in', companies)
    .where('position', '>', after)
    .where('position', '<=', until)
    .where('kind', 'is not', null)
    .where('recordId', 'is not', null)
    .orderBy('position', 'desc')
    .limit(NEWEST_MESSAGES)
    .execute();
  return rows.reverse().map(messageOf);
}
