import { ID } from '../../rules/fields.js';
import { Refusal, valid } from '../http/refusal.js';
import { checkedParams } from '../http/routes.js';
import { shaped } from '../http/shapes.js';
import { namedCompany } from '../resources/audiences.js';
import { journalOf } from './journal.js';
import { currentMark } from './positions.js';
import { publishChanges } from './publish.js';
import { lockedMembership } from '../resources/memberships/queries.js';
import { checkWriteId, findOutcome, fingerprintOf, isWriteId, outcomeInsert } from './outcomes.js';

const sortedOnce = (names) => [...new Set(names)].sort();

function refused(error) {
  if (!(error instanceof Refusal)) throw error;
  return { status: error.status, reply: error.body };
}

/**
 * Takes every lock that the writes need, in the one order, and then finds the outcomes that they
 * already have. Her membership's lock puts her writes, their duplicates, the office's changes to her
 * work and a revocation in one order.
 */
async function prepare(db, userId, writes) {
  const companyIds = sortedOnce(writes.map(({ companyId }) => companyId ?? '')).filter((id) =>
    ID.test(id),
  );
  const locks = writes
    .filter(({ kind, companyId, params }) => kind?.lock && ID.test(companyId) && ID.test(params.id))
    .map(({ kind, companyId, params }) => kind.lock(companyId, params.id));
  const ids = sortedOnce(writes.map(({ id }) => id).filter(isWriteId));
  const [members, , outcomes] = await Promise.all([
    Promise.all(companyIds.map((companyId) => lockedMembership(db, { userId, companyId }))),
    Promise.all(sortedOnce(locks).map((name) => db.lock(name))),
    Promise.all(ids.map((id) => findOutcome(db, userId, id))),
  ]);
  return {
    members: new Map(companyIds.map((id, at) => [id, members[at]])),
    outcomes: new Map(ids.map((id, at) => [id, outcomes[at]])),
  };
}

/** A refusal commits like any outcome, so a kind must refuse before it changes anything. */
async function apply(db, { now, member }, { kind, params, body }) {
  const sent = kind.isBodyOptional ? (body ?? {}) : body;
  try {
    const result = await kind.apply({
      db,
      now,
      body: kind.body && valid(kind.body, sent),
      params: checkedParams(params),
      ...member,
    });
    return { status: kind.status ?? 200, reply: shaped(kind.reply, result) };
  } catch (error) {
    return refused(error);
  }
}

/** Gives `{status, json}` with the `outcome` that is kept for it, and `isNew` the first time. */
async function performOne(db, { now, members, outcomes }, write) {
  const { id, kind, companyId } = write;
  if (!kind) throw new Refusal('not_found');
  const member = members.get(namedCompany(companyId));
  const first = outcomes.get(id);
  if (!member) throw new Refusal('membership_revoked', first && { arrived: true });
  if (id == null) throw new Refusal('field_required', { field: 'Idempotency-Key' });
  checkWriteId(id);

  const fingerprint = fingerprintOf(write);
  if (first && first.fingerprint !== fingerprint) throw new Refusal('key_reused');
  if (first) {
    const whole = kind.kept && (await kind.kept.restore(db, JSON.parse(first.body)));
    return {
      status: first.status,
      json: whole ? JSON.stringify(whole) : first.body,
      outcome: first,
    };
  }

  const { status, reply } = await apply(db, { now, member }, write);
  const json = JSON.stringify(reply);
  const body = kind.kept ? JSON.stringify(kind.kept.shrink(reply)) : json;
  const outcome = { fingerprint, status, body };
  outcomes.set(id, outcome);
  return { status, json, outcome, isNew: true };
}

/**
 * Runs a worker's writes in order inside one transaction, for their own routes and `/batch` alike.
 * A write is `{id, companyId, kind, params, body}`. Gives `{status, json, mark}` for each, as far as
 * `goesOn(result)` allows. The outcomes commit with the changes. A write that never reached its kind
 * has no outcome, and so no mark.
 */
export async function performWrites(db, { userId, now }, writes, goesOn = () => true) {
  const { members, outcomes } = await prepare(db, userId, writes);
  const results = [];
  for (const write of writes) {
    const result = await performOne(db, { now, members, outcomes }, write).catch((error) => {
      const { status, reply } = refused(error);
      return { status, json: JSON.stringify(reply) };
    });
    result.rowsSoFar = journalOf(db).rows.filter((row) => row.userId === userId).length;
    results.push(result);
    if (!goesOn(result)) break;
  }

  return publishChanges(db, now, async (marksOf, inserts) => {
    const markAfter = marksOf(userId);
    const unmoved = markAfter ? undefined : await currentMark(db, userId);
    return results.map(({ status, json, outcome, isNew, rowsSoFar }, at) => {
      if (isNew) {
        outcome.mark = unmoved ?? markAfter(rowsSoFar);
        inserts.push(outcomeInsert({ userId, now }, writes[at].id, outcome));
      }
      return { status, json, mark: outcome?.mark };
    });
  });
}
