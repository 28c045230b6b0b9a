import { FORMAT_KEY } from './keys.js';
import { upgradeFromFormat1 } from './upgradeFormat1.js';
import { upgradeFromFormat2 } from './upgradeFormat2.js';

const FORMAT_VERSION = 3;

export class NewerFormat extends Error {}

/**
 * Runs before anything else is read. A newer release's data is refused untouched. The keychain
 * outlives an iOS reinstall, so `onFirstLaunch` clears it before the format is recorded.
 */
export async function openFormat(storage, onFirstLaunch) {
  const version = await storage.getItem(FORMAT_KEY);
  if (Number(version) > FORMAT_VERSION) throw new NewerFormat();
  if (Number(version) === FORMAT_VERSION) return;
  const recordFormat = (format) => storage.setItem(FORMAT_KEY, String(format));
  if (version === null) await onFirstLaunch();
  else {
    if (Number(version) !== 2) await upgradeFromFormat1(storage, () => recordFormat(2));
    await upgradeFromFormat2(storage);
  }
  await recordFormat(FORMAT_VERSION);
}
