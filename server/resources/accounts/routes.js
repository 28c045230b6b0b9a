import { APP_REDIRECT_URI, emailForm, LOCALES } from '../../../rules/accounts.js';
import { form, matching, oneOf, required, text } from '../../../rules/fields.js';
import { invalidField, Refusal } from '../../http/refusal.js';
import { bearer } from '../../http/routes.js';
import { choice, record, string } from '../../http/shapes.js';
import { activeMembershipsOf } from '../memberships/queries.js';
import { digest } from './secrets.js';
import { closeSession, openSession } from './sessions.js';
import { issueSignIn, readSignIn, takeSignIn } from './signIns.js';
import { chooseLocale, lockAccount, userByEmail, userById } from './users.js';

const limited = { rateLimit: {} };

const isOurApp = (uri, { webOrigins }) =>
  uri === APP_REDIRECT_URI || webOrigins.includes(uri.replace(/\/$/, ''));

/** Uses a code up, and gives `{token, user}` if it came with its verifier. */
async function tradeCode(db, { code, codeVerifier }, now) {
  const { userId } = (await readSignIn(db, 'code', code, now)) ?? {};
  if (!userId) return undefined;
  await lockAccount(db, userId);
  const signIn = await takeSignIn(db, 'code', code, now);
  if (signIn?.codeChallenge !== digest(codeVerifier)) return undefined;
  const [membership] = await activeMembershipsOf(db, userId);
  if (!membership) return undefined;

  const account = await userById(db, userId);
  const takesPhoneLocale = signIn.locale && !account.isLocaleChosen;
  if (takesPhoneLocale) await chooseLocale(db, userId, signIn.locale);
  const locale = takesPhoneLocale ? signIn.locale : account.locale;
  return {
    token: await openSession(db, userId, now),
    user: { ...account, locale, displayName: membership.displayName },
  };
}

export const anyone = [
  {
    method: 'POST',
    path: '/auth/start',
    summary: 'Begin a sign-in, and get the address of its password page',
    config: limited,
    body: emailForm.shape({
      codeChallenge: required(matching(/^[\w-]{43}$/, 'a base64url SHA-256 digest')),
      state: required(matching(/^[ -~]{1,500}$/, '1 to 500 ASCII characters')),
      redirectUri: required(text({ max: 500 })),
      locale: oneOf(LOCALES),
    }),
    reply: record({ url: string }),
    async handle({ db, config, now, body: { email, ...request } }) {
      if (!isOurApp(request.redirectUri, config)) {
        throw invalidField('redirectUri', `${APP_REDIRECT_URI} or ${config.publicUrl}/`);
      }
      const user = await userByEmail(db, email);
      if (!user || (await activeMembershipsOf(db, user.id)).length === 0) {
        throw new Refusal('no_account');
      }
      const signIn = { ...request, userId: user.id };
      return { url: `${config.publicUrl}/sign-in/${await issueSignIn(db, 'page', signIn, now)}` };
    },
  },
  {
    method: 'POST',
    path: '/auth/token',
    summary: 'Trade the code from the password page for a session',
    config: limited,
    body: form({
      code: required(text({ max: 128 })),
      codeVerifier: required(matching(/^[\w.~-]{43,128}$/, '43 to 128 unreserved characters')),
    }),
    reply: record({
      token: string,
      user: record({ id: string, email: string, displayName: string, locale: choice(LOCALES) }),
    }),
    // A wrong verifier must use the code up, so the refusal comes after the commit.
    unmanaged: true,
    async handle({ database, now, body }) {
      const session = await database.write((db) => tradeCode(db, body, now));
      if (!session) throw new Refusal('sign_in_failed', { field: 'code' });
      return session;
    },
  },
];

export const user = [
  {
    method: 'PATCH',
    path: '/me',
    summary: 'Choose her language',
    body: form({ locale: required(oneOf(LOCALES)) }),
    reply: record({ id: string, email: string, locale: choice(LOCALES) }),
    async handle({ db, userId, body }) {
      await chooseLocale(db, userId, body.locale);
      return userById(db, userId);
    },
  },
  {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    reply: record({}),
    unmanaged: true,
    async handle({ database, request }) {
      await database.write((db) => closeSession(db, bearer(request)));
      return {};
    },
  },
];
