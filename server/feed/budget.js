import { gzipSync } from 'node:zlib';

// No more JSON than this many times the budget is read, since the phone must also parse and store it.
const MOST_COMPRESSION = 16;
// The first records compress worst, so a cut in exact proportion would still be too long.
const CUT_TO = 0.9;

/** On a slow link the last three per cent are worth more than the time that they take. */
export const ZLIB_OPTIONS = { level: 9 };

/**
 * The JSON of `build(pieces)`, for about as many of the pieces as compress into `size` bytes, and at
 * least one. `batches` yields them in order, and is read only as far as needed.
 */
export async function jsonWithin(size, batches, build) {
  const pieces = [];
  let length = 0;
  for await (const batch of batches) {
    pieces.push(...batch);
    length += JSON.stringify(batch.map(({ record }) => record)).length;
    if (length > size * MOST_COMPRESSION) break;
  }
  for (;;) {
    const json = JSON.stringify(build(pieces));
    if (pieces.length <= 1 || Buffer.byteLength(json) <= size) return json;
    const cost = gzipSync(json, ZLIB_OPTIONS).length;
    if (cost <= size) return json;
    pieces.length = Math.max(Math.floor((pieces.length * CUT_TO * size) / cost), 1);
  }
}
