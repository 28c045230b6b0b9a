// The passing message on a row of the feed, as the app reads it and as a client without records does.
import { prepared } from '../db/queries.js';

const NEWEST_MESSAGES = 20;
const TAKEN_AWAY = ['job_cancelled', 'job_reassigned'];

/** A client that asks for no records was written against these kinds alone. */
const PLAIN_KINDS = [
  'job_assigned',
  'job_changed',
  ...TAKEN_AWAY,
  'extra_approved',
  'extra_rejected',
  'invoice_issued',
  'invoice_partially_paid',
  'invoice_paid',
];

export const messageOf = ({ kind, companyId, title, day, collection, recordId, opens }) => ({
  // A job that goes without a notice was only an offer.
  kind: TAKEN_AWAY.includes(kind) && !opens ? 'job_withdrawn' : kind,
  companyId,
  title: title ?? undefined,
  day: day ?? undefined,
  collection: opens ?? collection,
  recordId,
});

const rowsBetween = (db, by) =>
  db
    .selectFrom('changes')
    .innerJoin('memberships', (join) =>
      join
        .onRef('memberships.userId', '=', 'changes.userId')
        .onRef('memberships.companyId', '=', 'changes.companyId'),
    )
    .where('changes.userId', '=', by.userId)
    .where('position', '>', by.after)
    .where('position', '<=', by.cursor)
    .where('state', '=', 'active');

const newestMessages = prepared((db, by) =>
  rowsBetween(db, by)
    .select(['kind', 'changes.companyId', 'title'])
    .where('kind', 'in', PLAIN_KINDS)
    .orderBy('position', 'desc')
    .limit(NEWEST_MESSAGES),
);

const changedCompanies = prepared((db, by) =>
  rowsBetween(db, by).select('changes.companyId').distinct(),
);

/** The newest messages, after a `data_changed` for each company whose changes have none. */
export async function plainMessages(db, { userId, after, cursor }) {
  const [newest, companies] = await Promise.all(
    [newestMessages, changedCompanies].map((query) => query(db, { userId, after, cursor })),
  );
  const unmentioned = companies
    .filter(({ companyId }) => !newest.some((it) => it.companyId === companyId))
    .map(({ companyId }) => ({ kind: 'data_changed', companyId, title: null }));
  return [...unmentioned, ...newest.reverse()];
}
