import assert from 'node:assert/strict';
import { test } from 'node:test';
import { workerCaller } from '../client/worker.js';
import { deleteExpired } from '../db/expiry.js';
import { DAY, later } from '../time.js';
import { assertRefused } from './support/assertions.js';
import { historyOf, HOUR } from './support/company.js';
import { testServer } from './support/server.js';

const server = await testServer();
const office = await server.company();
const worker = await office.hire();
const colleague = await office.hire();

const send = (job, body, { by = worker, key } = {}) =>
  by.call(
    'PATCH',
    `/jobs/${job.id}/status`,
    Buffer.isBuffer(body) ? body : { status: 'accepted', updatedAt: job.updatedAt, ...body },
    key && { 'idempotency-key': key },
  );
const notJson = Buffer.from('{"status":');
const moved = (job) => ({ end: later(job.end, HOUR) });

test('row 1: no valid session is 401, before anything else', async () => {
  const by = workerCaller(server.transport, 'expired', office.id);
  await assertRefused(send(await office.assign(worker), notJson, { by }), 401, 'unauthenticated');
});

test('row 2: a revoked member gets 403, even for an id that she sent before', async () => {
  const by = await office.hire();
  const job = await office.assign(by);
  await send(job, {}, { by, key: 'before' });
  await office.revoke(by);
  await assertRefused(send(job, {}, { by, key: 'before' }), 403, 'membership_revoked');
  await assertRefused(send(job, notJson, { by }), 403, 'membership_revoked');
});

test('row 3: an id gives its first outcome again, for at least 90 days', async () => {
  const job = await office.assign(worker);
  const first = await send(job, {}, { key: 'once' });
  await office.cancel(job);
  await deleteExpired(server.database, later(server.app.now(), 90 * DAY));
  const reordered = Buffer.from(JSON.stringify({ updatedAt: job.updatedAt, status: 'accepted' }));
  const again = await send(job, reordered, { key: 'once' });
  assert.deepEqual([again.status, again.body], [200, first.body]);
  await assertRefused(send(job, { status: 'declined' }, { key: 'once' }), 422, 'key_reused');
  assert.deepEqual(historyOf(await office.job(job)), ['accepted applied', 'cancelled applied']);
});

test('row 3: ids belong to their user', async () => {
  await send(await office.assign(worker), {}, { key: 'shared' });
  const { body } = await send(await office.assign(colleague), {}, { by: colleague, key: 'shared' });
  assert.equal(body.assigneeId, colleague.id);
});

test('row 4: a bad body is 422, names its field and changes nothing', async () => {
  const job = await office.assign(worker);
  await assertRefused(send(job, notJson), 422, 'invalid_body');
  await assertRefused(
    send(job, { status: 'declined', declineReason: ' ' }),
    422,
    'reason_required',
    'declineReason',
  );
  await assertRefused(send(job, { status: 'cancelled' }), 422, 'field_invalid', 'status');
  await assertRefused(send(job, { updatedAt: undefined }), 422, 'field_required', 'updatedAt');
  await assertRefused(send(job, { at: '2030-02-30T00:00:00Z' }), 422, 'field_invalid', 'at');
  await assertRefused(send({ id: 'unknown' }, {}), 422, 'field_required');
  const { updatedAt, history } = await office.job(job);
  assert.deepEqual([updatedAt, history], [job.updatedAt, []]);
});

test('row 5: a job that is unknown or was never hers is 404', async () => {
  const job = await office.assign(colleague);
  await assertRefused(send(job, {}), 404, 'not_found');
  await assertRefused(send({ ...job, id: 'unknown' }, {}), 404, 'not_found');
  assert.deepEqual((await office.job(job)).history, []);
});

test('row 6: a job given to someone else is 409, and is not shown', async () => {
  const job = await office.assign(worker);
  await office.change(job, { assigneeId: colleague.id });
  await office.cancel(job);
  assert.equal((await assertRefused(send(job, {}), 409, 'job_reassigned')).job, undefined);
  await assertRefused(worker.call('GET', `/jobs/${job.id}`), 404, 'not_found');
});

