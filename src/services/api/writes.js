import { gzipSync, strToU8 } from 'fflate';
import { POSITION_HEADER } from '../../../rules/feed.js';
import { Fault } from './client.js';

export class BatchRefused extends Fault {}

/** A batch's body. It has no time in it, so that the same writes give the same bytes. */
export const packBatch = (writes) => gzipSync(strToU8(JSON.stringify({ writes })), { mtime: 0 });

async function sendAlone(request, { id, companyId, method, path, body }) {
  const reply = await request({
    method,
    path,
    body,
    companyId,
    headers: { 'Idempotency-Key': id },
  });
  const result = {
    status: reply.status,
    body: reply.body,
    position: reply.headers[POSITION_HEADER],
  };
  return { results: [result], serverTime: reply.serverTime };
}

async function sendTogether(request, writes) {
  const { status, body, serverTime } = await request({
    method: 'POST',
    path: '/batch',
    body: packBatch(writes),
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
  });
  const { results } = body;
  const answersUs = results?.length > 0 && results.every(({ id }, at) => id === writes[at]?.id);
  if (status !== 200 || !answersUs) throw new BatchRefused('batch refused');
  return { results, serverTime };
}

/** Gives `results`: `{status, body, position}` for the first writes, in order, and usually for all. */
export const sendWrites = (request, writes) =>
  writes.length === 1 ? sendAlone(request, writes[0]) : sendTogether(request, writes);
