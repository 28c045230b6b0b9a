import buildSerializer from 'fast-json-stringify';
import { OLDEST_PROTOCOL, OWN_REPLY_HEADER, PROTOCOL_HEADER } from '../../rules/protocol.js';
import { asRefusal, Refusal } from './refusal.js';
import { JSON_TYPE } from './routes.js';

const ownHeaders = (request) => ({
  [OWN_REPLY_HEADER]: request.arrivedAt ?? request.server.now(),
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
});

/** Logs the route's pattern and never its URL, which can hold an invite token. */
export function logFault(request, error) {
  const { name, code, message, stack } = error;
  const route = `${request.method} ${request.routeOptions.url}`;
  request.log.error({ route, fault: { name, code, message, stack } }, 'request failed');
}

export function sendError(error, request, reply) {
  const { status, body } = asRefusal(error);
  if (status >= 500 && !(error instanceof Refusal)) logFault(request, error);
  return reply.code(status).headers(ownHeaders(request)).type(JSON_TYPE).send(JSON.stringify(body));
}

const serializers = new WeakMap();

/** Built at its first use. Most are never needed, since reads and refusals are sent as ready JSON. */
const serializerOf = (shape) =>
  serializers.get(shape) ?? serializers.set(shape, buildSerializer(shape)).get(shape);

/** What every route shares: our reply marker, coded errors, and a body parser that never refuses. */
export function installPlumbing(app) {
  app.decorateRequest('caller', null);
  app.decorateRequest('arrivedAt', null);
  app.addHook('onRequest', (request, reply, done) => {
    request.arrivedAt = app.now();
    reply.headers(ownHeaders(request));
    // Clients other than the app send no protocol, and are served.
    const isTooOld = Number(request.headers[PROTOCOL_HEADER]) < OLDEST_PROTOCOL;
    done(isTooOld ? new Refusal('app_too_old') : undefined);
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new Refusal('not_found'), request, reply));

  // The yup forms check input, after the session, the membership and the write's id.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(
    ({ schema }) =>
      (data) =>
        serializerOf(schema)(data),
  );
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) => {
    let body;
    try {
      body = JSON.parse(bytes);
    } catch {
      // An absent body is refused as `invalid_body` by the routes that need one.
    }
    done(null, body);
  });
}
