import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { readConfig } from '../../server/config.js';
import { migrate, MIGRATIONS } from '../../server/db/migrate.js';
import { sqliteFile } from '../../server/db/open.js';
import { openPostgres } from '../../server/db/postgres.js';

const FIXTURES = 'test/node/fixtures';

export const RECORDED_RELEASES = readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

export const recorded = (release, name) =>
  JSON.parse(readFileSync(path.join(FIXTURES, release, name)));

/** PostgreSQL gets that release's migrations, then its rows. */
async function copyToPostgres(sqlite, env) {
  const db = openPostgres(readConfig(env), () => {});
  await migrate(
    db,
    MIGRATIONS.slice(0, sqlite.prepare('select version from format').pluck().get()),
  );
  const tables = sqlite
    .prepare("select name from sqlite_schema where type = 'table' and name != 'format'")
    .pluck()
    .all();
  for (const table of tables) {
    for (const row of sqlite.prepare(`select * from "${table}"`).all()) {
      await db.write((tx) => tx.insertInto(table).values(row).execute());
    }
  }
  await db.write(async (tx) => {
    const { rows } = await sql`select table_name, column_name from information_schema.columns
      where column_default like 'nextval%'`.execute(tx);
    for (const { table_name: table, column_name: column } of rows)
      await sql`select setval(pg_get_serial_sequence(${table}, ${column}), max(${sql.ref(column)}))
        from ${sql.table(table)}`.execute(tx);
  });
  await db.close();
}

/** Lays down what a release stored, for a server with these settings to open. */
export const restoring = (release) => async (env) => {
  cpSync(path.join(FIXTURES, release, 'photos'), path.join(env.DATA_DIR, 'photos'), {
    recursive: true,
  });
  const sqlite = new Database(sqliteFile(env.DATA_DIR));
  sqlite.exec(readFileSync(path.join(FIXTURES, release, 'database.sql'), 'utf8'));
  if (env.DATABASE_URL) await copyToPostgres(sqlite, env);
  sqlite.close();
};
