import { randomUUID } from 'node:crypto';
import { access, mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY } from '../time.js';
import { SIDES } from './formats.js';

export const filesFolder = (dataDir) => path.join(dataDir, 'photos');
const incomingFolder = (dataDir) => path.join(dataDir, 'incoming');
export const pathOfFile = (dataDir, file) =>
  path.join(filesFolder(dataDir), file.slice(0, 2), file);
export const pathOfResized = (dataDir, file, size) =>
  path.join(dataDir, 'resized', file.slice(0, 2), `${file}.${size}`);

export function unlessMissing(error) {
  if (error.code !== 'ENOENT') throw error;
}

export const isStored = (dataDir, file) =>
  access(pathOfFile(dataDir, file)).then(
    () => true,
    () => false,
  );

export async function syncToDisk(fileOrFolder) {
  // Windows can sync neither a folder nor a file that is open for reading.
  if (process.platform === 'win32') return;
  const handle = await open(fileOrFolder);
  await handle.sync().finally(() => handle.close());
}

/**
 * Writes `content`, bytes or a stream of them, to a file that lasts only while `work(location)` runs,
 * unless that moves it away. A file that fails on the way leaves nothing.
 */
export async function withIncoming(dataDir, content, work) {
  const location = path.join(incomingFolder(dataDir), randomUUID());
  try {
    await mkdir(incomingFolder(dataDir), { recursive: true });
    // A write stream could still be opening its file after a failure, and so undo the removal below.
    await writeFile(location, content, { flush: true, mode: 0o600 });
    return await work(location);
  } finally {
    await rm(location, { force: true });
  }
}

/** Moves an incoming file into the store, where it never changes, and gives its name once it is durable. */
export async function keepFile(dataDir, incoming, extension) {
  const file = `${path.basename(incoming)}.${extension}`;
  const folder = path.dirname(pathOfFile(dataDir, file));
  const isNewFolder = await mkdir(folder, { recursive: true });
  await rename(incoming, pathOfFile(dataDir, file));
  await Promise.all(
    (isNewFolder ? [folder, filesFolder(dataDir), dataDir] : [folder]).map(syncToDisk),
  );
  return file;
}

export async function storeResized(dataDir, file, size, bytes) {
  const location = pathOfResized(dataDir, file, size);
  await mkdir(path.dirname(location), { recursive: true });
  await withIncoming(dataDir, bytes, (incoming) => rename(incoming, location));
  // The original may have been removed while this was being made.
  if (!(await isStored(dataDir, file))) await rm(location, { force: true });
}

/** Removes a stored file and its resized copies. */
export async function removeFile(dataDir, file) {
  await rm(pathOfFile(dataDir, file), { force: true });
  for (const size of Object.keys(SIDES))
    await rm(pathOfResized(dataDir, file, size), { force: true });
}

/** Removes the half-written files that a crash left. */
export async function sweepIncoming(dataDir) {
  await mkdir(incomingFolder(dataDir), { recursive: true });
  for (const name of await readdir(incomingFolder(dataDir))) {
    const location = path.join(incomingFolder(dataDir), name);
    const touchedAt = await stat(location).then(({ mtimeMs }) => mtimeMs, Date.now);
    if (touchedAt < Date.now() - DAY) await rm(location, { force: true });
  }
}
