import { Kysely, sql } from 'kysely';

/**
 * A Kysely instance over one function that runs compiled queries. Transactions and connections
 * stay with the database modules, which is what lets them group commits and cache statements.
 * `asJson` is how the dialect quotes a value as JSON, and hands over a finished list.
 */
export function queriesOver({ Adapter, Compiler, asJson }, executeQuery) {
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
  return Object.assign(queries, { Compiler, asJson, runCompiled: executeQuery });
}

class Slot {
  constructor(name) {
    this.name = name;
  }
}
const slots = new Proxy({}, { get: (_, name) => sql.val(new Slot(name)) });

/**
 * A query that is built and compiled once per dialect, for the paths that every request takes.
 * `build` reads its arguments from the second parameter; the result takes their values and gives
 * the rows.
 */
export function prepared(build) {
  const compiled = new Map();
  return async (db, values) => {
    if (!compiled.has(db.Compiler)) compiled.set(db.Compiler, build(db, slots).compile());
    const { sql: text, parameters } = compiled.get(db.Compiler);
    const filled = parameters.map((one) => (one instanceof Slot ? values[one.name] : one));
    return (await db.runCompiled({ sql: text, parameters: filled, hot: true })).rows;
  };
}

/**
 * The query for `rows` as one finished JSON list, in its column `json`. A field is `{name, value}`,
 * and `isPlain` if it is always text that needs no escaping, such as an id or an instant.
 */
export function jsonList(db, rows, fields) {
  // One `concat` takes little more than half the time of SQLite's `json_object`.
  const mark = (field) => (field?.isPlain ? '"' : '');
  const parts = fields.flatMap((field, at) => [
    sql.lit(`${mark(fields[at - 1])}${at === 0 ? '{' : ','}"${field.name}":${mark(field)}`),
    field.isPlain ? field.value : db.asJson.quoted(field.value),
  ]);
  const object = sql`concat(${sql.join(parts)}, ${sql.lit(`${mark(fields.at(-1))}}`)})`;
  const objects = rows.clearSelect().select(object.as('object'));
  const list = sql`concat('[', string_agg(object, ','), ']')`;
  return db.selectFrom(objects.as('objects')).select(db.asJson.finished(list).as('json'));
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
