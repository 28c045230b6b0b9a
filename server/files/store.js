import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY } from '../time.js';

const filesFolder = (dataDir) => path.join(dataDir, 'photos');
const incomingFolder = (dataDir) => path.join(dataDir, 'incoming');
export const pathOfFile = (dataDir, file) =>
  path.join(filesFolder(dataDir), file.slice(0, 2), file);

export async function syncToDisk(fileOrFolder) {
  // Windows can sync neither a folder nor a file that is open for reading.
  if (process.platform === 'win32') return;
  const handle = await open(fileOrFolder);
  await handle.sync().finally(() => handle.close());
}

/**
 * Streams a file to disk and gives its name once it is durable. `extension` is asked after the last
 * byte. A file that fails on the way leaves nothing, and a stored one never changes.
 */
export async function storeFile(dataDir, chunks, extension) {
  const name = randomUUID();
  const incoming = path.join(incomingFolder(dataDir), name);
  try {
    await mkdir(path.dirname(incoming), { recursive: true });
    // A write stream could still be opening its file after a failure, and so undo the removal below.
    await writeFile(incoming, chunks, { flush: true, mode: 0o600 });
    const file = `${name}.${extension()}`;
    const folder = path.dirname(pathOfFile(dataDir, file));
    const isNewFolder = await mkdir(folder, { recursive: true });
    await rename(incoming, pathOfFile(dataDir, file));
    await Promise.all(
      (isNewFolder ? [folder, filesFolder(dataDir), dataDir] : [folder]).map(syncToDisk),
    );
    return file;
  } catch (error) {
    await rm(incoming, { force: true });
    throw error;
  }
}

export const removeFile = (dataDir, file) => rm(pathOfFile(dataDir, file), { force: true });

export async function sendFile({ config, reply }, file) {
  const location = pathOfFile(config.dataDir, file);
  const { size } = await stat(location);
  return reply
    .type(file.endsWith('.png') ? 'image/png' : 'image/jpeg')
    .headers({
      'content-length': size,
      'cache-control': 'private, max-age=86400',
      vary: 'Authorization',
    })
    .send(createReadStream(location));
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
