import { Fault } from './client.js';

async function sendAlone(request, { id, companyId, ...write }) {
  const { status, body } = await request({
    ...write,
    companyId,
    headers: { 'Idempotency-Key': id },
  });
  return [{ status, body }];
}

async function sendTogether(request, writes) {
  const { status, body } = await request({ method: 'POST', path: '/batch', body: { writes } });
  const { results } = body;
  const answersUs = results?.length > 0 && results.every(({ id }, at) => id === writes[at]?.id);
  if (status !== 200 || !answersUs)
    throw Object.assign(new Fault('batch refused'), { wholeBatch: true });
  return results;
}

/** Gives `{status, body}` for each write in order, and stops after one that met a fault. */
export const sendWrites = (request, writes) =>
  writes.length === 1 ? sendAlone(request, writes[0]) : sendTogether(request, writes);
