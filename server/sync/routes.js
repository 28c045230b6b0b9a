import { POSITION_HEADER } from '../../rules/feed.js';
import { describe, JSON_TYPE, requiredHeaders, serve } from '../http/routes.js';
import { batchRoute } from './batch.js';
import { performWrites } from './perform.js';

// Low enough for a reply that holds one job.
const COMPRESSED_FROM_BYTES = 400;

/**
 * Gives each kind of write, `{method, path, summary, body, status, reply, apply}`, its own route and
 * a place in `/batch`. A kind may also have:
 * - `isBodyOptional`;
 * - `kept`: `{shrink(reply), restore(db, shrunk)}`, for a reply too large to keep whole.
 */
export function serveWrites(app, audience, kinds) {
  const headers = requiredHeaders('X-Company-Id', 'Idempotency-Key');
  for (const kind of kinds) {
    app.route({
      method: kind.method,
      url: kind.path,
      schema: describe(kind, { ...audience, headers }),
      compress: { threshold: COMPRESSED_FROM_BYTES },
      onRequest: audience.guard,
      async handler(request, reply) {
        const { caller, params, body } = request;
        const { 'idempotency-key': id, 'x-company-id': companyId } = request.headers;
        const write = { id, companyId, kind, params, body };
        const [{ status, json, cursor }] = await app.database.write((db) =>
          performWrites({ db, config: app.config, userId: caller.userId, now: app.now() }, [write]),
        );
        if (cursor) reply.header(POSITION_HEADER, cursor);
        return reply.code(status).type(JSON_TYPE).send(json);
      },
    });
  }
  serve(app, audience, [batchRoute(kinds)]);
}
