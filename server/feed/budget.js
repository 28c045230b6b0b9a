import { gzipSync } from 'node:zlib';

// Text that compresses unusually well is still bounded, since the phone must parse and store it.
const MOST_COMPRESSION = 32;
const FULL_ENOUGH = 0.94;

/** On a slow link the last three per cent are worth more than the time that they take. */
export const ZLIB_OPTIONS = { level: 9 };

/** What a JSON text costs of a budget. */
export const costOf = (json) =>
  Math.max(gzipSync(json, ZLIB_OPTIONS).length, json.length / MOST_COMPRESSION);

/** Closes in on the budget from a `{count, cost}` that fits and one that does not. */
function fullest(measure, fitting, overflowing, size) {
  let [low, high] = [fitting, overflowing];
  while (high.count - low.count > 1 && low.cost < size * FULL_ENOUGH) {
    const share = ((size * (1 + FULL_ENOUGH)) / 2 - low.cost) / (high.cost - low.cost);
    // Each try takes at least a twentieth off, so one huge piece cannot make this crawl.
    const step = (high.count - low.count) * Math.min(Math.max(share, 0.05), 0.95);
    const tried = measure(low.count + Math.max(Math.floor(step), 1));
    if (tried.cost > size) high = tried;
    else low = tried;
  }
  return low.count > 0 ? low : measure(1);
}

/**
 * The JSON of `build(pieces)`, for as many of the pieces as compress into `size` bytes, and at least
 * one. `batches` yields them in order, and is read only as far as needed.
 */
export async function jsonWithin(size, batches, build) {
  const pieces = [];
  const render = (count) => JSON.stringify(build(pieces.slice(0, count)));
  const measure = (count, json = render(count)) => ({ count, json, cost: costOf(json) });
  let fitting = { count: 0, cost: 0 };
  let [length, measureAt] = [0, size];
  for await (const batch of batches) {
    pieces.push(...batch);
    length += JSON.stringify(batch).length;
    if (length <= measureAt) continue;
    const all = measure(pieces.length);
    if (all.cost > size) return fullest(measure, fitting, all, size).json;
    [fitting, measureAt] = [all, (length * size) / all.cost];
  }
  const json = render(pieces.length);
  if (Buffer.byteLength(json) <= size) return json;
  const all = measure(pieces.length, json);
  return all.cost <= size ? json : fullest(measure, fitting, all, size).json;
}
