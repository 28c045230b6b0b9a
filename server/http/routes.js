import { hash } from 'node:crypto';
import { ID } from '../../rules/fields.js';
import { Refusal, valid } from './refusal.js';
import { errorShape, shapeOf } from './shapes.js';

export const JSON_TYPE = 'application/json; charset=utf-8';

/** The OpenAPI description of one entry in a table of routes. */
export function describe(
  { summary, query, body, status = 200, reply },
  { tag, security, headers },
) {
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

/** A list is tagged by its content, so that no late commit can hide behind an unchanged tag. */
function sendUnlessUnchanged(request, reply, result) {
  const json = reply.serialize(result);
  const etag = `"${hash('sha1', json, 'base64url')}"`;
  reply.header('etag', etag);
  // A compressing proxy may hand the tag back with `W/` in front.
  if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
  return reply.type(JSON_TYPE).send(json);
}

/**
 * Serves a table of `{method, path, summary, query, body, status, reply, handle}` to one audience.
 * `handle` gets the caller and the checked input. Unless the entry is a GET or `unmanaged`, it runs
 * in one transaction, and the reply goes out after the commit. An `unmanaged` entry gets the
 * request and the reply too, and opens its own transactions.
 */
export function serve(app, audience, table) {
  const { database, config } = app;
  for (const route of table) {
    app.route({
      method: route.method,
      url: route.path,
      schema: { ...describe(route, audience), ...route.schema },
      config: route.config,
      compress: route.compress,
      decompress: route.decompress,
      onRequest: audience.guard,
      async handler(request, reply) {
        // Spreads come last: in Node 20, fields that follow a leading spread are slow to add.
        const input = {
          config,
          now: route.method === 'GET' ? request.arrivedAt : app.now(),
          params: checkedParams(request.params),
          query: route.query && valid(route.query, request.query),
          body: route.body && valid(route.body, request.body),
          ...request.caller,
        };
        reply.code(route.status ?? 200);
        if (route.unmanaged) return route.handle({ database, request, reply, ...input });
        if (route.method !== 'GET') return database.write((db) => route.handle({ db, ...input }));
        const result = await route.handle({ db: database.read, ...input });
        return sendUnlessUnchanged(request, reply, result);
      },
    });
  }
}
