import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { historyOf } from '../../server/test/support/company.js';
import { canUndo, isStuck, mayHaveArrived } from '../../src/services/sync/outbox/items.js';
import { TooLate } from '../../src/services/sync/outbox/corrections.js';
import { ACCEPT_MS, scene } from './scene.js';

const gaps = (requests) => requests.slice(1).map(({ at }, before) => at - requests[before].at);
const outboxKeys = (phone) =>
  [...phone.disk.data.keys()].filter((key) => key.startsWith('outbox/'));

test('a double tap is one write, to its own route', async () => {
  const { phone, job, step, wait, writes } = await scene();
  await phone.do(() => Promise.all([step(job, 'accepted'), step(job, 'accepted')]));
  await wait(ACCEPT_MS);
  assert.deepEqual(
    writes().map(({ url }) => url),
    [`/jobs/${job.id}/status`],
  );
});

test('an answer that leaves at once never offers Undo, and one that waits behind it does', async () => {
  const { phone, jobs, decline, screens } = await scene({ jobs: 2 });
  phone.network.faults.write.push('hang');
  for (const job of jobs) await decline(job);
  const undoable = screens.flatMap(({ items }) => items.filter(canUndo));
  assert.deepEqual([...new Set(undoable.map(({ payload }) => payload.jobId))], [jobs[1].id]);
});

test('a full disk gives up the cache first; if that is not enough, nothing changes', async () => {
  const { phone, jobs, tap, chip } = await scene({ jobs: 2 });
  phone.setOnline(false);
  phone.disk.space = 'tight';
  assert.equal((await tap(jobs[0], 'accepted')).error, undefined);
  phone.disk.space = 'full';
  assert.match((await tap(jobs[1], 'accepted')).error.message, /disk full/);
  assert.deepEqual([jobs.map(chip), outboxKeys(phone).length], [['accepted', 'pending'], 1]);
});

test('retries honour Retry-After, and from the third failure double from 1 s to 60 s without end', async () => {
  const { phone, job, decline, wait, writes } = await scene();
  phone.network.faults.write.push('tooManyRequests', ...Array(12).fill('serverError'));
  await decline(job);
  await wait(600_000);
  const least = [30, 0, 1, 2, 4, 8, 16, 32, 60, 60, 60, 60, 60].map((seconds) => seconds * 1000);
  assert.equal(writes().length, 14);
  gaps(writes()).forEach((gap, at) =>
    assert.ok(gap >= least[at] && gap <= Math.min(least[at] * 1.2, 60_000) + 200),
  );
  assert.deepEqual(phone.items(), []);
});

test('while the system says offline, a read probes, and a success is believed', async () => {
  const { phone, job, tap, wait, office } = await scene();
  phone.setOnline(false);
  await tap(job, 'accepted');
  await wait(10_000);
  assert.ok(canUndo(phone.items()[0]));
  phone.network.online = true;
  await wait(20_000);
  assert.deepEqual(
    [(await office.job(job)).status, phone.engine().snapshot().problem],
    ['accepted', undefined],
  );
});

test('a captive portal’s 200, 401 and 403 are only connection faults', async () => {
  const { phone, job, decline, wait, office } = await scene();
  const portal = ['portal200', 'portal401', 'portal403'];
  phone.network.faults.write.push(...portal);
  phone.network.faults.feed.push(...portal);
  await decline(job);
  await wait(200);
  assert.deepEqual([phone.items().length, phone.engine().snapshot().problem], [1, 'noServer']);
  await wait(200_000);
  assert.deepEqual([phone.items(), phone.jobs().length], [[], 1]);
  assert.deepEqual(historyOf(await office.job(job)), ['declined applied']);
});

test('a batch that is refused goes in smaller ones', async () => {
  const { phone, jobs, tap, wait, writes } = await scene({ jobs: 2 });
  phone.setOnline(false);
  for (const job of jobs) await tap(job, 'accepted');
  await wait(ACCEPT_MS);
  phone.network.proxy = 'noBatch';
  phone.setOnline(true);
  await wait(20_000);
  const paths = jobs.map(({ id }) => `/jobs/${id}/status`);
  assert.deepEqual(
    writes().map(({ url }) => url),
    ['/batch', ...paths],
  );
});

test('Undo takes the job’s later steps too, and is over once the write was handed over', async () => {
  const { phone, jobs, tap, wait, chip, restart } = await scene({ jobs: 2 });
  phone.setOnline(false);
  for (const step of [
    [jobs[0], 'accepted'],
    [jobs[1], 'accepted'],
    [jobs[0], 'in_progress'],
  ])
    await tap(...step);
  await phone.do(() => phone.engine().undo(phone.items()[0].slot));
  assert.deepEqual(jobs.map(chip), ['pending', 'accepted']);

  await wait(ACCEPT_MS);
  phone.network.faults.write.push('hang');
  phone.setOnline(true);
  await wait(200);
  phone.setOnline(false);
  await restart();
  const { error } = await phone.do(() => phone.engine().undo(phone.items()[0].slot));
  assert.ok(error instanceof TooLate);
});

