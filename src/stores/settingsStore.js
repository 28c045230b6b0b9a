import AsyncStorage from '@react-native-async-storage/async-storage';
import i18next from 'i18next';
import { create } from 'zustand';
import { report } from '../services/device/crashReports';
import { loadSettings, removeUnownedSettings, saveSettings } from '../services/storage/settings';
import { useSessionStore } from './sessionStore';

/**
 * The choices of whoever is signed in: `language`, `wifiOnly` and `companyId`. `isLanguageUnsent`
 * holds until the server has her language. With nobody signed in, a choice is not kept.
 */
export const useSettingsStore = create(() => ({}));

/** The company that she chose while she still works for it, or else her only one. */
export const activeMembershipOf = (memberships = [], companyId) =>
  memberships.find((it) => it.companyId === companyId) ??
  (memberships.length === 1 ? memberships[0] : undefined);

let stored;
let phoneLanguage;

/** Runs before a session opens, so that her settings hold from its first moment. */
export async function openSettings() {
  phoneLanguage ??= i18next.language;
  stored ??= await loadSettings(AsyncStorage);
}

async function apply(settings) {
  const { user } = useSessionStore.getState();
  const language = settings.language ?? phoneLanguage;
  useSettingsStore.setState(settings, true);
  if (user) stored.byUser.set(user.id, settings);
  if (language !== i18next.language) await i18next.changeLanguage(language);
  if (user) await saveSettings(AsyncStorage, user.id, stored.byUser.get(user.id));
}

/** A setting applies at once. Failing to keep it for the next start is not worth stopping her for. */
export const changeSettings = (changes) =>
  apply({
    ...useSettingsStore.getState(),
    ...(changes.language && { isLanguageUnsent: true }),
    ...changes,
  }).catch(report);

/** She chooses her company anew, and gets her account's language unless this phone has a newer one. */
function settingsAtSignIn({ id, locale }) {
  const { wifiOnly, language, isLanguageUnsent } = stored.byUser.get(id) ?? {};
  return { wifiOnly, isLanguageUnsent, language: isLanguageUnsent ? language : locale };
}

/** The first release's settings are those of whoever was signed in at the upgrade. */
const settingsAtStart = ({ id }) =>
  stored.byUser.get(id) ?? {
    ...stored.unowned,
    isLanguageUnsent: Boolean(stored.unowned?.language),
  };

async function followSession({ phase, user }, before) {
  const isStart = before.phase !== 'ready';
  if (phase !== 'ready' || (!isStart && user === before.user)) return;
  const settingsOf = isStart ? settingsAtStart : settingsAtSignIn;
  await apply(user ? settingsOf(user) : {});
  if (isStart && stored.unowned) await removeUnownedSettings(AsyncStorage);
}

useSessionStore.subscribe((session, before) => followSession(session, before).catch(report));
