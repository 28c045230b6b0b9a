// Format 2 was written before jobs, notices and photos named their offers. Its outbox and its photo
// queue need no change: the server finds the offer of a write that names none.
import { COPIES_PREFIX, cursorKey } from './keys.js';
import { keysUnder, parsed } from './records.js';

const PROGRESS_KEY = /\/lists\/.+\/progress$/;
const OLD_CURSOR_KEY = /^([^/]+)\/feed$/;

/** Each list stays on screen, and is fetched again for the fields that its records have gained. */
async function fetchAgain(storage, key) {
  const progress = parsed(await storage.getItem(key));
  if (progress) await storage.setItem(key, JSON.stringify({ ...progress, after: '' }));
}

/** The cursor now outlives sign-out. With no room for it, the phone starts her feed over. */
async function moveCursor(storage, key, userId) {
  await storage.setItem(cursorKey(userId), await storage.getItem(key)).catch(() => {});
  await storage.removeItem(key);
}

/** Every step can be repeated, so an upgrade that is cut short starts over with nothing lost. */
export async function upgradeFromFormat2(storage) {
  for (const key of await keysUnder(storage, COPIES_PREFIX)) {
    const [, userId] = OLD_CURSOR_KEY.exec(key.slice(COPIES_PREFIX.length)) ?? [];
    if (userId) await moveCursor(storage, key, userId);
    if (PROGRESS_KEY.test(key)) await fetchAgain(storage, key);
  }
}
