import { Kysely, sql } from 'kysely';
import { memoized } from '../memoized.js';

/**
 * A Kysely instance over one function that runs compiled queries. Transactions and connections
 * stay with the database modules, which is what lets them group commits and cache statements.
 */
export function queriesOver({ Adapter, Compiler }, executeQuery) {
  const connection = { executeQuery };
  const idle = async () => {};
  const queries = new Kysely({
    dialect: {
      createAdapter: () => new Adapter(),
      createQueryCompiler: () => new Compiler(),
      createDriver: () => ({
        init: idle,
        destroy: idle,
        releaseConnection: idle,
        acquireConnection: async () => connection,
      }),
    },
  });
  return Object.assign(queries, { dialect: { Adapter, Compiler }, runCompiled: executeQuery });
}

/** The same transaction, which gives `check` the text of each statement first. `unchecked` does not. */
export function checking(tx, check) {
  const queries = queriesOver(tx.dialect, (query) => {
    check(query.sql);
    return tx.runCompiled(query);
  });
  return Object.assign(queries, { lock: tx.lock, wake: tx.wake, unchecked: tx });
}

/** Stands for a value, or for one item of a list, while a query is built. */
class Slot {
  constructor(name, at) {
    this.valueIn = (values) => (at === undefined ? values[name] : values[name][at]);
  }
}

const slotFor = (name, value) =>
  Array.isArray(value)
    ? value.map((_, at) => sql.val(new Slot(name, at)))
    : sql.val(new Slot(name));

/**
 * A query that is not built and compiled anew on each call, for the paths that requests take most.
 * The result takes values and gives the rows. `build` gets a stand-in for each value that is not
 * undefined, and runs again only for another dialect, set of values, or length of a list.
 */
export function prepared(build) {
  const compiled = new Map();
  return async (db, values) => {
    const given = Object.entries(values).filter(([, value]) => value !== undefined);
    const form = given.map(([name, it]) => (Array.isArray(it) ? `${name} ${it.length}` : name));
    const key = `${db.dialect.Adapter.name} ${form}`;
    if (!compiled.has(key)) {
      const slots = given.map(([name, value]) => [name, slotFor(name, value)]);
      compiled.set(key, build(db, Object.fromEntries(slots)).compile());
    }
    const { sql: text, parameters } = compiled.get(key);
    const filled = parameters.map((one) => (one instanceof Slot ? one.valueIn(values) : one));
    return (await db.runCompiled({ sql: text, parameters: filled, hot: true })).rows;
  };
}

/**
 * Narrows a query by an id, by a function that builds a Kysely expression, or by `{column: value}`,
 * where a list is any of its values. Kysely's own `and` would skip an undefined value, and so pick
 * more rows than were meant.
 */
export function whereMatching(query, where) {
  if (typeof where === 'function') return query.where(where);
  const operator = (value) => (Array.isArray(value) ? 'in' : value === null ? 'is' : '=');
  return Object.entries(typeof where === 'object' ? where : { id: where }).reduce(
    (narrowed, [column, value]) => narrowed.where(column, operator(value), value),
    query,
  );
}

/** The same by a request's filters, where one that was not given narrows nothing. */
export const whereGiven = (query, filters) =>
  whereMatching(query, Object.fromEntries(Object.entries(filters).filter(([, it]) => it != null)));

/** A query with no columns yet. */
export const rowsWhere = (db, table, where) => whereMatching(db.selectFrom(table), where);

const byId = memoized((table) => prepared((db, by) => rowsWhere(db, table, by).selectAll()));

export const findRows = (db, table, where) =>
  typeof where === 'string'
    ? byId(table)(db, { id: where })
    : rowsWhere(db, table, where).selectAll().execute();
export const findRow = async (db, table, where) => (await findRows(db, table, where))[0];

/** The rows of `query` whose `column` is one of `ids`, as a function from an id to its rows. */
export async function groupedBy(query, column, ids) {
  const groups = new Map(ids.map((id) => [id, []]));
  const rows = ids.length > 0 ? await query.where(column, 'in', ids).execute() : [];
  for (const row of rows) groups.get(row[column]).push(row);
  return (id) => groups.get(id);
}

/** A column of another table's row, whose id is in `idColumn`. */
export const lookedUp = (table, column, idColumn) =>
  sql`(select ${sql.ref(column)} from ${sql.table(table)} as other where other.id = ${sql.ref(idColumn)})`;
