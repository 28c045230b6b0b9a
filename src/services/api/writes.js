import { POSITION_HEADER } from '../../../rules/feed.js';
import { Fault, gzip } from './client.js';

/** Whether a batch is at most this many bytes once compressed. Compressing is slow, so a short one is spared it. */
export function fitsIn(bytes, writes) {
  const text = JSON.stringify({ writes });
  return text.length <= bytes || gzip(text).length <= bytes;
}

/** Sends one write to its own route. Gives the same as `sendBatch`. */
export async function sendAlone(request, [{ id, companyId, method, path, body }]) {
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

/** Gives `results`: `{status, body, position}` for the first writes, in order, and usually for all. */
export async function sendBatch(request, writes) {
  const { status, body, serverTime } = await request({
    method: 'POST',
    path: '/batch',
    body: { writes },
    isCompressed: true,
  });
  const { results } = body;
  const answersUs = results?.length > 0 && results.every(({ id }, at) => id === writes[at]?.id);
  if (status !== 200 || !answersUs) throw new Fault('batch refused', { status });
  return { results, serverTime };
}
