import { writeFile } from 'node:fs/promises';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { applyMigrations } from '../db/migrate.js';
import { connect, openDatabase, requireSqlite, sqliteFile } from '../db/open.js';
import { claimDataFolder, hasCompany, movedMarker } from '../files/dataFolder.js';
import { upgradeProgress } from '../files/disk.js';
import { blaming, blamingDataDir } from '../opening.js';
import { copyTables, firstDifference, tablesOf } from './copyTables.js';

/** Gives a function that counts rows, and reports each further tenth of `total`. */
function progress(report, verb, total) {
  let done = 0;
  const tenths = () => Math.floor((10 * done) / total);
  return (rows) => {
    const before = tenths();
    done += rows;
    if (tenths() > before) report(`${verb} ${done} of ${total} rows.`);
  };
}

const postgresTables = async (tx) =>
  (
    await sql`select tablename from pg_tables where schemaname = current_schema()`.execute(tx)
  ).rows.map(({ tablename }) => tablename);

/** A database that a server has started on, but that never had a company, counts as empty. */
const isEmpty = async (tx, present) =>
  present.length === 0 ||
  (['format', 'companies'].every((name) => present.includes(name)) && !(await hasCompany(tx)));

/** It all happens in one transaction, so a move that is killed leaves the target as it was. */
async function copyInto(target, sqlite, report) {
  const tables = tablesOf(sqlite);
  const rows = tables.reduce((sum, table) => sum + table.rows, 0);
  await target.changeSchema(async (tx) => {
    const both = { sqlite, tables, tx };
    const check = () => firstDifference(both, progress(report, 'Checked', rows));
    const present = await postgresTables(tx);
    if (await isEmpty(tx, present)) {
      await applyMigrations(tx, target);
      await copyTables(both, progress(report, 'Copied', rows));
      const differing = await check();
      if (differing) throw new Error(`the copy of ${differing} differs, so nothing was moved.`);
      return;
    }
    // A move that was killed just after its commit has left an exact copy.
    const isCopy = tables.every(({ name }) => present.includes(name)) && !(await check());
    if (!isCopy) throw new Error('that database is not empty. Nothing was changed.');
  });
  return { tables: tables.length, rows };
}

/** Moves the SQLite database of a stopped server to PostgreSQL. The pictures stay in `dataDir`. */
export async function moveToPostgres(config, databaseUrl, report) {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl))
    throw new Error('Check --to: it must be a postgres:// address.');
  const source = { ...config, databaseUrl: undefined };
  const releaseFolder = await blamingDataDir(source, async () => {
    requireSqlite(source.dataDir);
    const release = await claimDataFolder(source);
    await (await openDatabase(source, { onStep: upgradeProgress(source, report) })).close();
    return release;
  });
  const sqlite = new Database(sqliteFile(source.dataDir));
  const target = await connect({ ...config, databaseUrl });
  try {
    // No other command can now write what the copy would miss.
    sqlite.exec('BEGIN IMMEDIATE');
    const counts = await blaming('--to', () => copyInto(target, sqlite, report));
    await writeFile(movedMarker(source.dataDir), '', { flush: true });
    report('Moved. Set DATABASE_URL to that address, keep DATA_DIR, and start the server.');
    return counts;
  } finally {
    await target.close();
    sqlite.close();
    releaseFolder();
  }
}
