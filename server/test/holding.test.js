import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { BATCH_MAX } from '../../rules/protocol.js';
import { testServer } from './support/server.js';

const task = (name) => ({ module: new URL('support/tasks.js', import.meta.url).href, name });

const server = await testServer();
const office = await server.company();
const worker = await office.hire();

test('while an office’s read goes on and on, a worker reads and accepts', async () => {
  const job = await office.assign(worker);
  const gate = new Int32Array(new SharedArrayBuffer(4));
  const busy = server.app.readers.run(task('block'), { companyId: office.id, gate });
  let listed;
  const listing = office.get('/office/jobs').then((jobs) => (listed = jobs));

  await worker.step(job, 'accepted');
  assert.deepEqual([(await worker.get(`/jobs/${job.id}`)).status, listed], ['accepted', undefined]);

  Atomics.store(gate, 0, 1);
  Atomics.notify(gate, 0);
  await busy;
  assert.equal((await listing)[0].status, 'accepted');
});

test('a fault in a reader keeps its code, and a reader that dies is replaced', async () => {
  const run = (name) => server.app.readers.run(task(name), {});
  await assert.rejects(run('fail'), { code: 'ENOSPC', message: 'No room' });
  await assert.rejects(run('die'), /A reading thread stopped/);
  assert.equal((await office.get('/office/company')).id, office.id);
});

test('a long batch lets another worker’s Accept in before it ends', async () => {
  const other = await office.hire();
  const jobs = await Promise.all(Array.from({ length: BATCH_MAX }, () => office.assign(worker)));
  const hers = await office.assign(other);
  const { cursor } = await office.get('/office/changes');
  const writes = jobs.map(({ id, updatedAt }) => ({
    id: randomUUID(),
    companyId: office.id,
    method: 'PATCH',
    path: `/jobs/${id}/status`,
    body: { status: 'accepted', updatedAt },
  }));

  const firstCommit = once(server.database.wakeUps, worker.id);
  const batch = worker.post('/batch', { writes });
  await firstCommit;
  await other.step(hers, 'accepted');
  assert.deepEqual(
    (await batch).results.map(({ status }) => status),
    jobs.map(() => 200),
  );
  const { events } = await office.get(`/office/changes?after=${cursor}`);
  assert.deepEqual([events.length, events.at(-1).jobId], [BATCH_MAX + 1, jobs.at(-1).id]);
});

test('a read that outlasts the server is refused, and starts no thread', async () => {
  const { app, stop } = await testServer();
  await stop();
  await assert.rejects(app.readers.run(task('fail'), {}), { status: 503 });
});
