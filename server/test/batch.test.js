import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { writes as jobWrites } from '../resources/jobs/step.js';
import { assertRefused } from './support/assertions.js';
import { historyOf } from './support/company.js';
import { testServer } from './support/server.js';

const server = await testServer();
const [office, second, former] = [
  await server.company(),
  await server.company(),
  await server.company(),
];
const worker = await former.hireAlso(await second.hireAlso(await office.hire()));

const step = (job, status) => ({
  id: randomUUID(),
  companyId: job.companyId,
  method: 'PATCH',
  path: `/jobs/${job.id}/status`,
  body: { status, updatedAt: job.updatedAt },
});
const statusesOf = async (writes) =>
  (await worker.post('/batch', { writes })).results.map(({ status }) => status);

test('writes run in order, each in its own company, and a refusal stops nothing', async () => {
  const [job, elsewhere, lost] = await Promise.all(
    [office, second, former].map((it) => it.assign(worker)),
  );
  await former.revoke(worker);
  const writes = [
    step(job, 'accepted'),
    step(lost, 'accepted'),
    step(job, 'declined'),
    { ...step(job, 'accepted'), method: 'POST', path: '/office/jobs' },
    { ...step(elsewhere, 'accepted'), companyId: office.id },
    step(elsewhere, 'accepted'),
    step(job, 'in_progress'),
  ];
  const { results } = await worker.post('/batch', { writes });
  assert.deepEqual(
    results.map(({ id, status }) => [id, status]),
    [200, 403, 422, 404, 404, 200, 200].map((status, at) => [writes[at].id, status]),
  );
  assert.deepEqual((await worker.post('/batch', { writes })).results, results);
  assert.deepEqual(historyOf(await office.job(job)), ['accepted applied', 'in_progress applied']);
});

test('a write has one outcome, whether it comes alone or in a batch', async () => {
  const write = step(await office.assign(worker), 'accepted');
  const headers = { 'idempotency-key': write.id, 'x-company-id': office.id };
  const alone = await worker.patch(write.path, write.body, headers);
  const { results } = await worker.post('/batch', { writes: [write, write] });
  assert.deepEqual(
    results.map(({ body }) => body),
    [alone, alone],
  );
});

test('a fault stops the batch, keeps what came before, and is not remembered', async (t) => {
  const jobs = await Promise.all([1, 2, 3].map(() => office.assign(worker)));
  const writes = jobs.map((job) => step(job, 'accepted'));
  const stepKind = jobWrites.find(({ path }) => path === '/jobs/:id/status');
  const { apply } = stepKind;
  const faulty = t.mock.method(stepKind, 'apply', async (context) => {
    const job = await apply(context);
    if (job.id === jobs[1].id) throw Object.assign(new Error('disk full'), { code: 'ENOSPC' });
    return job;
  });
  assert.deepEqual(await statusesOf(writes), [200, 503]);
  const histories = () =>
    Promise.all(jobs.map(async (job) => (await office.job(job)).history.length));
  assert.deepEqual(await histories(), [1, 0, 0]);

  faulty.mock.restore();
  assert.deepEqual(await statusesOf(writes), [200, 200, 200]);
  assert.deepEqual(await histories(), [1, 1, 1]);
});

test('a batch holds up to 100 well-formed writes', async () => {
  const write = step(await office.assign(worker), 'accepted');
  const batch = (writes) => worker.call('POST', '/batch', { writes });
  await assertRefused(batch(Array(101).fill(write)), 422, 'field_too_many', 'writes');
  await assertRefused(batch([write, { id: 5 }]), 422, 'field_invalid', 'writes');
  await assertRefused(batch([null]), 422, 'field_required', 'writes');
  assert.equal((await statusesOf(Array(100).fill(write))).length, 100);
});
