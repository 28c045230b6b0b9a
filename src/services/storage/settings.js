import { SETTINGS_KEY } from './keys.js';
import { parsed } from './records.js';

export const loadSettings = async (storage) => parsed(await storage.getItem(SETTINGS_KEY)) ?? {};

export const saveSettings = (storage, settings) =>
  storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
