import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { migrate, MIGRATIONS } from '../../server/db/migrate.js';
import { sqliteFile } from '../../server/db/open.js';
import { openPostgres } from '../../server/db/postgres.js';

const FIXTURES = 'test/node/fixtures';

export const RECORDED_RELEASES = readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

export const recorded = (release, name) =>
  JSON.parse(readFileSync(path.join(FIXTURES, release, name)));

/** PostgreSQL gets that release's migrations, then its rows. */
async function copyToPostgres(sqlite, url) {
  const db = await openPostgres(url, () => {});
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
      if (['job_history', 'ticket_events'].includes(table)) delete row.position;
      await db.write((tx) => tx.insertInto(table).values(row).execute());
    }
  }
  await db.close();
}

/** Lays down what a release stored, for a server with these settings to open. */
export const restoring = (release) => async (env) => {
  cpSync(path.join(FIXTURES, release, 'photos'), path.join(env.DATA_DIR, 'photos'), {
    recursive: true,
  });
  const sqlite = new Database(sqliteFile(env.DATA_DIR));
  sqlite.exec(readFileSync(path.join(FIXTURES, release, 'database.sql'), 'utf8'));
  if (env.DATABASE_URL) await copyToPostgres(sqlite, env.DATABASE_URL);
  sqlite.close();
};
