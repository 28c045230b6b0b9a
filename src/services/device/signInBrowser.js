import * as Crypto from 'expo-crypto';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { APP_REDIRECT_URI } from '../../../rules/accounts';
import { API_URL } from '../../core/config';
import { requestSignInPage, SignInRefused, tradeCode } from '../api/auth';
import { keychain } from './keychain';

const PENDING = 'pending-sign-in';

/** In the browser build, the sign-in window ends on the app, which hands the result to its opener. */
export const isSignInWindow =
  Platform.OS === 'web' &&
  WebBrowser.maybeCompleteAuthSession().type === 'success' &&
  Boolean(window.opener);

const REDIRECT_URI = Platform.OS === 'web' ? `${API_URL}/` : APP_REDIRECT_URI;

async function challengeOf(verifier) {
  const options = { encoding: Crypto.CryptoEncoding.BASE64 };
  const digest = await Crypto.digestStringAsync(
    Crypto.CryptoDigestAlgorithm.SHA256,
    verifier,
    options,
  );
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/**
 * Opens the server's own sign-in page, with PKCE. Gives the link that the page ends on, or nothing
 * if she left it. On Android the page then stays open, and its link comes to `watchSignInLinks`.
 */
export async function openSignInPage(call, { email, phoneLanguage, pickedLanguage }) {
  const codeVerifier = Crypto.randomUUID() + Crypto.randomUUID();
  const state = Crypto.randomUUID();
  const codeChallenge = await challengeOf(codeVerifier);
  const { url } = await requestSignInPage(call, {
    email,
    locale: phoneLanguage,
    state,
    codeChallenge,
    redirectUri: REDIRECT_URI,
  });
  // The system may end the app while she is on the page.
  await keychain.set(PENDING, JSON.stringify({ state, codeVerifier }));
  const page = pickedLanguage ? `${url}?lang=${pickedLanguage}` : url;
  const result = await WebBrowser.openAuthSessionAsync(page, REDIRECT_URI, {
    preferEphemeralSession: true,
  });
  return result.type === 'success' ? result.url : undefined;
}

/** Trades a sign-in link for its session. Gives nothing if no sign-in is waiting for a link. */
export async function sessionFromLink(call, link) {
  const pending = JSON.parse(await keychain.get(PENDING));
  if (!pending) return undefined;
  const answer = new URL(link).searchParams;
  if (answer.get('state') !== pending.state) throw new SignInRefused({ code: 'sign_in_failed' });
  await keychain.remove(PENDING);
  return tradeCode(call, { code: answer.get('code'), codeVerifier: pending.codeVerifier });
}

/** Gives each sign-in link that opens the app, from the one that launched it on. */
export function watchSignInLinks(listener) {
  function take({ url }) {
    if (!url?.startsWith(APP_REDIRECT_URI)) return;
    Linking.clearInitialURL();
    listener(url);
  }
  const subscription = Linking.addEventListener('url', take);
  // Unlike `getInitialURL`, this has a link that came while Android was rebuilding the ended app.
  take({ url: Linking.getLinkingURL() });
  return () => subscription.remove();
}
