import AsyncStorage from '@react-native-async-storage/async-storage';
import i18next from 'i18next';
import { create } from 'zustand';
import { report } from '../services/device/crashReports';
import { saveSettings } from '../services/storage/settings';

/** This phone's choices: `language`, `wifiOnly` and the chosen `companyId`. */
export const useSettingsStore = create(() => ({}));

/** The company that she chose while she still works for it, or else her only one. */
export const activeMembershipOf = (memberships = [], companyId) =>
  memberships.find((it) => it.companyId === companyId) ??
  (memberships.length === 1 ? memberships[0] : undefined);

/** A setting applies at once. Failing to keep it for the next start is not worth stopping her for. */
export async function changeSettings(changes) {
  useSettingsStore.setState(changes);
  if (changes.language) await i18next.changeLanguage(changes.language);
  await saveSettings(AsyncStorage, useSettingsStore.getState()).catch(report);
}
