import { gzipSync } from 'node:zlib';

// Text that compresses unusually well is still bounded, since the phone must parse and store it.
const MOST_COMPRESSION = 32;
const FULL_ENOUGH = 0.94;

/** On a slow link the last three per cent are worth more than the time that they take. */
export const ZLIB_OPTIONS = { level: 9 };

/** What a JSON text costs of a budget. */
export const costOf = (json) =>
  Math.max(gzipSync(json, ZLIB_OPTIONS).length, json.length / MOST_COMPRESSION);

/** Bisects between a number of pieces that fits and one that does not. */
function largestFitting(render, fits, overflows, size) {
  let [low, high] = [fits, overflows];
  while (high - low > 1) {
    const count = Math.floor((low + high) / 2);
    const cost = costOf(render(count));
    if (cost > size) high = count;
    else if (cost >= size * FULL_ENOUGH) return count;
    else low = count;
  }
  return low;
}

/**
 * The JSON of `build(pieces)`, for as many of the pieces as compress into `size` bytes, and at least
 * one. `batches` yields them in order, and is read only as far as needed.
 */
export async function jsonWithin(size, batches, build) {
  const pieces = [];
  const render = (count) => JSON.stringify(build(pieces.slice(0, count)));
  const cut = (fits) => render(largestFitting(render, Math.max(fits, 1), pieces.length, size));
  let [fits, length, measureAt] = [0, 0, size];
  for await (const batch of batches) {
    pieces.push(...batch);
    length += JSON.stringify(batch).length;
    if (length <= measureAt) continue;
    const cost = costOf(render(pieces.length));
    if (cost > size) return cut(fits);
    [fits, measureAt] = [pieces.length, (length * size) / cost];
  }
  const json = render(pieces.length);
  return Buffer.byteLength(json) <= size || costOf(json) <= size ? json : cut(fits);
}
