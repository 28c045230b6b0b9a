import { hash } from 'node:crypto';
import formbody from '@fastify/formbody';
import { APP_REDIRECT_URI } from '../../rules/accounts.js';
import { logFault } from '../http/plumbing.js';
import { asRefusal } from '../http/refusal.js';
import { securePages } from '../http/security.js';
import { linkPage } from './linkPage.js';
import { PAGE_SCRIPT, showPage } from './render.js';
import { signInPage } from './signInPage.js';

const FORM_MAX_BYTES = 8192;

const PAGES = { 'sign-in': signInPage, invite: linkPage('invite'), reset: linkPage('reset') };

/** A link that went through a chat often comes with a slash, a full stop or a bracket at its end. */
const tokenOf = ({ params }) => /^[\da-f]*/.exec(params['*'] ?? '')[0];

function showFault(error, request, reply) {
  const { status } = asRefusal(error);
  if (status >= 500) logFault(request, error);
  return showPage(reply.code(status), { title: 'faultTitle', text: 'fault' });
}

/** The hosted pages: plain forms that work without their one script, and never answer in JSON. */
export default async function pages(app) {
  // A browser checks the redirect after a form against `form-action` too.
  const appOrigins = () => app.config.webOrigins.join(' ');
  await securePages(app, {
    'form-action': ["'self'", new URL(APP_REDIRECT_URI).protocol, appOrigins],
    'script-src': [`'sha256-${hash('sha256', PAGE_SCRIPT, 'base64')}'`],
  });
  await app.register(formbody, { bodyLimit: FORM_MAX_BYTES });
  app.setErrorHandler(showFault);
  for (const [name, page] of Object.entries(PAGES)) {
    for (const url of [`/${name}`, `/${name}/*`]) {
      app.route({
        method: ['GET', 'POST'],
        url,
        schema: { hide: true },
        config: { rateLimit: {} },
        handler: (request, reply) => page(request, reply, tokenOf(request)),
      });
    }
  }
}
