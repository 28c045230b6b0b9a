import assert from 'node:assert/strict';
import { test } from 'node:test';
import { overNetwork } from '../client/transport.js';
import { workerCaller } from '../client/worker.js';
import { IN_FLIGHT_MAX } from '../http/fairness.js';
import { assertRefused } from './support/assertions.js';
import { JPEG } from './support/company.js';
import { eventually } from './support/eventually.js';
import { testServer } from './support/server.js';
import { heldReads } from './support/tasks.js';

const server = await testServer();
const [office, neighbour] = [await server.company(), await server.company()];
const other = await neighbour.hire();
const FEED = '/me/changes?records=1&wait=0';

const times = (count, make) => Array.from({ length: count }, make);

/** Her calls over the network, all of which `hangUp` ends. */
function phoneOf(worker) {
  const line = new AbortController();
  const transport = (request) => overNetwork(server.url)({ ...request, signal: line.signal });
  return { ...workerCaller(transport, worker.token, office.id), hangUp: () => line.abort() };
}

test('while an office’s read goes on and on, a worker reads and accepts', async () => {
  const worker = await office.hire();
  const job = await office.assign(worker);
  const reads = heldReads(server.app);
  reads.hold({ companyId: office.id });
  let listed;
  const listing = office.get('/office/jobs').then((jobs) => (listed = jobs));

  await worker.step(job, 'accepted');
  assert.deepEqual([(await worker.get(`/jobs/${job.id}`)).status, listed], ['accepted', undefined]);
  await reads.release();
  assert.equal((await listing)[0].status, 'accepted');
});

test('one worker’s reads take one thread, and another company’s feed is answered', async () => {
  const reads = heldReads(server.app);
  times(10, () => reads.hold({ userId: 'busy' }));
  await eventually(() => assert.equal(reads.started(), 1));
  assert.equal((await other.get(FEED)).memberships[0].companyId, neighbour.id);
  assert.equal(reads.started(), 1);
  await reads.release();
  assert.equal(reads.started(), 10);
});

test('reads that were waiting when she hung up are never run', async (t) => {
  const worker = await office.hire();
  const reads = heldReads(server.app);
  reads.hold({ userId: worker.id });
  const run = t.mock.method(server.app.readers, 'run');
  const phone = phoneOf(worker);
  const calls = ['/notes', '/tickets', FEED].map((path) => assert.rejects(phone.get(path)));
  await eventually(() => assert.equal(run.mock.callCount(), calls.length));

  phone.hangUp();
  await Promise.all(calls);
  const asked = run.mock.calls;
  await eventually(() => assert.ok(asked.every(({ arguments: [, , isGone] }) => isGone())));
  await reads.release();
  for (const { result } of asked) await assert.rejects(result, { status: 503 });
  assert.deepEqual(await worker.get('/notes'), []);
});

test('past her limit of open requests she gets 429, until she hangs up; pictures count apart', async () => {
  const worker = await office.hire();
  const photo = await worker.addPhoto(JPEG, 'job', (await office.underWay(worker)).id);
  const { cursor, stamp } = await worker.get(FEED);
  const phone = phoneOf(worker);
  const polls = times(IN_FLIGHT_MAX.calls, () =>
    assert.rejects(phone.get(`/me/changes?records=1&after=${cursor}&stamp=${stamp}`), {
      name: 'AbortError',
    }),
  );
  await eventually(() =>
    assert.equal(server.database.wakeUps.listenerCount(worker.id), IN_FLIGHT_MAX.calls),
  );

  await assertRefused(worker.call('GET', FEED), 429, 'too_many_requests');
  assert.equal((await worker.call('GET', '/notes')).headers['retry-after'], '1');
  assert.equal((await other.call('GET', FEED)).status, 200);
  const thumbnails = times(200, () => worker.call('GET', `/photos/${photo.id}?size=thumb`));
  assert.ok((await Promise.all(thumbnails)).every(({ status }) => status === 200));

  phone.hangUp();
  await Promise.all(polls);
  await eventually(() => worker.get(FEED));
  for (let call = 0; call <= IN_FLIGHT_MAX.calls; call += 1) await worker.get('/notes');
});
