import { AUDIENCES, requiredHeaders } from '../audiences.js';
import { describe, JSON_TYPE, serve } from '../../http/routes.js';
import { batchRoute } from './batch.js';
import { performWrite } from './perform.js';

const WRITER = { ...AUDIENCES.user, headers: requiredHeaders('X-Company-Id', 'Idempotency-Key') };

/** Gives each kind of write, `{method, path, summary, body, status, reply, apply}`, its own route and a place in `/batch`. */
export function serveWrites(app, kinds) {
  for (const kind of kinds) {
    app.route({
      method: kind.method,
      url: kind.path,
      schema: describe(kind, WRITER),
      onRequest: WRITER.guard,
      async handler({ caller: { userId }, headers, params, body }, reply) {
        const { 'idempotency-key': id, 'x-company-id': companyId } = headers;
        const { status, json } = await app.database.write((db) =>
          performWrite(db, { userId, id, companyId, now: app.now(), kind, params, body }),
        );
        return reply.code(status).type(JSON_TYPE).send(json);
      },
    });
  }
  serve(app, AUDIENCES.user, [batchRoute(kinds)]);
}
