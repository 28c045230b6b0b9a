// How a collection's records are read, for the feed and for REST alike. Each resource describes its
// own as a list, `{collection, shape, select, order, present?}`: `select(rows, context)` chooses the
// columns, and `present(context, rows)` makes records of them.
import { form } from '../../rules/fields.js';
import { checkRange, paged, pageFields } from '../http/lists.js';
import { found } from '../http/refusal.js';
import { list as listShape } from '../http/shapes.js';
import { COLLECTIONS, visibleRows } from '../sync/collections.js';

export const tableOf = (list) => COLLECTIONS[list.collection].table;

/** All of the company's, as its office sees them. */
export const companyRows = (context, list) =>
  list
    .select(context.db.selectFrom(tableOf(list)), context)
    .where(`${tableOf(list)}.companyId`, '=', context.companyId);

/** Those that she sees. `options` are those of `visibleRows`. */
export const workerRows = (context, list, options) =>
  list.select(visibleRows(context, list.collection, options), context);

export const recordsFrom = async (context, list, rows) =>
  list.present ? list.present(context, await rows) : rows;

async function oneOf(context, list, rows) {
  const [record] = await recordsFrom(context, list, rows.execute());
  return found(record);
}

export const companyRecord = (context, list, id) =>
  oneOf(context, list, companyRows(context, list).where(`${tableOf(list)}.id`, '=', id));

export const workerRecord = (context, list, id) =>
  oneOf(context, list, workerRows(context, list, { ids: [id] }));

/** One page of `rows`, as the request's `limit` and `offset` ask. */
export function pageOf(context, list, rows, order = list.order) {
  const ordered = order.reduce((query, column) => query.orderBy(...[column].flat()), rows);
  return recordsFrom(context, list, paged(ordered, context.query));
}

/**
 * Her REST list. `query` may hold `from`, `to` and `ticketsFrom`; any other field of it must equal
 * the column of that name. `check(context)` may refuse her.
 */
export const listRoute = (list, { summary, query = {}, check }) => ({
  method: 'GET',
  path: COLLECTIONS[list.collection].path,
  summary,
  query: form({ ...query, ...pageFields }),
  reply: listShape(list.shape),
  handle(context) {
    const { from, to, ticketsFrom, limit, offset, ...equal } = context.query;
    check?.(context);
    checkRange({ from, to });
    return pageOf(context, list, workerRows(context, list, { from, to, ticketsFrom, equal }));
  },
});
