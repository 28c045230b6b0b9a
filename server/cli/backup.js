import { constants, existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { lockFile } from '../db/lockFile.js';
import { requireSqlite, sqliteFile } from '../db/open.js';
import { refuseMovedSqlite } from '../files/dataFolder.js';
import { rethrowNamingDisk } from '../files/disk.js';
import { FILE_TABLES } from '../files/leftovers.js';
import { pathOfFile, syncToDisk } from '../files/store.js';
import { blaming } from '../opening.js';

const PARTIAL = /\.partial-[\dA-Za-z]{6}$/;
const UNREADABLE = new Set(['ENOENT', 'EACCES', 'EISDIR', 'EIO']);

const lockOf = (folder) => path.join(folder, 'backup.lock');

function reading(dataDir, work) {
  const handle = new Database(sqliteFile(dataDir), { readonly: true });
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

// Pictures come first, since only they can be removed while the copying goes on.
const filesNamedIn = (dataDir) =>
  reading(dataDir, (db) =>
    FILE_TABLES.flatMap((table) =>
      db.prepare(`select file from ${table} order by file`).pluck().all(),
    ),
  );

/** Removes what killed backups left in `parent`. A running one holds its lock before it has a database. */
async function removeAbandoned(parent) {
  for (const name of await readdir(parent)) {
    const folder = path.join(parent, name);
    if (!PARTIAL.test(name) || !existsSync(sqliteFile(folder))) continue;
    const unlock = lockFile(lockOf(folder));
    if (!unlock) continue;
    unlock();
    await rm(folder, { recursive: true, force: true });
  }
}

/** Copies those of `files` that are not there yet, and gives the ones that cannot be read. */
async function copyFiles({ dataDir, partial, signal }, files) {
  const missing = [];
  for (const file of files) {
    signal.throwIfAborted();
    const copy = pathOfFile(partial, file);
    if (existsSync(copy)) continue;
    await mkdir(path.dirname(copy), { recursive: true });
    try {
      await copyFile(pathOfFile(dataDir, file), copy, constants.COPYFILE_FICLONE);
    } catch (error) {
      if (!UNREADABLE.has(error.code)) throw error;
      missing.push(file);
    }
  }
  return missing;
}

/** Takes a snapshot and its files. If the office removed one of them meanwhile, it takes a newer one. */
async function copyData({ dataDir, partial, signal }) {
  await rm(sqliteFile(partial), { force: true });
  reading(dataDir, (live) => live.prepare('vacuum into ?').run(sqliteFile(partial)));
  const files = filesNamedIn(partial);
  const missing = await copyFiles({ dataDir, partial, signal }, files);
  const stillNamed = new Set(missing.length > 0 ? filesNamedIn(dataDir) : []);
  if (!missing.every((file) => stillNamed.has(file))) return copyData({ dataDir, partial, signal });

  const lost = new Set(missing);
  const copies = files.filter((file) => !lost.has(file)).map((file) => pathOfFile(partial, file));
  const folders = new Set(copies.map((copy) => path.dirname(copy)));
  const parents = new Set([...folders].map((folder) => path.dirname(folder)));
  for (const entry of [sqliteFile(partial), ...copies, ...folders, ...parents, partial]) {
    signal.throwIfAborted();
    await syncToDisk(entry);
  }
  return { files: copies.length, missing: missing.map((file) => pathOfFile(dataDir, file)) };
}

/**
 * Copies a serving SQLite database, and the files that it names, into a new data folder, which gets
 * its name only once it is done. `missing` lists the files that the live folder has lost.
 */
export async function backUp({ dataDir, databaseUrl }, target, signal) {
  if (databaseUrl)
    throw new Error('With DATABASE_URL set, back up with pg_dump, then copy DATA_DIR/photos.');
  await blaming('DATA_DIR', () => {
    requireSqlite(dataDir);
    refuseMovedSqlite(dataDir);
  });
  const folder = path.resolve(target);
  if (existsSync(folder)) throw new Error(`${folder} exists already. Name a new folder.`);

  await mkdir(path.dirname(folder), { recursive: true });
  await removeAbandoned(path.dirname(folder));
  const namingDisk = (error) => rethrowNamingDisk(error, dataDir, path.dirname(folder));
  const partial = await mkdtemp(`${folder}.partial-`).catch(namingDisk);
  let unlock;
  try {
    unlock = lockFile(lockOf(partial));
    const { files, missing } = await copyData({ dataDir, partial, signal });
    // Windows cannot rename a folder in which a file is open.
    if (process.platform === 'win32') unlock();
    await rename(partial, folder);
    await rm(lockOf(folder));
    await syncToDisk(path.dirname(folder));
    return { folder, files, missing };
  } catch (error) {
    namingDisk(error);
  } finally {
    unlock?.();
    await rm(partial, { recursive: true, force: true });
  }
}
