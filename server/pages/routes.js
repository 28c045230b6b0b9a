import formbody from '@fastify/formbody';
import { APP_REDIRECT_URI } from '../../rules/accounts.js';
import { linkPage } from './linkPage.js';
import { securePages } from '../http/security.js';
import { signInPage } from './signInPage.js';

const FORM_MAX_BYTES = 8192;

const PAGES = { 'sign-in': signInPage, invite: linkPage('invite'), reset: linkPage('reset') };

/** The hosted pages: plain forms that need no script. */
export default async function pages(app) {
  // A browser checks the redirect after a form against `form-action` too.
  const appOrigins = () => app.config.webOrigins.join(' ');
  await securePages(app, {
    'form-action': ["'self'", new URL(APP_REDIRECT_URI).protocol, appOrigins],
  });
  await app.register(formbody, { bodyLimit: FORM_MAX_BYTES });
  for (const [name, handler] of Object.entries(PAGES)) {
    app.route({
      method: ['GET', 'POST'],
      url: `/${name}/:token`,
      schema: { hide: true },
      config: { rateLimit: {} },
      handler,
    });
  }
}
