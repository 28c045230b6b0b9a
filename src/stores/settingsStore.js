import AsyncStorage from '@react-native-async-storage/async-storage';
import i18next from 'i18next';
import { create } from 'zustand';
import { report } from '../services/device/crashReports';
import { loadSettings, removeUnownedSettings, saveSettings } from '../services/storage/settings';
import { useSessionStore } from './sessionStore';

/**
 * The choices of whoever is signed in: `language`, `wifiOnly`, `remindersOff` and `companyId`. `isLanguageUnsent`
 * holds until the server has her language. The sign-in screen keeps the language of whoever was
 * signed in last, until another is picked there.
 */
export const useSettingsStore = create(() => ({}));

/** The company that she chose while she still works for it, or else her only one. */
export const activeMembershipOf = (memberships = [], companyId) =>
  memberships.find((it) => it.companyId === companyId) ??
  (memberships.length === 1 ? memberships[0] : undefined);

// The sign-in screen's settings are stored as a user's are, under this id.
const NOBODY = 'nobody';

let stored;
let phoneLanguage;

/** Runs before a session opens, so that her settings hold from its first moment. */
export async function openSettings() {
  phoneLanguage ??= i18next.language;
  stored ??= await loadSettings(AsyncStorage);
}

/** The phone's own language, and the one that was picked on the sign-in screen, if any. */
export function signInLanguages() {
  const { language, isLanguageUnsent } = stored.byUser.get(NOBODY) ?? {};
  return { phoneLanguage, pickedLanguage: isLanguageUnsent ? language : undefined };
}

async function show(settings) {
  const language = settings.language ?? phoneLanguage;
  useSettingsStore.setState(settings, true);
  if (language !== i18next.language) await i18next.changeLanguage(language);
}

async function apply(settings) {
  const owner = useSessionStore.getState().user?.id ?? NOBODY;
  stored.byUser.set(owner, settings);
  await show(settings);
  await saveSettings(AsyncStorage, owner, stored.byUser.get(owner));
}

/** A setting applies at once. Failing to keep it for the next start is not worth stopping her for. */
export const changeSettings = (changes) =>
  apply({
    ...useSettingsStore.getState(),
    ...(changes.language && { isLanguageUnsent: true }),
    ...changes,
  }).catch(report);

/**
 * She chooses her company anew. Her account has her latest language, also one picked for this sign-in,
 * unless this phone never got to send it.
 */
function settingsAtSignIn({ id, locale }) {
  const { companyId, ...kept } = stored.byUser.get(id) ?? {};
  const isOwnNewer = kept.isLanguageUnsent && !signInLanguages().pickedLanguage;
  return isOwnNewer ? kept : { ...kept, language: locale, isLanguageUnsent: false };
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
  if (user) await apply(isStart ? settingsAtStart(user) : settingsAtSignIn(user));
  else if (isStart) await show(stored.byUser.get(NOBODY) ?? {});
  else await apply({ language: useSettingsStore.getState().language });
  if (isStart && stored.unowned) await removeUnownedSettings(AsyncStorage);
}

useSessionStore.subscribe((session, before) => followSession(session, before).catch(report));
