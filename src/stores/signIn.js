import i18next from 'i18next';
import { signInWithBrowser } from '../services/device/signInBrowser';
import { account, call } from './account';
import { changeSettings } from './settingsStore';

export async function signIn(email) {
  const session = await signInWithBrowser(call, { email, locale: i18next.language });
  if (!session) return;
  await changeSettings({ companyId: undefined });
  await account.signIn(session);
}
