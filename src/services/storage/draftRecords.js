import { DRAFTS_PREFIX } from './keys.js';
import { entriesUnder, parsed } from './records.js';

const draftsUnder = async (storage, prefix) =>
  (await entriesUnder(storage, prefix)).map(([name, text]) => [name, parsed(text)]);

/** One key per unsent form, holding `{id, values, savedAt}`. Like her outbox, they outlive a sign-out. */
export function draftRecords(storage, userId) {
  const prefix = `${DRAFTS_PREFIX}${userId}/`;
  return {
    /** Each `[name, draft]`. A damaged one has no draft. */
    load: () => draftsUnder(storage, prefix),
    save: (name, draft) => storage.setItem(prefix + name, JSON.stringify(draft)),
    remove: (name) => storage.removeItem(prefix + name),
  };
}

/** The photos that any user of this phone has in a draft. */
export const everyDraftPhotoId = async (storage) =>
  (await draftsUnder(storage, DRAFTS_PREFIX)).flatMap(([, draft]) => draft?.values?.photoIds ?? []);
