import { useSettingsStore } from '../stores/settingsStore';
import { changeSettings } from '../stores/wiring';

export default function useSettings() {
  return { ...useSettingsStore(), change: changeSettings };
}
