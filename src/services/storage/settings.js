import { SETTINGS_PREFIX, UNOWNED_SETTINGS_KEY } from './keys.js';
import { entriesUnder, jsonRecord, parsed } from './records.js';

/** Every user's settings by her id, and the `unowned` ones that the first release may have left. */
export async function loadSettings(storage) {
  const entries = await entriesUnder(storage, SETTINGS_PREFIX);
  return {
    byUser: new Map(entries.map(([userId, text]) => [userId, parsed(text)])),
    unowned: await jsonRecord(storage, UNOWNED_SETTINGS_KEY).load(),
  };
}

export const saveSettings = (storage, userId, settings) =>
  jsonRecord(storage, SETTINGS_PREFIX + userId).save(settings);

export const removeUnownedSettings = (storage) => storage.removeItem(UNOWNED_SETTINGS_KEY);
