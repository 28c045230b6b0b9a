import { changeSettings, useSettingsStore } from '../stores/settingsStore';

export default function useSettings() {
  return { ...useSettingsStore(), change: changeSettings };
}
