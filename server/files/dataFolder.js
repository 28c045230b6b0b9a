import { constants, existsSync } from 'node:fs';
import { access, mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { lockFile } from '../db/lockFile.js';
import { sqliteFile } from '../db/open.js';
import { openSqliteReader } from '../db/sqlite.js';
import { restoreUnclaimed } from './leftovers.js';

const OUR_ENTRIES = /^(crew\.sqlite|(photos|incoming|resized|serve\.lock)$)/;

/** Says at once what the first upload or write would otherwise find out. */
async function requireWritable(dataDir) {
  const entries = (await readdir(dataDir)).filter((name) => OUR_ENTRIES.test(name));
  for (const location of [dataDir, ...entries.map((name) => path.join(dataDir, name))]) {
    await access(location, constants.W_OK).catch(({ code }) => {
      // SQLite's side files go when its last connection closes.
      if (code !== 'ENOENT') throw new Error(`${location} is read-only for this user (${code}).`);
    });
  }
}

/** Makes the data folder ready to be served, and gives the function that lets go of it. */
export async function claimDataFolder({ dataDir, databaseUrl }) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await requireWritable(dataDir);
  await restoreUnclaimed(dataDir);
  if (databaseUrl) return () => {};
  // On SQLite, a second server would not wake the first one's phones.
  const unlock = lockFile(path.join(dataDir, 'serve.lock'));
  if (!unlock) throw new Error(`another server is using ${dataDir}. Stop it first.`);
  return unlock;
}

/** The file that `move` leaves beside a SQLite database which is out of date from then on. */
export const movedMarker = (dataDir) => path.join(dataDir, 'moved-to-postgres');

export function refuseMovedSqlite(dataDir) {
  if (!existsSync(movedMarker(dataDir))) return;
  throw new Error(
    `this database was moved to PostgreSQL, so set DATABASE_URL. To use it as it was before the move, delete ${movedMarker(dataDir)}.`,
  );
}

export const hasCompany = async (db) =>
  Boolean(await db.selectFrom('companies').select('id').limit(1).executeTakeFirst());

/** Serving an empty PostgreSQL in place of a used SQLite database would sign every phone out. */
export async function refuseEmptyPostgres(db, dataDir) {
  if (!existsSync(sqliteFile(dataDir)) || (await hasCompany(db))) return;
  const sqlite = openSqliteReader(sqliteFile(dataDir));
  // A file whose first start failed has no tables.
  const unlessBlank = (error) => error.code !== 'SQLITE_ERROR' && Promise.reject(error);
  if (!(await hasCompany(sqlite.read).catch(unlessBlank).finally(sqlite.close))) return;
  throw new Error(
    `that database is empty, while ${sqliteFile(dataDir)} holds companies. Copy them with "cleaning-crew-field move --to URL".`,
  );
}
