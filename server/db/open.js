import { EventEmitter } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { migrate, MIGRATIONS } from './migrate.js';
import { openPostgres, openPostgresReader } from './postgres.js';
import { openSqlite, openSqliteReader } from './sqlite.js';

export const sqliteFile = (dataDir) => path.join(dataDir, 'crew.sqlite');

export function requireSqlite(dataDir) {
  if (!existsSync(sqliteFile(dataDir))) throw new Error(`there is no database in ${dataDir}.`);
}

/** The database as it is, without migrating it. */
export async function connect(config, { mustExist, onWake = () => {} } = {}) {
  const { databaseUrl, dataDir, databaseTimeoutMs } = config;
  if (databaseUrl) return openPostgres(config, onWake);
  if (mustExist) requireSqlite(dataDir);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(sqliteFile(dataDir), databaseTimeoutMs, onWake);
}

/**
 * Opens and migrates the database, and makes it first unless it `mustExist`. `read` runs queries,
 * `write(work)` runs `work` in a transaction and resolves after its commit, and `wakeUps` emits a
 * name after a commit that called `wake` with it. `onStep` is as for `migrate`.
 */
export async function openDatabase(config, { mustExist, onStep } = {}) {
  const wakeUps = new EventEmitter().setMaxListeners(0);
  const onWake = (name) => (name ? [name] : wakeUps.eventNames()).forEach((it) => wakeUps.emit(it));
  const db = await connect(config, { mustExist, onWake });
  try {
    await migrate(db, MIGRATIONS, { mustExist, onStep });
  } catch (error) {
    await db.close();
    throw error;
  }
  return { ...db, wakeUps, wakeAll: () => onWake() };
}

/** `{read, close}` over a database that `openDatabase` has opened, for another thread. */
export const openReader = (config) =>
  config.databaseUrl ? openPostgresReader(config) : openSqliteReader(sqliteFile(config.dataDir));
