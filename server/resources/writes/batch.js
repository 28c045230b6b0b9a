import { field, form, invalid, listOf, required } from '../../../rules/fields.js';
import { BATCH_MAX } from '../../../rules/protocol.js';
import { logFault } from '../../http/plumbing.js';
import { asRefusal, Refusal } from '../../http/refusal.js';
import { JSON_TYPE } from '../../http/routes.js';
import { anything, integer, list, record, string } from '../../http/shapes.js';
import { performWrite } from './perform.js';

const writeField = field(
  record({ id: string, companyId: string, method: string, path: string, body: anything }),
  {
    fault: (write) =>
      ![write.id, write.companyId, write.method, write.path].every(
        (part) => typeof part === 'string',
      ) && invalid('a list of {id, companyId, method, path, body}'),
  },
);

const asOutcome = ({ status, body }) => ({ status, json: JSON.stringify(body) });

function kindFinder(kinds) {
  const patterns = kinds.map((kind) => [
    kind,
    new RegExp(`^${kind.path.replace(':id', '(?<id>[^/]+)')}$`),
  ]);
  return ({ method, path }) => {
    for (const [kind, pattern] of patterns) {
      const match = kind.method === method && pattern.exec(path);
      if (match) return { kind, params: { ...match.groups } };
    }
  };
}

export function batchRoute(kinds) {
  const findKind = kindFinder(kinds);

  /**
   * One transaction, so one fsync, for the lot. When a write meets a fault, those before it are run
   * again without it, and those after it are left for the retry.
   */
  async function performAll(context, writes) {
    const { database, request, userId, now } = context;
    if (writes.length === 0) return [];
    let outcomes = [];
    try {
      await database.write(async (db) => {
        outcomes = [];
        for (const { id, companyId, body, ...address } of writes) {
          const target = findKind(address);
          outcomes.push(
            target
              ? await performWrite(db, { ...target, id, companyId, body, userId, now })
              : asOutcome(new Refusal('not_found')),
          );
        }
      });
      return outcomes;
    } catch (error) {
      if (outcomes.length === writes.length) throw error;
      logFault(request, error);
      const before = await performAll(context, writes.slice(0, outcomes.length));
      const stoppedEarlier = before.at(-1)?.status >= 500;
      return stoppedEarlier ? before : [...before, asOutcome(asRefusal(error))];
    }
  }

  return {
    method: 'POST',
    path: '/batch',
    summary: 'Run several of her writes in order',
    body: form({ writes: required(listOf(writeField, BATCH_MAX)) }),
    reply: record({ results: list(record({ id: string, status: integer, body: anything })) }),
    unmanaged: true,
    async handle(context) {
      const { writes } = context.body;
      const results = (await performAll(context, writes)).map(
        ({ status, json }, at) =>
          `{"id":${JSON.stringify(writes[at].id)},"status":${status},"body":${json}}`,
      );
      return context.reply.type(JSON_TYPE).send(`{"results":[${results}]}`);
    },
  };
}
