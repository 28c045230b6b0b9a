import { constants } from 'node:fs';
import { access, mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { lockFile } from '../db/lockFile.js';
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
  // A second server would not wake the first one's phones.
  const unlock = lockFile(path.join(dataDir, 'serve.lock'));
  if (!unlock) throw new Error(`another server is using ${dataDir}. SQLite takes only one.`);
  return unlock;
}
