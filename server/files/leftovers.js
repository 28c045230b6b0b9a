// A crash between storing a file and committing its row, or between deleting a row and its file,
// leaves a file that nothing names.
import { mkdir, readdir, rename, rm, stat, utimes } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { prepared } from '../db/queries.js';
import { DAY } from '../time.js';
import { pathOfFile, removeFile } from './store.js';

const SET_ASIDE_FOR_MS = 30 * DAY;
const STORED_NAME = /^[\da-f-]{36}\.\w+$/;
const FILES_A_SLICE = 100;
const PAUSE_MS = 5;

const asideFolder = (dataDir) => path.join(dataDir, 'unclaimed');

const entriesOf = (folder) =>
  readdir(folder).catch((error) =>
    /^ENO(ENT|TDIR)$/.test(error.code) ? [] : Promise.reject(error),
  );

/** Another process on the same folder may have got there first. */
const unlessGone = (error) => (error.code === 'ENOENT' ? undefined : Promise.reject(error));

const isOlderThan = (ms, location) =>
  stat(location).then(({ mtimeMs }) => mtimeMs < Date.now() - ms, unlessGone);

const namedAmong = prepared((db, slots) => {
  const files = Array.from({ length: FILES_A_SLICE }, (_, at) => slots[at]);
  const namedBy = (table) => db.selectFrom(table).select('file').where('file', 'in', files);
  return namedBy('photos').unionAll(namedBy('pictures'));
});

/** Each stored file in a folder, with whether a row names it. */
async function* filesIn(folder, db, signal) {
  const files = (await entriesOf(folder)).filter((name) => STORED_NAME.test(name));
  for (let from = 0; from < files.length; from += FILES_A_SLICE) {
    const slice = files.slice(from, from + FILES_A_SLICE);
    const padded = Array.from({ length: FILES_A_SLICE }, (_, at) => slice[at] ?? '');
    const named = new Set((await namedAmong(db, padded)).map(({ file }) => file));
    yield* slice.map((file) => ({
      file,
      location: path.join(folder, file),
      isNamed: named.has(file),
    }));
    await sleep(PAUSE_MS, undefined, { signal });
  }
}

async function move(from, to) {
  await mkdir(path.dirname(to), { recursive: true });
  await rename(from, to).catch(unlessGone);
}

/**
 * Sets aside the files that no row names, and deletes them a month later. They are not deleted at
 * once, since a wrong DATABASE_URL, or a restore of the wrong dump, makes good photos look the
 * same: a file that is named again goes back.
 */
export async function sweepUnnamed(db, dataDir, signal) {
  for await (const { file, location, isNamed } of filesIn(asideFolder(dataDir), db, signal)) {
    if (isNamed) await move(location, pathOfFile(dataDir, file));
    else if (await isOlderThan(SET_ASIDE_FOR_MS, location)) await rm(location, { force: true });
  }
  const photos = path.join(dataDir, 'photos');
  for (const folder of await entriesOf(photos)) {
    for await (const { file, location, isNamed } of filesIn(
      path.join(photos, folder),
      db,
      signal,
    )) {
      // A newer one may be an upload whose row is about to be committed.
      if (isNamed || !(await isOlderThan(DAY, location))) continue;
      signal.throwIfAborted();
      await utimes(location, new Date(), new Date()).catch(unlessGone);
      await move(location, path.join(asideFolder(dataDir), file));
      // Its resized copies can be made again.
      await removeFile(dataDir, file);
    }
  }
}
