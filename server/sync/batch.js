import { setTimeout as sleep } from 'node:timers/promises';
import { MESSAGE_BYTES } from '../../rules/feed.js';
import { field, form, invalid, listOf, required } from '../../rules/fields.js';
import { BATCH_MAX } from '../../rules/protocol.js';
import { logFault } from '../http/plumbing.js';
import { asRefusal } from '../http/refusal.js';
import { JSON_TYPE } from '../http/routes.js';
import { anything, integer, list, record, string } from '../http/shapes.js';
import { performWrites } from './perform.js';

const WRITES_A_TRANSACTION = 15;
// Lets whoever arrived during one transaction commit before the next, and not along with it.
const PAUSE_MS = 2;
// Replies compress to a third or less, which keeps them within one message's budget.
const REPLY_CHARACTERS = 3 * MESSAGE_BYTES.most;

const writeField = field(
  record({ id: string, companyId: string, method: string, path: string, body: anything }),
  {
    fault: (write) =>
      ![write.id, write.companyId, write.method, write.path].every(
        (part) => typeof part === 'string',
      ) && invalid('a list of {id, companyId, method, path, body}'),
  },
);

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

/** Ten photos that a write names cost about as much as the write. */
const weightOf = ({ body }) => 1 + (Array.isArray(body?.photoIds) ? body.photoIds.length / 10 : 0);

function* slicesOf(writes) {
  for (let from = 0, to = 0; from < writes.length; from = to) {
    for (let weight = 0; to < writes.length && weight < WRITES_A_TRANSACTION; to += 1)
      weight += weightOf(writes[to]);
    yield writes.slice(from, to);
  }
}

/** Several writes share an fsync, but never so many that other phones wait long for SQLite's writer. */
async function performAll({ database, request, config, userId, now }, writes) {
  const all = [];
  let room = REPLY_CHARACTERS;
  const onFault = (error) => {
    logFault(request, error);
    return asRefusal(error);
  };
  for (const slice of slicesOf(writes)) {
    if (all.length > 0) await sleep(PAUSE_MS);
    const results = await database.write((db) =>
      performWrites({ db, config, userId, now }, slice, { room, onFault }),
    );
    all.push(...results);
    for (const { json } of results) room -= json.length;
    if (room <= 0 || results.at(-1).status >= 500) break;
  }
  return all;
}

function resultJson(id, { status, json, cursor }) {
  const position = cursor ? `"position":${JSON.stringify(cursor)},` : '';
  return `{"id":${JSON.stringify(id)},"status":${status},${position}"body":${json}}`;
}

export function batchRoute(kinds) {
  const findKind = kindFinder(kinds);
  return {
    method: 'POST',
    path: '/batch',
    summary: 'Run several of her writes in order; those left unanswered were not run',
    body: form({ writes: required(listOf(writeField, BATCH_MAX)) }),
    decompress: {},
    reply: record({
      results: list(record({ id: string, status: integer, position: string, body: anything })),
    }),
    unmanaged: true,
    async handle(context) {
      const writes = context.body.writes.map(({ id, companyId, method, path, body }) => ({
        id,
        companyId,
        body,
        ...findKind({ method, path }),
      }));
      const results = await performAll(context, writes);
      const entries = results.map((result, at) => resultJson(writes[at].id, result));
      return context.reply.type(JSON_TYPE).send(`{"results":[${entries}]}`);
    },
  };
}
