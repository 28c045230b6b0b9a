// How a collection's records are read, for the feed and for REST alike. Each resource describes its
// own as a list, `{collection, shape, order}`, which may also have:
// - `columns(context)`, which are read besides the table's own;
// - `present(context, rows)`, which makes records of the rows;
// - `check(context)`, which may refuse a worker's request for them.
import { form } from '../../rules/fields.js';
import { prepared, whereGiven } from '../db/queries.js';
import { checkRange, pageAskedFor, paged, pageFields } from '../http/lists.js';
import { found } from '../http/refusal.js';
import { extended, list as listShape } from '../http/shapes.js';
import { COLLECTIONS, visibleRows } from '../sync/collections.js';

export const NEWEST_FIRST = [['createdAt', 'desc'], 'id'];

export const tableOf = (list) => COLLECTIONS[list.collection].table;
export const pathOf = (list) => COLLECTIONS[list.collection].path;

/** The same list as the office reads it, with more `fields`, and the `columns` that give them. */
export const forOffice = (list, { fields, columns = [], order = list.order }) => ({
  ...list,
  order,
  shape: extended(list.shape, fields),
  columns: (context) => [...(list.columns?.(context) ?? []), ...columns],
});

const withColumns = (context, list, rows) =>
  rows.selectAll(tableOf(list)).select(list.columns?.(context) ?? []);

const companyRows = (context, list) =>
  withColumns(context, list, context.db.selectFrom(tableOf(list))).where(
    'companyId',
    '=',
    context.companyId,
  );

/** Those that she sees. `options` are those of `visibleRows`. */
export const workerRows = (context, list, options) =>
  withColumns(context, list, visibleRows(context, list.collection, options));

export const recordsFrom = async (context, list, rows) =>
  list.present ? list.present(context, await rows) : rows;

const onlyRecord = async (context, list, rows) =>
  found((await recordsFrom(context, list, rows.execute()))[0]);

/** A record by its id, which is the one in the request's path unless another is given. */
export const companyRecord = (context, list, id = context.params.id) =>
  onlyRecord(context, list, companyRows(context, list).where('id', '=', id));

export function workerRecord(context, list, id = context.params.id) {
  list.check?.(context);
  return onlyRecord(context, list, workerRows(context, list, { ids: [id] }));
}

const inOrder = (list, rows) =>
  list.order.reduce((all, column) => all.orderBy(...[column].flat()), rows);

/** `readPage(context)` gives the rows that the request's `query`, `limit` and `offset` ask for. */
const pageRoute = (list, path, { summary, query }, readPage) => ({
  method: 'GET',
  path,
  summary,
  query: form({ ...query, ...pageFields }),
  reply: listShape(list.shape),
  handle(context) {
    if (context.userId) list.check?.(context);
    checkRange(context.query);
    return recordsFrom(context, list, readPage(context));
  },
});

/**
 * Her REST list, whose `list` the feed reads too. `query` may hold `from`, `to` and `ticketsFrom`;
 * any other field of it must equal the column of that name.
 */
export function listRoute(list, route) {
  const statement = prepared((db, { userId, companyId, limit, offset, ...filters }) => {
    const { from, to, ticketsFrom, ...equal } = filters;
    const rows = workerRows({ db, userId, companyId }, list, { from, to, ticketsFrom, equal });
    return inOrder(list, rows).limit(limit).offset(offset);
  });
  const readPage = ({ db, userId, companyId, query }) =>
    statement(db, { ...query, ...pageAskedFor(query), userId, companyId });
  return { list, ...pageRoute(list, pathOf(list), route, readPage) };
}

/** The office's list of the rows that match `only`. Its `from` and `to` apply to `dayColumn`. */
export const officeListRoute = (list, { only, dayColumn, ...route }) =>
  pageRoute(list, `/office${pathOf(list)}`, route, (context) => {
    const { from, to, limit, offset, ...equal } = context.query;
    const rows = whereGiven(companyRows(context, list), { ...equal, ...only })
      .$if(Boolean(from), (query) => query.where(dayColumn, '>=', from))
      .$if(Boolean(to), (query) => query.where(dayColumn, '<=', to));
    return paged(inOrder(list, rows), { limit, offset });
  });

const routeToOne = (prefix, find) => (list, summary) => ({
  method: 'GET',
  path: `${prefix}${pathOf(list)}/:id`,
  summary,
  reply: list.shape,
  handle: (context) => find(context, list),
});

export const recordRoute = routeToOne('', workerRecord);
export const officeRecordRoute = routeToOne('/office', companyRecord);
