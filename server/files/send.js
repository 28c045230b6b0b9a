import { open, readFile } from 'node:fs/promises';
import path from 'node:path';
import { form, oneOf } from '../../rules/fields.js';
import { found } from '../http/refusal.js';
import { extensionOf, MEDIA_TYPES, SIDES } from './formats.js';
import { shrinkStored } from './images.js';
import { isStored, pathOfFile, pathOfResized, storeResized } from './store.js';

export const imageQuery = form({ size: oneOf(Object.keys(SIDES)) });

const asImage = (reply, extension) =>
  reply
    .type(MEDIA_TYPES[extension])
    .headers({ 'cache-control': 'private, max-age=86400', vary: 'Authorization' });

function unlessMissing(error) {
  if (error.code !== 'ENOENT') throw error;
}

async function sendAsStored({ config, reply }, file) {
  const handle = found(await open(pathOfFile(config.dataDir, file)).catch(unlessMissing));
  const { size } = await handle.stat();
  return asImage(reply, path.extname(file).slice(1))
    .header('content-length', size)
    .send(handle.createReadStream());
}

async function resizedBytes(dataDir, file, size) {
  const kept = await readFile(pathOfResized(dataDir, file, size)).catch(unlessMissing);
  if (kept || !(await isStored(dataDir, file))) return kept;
  const made = await shrinkStored(pathOfFile(dataDir, file), size);
  // A full disk must not stop her seeing it; the next request makes it again.
  if (made) await storeResized(dataDir, file, size, made).catch(() => {});
  return made;
}

// A whole crew asks for a new picture at the same moment.
const underWay = new Map();

async function sendResized({ config: { dataDir }, reply }, file, size) {
  const key = pathOfResized(dataDir, file, size);
  if (!underWay.has(key)) {
    underWay.set(
      key,
      resizedBytes(dataDir, file, size).finally(() => underWay.delete(key)),
    );
  }
  const bytes = found(await underWay.get(key));
  return asImage(reply, extensionOf(bytes)).send(bytes);
}

/** A worker's photo as she sent it, or its thumbnail. The route's query is `imageQuery`. */
export const sendPhoto = (context, file) =>
  context.query.size === 'thumb'
    ? sendResized(context, file, 'thumb')
    : sendAsStored(context, file);

/** One of the office's pictures, which never leaves as it came. */
export function sendPicture(context, { file, isClean }) {
  const size = context.query.size ?? 'full';
  return isClean && size === 'full'
    ? sendAsStored(context, file)
    : sendResized(context, file, size);
}
