// The first answer to each of her writes, kept so that sending it again changes nothing.
import { hash } from 'node:crypto';
import { prepared, rowsWhere } from '../db/queries.js';
import { invalidField } from '../http/refusal.js';
import { DAY, later } from '../time.js';

export const OUTCOME_KEPT_MS = 180 * DAY;
const DEEPEST_BODY = 4;

const WRITE_ID = /^[!-~]{1,128}$/;

const isWriteId = (id) => typeof id === 'string' && WRITE_ID.test(id);

export function checkWriteId(id) {
  if (!isWriteId(id)) throw invalidField('Idempotency-Key', '1 to 128 visible ASCII characters');
}

// The column `mark` holds her cursor after the write.
const find = prepared((db, { userId, id }) =>
  rowsWhere(db, 'outcomes', { userId, id }).select([
    'fingerprint',
    'status',
    'body',
    'mark as cursor',
  ]),
);

const insert = prepared((db, { cursor, ...row }) =>
  db.insertInto('outcomes').values({ ...row, mark: cursor }),
);

export const findOutcome = async (db, userId, id) =>
  isWriteId(id) ? (await find(db, { userId, id }))[0] : undefined;

export const keepOutcome = ({ db, userId, now }, id, outcome) =>
  insert(db, { userId, id, expiresAt: later(now, OUTCOME_KEPT_MS), ...outcome });

/** The same text for the same request, in whatever order its keys came. */
export function canonical(value, depth = 0) {
  if (value === null || typeof value !== 'object') return JSON.stringify(value ?? null);
  if (depth > DEEPEST_BODY) return '';
  const keys = Object.keys(value).sort();
  return `{${keys.map((key) => `${JSON.stringify(key)}:${canonical(value[key], depth + 1)}`)}}`;
}

export function fingerprintOf({ companyId, kind, params, body }) {
  const request = [companyId, kind.method, kind.path, params.id, kind.body && canonical(body)];
  return hash('sha256', JSON.stringify(request), 'base64url');
}
