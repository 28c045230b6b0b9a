import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { BATCH_MAX } from '../../rules/protocol.js';
import { testServer } from './support/server.js';

const server = await testServer();
const office = await server.company();
const worker = await office.hire();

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
