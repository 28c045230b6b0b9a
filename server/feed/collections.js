// The lists that the feed carries. Each resource gives its own as `{table, shape, queries, present?}`:
// `queries(context, windows)` select what she sees, and `present(context, rows)` completes the rows.
import { sortKeyOf } from '../../rules/feed.js';
import { shaped } from '../http/shapes.js';
import { extrasFeed } from '../resources/extras/queries.js';
import { incidentsFeed } from '../resources/incidents/routes.js';
import { invoicesFeed } from '../resources/invoices/queries.js';
import { jobsFeed } from '../resources/jobs/queries.js';
import { notesFeed } from '../resources/notes/routes.js';
import { noticesFeed } from '../resources/notices/queries.js';
import { photosFeed } from '../resources/photos/queries.js';
import { propertiesFeed } from '../resources/properties/queries.js';
import { catalogFeed } from '../resources/supplies/catalog.js';
import { supplyLinesFeed } from '../resources/supplies/routes.js';
import { ticketsFeed } from '../resources/tickets/queries.js';
import { blockedDaysFeed } from '../resources/unavailability/routes.js';

const FEEDS = {
  jobs: jobsFeed,
  notices: noticesFeed,
  properties: propertiesFeed,
  blockedDays: blockedDaysFeed,
  notes: notesFeed,
  catalog: catalogFeed,
  supplyLines: supplyLinesFeed,
  extras: extrasFeed,
  incidents: incidentsFeed,
  tickets: ticketsFeed,
  invoices: invoicesFeed,
  photos: photosFeed,
};

// A `viewer` is her membership of one company, with `db`, `config` and the feed's `windows`.
async function rowsOf(viewer, { queries }, narrow) {
  const lists = queries(viewer, viewer.windows).map((query) => narrow(query).execute());
  return (await Promise.all(lists)).flat();
}

/** The records that she sees, as their REST list gives them. */
export async function recordsIn(viewer, collection, narrow = (query) => query) {
  const feed = FEEDS[collection];
  const rows = await rowsOf(viewer, feed, narrow);
  const records = feed.present ? await feed.present(viewer, rows) : rows;
  return records.map((record) => shaped(feed.shape, record));
}

/** Those of `ids` that she sees, by id. */
export async function recordsById(viewer, collection, ids) {
  const among = (query) => query.where(`${FEEDS[collection].table}.id`, 'in', ids);
  const records = ids.length > 0 ? await recordsIn(viewer, collection, among) : [];
  return new Map(records.map((record) => [record.id, record]));
}

/** `{id, key}` for each record after a key, sorted here because the databases' collations differ. */
export async function keysAfter(viewer, collection, after) {
  const feed = FEEDS[collection];
  const columns = collection === 'photos' ? ['id', 'parentId'] : ['id'];
  const rows = await rowsOf(viewer, feed, (query) =>
    query.clearSelect().select(columns.map((name) => `${feed.table}.${name}`)),
  );
  return rows
    .map((row) => ({ id: row.id, key: sortKeyOf(collection, row) }))
    .filter(({ key }) => key > after)
    .sort((one, other) => (one.key < other.key ? -1 : 1));
}
