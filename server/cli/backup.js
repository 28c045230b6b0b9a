import { constants, existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { sqliteFile } from '../db/open.js';
import { pathOfFile, syncToDisk } from '../files/store.js';

function reading(file, work) {
  const handle = new Database(file, { readonly: true });
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

/**
 * Copies a serving SQLite database, and the files that it names, into a new data folder. A file is
 * stored before its row and never changes, so the snapshot cannot name one that is missing. The
 * folder gets its name only once it is whole.
 */
export async function backUp({ dataDir, databaseUrl }, target) {
  if (databaseUrl)
    throw new Error('With DATABASE_URL set, back up with pg_dump, then copy DATA_DIR/photos.');
  if (!existsSync(sqliteFile(dataDir)))
    throw new Error(`Check DATA_DIR: there is no database in ${dataDir}.`);
  const folder = path.resolve(target);
  if (existsSync(folder)) throw new Error(`${folder} exists already. Name a new folder.`);

  await mkdir(path.dirname(folder), { recursive: true });
  const partial = await mkdtemp(`${folder}.partial-`);
  try {
    reading(sqliteFile(dataDir), (live) => live.prepare('vacuum into ?').run(sqliteFile(partial)));
    const files = reading(sqliteFile(partial), (copy) =>
      copy.prepare('select file from photos union select file from pictures').pluck().all(),
    );
    const copies = files.map((file) => pathOfFile(partial, file));
    const folders = new Set(copies.map((copy) => path.dirname(copy)));
    for (const one of folders) await mkdir(one, { recursive: true });
    for (const [at, file] of files.entries())
      await copyFile(pathOfFile(dataDir, file), copies[at], constants.COPYFILE_FICLONE);
    for (const entry of [sqliteFile(partial), ...copies, ...folders, partial])
      await syncToDisk(entry);
    await rename(partial, folder);
    await syncToDisk(path.dirname(folder));
    return { folder, files: files.length };
  } catch (error) {
    await rm(partial, { recursive: true, force: true });
    throw error;
  }
}
