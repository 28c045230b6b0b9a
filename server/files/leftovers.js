// A crash between storing a file and committing its row, or between deleting a row and its file,
// leaves a file that no row names. With the wrong database every photo looks the same, so such
// files are only ever removed on request.
import { mkdir, readdir, rename, rmdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { MINUTE } from '../time.js';
import { filesFolder, pathOfFile, unlessMissing } from './store.js';

/** The tables whose `file` column names a stored file. */
export const FILE_TABLES = ['pictures', 'photos'];

const STORED_NAME = /^[\da-f-]{36}\.\w+$/;
// A newer file may be an upload whose row is about to be committed.
const UPLOAD_MAX_MS = 60 * MINUTE;

const storedFilesIn = async (folder) =>
  ((await readdir(folder, { recursive: true }).catch(unlessMissing)) ?? [])
    .map((entry) => path.basename(entry))
    .filter((name) => STORED_NAME.test(name));

/** Puts back the files that release 0.2.0 set aside for deletion. */
export async function restoreUnclaimed(dataDir) {
  const folder = path.join(dataDir, 'unclaimed');
  for (const file of await storedFilesIn(folder)) {
    await mkdir(path.dirname(pathOfFile(dataDir, file)), { recursive: true });
    // Another server on the same folder may have got there first.
    await rename(path.join(folder, file), pathOfFile(dataDir, file)).catch(unlessMissing);
  }
  // It stays if it holds anything else.
  await rmdir(folder).catch(() => {});
}

/** The stored files that no row names, as `{file, bytes, storedAt}`, and how many `others` there are. */
export async function findUnnamed(db, dataDir) {
  const stored = await storedFilesIn(filesFolder(dataDir));
  const candidates = new Set(stored);
  for (const table of FILE_TABLES)
    for (const { file } of await db.selectFrom(table).select('file').execute())
      candidates.delete(file);

  const unnamed = [];
  for (const file of [...candidates].sort()) {
    const stats = await stat(pathOfFile(dataDir, file)).catch(unlessMissing);
    if (stats?.mtimeMs < Date.now() - UPLOAD_MAX_MS)
      unnamed.push({ file, bytes: stats.size, storedAt: stats.mtime.toISOString() });
  }
  return { unnamed, others: stored.length - unnamed.length };
}
