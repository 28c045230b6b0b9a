import { Kysely, sql } from 'kysely';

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

class Slot {
  constructor(name) {
    this.name = name;
  }
}
const SLOTS = new Proxy({}, { get: (_, name) => sql.val(new Slot(name)) });

/**
 * A query that is built and compiled once per dialect, for the paths that every request takes.
 * `build` reads its arguments from the second parameter; the result takes their values and gives
 * the rows.
 */
export function prepared(build) {
  const compiled = new Map();
  return async (db, values) => {
    const { Compiler } = db.dialect;
    if (!compiled.has(Compiler)) compiled.set(Compiler, build(db, SLOTS).compile());
    const { sql: text, parameters } = compiled.get(Compiler);
    const filled = parameters.map((one) => (one instanceof Slot ? values[one.name] : one));
    return (await db.runCompiled({ sql: text, parameters: filled, hot: true })).rows;
  };
}

/** Narrows a query to the rows that equal each filter that was given. */
export const whereGiven = (query, filters) =>
  Object.entries(filters).reduce(
    (narrowed, [column, value]) => (value == null ? narrowed : narrowed.where(column, '=', value)),
    query,
  );

/** The rows of `query` whose `column` is one of `ids`, as a function from an id to its rows. */
export async function groupedBy(query, column, ids) {
  const groups = new Map(ids.map((id) => [id, []]));
  const rows = ids.length > 0 ? await query.where(column, 'in', ids).execute() : [];
  for (const row of rows) groups.get(row[column]).push(row);
  return (id) => groups.get(id);
}
