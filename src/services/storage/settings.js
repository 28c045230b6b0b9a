import { parsed, SETTINGS_KEY } from './keys.js';

export const loadSettings = async (storage) => parsed(await storage.getItem(SETTINGS_KEY)) ?? {};

export const saveSettings = (storage, settings) =>
  storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
