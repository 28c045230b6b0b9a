// Copies whatever tables a SQLite database has into PostgreSQL ones of the same names, and compares them.
import { hash } from 'node:crypto';
import { sql } from 'kysely';

const ROWS_A_BATCH = 2000;

const rowsOf = async (tx, query) => (await query.execute(tx)).rows;

/** The `name`, `columns` and number of `rows` of each table of an open better-sqlite3 database. */
export const tablesOf = (sqlite) =>
  sqlite
    .prepare("select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'")
    .pluck()
    .all()
    .map((name) => ({
      name,
      columns: sqlite.pragma(`table_info("${name}")`).map((column) => column.name),
      rows: sqlite.prepare(`select count(*) from "${name}"`).pluck().get(),
    }));

function* sqliteBatches(sqlite, { name }) {
  let batch = [];
  for (const row of sqlite.prepare(`select * from "${name}"`).iterate()) {
    if (batch.push(row) < ROWS_A_BATCH) continue;
    yield batch;
    batch = [];
  }
  yield batch;
}

async function* postgresBatches(tx, { name }) {
  await sql`declare reading cursor for select * from ${sql.table(name)}`.execute(tx);
  const next = () => rowsOf(tx, sql`fetch ${sql.lit(ROWS_A_BATCH)} from reading`);
  for (let batch; (batch = await next()).length > 0;) yield batch;
  await sql`close reading`.execute(tx);
}

/** Lifts the foreign keys while `work` runs, so that tables can be filled in any order. */
async function withoutForeignKeys(tx, work) {
  const keys = await rowsOf(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
      from pg_constraint where contype = 'f' and connamespace = to_regnamespace(quote_ident(current_schema()))`,
  );
  for (const { drop } of keys) await sql.raw(drop).execute(tx);
  await work();
  for (const { add } of keys) await sql.raw(add).execute(tx);
}

/** Makes each self-numbering column go on from its highest copied value. */
async function continueSequences(tx) {
  const serials = await rowsOf(
    tx,
    sql`select table_name as table, column_name as column from information_schema.columns
      where table_schema = current_schema() and column_default like 'nextval(%'`,
  );
  for (const { table, column } of serials)
    await sql`select setval(pg_get_serial_sequence(quote_ident(${table}), ${column}), max(${sql.ref(column)}))
      from ${sql.table(table)}`.execute(tx);
}

/** Replaces the rows of each table. `onRows` gets the size of each batch. */
export async function copyTables({ sqlite, tables, tx }, onRows) {
  await withoutForeignKeys(tx, async () => {
    for (const table of tables) {
      const name = sql.table(table.name);
      await sql`truncate ${name}`.execute(tx);
      for (const batch of sqliteBatches(sqlite, table)) {
        await sql`insert into ${name}
          select * from json_populate_recordset(null::${name}, ${JSON.stringify(batch)})`.execute(
          tx,
        );
        onRows(batch.length);
      }
      await sql`analyze ${name}`.execute(tx);
    }
  });
  await continueSequences(tx);
}

/** A sum of the rows' hashes, which is the same in whatever order they come. */
async function checksumOf(batches, { columns }, onRows) {
  let sum = 0n;
  for await (const batch of batches) {
    for (const row of batch)
      sum += BigInt(`0x${hash('sha1', JSON.stringify(columns.map((column) => row[column])))}`);
    onRows?.(batch.length);
  }
  return sum;
}

/** The name of the first table in which any value differs, if there is one. */
export async function firstDifference({ sqlite, tables, tx }, onRows) {
  for (const table of tables) {
    const original = await checksumOf(sqliteBatches(sqlite, table), table);
    if (original !== (await checksumOf(postgresBatches(tx, table), table, onRows)))
      return table.name;
  }
}
