export const REQUEST_BACKOFF = { firstMs: 1000, longestMs: 60_000 };
export const PHOTO_BACKOFF = { firstMs: 5000, longestMs: 600_000 };

/** The wait after this many failures in a row: doubling, with jitter, and never under `Retry-After`. */
export function retryDelay({ firstMs, longestMs }, failures, { random, retryAfterMs = 0 }) {
  const doubled = firstMs * 2 ** (failures - 1) * (1 + random / 5);
  return Math.max(Math.min(doubled, longestMs), retryAfterMs);
}
