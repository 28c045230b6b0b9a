import fastifyStatic from '@fastify/static';
import { securePages } from './security.js';

/** Serves the app's browser build. Files named by their hash are cached for good. */
export default async function webApp(app) {
  await securePages(app, {
    'script-src': ["'self'"],
    'connect-src': ["'self'", 'blob:', 'data:'],
    'manifest-src': ["'self'"],
    'img-src': ["'self'", 'blob:', 'data:'],
  });
  await app.register(fastifyStatic, {
    root: app.config.webDir,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    schemaHide: true,
    decorateReply: false,
  });
  app.addHook('onSend', async (request, reply) => {
    const hashed = /^\/(_expo|assets)\//.test(request.url);
    reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
}
