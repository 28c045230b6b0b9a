// Every AsyncStorage key. A user's keys hold her id, so another user's values are never read.
export const FORMAT_KEY = 'format';
export const SETTINGS_KEY = 'settings';
export const LAST_SESSION_KEY = 'last-session';

export const outboxPrefix = (userId) => `outbox/${userId}/`;
export const PHOTOS_PREFIX = 'photos/';

/** Copies of what the server holds. They go at sign-out; the queues above stay. */
export const COPIES_PREFIX = 'copy/';
export const cachePrefix = (userId) => `${COPIES_PREFIX}${userId}/list/`;
export const accessKey = (userId) => `${COPIES_PREFIX}${userId}/access`;
export const cursorKey = (userId) => `${COPIES_PREFIX}${userId}/cursor`;

export const keysUnder = async (storage, prefix) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** The stored JSON, or undefined where it is missing or damaged. */
export function parsed(text) {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
}
