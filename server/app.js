import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { serveApi } from './api.js';
import { healthChecks } from './healthChecks.js';
import { limitInFlight } from './http/fairness.js';
import { healthRoute } from './http/health.js';
import { installPlumbing, sendError } from './http/plumbing.js';
import { serve } from './http/routes.js';
import { anything } from './http/shapes.js';
import webApp from './http/webApp.js';
import { manifest } from './manifest.js';
import pages from './pages/routes.js';
import { inlineReaders } from './readers.js';
import { READ_ROUTE } from './readRoute.js';
import { publishingChanges } from './sync/publish.js';

const BODY_MAX_BYTES = 1024 * 1024;
// Below this, as for one job, compressing saves less than a packet's headers.
const COMPRESSED_FROM_BYTES = 700;
const SIGN_IN_CALLS_A_MINUTE = 600;

const aboutTheServer = (app) => [
  healthRoute(healthChecks(app)),
  {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description',
    reply: anything,
    unmanaged: true,
    handle: () => app.swagger(),
  },
];

/**
 * The whole HTTP side over an open database. `clock` gives the time in milliseconds. Reads run on
 * this thread unless `readers` are given.
 */
export async function buildApp({ database, config, clock = Date.now, readers }) {
  const app = Fastify({
    logger: config.logger,
    // A request's URL can hold an invite token.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy,
    bodyLimit: BODY_MAX_BYTES,
    // Closes a connection on which nothing moves; a slow upload still moves.
    connectionTimeout: 90_000,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.decorate('config', config);
  app.decorate('now', () => new Date(clock()).toISOString());
  app.decorate('database', publishingChanges(database, app.now));
  app.decorate('readers', readers ?? inlineReaders(database, config));
  app.decorateRequest('read', function (task, input) {
    return app.readers.run(task, input, () => this.socket.destroyed);
  });
  // The readers have the settings already.
  app.decorateRequest('readRoute', function ({ path }, { config: _, ...input }) {
    return this.read(READ_ROUTE, { routePath: path, ...input });
  });
  installPlumbing(app);
  limitInFlight(app);

  const bearer = { type: 'http', scheme: 'bearer' };
  await app.register(swagger, {
    openapi: {
      info: { title: 'Cleaning Crew Field', version: manifest.version },
      components: { securitySchemes: { session: bearer, officeKey: bearer } },
    },
  });
  await app.register(compress, {
    encodings: ['gzip'],
    requestEncodings: ['gzip', 'identity'],
    threshold: COMPRESSED_FROM_BYTES,
    globalDecompression: false,
  });
  await app.register(multipart);
  await app.register(rateLimit, { global: false, max: SIGN_IN_CALLS_A_MINUTE, timeWindow: 60_000 });

  serve(app, { tag: 'Server' }, aboutTheServer(app));
  serveApi(app);
  await app.register(pages);
  if (config.webDir) await app.register(webApp);

  // Waiting phones are answered at once, so that they do not hold up a shutdown.
  app.addHook('preClose', async () => database.wakeAll());
  return app;
}
