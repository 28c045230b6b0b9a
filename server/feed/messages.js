// A row of the feed may carry a message, which tells her in words what changed.
import { prepared } from '../db/queries.js';

const NEWEST_MESSAGES = 20;

export const messageOf = ({ kind, companyId, title, day, collection, recordId, opens }) => ({
  kind,
  companyId,
  title: title ?? undefined,
  day: day ?? undefined,
  collection: opens ?? collection,
  recordId,
});

const newestRows = prepared((db, by) =>
  db
    .selectFrom('changes')
    .innerJoin('memberships', (join) =>
      join
        .onRef('memberships.userId', '=', 'changes.userId')
        .onRef('memberships.companyId', '=', 'changes.companyId'),
    )
    .selectAll('changes')
    .where('changes.userId', '=', by.userId)
    .where('position', '>', by.after)
    .where('position', '<=', by.until)
    .where('state', '=', 'active')
    .where('kind', 'is not', null)
    .where('recordId', 'is not', null)
    .orderBy('position', 'desc')
    .limit(NEWEST_MESSAGES),
);

/** For a client that asks for no records: the last few between two positions, oldest first. */
export const newestMessages = async (db, by) => (await newestRows(db, by)).reverse().map(messageOf);
