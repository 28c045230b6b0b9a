// The order of a list whose rows never move. A row is an object with a `key`.

/** Goes before the first row that was added out of its proper order. */
export const ARRIVALS = { key: 'arrivals' };

/** The `placed` rows, then those of `rows` that are new. It is the same array if none is. */
export function withNewRows(placed, rows) {
  const keys = new Set(placed.map(({ key }) => key));
  const added = rows.filter(({ key }) => !keys.has(key));
  if (added.length === 0) return placed;
  const belongLast = rows.at(-added.length) === added[0];
  return [...placed, ...(belongLast || keys.has(ARRIVALS.key) ? [] : [ARRIVALS]), ...added];
}

/** Each placed row as it is in `rows`. One that has left them stays as it was, marked `isGone`. */
export function currentRows(placed, rows) {
  const byKey = new Map([ARRIVALS, ...rows].map((row) => [row.key, row]));
  return placed.map((row) => byKey.get(row.key) ?? { ...row, isGone: true });
}
