import { EventEmitter } from 'node:events';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

export const sqliteFile = (dataDir) => path.join(dataDir, 'crew.sqlite');

/**
 * Opens and migrates the database. `read` runs queries, `write(work)` runs `work` in a transaction
 * and resolves after its commit, and `wakeUps` emits a user's id after a commit that woke her.
 */
export async function openDatabase({ databaseUrl, dataDir }) {
  const wakeUps = new EventEmitter().setMaxListeners(0);
  const onWake = (userId) =>
    (userId ? [userId] : wakeUps.eventNames()).forEach((id) => wakeUps.emit(id));
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const db = databaseUrl
    ? await openPostgres(databaseUrl, onWake)
    : openSqlite(sqliteFile(dataDir), onWake);
  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return { ...db, wakeUps, wakeAll: () => onWake() };
}
