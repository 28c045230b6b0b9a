import { open, readFile } from 'node:fs/promises';
import path from 'node:path';
import { form, oneOf } from '../../rules/fields.js';
import { found } from '../http/refusal.js';
import { extensionOf, MEDIA_TYPES, SIDES } from './formats.js';
import { shrinkStored } from './images.js';
import { isStored, pathOfFile, pathOfResized, storeResized, unlessMissing } from './store.js';

export const imageQuery = form({ size: oneOf(Object.keys(SIDES)) });

const asImage = (reply, extension) =>
  reply
    .type(MEDIA_TYPES[extension])
    .headers({ 'cache-control': 'private, max-age=86400', vary: 'Authorization' });

async function sendAsStored({ config, reply }, file) {
  const handle = found(await open(pathOfFile(config.dataDir, file)).catch(unlessMissing));
  const { size } = await handle.stat();
  return asImage(reply, path.extname(file).slice(1))
    .header('content-length', size)
    .send(handle.createReadStream());
}

async function resizedBytes(context, file, size) {
  const { dataDir } = context.config;
  const kept = await readFile(pathOfResized(dataDir, file, size)).catch(unlessMissing);
  if (kept || !(await isStored(dataDir, file))) return kept;
  const made = await shrinkStored(context, pathOfFile(dataDir, file), size);
  // A full disk must not stop the picture being shown; the next request makes it again.
  if (made) await storeResized(dataDir, file, size, made).catch(() => {});
  return made;
}

// A whole crew asks for a new picture at the same moment.
const underWay = new Map();

async function sendResized(context, file, size) {
  const key = pathOfResized(context.config.dataDir, file, size);
  if (!underWay.has(key)) {
    underWay.set(
      key,
      resizedBytes(context, file, size).finally(() => underWay.delete(key)),
    );
  }
  const bytes = found(await underWay.get(key));
  return asImage(context.reply, extensionOf(bytes)).send(bytes);
}

/** A worker's photo as she sent it, or its thumbnail. The route's query is `imageQuery`. */
export const sendPhoto = (context, file) =>
  context.query.size === 'thumb'
    ? sendResized(context, file, 'thumb')
    : sendAsStored(context, file);

/** One of the office's pictures, always as a copy without its metadata. */
export function sendPicture(context, { file, isClean }) {
  const size = context.query.size ?? 'full';
  return isClean && size === 'full'
    ? sendAsStored(context, file)
    : sendResized(context, file, size);
}
