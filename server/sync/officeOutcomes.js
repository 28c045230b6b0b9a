// An office write with an Idempotency-Key happens once, and the same key gets its first reply again.
import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import { findRow } from '../db/queries.js';
import { Refusal } from '../http/refusal.js';
import { later } from '../time.js';
import { lockCompany } from './members.js';
import { canonical, checkWriteId, OUTCOME_KEPT_MS } from './outcomes.js';

const CIPHER = 'aes-256-gcm';
const REPLY_KEPT_MAX = 4096;

// A request or a reply can hold a door code or a link. Both are kept under the office key, of
// which the server stores only a hash.
const sealingKey = (officeKey, id) => Buffer.from(hkdfSync('sha256', officeKey, id, 'reply', 32));

function seal(key, json) {
  const iv = randomBytes(12);
  const cipher = createCipheriv(CIPHER, key, iv);
  const bytes = Buffer.concat([cipher.update(json), cipher.final()]);
  return [iv, cipher.getAuthTag(), bytes].map((part) => part.toString('base64url')).join('.');
}

function unseal(key, sealed) {
  const [iv, tag, bytes] = sealed.split('.').map((part) => Buffer.from(part, 'base64url'));
  const decipher = createDecipheriv(CIPHER, key, iv).setAuthTag(tag);
  try {
    return JSON.parse(Buffer.concat([decipher.update(bytes), decipher.final()]));
  } catch {
    throw new Refusal('already_done');
  }
}

/**
 * Runs `work` under the company's lock, unless this key has run it before. A refusal rolls
 * back and leaves the key free. A route whose reply grows with its record gives `reread(context)`,
 * and a long reply is then read afresh and not stored.
 */
export async function onceForKey(context, { route, request, officeKey }, work) {
  const { db, companyId, now } = context;
  const { 'idempotency-key': key, 'content-length': length } = request.headers;
  await lockCompany(db, companyId);
  if (key === undefined) return work();
  checkWriteId(key);
  const id = hash('sha256', `${companyId} ${key}`, 'base64url');
  // An upload has gone to the disk by now, so its length stands for it.
  const sent = [route.method, route.path, request.params, route.unmanaged ? length : context.body];
  const secret = sealingKey(officeKey, id);
  const fingerprint = createHmac('sha256', secret).update(canonical(sent)).digest('base64url');

  const first = await findRow(db, 'office_outcomes', id);
  if (first) {
    const kept = unseal(secret, first.sealed);
    if (first.fingerprint !== fingerprint) throw new Refusal('key_reused');
    return kept ?? route.reread(context);
  }

  const reply = await work();
  const json = JSON.stringify(reply);
  const sealed = seal(secret, route.reread && json.length > REPLY_KEPT_MAX ? 'null' : json);
  const expiresAt = later(now, OUTCOME_KEPT_MS);
  await db.insertInto('office_outcomes').values({ id, fingerprint, sealed, expiresAt }).execute();
  return reply;
}
