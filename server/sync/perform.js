// The one path of a worker's write, whether it came to its own route or in `/batch`.
import { ID } from '../../rules/fields.js';
import { Refusal, valid } from '../http/refusal.js';
import { checkedParams } from '../http/routes.js';
import { shaped } from '../http/shapes.js';
import { collectionAt, COLLECTIONS } from './collections.js';
import { inSavepoint } from './journal.js';
import { lockMember } from './members.js';
import { checkWriteId, findOutcome, fingerprintOf, keepOutcome } from './outcomes.js';
import { cursorAfterWrite, nameToWriter } from './publish.js';

const isId = (value) => typeof value === 'string' && ID.test(value);

/** A missing company is a bad request, not a 403: the app drops the company on a 403. */
export function namedCompany(companyId) {
  if (isId(companyId)) return companyId;
  throw new Refusal('field_required', { field: 'X-Company-Id' });
}

/** A refusal for a worker's write to throw. `keep` runs after the rollback, so what it writes stays. */
export const keeping = (refusal, keep) => Object.assign(refusal, { keep });

function refused(error) {
  if (!(error instanceof Refusal)) throw error;
  return { status: error.status, reply: error.body };
}

async function lockMembers(db, userId, writes) {
  const shared = writes.every(({ kind }) => COLLECTIONS[collectionAt(kind?.path)]?.isPersonal);
  const companyIds = writes.map(({ companyId }) => companyId).filter(isId);
  const members = new Map();
  for (const companyId of new Set(companyIds.sort()))
    members.set(companyId, await lockMember(db, { userId, companyId, shared }));
  return members;
}

async function apply(context, { kind, params, body }) {
  const sent = kind.isBodyOptional ? (body ?? {}) : body;
  try {
    const input = { body: kind.body && valid(kind.body, sent), params: checkedParams(params) };
    const reply = await inSavepoint(context.db, async () =>
      shaped(kind.reply, await kind.apply({ ...input, ...context })),
    );
    return { status: kind.status ?? 200, reply };
  } catch (error) {
    await error.keep?.();
    return refused(error);
  }
}

/** Gives `{status, json, outcome}`. An outcome that is new also goes into `newOutcomes`, by its id. */
async function performOne({ db, config, userId, now, members, newOutcomes }, write) {
  const { id, kind, companyId, params, body } = write;
  if (!kind) throw new Refusal('not_found');
  const member = members.get(namedCompany(companyId));
  const first = newOutcomes.get(id) ?? (await findOutcome(db, userId, id));
  if (!member) throw new Refusal('membership_revoked', first && { arrived: true });
  if (id == null) throw new Refusal('field_required', { field: 'Idempotency-Key' });
  checkWriteId(id);

  const fingerprint = fingerprintOf(write);
  if (first) {
    if (first.fingerprint !== fingerprint) throw new Refusal('key_reused');
    const whole = await kind.kept?.restore(db, JSON.parse(first.body));
    const json = whole ? JSON.stringify(whole) : first.body;
    return { status: first.status, json, outcome: first };
  }

  const context = { db, config, now, ...member };
  const { status, reply } = await apply(context, write);
  const [collection, recordId] = [collectionAt(kind.path), params.id ?? body?.id];
  if (collection && isId(recordId)) nameToWriter(context, collection, recordId);
  const json = JSON.stringify(reply);
  const kept = kind.kept ? JSON.stringify(kind.kept.shrink(reply)) : json;
  newOutcomes.set(id, { fingerprint, status, body: kept });
  return { status, json, outcome: newOutcomes.get(id) };
}

/**
 * Runs a worker's writes, each `{id, companyId, kind, params, body}`, in order inside one transaction.
 * Gives `{status, json, cursor}` for each, and stops once the replies take more than `room`
 * characters. A write that never reached its kind has no outcome, and so no cursor. If a write meets
 * a fault, `onFault` may give its result: that write is undone, and those before it still commit.
 */
export async function performWrites(context, writes, { room = Infinity, onFault } = {}) {
  const { db, userId } = context;
  const members = await lockMembers(db, userId, writes);
  const newOutcomes = new Map();
  const results = [];
  for (const write of writes) {
    const result = await performOne({ members, newOutcomes, ...context }, write).catch((error) => {
      const { status, reply } = refused(
        error instanceof Refusal ? error : (onFault?.(error) ?? error),
      );
      return { status, json: JSON.stringify(reply) };
    });
    results.push(result);
    room -= result.json.length;
    if (room <= 0 || result.status >= 500) break;
  }

  const cursor = await cursorAfterWrite(context);
  await Promise.all(
    [...newOutcomes].map(([id, outcome]) => keepOutcome(context, id, { ...outcome, cursor })),
  );
  return results.map(({ status, json, outcome }) => ({
    status,
    json,
    cursor: outcome && ('cursor' in outcome ? outcome.cursor : cursor),
  }));
}
