import * as Crypto from 'expo-crypto';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { APP_REDIRECT_URI } from '../../../rules/accounts';
import { API_URL } from '../../core/config';
import { requestSignInPage, SignInRefused, tradeCode } from '../api/auth';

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

/** Signs in on the server's own page, with PKCE. Gives the session, or nothing if she closed the page. */
export async function signInWithBrowser(call, { email, locale }) {
  const codeVerifier = Crypto.randomUUID() + Crypto.randomUUID();
  const state = Crypto.randomUUID();
  const codeChallenge = await challengeOf(codeVerifier);
  const { url } = await requestSignInPage(call, {
    email,
    locale,
    state,
    codeChallenge,
    redirectUri: REDIRECT_URI,
  });
  const result = await WebBrowser.openAuthSessionAsync(url, REDIRECT_URI, {
    preferEphemeralSession: true,
  });
  if (result.type !== 'success') return undefined;
  const answer = new URL(result.url).searchParams;
  if (answer.get('state') !== state) throw new SignInRefused({ code: 'sign_in_failed' });
  return tradeCode(call, { code: answer.get('code'), codeVerifier });
}
