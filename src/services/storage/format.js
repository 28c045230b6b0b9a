import { FORMAT_KEY } from './keys.js';
import { upgradeFromFormat1 } from './upgrade.js';

export const FORMAT_VERSION = 2;

export class NewerFormat extends Error {}

/**
 * Runs before anything else is read. A newer release's data is refused untouched. The keychain
 * outlives an iOS reinstall, so `onFirstLaunch` clears it before the format is recorded.
 */
export async function openFormat(storage, onFirstLaunch) {
  const version = await storage.getItem(FORMAT_KEY);
  if (Number(version) > FORMAT_VERSION) throw new NewerFormat();
  if (Number(version) === FORMAT_VERSION) return;
  const recordFormat = () => storage.setItem(FORMAT_KEY, String(FORMAT_VERSION));
  if (version !== null) return upgradeFromFormat1(storage, recordFormat);
  await onFirstLaunch();
  await recordFormat();
}
