import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { historyOf, HOUR } from '../../server/test/support/company.js';
import { ACCEPT_MS, scene } from './scene.js';

const historiesOf = (office, jobs) =>
  Promise.all(jobs.map(async (job) => historyOf(await office.job(job))));

test('answers that a restore lost are sent again, also once the counter has passed the phone’s', async () => {
  const { phone, jobs, tap, decline, wait, office, worker, backUp, chip, restart } = await scene({
    jobs: 3,
  });
  await decline(jobs[0]);
  await wait(1000);
  const restore = await backUp();
  await tap(jobs[1], 'accepted');
  await decline(jobs[2]);
  await wait(ACCEPT_MS);
  phone.setOnline(false);
  await restart();
  await tap(
    phone.jobs().find(({ id }) => id === jobs[1].id),
    'in_progress',
  );

  await restore();
  for (let count = 0; count < 10; count += 1) await office.assign(worker);
  phone.setOnline(true);
  await wait(5000);
  assert.deepEqual(await historiesOf(office, jobs), [
    ['declined applied'],
    ['accepted applied', 'in_progress applied'],
    ['declined applied'],
  ]);
  assert.deepEqual(
    [jobs.map(chip), phone.jobs().length, phone.items()],
    [['declined', 'in_progress', 'declined'], 13, []],
  );
});

test('so is one that was acknowledged before the feed told of it, and a lost note leaves the phone', async () => {
  const { phone, job, decline, write, wait, office, backUp, services, rows } = await scene();
  const restore = await backUp();
  await phone.do(services().sleep);
  await decline(job);
  await write('note', { id: randomUUID(), jobId: job.id, text: 'Lost' });
  await wait(1000);
  await restore();
  services().wake();
  await wait(2000);
  assert.deepEqual([await historiesOf(office, [job]), rows('notes')], [[['declined applied']], []]);
});

test('the office still wins over an answer that is sent again, and she is told', async () => {
  const { phone, job, decline, wait, office, backUp, chip } = await scene();
  const restore = await backUp();
  await decline(job);
  await wait(1000);
  await restore();
  await office.cancel(job);
  await wait(5000);
  assert.deepEqual(
    [chip(job), phone.items().map(({ refusal }) => refusal.code)],
    ['cancelled', ['job_cancelled']],
  );

  // She has been told that it was not delivered, so a further restore leaves her to answer anew.
  await restore();
  await wait(5000);
  assert.deepEqual(
    [chip(job), (await office.job(job)).status, phone.items().length],
    ['pending', 'pending', 1],
  );
});

test('the copies go at sign-out, and outlive a session that the restore lost', async () => {
  const { phone, job, decline, wait, office, worker, backUp, signIn } = await scene();
  const restore = await backUp();
  await signIn(phone, worker);
  await wait(1000);
  await decline(job);
  await wait(1000);
  await restore();
  await wait(5000);
  assert.equal(phone.state.ended.reason, 'unauthenticated');
  await signIn(phone, worker);
  await wait(1000);
  assert.equal((await office.job(job)).status, 'declined');

  await phone.do(phone.account.signOut);
  assert.ok(![...phone.disk.data.values()].some((text) => text.includes('no bus')));
});

test('an Accept that was parked during its hold goes out when a restore gives her the company back', async () => {
  const { phone, job, tap, wait, office, worker, backUp, addCompany, signIn } = await scene();
  await signIn(phone, await (await addCompany('Second Company')).hireAlso(worker));
  await wait(1000);
  const restore = await backUp();
  await tap(job, 'accepted');
  await office.revoke(worker);
  await wait(ACCEPT_MS);
  await restore();
  await wait(5000);
  assert.deepEqual([(await office.job(job)).status, phone.items()], ['accepted', []]);
});

test('killed while catching up, the phone does not trust an old cursor that a restore has revived', async () => {
  const { phone, wait, office, worker, backUp, services, timeline, tidyServer } = await scene();
  phone.network.hasSafetyNet = false;
  await phone.do(services().sleep);
  const restore = await backUp();
  await office.patch(`/office/memberships/${worker.membershipId}`, { displayName: 'Lost Name' });
  timeline.skip(8 * 24 * HOUR);
  await tidyServer();
  services().wake();
  while (![...phone.disk.data.values()].some((text) => text.includes('Lost Name'))) await wait(1);
  phone.run.kill();
  await restore();
  await wait(5000);
  assert.equal(services().snapshot().memberships[0].displayName, 'Test Worker');
});