test('row 7: the office’s cancellation wins, and it sees that she finished', async () => {
  const job = await office.underWay(worker);
  await office.cancel(job);
  const refusal = await assertRefused(send(job, { status: 'completed' }), 409, 'job_cancelled');
  assert.equal(refusal.job.status, 'cancelled');
  assert.equal(historyOf(await office.job(job)).at(-1), 'completed job_cancelled');
});

test('row 8: an answer to an older offer, or from the future, is 409 with the new terms', async () => {
  const job = await office.assign(worker);
  await assertRefused(send(job, { updatedAt: later(job.updatedAt, 1) }), 409, 'job_changed');
  await office.change(job, moved(job));
  const { job: offer } = await assertRefused(send(job, {}), 409, 'job_changed');
  assert.deepEqual([offer.status, offer.end], ['pending', moved(job).end]);
  assert.equal((await send(offer, {})).status, 200);
});

test('row 8: a job reassigned away and back is a new offer', async () => {
  const job = await office.assign(worker);
  await office.change(job, { assigneeId: colleague.id });
  await office.change(job, { assigneeId: worker.id });
  await assertRefused(send(job, {}), 409, 'job_changed');
});

test('row 9: the same answer under a new id changes nothing', async () => {
  const job = await office.assign(worker);
  const decline = { status: 'declined', declineReason: 'não posso' };
  const first = await send(job, decline);
  const again = await send(job, { ...decline, declineReason: ' na\u0303o posso ' });
  assert.deepEqual([again.status, again.body], [200, first.body]);
  assert.deepEqual(historyOf(await office.job(job)), ['declined applied']);
});

test('row 10: steps queued from one version all apply, with the times of their taps', async () => {
  const job = await office.assign(worker);
  server.advance(6 * HOUR);
  const [startedAt, completedAt] = [later(job.offeredAt, HOUR), later(job.offeredAt, 2 * HOUR)];
  const accepted = await worker.step(job, 'accepted');
  const started = await worker.step(job, 'in_progress', { at: startedAt });
  await assertRefused(send(job, { status: 'completed' }), 422, 'photo_required');
  const done = await worker.step(job, 'completed', {
    at: completedAt,
    photoIds: [crypto.randomUUID()],
  });
  assert.deepEqual([done.startedAt, done.completedAt], [startedAt, completedAt]);
  const versions = [job, accepted, started, done].map(({ updatedAt }) => updatedAt);
  assert.deepEqual(versions, [...new Set(versions)].sort());
  const { at, arrivedAt } = (await office.job(job)).history[1];
  assert.ok(at === startedAt && arrivedAt >= later(job.offeredAt, 6 * HOUR));
});

test('row 10: a wrong clock on the phone or the server orders nothing', async () => {
  const job = await office.assign(worker);
  await worker.step(job, 'accepted', { at: '1999-01-01T00:00:00Z' });
  const started = await worker.step(job, 'in_progress', { at: '2999-01-01T00:00:00Z' });
  assert.equal((await office.job(job)).history[0].at, job.offeredAt);
  assert.ok(started.startedAt <= server.app.now());
  server.advance(-HOUR);
  assert.ok((await office.cancel(job)).updatedAt > started.updatedAt);
});

test('row 11: her other phone answered first', async () => {
  const job = await office.assign(worker);
  await worker.step(job, 'declined', { declineReason: 'ill' });
  assert.equal((await assertRefused(send(job, {}), 409, 'status_conflict')).job.status, 'declined');
  await assertRefused(
    send(job, { status: 'declined', declineReason: 'bus' }),
    409,
    'status_conflict',
  );
  assert.equal((await office.job(job)).declineReason, 'ill');
});

test('a write without its id or company is refused by name, and not with 403', async () => {
  const job = await office.assign(worker);
  const body = { status: 'accepted', updatedAt: job.updatedAt };
  const without = (header) =>
    worker.call('PATCH', `/jobs/${job.id}/status`, body, { [header]: '' });
  await assertRefused(without('idempotency-key'), 422, 'field_invalid', 'Idempotency-Key');
  await assertRefused(without('x-company-id'), 422, 'field_required', 'X-Company-Id');
});
