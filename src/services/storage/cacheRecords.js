import { cachePrefix, COPIES_PREFIX, cursorKey, keysUnder, parsed } from './keys.js';

// Android cannot read back a row of 2 MB. A longer list lives in memory only.
const LONGEST_ROW = 900_000;

/** A page is one window of one list: `{companyId, collection, from, to, etag, fetchedAt, rows}`. */
export const pageName = ({ companyId, collection, from, to }) =>
  [companyId, collection, from, to].join('/');

export function cacheRecords(storage, userId) {
  const keyOf = (page) => cachePrefix(userId) + pageName(page);
  return {
    async load() {
      const entries = await storage.multiGet(await keysUnder(storage, cachePrefix(userId)));
      return entries.map(([, text]) => parsed(text)).filter((page) => Array.isArray(page?.rows));
    },
    async save(page) {
      const text = JSON.stringify(page);
      await (text.length > LONGEST_ROW
        ? storage.removeItem(keyOf(page))
        : storage.setItem(keyOf(page), text));
    },
    remove: (page) => storage.removeItem(keyOf(page)),
  };
}

/** Losing the cursor costs one extra refresh, so its faults are not worth reporting. */
export const cursorRecord = (storage, userId) => ({
  load: () => storage.getItem(cursorKey(userId)).then(parsed, () => undefined),
  save: (cursor) => storage.setItem(cursorKey(userId), String(cursor)).catch(() => {}),
});

export const clearCopies = async (storage) =>
  storage.multiRemove(await keysUnder(storage, COPIES_PREFIX));
