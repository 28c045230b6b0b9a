import { FORMAT_KEY } from './keys.js';

export const FORMAT_VERSION = 1;

export class NewerFormat extends Error {}

/**
 * Runs before anything else is read. A newer release's data is refused untouched. The keychain
 * outlives an iOS reinstall, so `onFirstLaunch` clears it before the format is recorded.
 */
export async function openFormat(storage, onFirstLaunch) {
  const version = await storage.getItem(FORMAT_KEY);
  if (Number(version) > FORMAT_VERSION) throw new NewerFormat();
  if (version !== null) return;
  await onFirstLaunch();
  await storage.setItem(FORMAT_KEY, String(FORMAT_VERSION));
}
