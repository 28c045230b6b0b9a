import { COPIES_PREFIX } from './keys.js';

// Android cannot read back a row of 2 MB.
const LONGEST_ROW = 900_000;

/** The disk refused a write, most likely because it is full. */
export class NotSaved extends Error {
  constructor(cause) {
    super(cause.message, { cause });
  }
}

/** The stored JSON, or undefined where it is missing or damaged. */
export function parsed(text) {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
}

export function asRow(value) {
  const text = JSON.stringify(value);
  if (text.length > LONGEST_ROW) throw new Error('Too long for one row.');
  return text;
}

export const keysUnder = async (storage, prefix) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** Each `[the rest of its key, its text]`. */
export async function entriesUnder(storage, prefix) {
  const entries = await storage.multiGet(await keysUnder(storage, prefix));
  return entries.map(([key, text]) => [key.slice(prefix.length), text]);
}

/** One JSON value under one key. */
export function jsonRecord(storage, key) {
  const save = async (value) => storage.setItem(key, asRow(value));
  const remove = () => storage.removeItem(key);
  return {
    load: async () => parsed(await storage.getItem(key)),
    save,
    remove,
    /** For a copy that can be fetched again, where none is better than an outdated one. */
    saveOrRemove: (value) => save(value).catch(remove),
  };
}

export const clearCopies = async (storage) =>
  storage.multiRemove(await keysUnder(storage, COPIES_PREFIX));
