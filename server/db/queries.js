import { Kysely, PostgresQueryCompiler, sql } from 'kysely';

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
  return Object.assign(queries, { Compiler, runCompiled: executeQuery });
}

class Slot {
  constructor(list, name) {
    Object.assign(this, { list, name });
  }
}
const slotsOf = (list) => new Proxy({}, { get: (_, name) => sql.val(new Slot(list, name)) });

/** Compiles `build(db)` once per dialect. The result takes one object of values per list of slots. */
function compiledOnce(build) {
  const compiled = new Map();
  return async (db, ...values) => {
    if (!compiled.has(db.Compiler)) compiled.set(db.Compiler, build(db).compile());
    const { sql: text, parameters } = compiled.get(db.Compiler);
    const filled = parameters.map((one) =>
      one instanceof Slot ? values[one.list][one.name] : one,
    );
    return (await db.runCompiled({ sql: text, parameters: filled, hot: true })).rows;
  };
}

let preparedCount = 0;

/**
 * A query that is built and compiled once per dialect, for the paths that every request takes.
 * `build` reads its arguments from the second parameter; the result takes their values and gives
 * the rows.
 */
export const prepared = (build) =>
  Object.assign(
    compiledOnce((db) => build(db, slotsOf(0))),
    { build, number: (preparedCount += 1) },
  );

const MOST_IN_A_STATEMENT = 4;
const combined = new Map();

const asOneStatement = (changes) =>
  compiledOnce((db) =>
    changes.reduce(
      (query, { build }, at) =>
        at < changes.length - 1
          ? query.with(`change${at}`, () => build(db, slotsOf(at)))
          : build(query, slotsOf(at)),
      db,
    ),
  );

/**
 * Runs changes to different rows, each `[prepared, its values]`. PostgreSQL takes a few as one
 * statement, since sending a statement costs it more than running one.
 */
export function runTogether(db, calls) {
  const canCombine = calls.length > 1 && calls.length <= MOST_IN_A_STATEMENT;
  if (db.Compiler !== PostgresQueryCompiler || !canCombine)
    return Promise.all(calls.map(([change, values]) => change(db, values)));
  const changes = calls.map(([change]) => change);
  const key = changes.map(({ number }) => number).join();
  if (!combined.has(key)) combined.set(key, asOneStatement(changes));
  return combined.get(key)(db, ...calls.map(([, values]) => values));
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
