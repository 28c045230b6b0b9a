// What the feed reads of each list. A `viewer` is her membership of one company, with `db`, `config`
// and the phone's `windows`.
import { sortKeyOf } from '../../rules/feed.js';
import { prepared } from '../db/queries.js';
import { shaped } from '../http/shapes.js';
import { memoized } from '../memoized.js';
import { entriesFor } from '../resources/index.js';
import { recordsFrom, workerRows } from '../resources/lists.js';
import { COLLECTIONS, keptDays, visibleRows } from '../sync/collections.js';

const LISTS = Object.fromEntries(
  entriesFor('worker').flatMap(({ list }) => (list ? [[list.collection, list]] : [])),
);

const statementFor = memoized((collection) =>
  prepared((db, { userId, companyId, ...options }) =>
    workerRows({ db, userId, companyId }, LISTS[collection], options),
  ),
);

/** The records that she sees, as their REST list gives them. `narrow` may add to the query. */
export async function recordsIn(viewer, collection, { ids, narrow } = {}) {
  const { db, userId, companyId, windows } = viewer;
  const list = LISTS[collection];
  const options = { ids, ...keptDays(collection, windows) };
  const rows = narrow
    ? narrow(workerRows(viewer, list, options)).execute()
    : statementFor(collection)(db, { userId, companyId, ...options });
  return (await recordsFrom(viewer, list, rows)).map((record) => shaped(list.shape, record));
}

/** Those of `ids` that she sees, by id. */
export async function recordsById(viewer, collection, ids) {
  if (ids.length === 0) return new Map();
  // Padded to a power of two, since each length of the list is a statement of its own.
  const length = 2 ** Math.ceil(Math.log2(ids.length));
  const padded = Array.from({ length }, (_, at) => ids[at] ?? ids[0]);
  const records = await recordsIn(viewer, collection, { ids: padded });
  return new Map(records.map((record) => [record.id, record]));
}

/** `{id, key}` for each record after a key, sorted here because the databases' collations differ. */
export async function keysAfter(viewer, collection, after) {
  const columns = collection === 'photos' ? ['id', 'parentId'] : ['id'];
  const rows = await visibleRows(viewer, collection, keptDays(collection, viewer.windows))
    .select(columns.map((name) => `${COLLECTIONS[collection].table}.${name}`))
    .execute();
  return rows
    .map((row) => ({ id: row.id, key: sortKeyOf(collection, row) }))
    .filter(({ key }) => key > after)
    .sort((one, other) => (one.key < other.key ? -1 : 1));
}
