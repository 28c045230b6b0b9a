// What the feed reads of each list. A `viewer` is her membership of one company, with `db`, `config`
// and the phone's `windows`.
import { sortKeyOf } from '../../rules/feed.js';
import { shaped } from '../http/shapes.js';
import { entriesFor } from '../resources/index.js';
import { recordsFrom, workerRows } from '../resources/lists.js';
import { COLLECTIONS, keptDays, visibleRows } from '../sync/collections.js';

const LISTS = Object.fromEntries(
  entriesFor('worker').flatMap(({ list }) => (list ? [[list.collection, list]] : [])),
);

/** The records that she sees, as their REST list gives them. `narrow` may add to the query. */
export async function recordsIn(viewer, collection, { ids, narrow = (rows) => rows } = {}) {
  const list = LISTS[collection];
  const rows = workerRows(viewer, list, { ids, ...keptDays(collection, viewer.windows) });
  const records = await recordsFrom(viewer, list, narrow(rows).execute());
  return records.map((record) => shaped(list.shape, record));
}

/** Those of `ids` that she sees, by id. */
export async function recordsById(viewer, collection, ids) {
  const records = ids.length > 0 ? await recordsIn(viewer, collection, { ids }) : [];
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
