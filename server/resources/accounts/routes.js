import { APP_REDIRECT_URI, emailForm, LOCALES } from '../../../rules/accounts.js';
import { form, matching, oneOf, required, text } from '../../../rules/fields.js';
import { bearer } from '../audiences.js';
import { invalidField, Refusal } from '../../http/refusal.js';
import { choice, record, string } from '../../http/shapes.js';
import { activeMembershipsOf } from '../memberships/queries.js';
import { digest } from './secrets.js';
import { closeSession, openSession } from './sessions.js';
import { issueSignIn, takeSignIn } from './signIns.js';
import { userByEmail, userById } from './users.js';

const limited = { rateLimit: {} };

const isOurApp = (uri, { webOrigins }) =>
  uri === APP_REDIRECT_URI || webOrigins.includes(uri.replace(/\/$/, ''));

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
    async handle({ db, config, now, body: { email, locale, ...request } }) {
      if (!isOurApp(request.redirectUri, config)) {
        throw invalidField('redirectUri', `${APP_REDIRECT_URI} or ${config.publicUrl}/`);
      }
      const user = await userByEmail(db, email);
      if (!user || (await activeMembershipsOf(db, user.id)).length === 0) {
        throw new Refusal('no_account');
      }
      const signIn = { ...request, userId: user.id, locale: locale ?? user.locale };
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
      const session = await database.write(async (db) => {
        const signIn = await takeSignIn(db, 'code', body.code, now);
        if (signIn?.codeChallenge !== digest(body.codeVerifier)) return undefined;
        const { userId, locale } = signIn;
        const [membership] = await activeMembershipsOf(db, userId);
        if (!membership) return undefined;
        await db.updateTable('users').set({ locale }).where('id', '=', userId).execute();
        const user = { ...(await userById(db, userId)), displayName: membership.displayName };
        return { token: await openSession(db, userId, now), user };
      });
      if (!session) throw new Refusal('sign_in_failed', { field: 'code' });
      return session;
    },
  },
];

export const user = [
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
