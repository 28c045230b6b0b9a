import { ID } from '../../rules/fields.js';
import { Refusal, refuseUnknown, valid } from './refusal.js';
import { errorShape, image, record, shapeOf, string } from './shapes.js';

export const JSON_TYPE = 'application/json; charset=utf-8';

export const bearer = (request) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1] ?? '';

export const requiredHeaders = (...names) => ({
  ...record(Object.fromEntries(names.map((name) => [name, string]))),
  required: names,
});

/** The OpenAPI description of one entry in a table of routes. */
export function describe(
  { method, summary, query, body, status = 200, reply },
  { tag, security, headers: usual, writeHeaders = usual },
) {
  const headers = method === 'GET' ? usual : writeHeaders;
  return {
    summary,
    tags: [tag],
    security: [security ?? []].flat().map((scheme) => ({ [scheme]: [] })),
    ...(headers && { headers }),
    ...(query && { querystring: shapeOf(query) }),
    ...(body && { body: shapeOf(body) }),
    response: { [status]: reply, default: errorShape },
  };
}

export function checkedParams(params) {
  if (!Object.values(params).every((value) => ID.test(value))) throw new Refusal('not_found');
  return params;
}

const hasBody = ({ headers }) => headers['content-length'] > 0 || 'transfer-encoding' in headers;

/** A body that may be left out is still refused if it came and could not be read. */
const bodyOf = (route, request) => (route.isBodyOptional && !hasBody(request) ? {} : request.body);

/** The database, with the audience's `transact` around each write that this request makes. */
function databaseFor({ database }, { transact }, call) {
  if (!transact || call.route.method === 'GET') return database;
  const write = (work) =>
    database.write((db) => transact({ db, ...call.input }, call, () => work(db)));
  return { ...database, write };
}

/**
 * Serves a table of `{method, path, summary, query, body, status, reply, handle}` to one audience.
 * `handle` gets the caller and the checked input. A GET runs in a reader's thread, with only `db`
 * and plain data. Any other runs in one transaction, and the reply goes out after the commit. An
 * `unmanaged` entry gets the request and the reply instead, and opens its own transactions. An
 * audience that `isStrict` is refused any field that the entry does not name.
 */
export function serve(app, audience, table) {
  const { config } = app;
  for (const route of table) {
    app.route({
      method: route.method,
      url: route.path,
      schema: { ...describe(route, audience), ...route.schema },
      config: { ...route.config, isPicture: route.reply === image },
      compress: route.compress,
      decompress: route.decompress,
      onRequest: audience.guard,
      async handler(request, reply) {
        if (audience.isStrict) {
          refuseUnknown(route.query, request.query);
          refuseUnknown(route.body, request.body);
        }
        const input = {
          config,
          now: route.method === 'GET' ? request.arrivedAt : app.now(),
          params: checkedParams(request.params),
          query: route.query && valid(route.query, request.query),
          body: route.body && valid(route.body, bodyOf(route, request)),
          ...request.caller,
        };
        const database = databaseFor(app, audience, { route, request, input });
        reply.code(route.status ?? 200);
        if (route.unmanaged) return route.handle({ database, request, reply, ...input });
        if (route.method !== 'GET') return database.write((db) => route.handle({ db, ...input }));
        return reply.type(JSON_TYPE).send(await request.readRoute(route, input));
      },
    });
  }
}
