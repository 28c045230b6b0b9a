import { FORMAT_VERSION } from './format.js';
import { keysUnder, parsed, PHOTOS_PREFIX } from './keys.js';

const idIn = (key) => key.slice(key.lastIndexOf('/') + 1);

/** One key per queued photo. Its file is named by its id, since an iOS update moves the folder. */
export function photoRecords(storage, userId) {
  const prefix = `${PHOTOS_PREFIX}${userId}/`;
  return {
    /** A failed read throws. A record that cannot be decoded is a failed photo, and keeps its file. */
    async load() {
      const entries = await storage.multiGet(await keysUnder(storage, prefix));
      return entries.map(([key, text]) => {
        const photo = parsed(text);
        return photo?.format === FORMAT_VERSION
          ? photo
          : { id: idIn(key), failure: { code: 'unreadable' } };
      });
    },
    save: (photo) =>
      storage.setItem(prefix + photo.id, JSON.stringify({ ...photo, format: FORMAT_VERSION })),
    remove: ({ id }) => storage.removeItem(prefix + id),
    /** The photos that any user of this phone has queued. */
    everyId: async () => (await keysUnder(storage, PHOTOS_PREFIX)).map(idIn),
  };
}