test('a refusal parks its item across restarts; edited, it takes a new id at the end', async () => {
  const { phone, jobs, tap, wait, office, restart } = await scene({ jobs: 3 });
  await tap(jobs[0], 'declined', { declineReason: 'no' });
  await tap(jobs[1], 'accepted');
  await wait(ACCEPT_MS);
  phone.setOnline(false);
  await restart();
  const [refused] = phone.items();
  assert.deepEqual([phone.items().length, refused.refusal.code], [1, 'reason_too_short']);

  await tap(jobs[2], 'accepted');
  await phone.do(() => phone.engine().edit(refused.slot, { declineReason: 'no bus' }));
  await restart();
  const edited = phone.items()[1];
  assert.notEqual(edited.id, refused.id);
  assert.deepEqual(edited.payload, { ...refused.payload, declineReason: 'no bus' });
  phone.setOnline(true);
  await wait(1000);
  assert.equal((await office.job(jobs[0])).declineReason, 'no bus');
});

test('an item that keeps getting 5xx can be discarded, and then may have reached the office', async () => {
  const { phone, jobs, tap, wait, office } = await scene({ jobs: 2 });
  phone.network.faults.write.push(...Array(3).fill('serverError'));
  await tap(jobs[0], 'accepted');
  await wait(ACCEPT_MS);
  assert.ok(isStuck(phone.items()[0]));
  await phone.do(() => phone.engine().discard(phone.items()[0].slot));
  await tap(jobs[1], 'accepted');
  await wait(ACCEPT_MS);
  assert.deepEqual(phone.items().map(mayHaveArrived), [true]);
  assert.equal((await office.job(jobs[1])).status, 'accepted');
});

test('a corrupt item is parked alone, and a failed read is not an empty queue', async () => {
  const { phone, jobs, tap, wait, office, restart } = await scene({ jobs: 3 });
  phone.setOnline(false);
  for (const job of jobs.slice(0, 2)) await tap(job, 'accepted');
  phone.disk.data.set(outboxKeys(phone)[0], '[1,1,"cut');
  for (let failing = 1; failing <= 16; failing += 1) {
    phone.disk.failingReads = failing;
    await restart();
    await wait(1000);
    assert.deepEqual(
      phone.items().map(({ refusal }) => refusal?.code),
      ['unreadable', undefined],
    );
  }
  await tap(jobs[2], 'accepted');
  phone.setOnline(true);
  await wait(ACCEPT_MS);
  const statuses = await Promise.all(jobs.map(async (job) => (await office.job(job)).status));
  assert.deepEqual([statuses, phone.items().length], [['pending', 'accepted', 'accepted'], 1]);
});

test('an Accept is held for four seconds with its Undo, on disk', async () => {
  const { phone, jobs, tap, wait, writes, chip, office } = await scene({ jobs: 2 });
  for (const job of jobs) await tap(job, 'accepted');
  await wait(3900);
  assert.deepEqual([writes(), outboxKeys(phone).length], [[], 2]);
  await phone.do(() => phone.engine().undo(phone.items()[0].slot));
  await wait(500);
  const statuses = await Promise.all(jobs.map(async (job) => (await office.job(job)).status));
  assert.deepEqual([statuses, jobs.map(chip)], Array(2).fill(['pending', 'accepted']));
});

const HOLD_ENDS = {
  'she takes another step on the job': ({ tap, job }) => tap(job, 'in_progress'),
  'the app leaves the foreground': ({ services }) => void services().sleep(),
  'the app is killed and opened again': ({ restart }) => restart(),
};

for (const [name, endHold] of Object.entries(HOLD_ENDS)) {
  test(`a held Accept leaves at once when ${name}`, async () => {
    const built = await scene();
    await built.tap(built.job, 'accepted');
    await endHold(built);
    await built.wait(200);
    assert.equal(historyOf(await built.office.job(built.job))[0], 'accepted applied');
  });
}

test('Undo lasts until our server has answered, whatever the system says of the connection', async () => {
  const { phone, job, tap, wait, writes } = await scene();
  phone.setOnline(false);
  await tap(job, 'accepted');
  await wait(ACCEPT_MS);
  phone.services().hintOnline(true);
  await wait(1500);
  phone.services().hintOnline(false);
  assert.deepEqual([writes(), phone.items().map(canUndo)], [[], [true]]);
});

test('a backlog goes up compressed, and in smaller batches after a timeout', async () => {
  const { phone, job, write, wait, writes, office } = await scene();
  phone.setOnline(false);
  for (let count = 0; count < 90; count += 1)
    await write('note', {
      id: randomUUID(),
      jobId: job.id,
      text: randomBytes(450).toString('hex'),
    });
  phone.network.faults.write.push('hang');
  phone.setOnline(true);
  await wait(60_000);
  const [first, second] = writes().map(({ body }) => body.length);
  assert.ok(first > 10_000 && first <= 40_000 && second <= 10_000, String([first, second]));
  assert.equal((await office.get('/office/notes')).length, 90);
});
