import { hash } from 'node:crypto';
import { DAY, later } from '../../time.js';
import { prepared } from '../../db/queries.js';
import { namedCompany } from '../audiences.js';
import { invalidField, Refusal, valid } from '../../http/refusal.js';
import { checkedParams } from '../../http/routes.js';
import { lockedMembership } from '../memberships/queries.js';

const OUTCOME_KEPT_MS = 180 * DAY;
const WRITE_ID = /^[!-~]{1,128}$/;
const DEEPEST_BODY = 4;

const findOutcome = prepared((db, by) =>
  db
    .selectFrom('outcomes')
    .select(['fingerprint', 'status', 'body'])
    .where('userId', '=', by.userId)
    .where('id', '=', by.id),
);

const keepOutcome = prepared((db, { userId, id, fingerprint, status, body, expiresAt }) =>
  db.insertInto('outcomes').values({ userId, id, fingerprint, status, body, expiresAt }),
);

/** The same text for the same request, in whatever order its keys came. */
function canonical(value, depth = 0) {
  if (value === null || typeof value !== 'object') return JSON.stringify(value ?? null);
  if (depth > DEEPEST_BODY) return '';
  const keys = Object.keys(value).sort();
  return `{${keys.map((key) => `${JSON.stringify(key)}:${canonical(value[key], depth + 1)}`)}}`;
}

async function outcomeOf(work) {
  try {
    return await work();
  } catch (error) {
    if (error instanceof Refusal) return { status: error.status, json: JSON.stringify(error.body) };
    throw error;
  }
}

/**
 * Runs one of a worker's writes inside a transaction, for its own route and for `/batch` alike, and
 * gives `{status, json}`. The membership's lock puts her writes, their duplicates and a revocation
 * in one order. The outcome commits with the change, so a kind must refuse before it changes
 * anything that the refusal should not keep.
 */
export function performWrite(db, { userId, now, id, companyId, kind, params, body }) {
  return outcomeOf(async () => {
    const isId = typeof id === 'string' && WRITE_ID.test(id);
    const [member, [first]] = await Promise.all([
      lockedMembership(db, { userId, companyId: namedCompany(companyId) }),
      isId ? findOutcome(db, { userId, id }) : [],
    ]);
    if (id == null) throw new Refusal('field_required', { field: 'Idempotency-Key' });
    if (!isId) throw invalidField('Idempotency-Key', '1 to 128 visible ASCII characters');

    const request = [companyId, kind.method, kind.path, params.id, kind.body && canonical(body)];
    const fingerprint = hash('sha256', JSON.stringify(request), 'base64url');
    if (first && first.fingerprint !== fingerprint) throw new Refusal('key_reused');
    if (first) return { status: first.status, json: first.body };

    const { status, json } = await outcomeOf(async () => {
      const result = await kind.apply({
        db,
        now,
        body: kind.body && valid(kind.body, kind.method === 'DELETE' ? (body ?? {}) : body),
        params: checkedParams(params),
        ...member,
      });
      return { status: kind.status ?? 200, json: JSON.stringify(result) };
    });
    const expiresAt = later(now, OUTCOME_KEPT_MS);
    await keepOutcome(db, { userId, id, fingerprint, status, body: json, expiresAt });
    return { status, json };
  });
}
