import { PHOTOS_PREFIX } from './keys.js';
import { entriesUnder, keysUnder, parsed } from './records.js';

const PHOTO_FORMAT = 1;

const idIn = (key) => key.slice(key.lastIndexOf('/') + 1);

/** One key per queued photo. Its file is named by its id, since an iOS update moves the folder. */
export function photoRecords(storage, userId) {
  const prefix = `${PHOTOS_PREFIX}${userId}/`;
  return {
    /** A failed read throws. A record that cannot be decoded is a failed photo, and keeps its file. */
    async load() {
      const entries = await entriesUnder(storage, prefix);
      return entries.map(([id, text]) => {
        const photo = parsed(text);
        return photo?.format === PHOTO_FORMAT ? photo : { id, failure: { code: 'unreadable' } };
      });
    },
    save: (photo) =>
      storage.setItem(prefix + photo.id, JSON.stringify({ ...photo, format: PHOTO_FORMAT })),
    remove: ({ id }) => storage.removeItem(prefix + id),
    /** The photos that any user of this phone has queued. */
    everyId: async () => (await keysUnder(storage, PHOTOS_PREFIX)).map(idIn),
  };
}
