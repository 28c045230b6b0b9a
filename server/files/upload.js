import { PHOTO_MAX_BYTES } from '../../rules/photos.js';
import { findRow } from '../db/queries.js';
import { Refusal } from '../http/refusal.js';
import { record, shapeOf } from '../http/shapes.js';
import { extensionOf, SIGNATURE_BYTES } from './formats.js';
import { shrinkUpload } from './images.js';
import { keepFile, removeFile, withIncoming } from './store.js';

const FORM_OVERHEAD_BYTES = 64 * 1024;
const LIMITS = { fileSize: PHOTO_MAX_BYTES, files: 1, fields: 20, fieldSize: 2048, parts: 21 };

/** A worker's photo is evidence: it is decoded to see that it is whole, and kept as she sent it. */
export const JPEG = {
  extensions: ['jpg'],
  refusal: 'photo_not_jpeg',
  async keep(context, incoming) {
    await shrinkUpload(context, incoming, 'thumb');
    return keepFile(context.config.dataDir, incoming, 'jpg');
  },
};

/** The office's picture is kept only as a clean copy. */
export const PICTURE = {
  extensions: ['jpg', 'png', 'webp'],
  refusal: 'picture_unsupported',
  async keep(context, incoming) {
    const { dataDir } = context.config;
    const bytes = await shrinkUpload(context, incoming, 'full');
    return withIncoming(dataDir, bytes, (clean) => keepFile(dataDir, clean, extensionOf(bytes)));
  },
};

const aboutFile = (code) => new Refusal(code, { field: 'file' });

/** What a route that takes a `file`, and the fields of `form`, adds to its entry. */
export const uploading = (form) => ({
  unmanaged: true,
  schema: {
    consumes: ['multipart/form-data'],
    body: record({
      file: { type: 'string', format: 'binary' },
      ...(form && shapeOf(form).properties),
    }),
  },
});

/** The parts of a form, or a part's bytes. Only a failure to read these is the request's fault. */
async function* fromRequest(source) {
  try {
    yield* source;
  } catch {
    throw new Refusal('bad_request');
  }
}

/** Passes a file's chunks on. One of the wrong type is refused on its first bytes. */
async function* checked(stream, { extensions, refusal }) {
  let start = Buffer.alloc(0);
  const checkType = () => {
    if (!extensions.includes(extensionOf(start))) throw aboutFile(refusal);
  };
  for await (const chunk of fromRequest(stream)) {
    if (start.length < SIGNATURE_BYTES)
      start = Buffer.concat([start, chunk.subarray(0, SIGNATURE_BYTES)]);
    if (start.length >= SIGNATURE_BYTES) checkType();
    if (stream.truncated) break;
    yield chunk;
  }
  if (stream.truncated) throw aboutFile('photo_too_large');
  checkType();
}

const storeChecked = (context, stream, accepted) =>
  withIncoming(context.config.dataDir, checked(stream, accepted), (incoming) =>
    accepted.keep(context, incoming),
  );

async function receive(context, accepted, received) {
  const { request } = context;
  if (!request.isMultipart()) throw aboutFile('field_required');
  if (request.headers['content-length'] > PHOTO_MAX_BYTES + FORM_OVERHEAD_BYTES)
    throw aboutFile('photo_too_large');
  try {
    for await (const part of fromRequest(request.parts({ limits: LIMITS }))) {
      if (part.type === 'file') received.file = await storeChecked(context, part.file, accepted);
      else received.fields[part.fieldname] = part.value;
    }
  } catch (error) {
    // The rest is read and dropped, so that the client gets the answer and not a broken pipe.
    request.raw.unpipe().resume();
    throw error;
  }
  if (!received.file) throw aboutFile('field_required');
}

/** Asks the database, since a transaction that seemed to fail may have committed. */
export async function removeUnlessNamed({ database, config }, table, file) {
  if (!(await findRow(database.read, table, { file }))) await removeFile(config.dataDir, file);
}

/**
 * Takes an upload, and once its file is durable runs `save(db, {file, fields})` in a transaction.
 * Unless a row of `table` then names the file, the file is removed.
 */
export async function takeUpload(context, { accepted, table }, save) {
  const received = { fields: Object.create(null) };
  try {
    await receive(context, accepted, received);
    return await context.database.write((db) => save(db, received));
  } finally {
    if (received.file) await removeUnlessNamed(context, table, received.file);
  }
}
