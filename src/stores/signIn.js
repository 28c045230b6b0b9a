import {
  openSignInPage,
  sessionFromLink,
  watchSignInLinks,
} from '../services/device/signInBrowser';
import { account, call } from './account';
import { signInLanguages } from './settingsStore';

async function signInFrom(link) {
  const session = await sessionFromLink(call, link);
  if (session) await account.signIn(session);
}

let latest;

/** Android gives one link both to the browser call and to the app, and its code works only once. */
function finishSignIn(link) {
  if (latest?.link !== link) latest = { link, outcome: signInFrom(link) };
  return latest.outcome;
}

export async function signIn(email) {
  const link = await openSignInPage(call, { email, ...signInLanguages() });
  if (link) await finishSignIn(link);
}

/** Finishes a sign-in whose page outlived the browser call. The listener gets each one's promise. */
export const finishSignInsFromLinks = (listener) =>
  watchSignInLinks((link) => listener(finishSignIn(link)));
