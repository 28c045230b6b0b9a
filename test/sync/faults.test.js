// The faults that other field apps shipped, each played against the real services and server.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { historyOf, HOUR } from '../../server/test/support/company.js';
import { ACCEPT_MS, scene } from './scene.js';

const BOTH_STEPS = ['accepted applied', 'in_progress applied'];

test('a reply is lost and then the session expires: after sign-in it is sent, applied once', async () => {
  const { phone, job, decline, wait, office, worker, expireSessions, signIn, chip } = await scene();
  phone.network.faults.write.push('lostReply');
  await decline(job);
  await wait(100);
  await expireSessions(worker);
  await wait(5000);
  assert.deepEqual(phone.state.ended, {
    reason: 'unauthenticated',
    email: worker.email,
    unsent: 1,
  });

  await signIn(phone, worker);
  await wait(1000);
  assert.deepEqual([chip(job), phone.items()], ['declined', []]);
  assert.deepEqual(historyOf(await office.job(job)), ['declined applied']);
});

test('killed in mid-request, the app resumes by itself', async () => {
  const { phone, job, decline, wait, office, restart, writes } = await scene();
  phone.network.faults.write.push('hang');
  await decline(job);
  await wait(100);
  await restart();
  assert.equal(new Set(writes().map(({ headers }) => headers['Idempotency-Key'])).size, 1);
  assert.deepEqual([writes().length, phone.items()], [2, []]);
  assert.equal((await office.job(job)).status, 'declined');
});

test('a slow feed reply while Accept and Start drain never steps the chip back', async () => {
  const { phone, job, tap, wait, office, worker, screens } = await scene();
  phone.network.faults.feed.push('slowReply');
  await office.assign(worker);
  await wait(200);
  await office.assign(worker);
  await wait(200);
  screens.length = 0;
  await tap(job, 'accepted');
  await tap(job, 'in_progress');
  await wait(10_000);
  const chips = screens.map(({ lists }) => lists[office.id].jobs.byId.get(job.id).status);
  assert.deepEqual(
    chips.filter((status, at) => status !== chips[at - 1]),
    ['accepted', 'in_progress'],
  );
  assert.equal(phone.jobs().length, 3);
});

test('reconnect and foreground at the same moment make one ordered drain', async () => {
  const { phone, job, tap, wait, office, writes } = await scene();
  phone.setOnline(false);
  await tap(job, 'accepted');
  await tap(job, 'in_progress');
  await wait(100);
  phone.setOnline(true);
  phone.state.services.wake();
  await wait(500);
  assert.deepEqual(
    writes().map(({ url }) => url),
    ['/batch'],
  );
  assert.deepEqual(historyOf(await office.job(job)), BOTH_STEPS);
});

test('writes queued in one millisecond keep their order across a restart', async () => {
  const { phone, jobs, step, wait, restart, writes } = await scene({ jobs: 6 });
  phone.setOnline(false);
  const steps = jobs.flatMap((job) => [
    [job, 'accepted'],
    [job, 'in_progress'],
  ]);
  // The clock runs backwards while they are stored, so their times say nothing of their order.
  phone.engine().subscribe(() => (phone.skew -= 1));
  await phone.do(() => Promise.all(steps.map((one) => step(...one))));
  await restart();
  phone.setOnline(true);
  await wait(500);
  assert.deepEqual(
    JSON.parse(writes()[0].text).writes.map(({ path, body }) => [path, body.status]),
    steps.map(([job, status]) => [`/jobs/${job.id}/status`, status]),
  );
});

test('started at 09:00 offline and synced at 14:00, the job started at 09:00', async () => {
  const { phone, job, tap, wait, office } = await scene();
  await tap(job, 'accepted');
  await wait(ACCEPT_MS);
  phone.setOnline(false);
  await wait(Date.parse('2030-01-29T09:00:00-03:00') - Date.parse(job.offeredAt));
  await tap(job, 'in_progress');
  await wait(5 * HOUR);
  phone.setOnline(true);
  await wait(500);
  const { startedAt, history } = await office.job(job);
  assert.match(startedAt, /T12:00:0/);
  assert.match(history[1].arrivedAt, /T17:00:0/);
});

test('a request that is never answered is aborted at 20 s, then retried', async () => {
  const { phone, job, decline, wait, writes } = await scene();
  phone.network.faults.write.push('hang');
  await decline(job);
  await wait(19_900);
  assert.deepEqual([writes().length, phone.engine().snapshot().problem], [1, undefined]);
  await wait(1600);
  assert.deepEqual([writes().length, phone.items()], [2, []]);
});

test('one worker’s queued Decline is not sent, shown or lost when another signs in', async () => {
  const { phone, job, tap, wait, office, worker, signIn } = await scene();
  phone.setOnline(false);
  await tap(job, 'declined', { declineReason: 'a private reason' });
  await phone.do(phone.account.signOut);
  assert.ok(![...phone.disk.data.keys()].some((key) => key.startsWith('copy/')));
  phone.setOnline(true);
  await signIn(phone, await office.hire());
  await wait(5000);
  assert.deepEqual([phone.items(), phone.jobs(), (await office.job(job)).history], [[], [], []]);

  await signIn(phone, worker);
  await wait(1000);
  assert.equal((await office.job(job)).declineReason, 'a private reason');
});
