// What a restore must not revive, and what both sides are told of it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR } from '../../server/test/support/company.js';
import { noticesOf } from '../../src/stores/selectors/notices.js';
import { ACCEPT_MS, scene } from './scene.js';

/** A scene with a backup from before her first answer. */
async function backedUp() {
  const built = await scene();
  const { phone, office, wait, tap, services } = built;
  const putBack = await built.backUp();
  const shown = (on = phone) => on.jobs().find(({ id }) => id === built.job.id);
  return {
    ...built,
    shown,
    async accept() {
      await wait(2000);
      await tap(shown(), 'accepted');
      await wait(ACCEPT_MS);
    },
    async restore() {
      await wait(2000);
      await putBack();
      await wait(10_000);
    },
    told: () => services().snapshot().restore,
    reports: async () =>
      (await office.get('/office/attention')).filter(({ cause }) => cause === 'restored'),
  };
}

const statusesOf = ({ jobs }) => jobs.map(({ had, now }) => [had?.status, now?.status]);

test('an Accept that the office cancelled stays void, with no door code, and both sides hear of the cancel', async () => {
  const { office, job, accept, restore, told, reports, services } = await backedUp();
  await accept();
  await office.cancel(job);
  await restore();
  assert.deepEqual([(await office.job(job)).status, services().snapshot().access], ['pending', {}]);
  assert.deepEqual(statusesOf(told()), [['cancelled', 'pending']]);
  assert.equal((await reports()).length, 1);
});

const VOIDINGS = {
  cancelled: (office, job) => office.cancel(job),
  reassigned: async (office, job) => office.change(job, { assigneeId: (await office.invite()).id }),
  changed: (office, job) => office.change(job, { type: 'maintenance' }),
};

for (const [name, voidIt] of Object.entries(VOIDINGS)) {
  test(`an Accept still on its way stays void if the phone knew that the job was ${name}`, async () => {
    const { phone, office, job, accept, restore, wait, services } = await backedUp();
    phone.network.proxy = 'noWrites';
    await accept();
    await voidIt(office, job);
    await restore();
    phone.network.proxy = 'none';
    await wait(HOUR);
    const screen = services().snapshot();
    assert.deepEqual([(await office.job(job)).status, screen.access], ['pending', {}]);
    const { lines } = noticesOf(screen).find(({ key }) => key === job.id);
    assert.deepEqual(
      lines.map(({ type }) => type),
      ['restored', 'answerAgain', 'refused'],
    );
  });
}

test('an Accept still on its way that nothing has voided arrives after a restore', async () => {
  const { phone, office, job, accept, restore, wait } = await backedUp();
  phone.network.proxy = 'noWrites';
  await accept();
  await office.change(job, { payCents: 20_000 });
  await restore();
  phone.network.proxy = 'none';
  await wait(HOUR);
  assert.equal((await office.job(job)).status, 'accepted');
});

test('an Accept stays void if only the refusal of her Start told of the cancel, and her session then ends', async () => {
  const built = await backedUp();
  const { phone, office, worker, job, shown, tap, accept, restore, wait, services } = built;
  await accept();
  services().sleep();
  await office.cancel(job);
  phone.network.faults.feed.push(...Array(20).fill('lostRequest'));
  await tap(shown(), 'in_progress');
  await wait(1000);
  assert.equal(shown().status, 'cancelled');
  await restore();
  await built.expireSessions(worker);
  phone.network.faults.feed.length = 0;
  services().wake();
  await wait(HOUR);
  await built.signIn(phone, worker);
  await wait(HOUR);
  assert.equal((await office.job(job)).status, 'pending');
});

test('a job that was moved does not come back accepted for its old day', async () => {
  const { office, job, accept, restore, told } = await backedUp();
  await accept();
  const later = (time) => new Date(Date.parse(time) + 24 * HOUR).toISOString();
  await office.change(job, { start: later(job.start), end: later(job.end) });
  await restore();
  assert.equal((await office.job(job)).status, 'pending');
  assert.deepEqual(
    told().jobs.map(({ had, now }) => [had.start, now.start]),
    [[later(job.start), job.start]],
  );
});

test('declined, offered again and accepted, it does not end as Declined', async () => {
  const { office, job, decline, wait, accept, restore, told } = await backedUp();
  await decline(job);
  await wait(1000);
  await office.post(`/office/jobs/${job.id}/reoffer`);
  await accept();
  await restore();
  assert.deepEqual(
    [(await office.job(job)).status, statusesOf(told())],
    ['pending', [['accepted', 'pending']]],
  );
});

test('a job that was taken from her, a new job and her records are each named', async () => {
  const { office, worker, job, write, wait, restore, told, reports } = await backedUp();
  await write('block', { id: '2030-02-14', date: '2030-02-14' });
  await write('note', { id: randomUUID(), jobId: (await office.assign(worker)).id, text: 'Lost' });
  await wait(1000);
  await office.change(job, { assigneeId: (await office.invite()).id });
  await restore();
  assert.deepEqual(statusesOf(told()), [
    [undefined, 'pending'],
    ['pending', undefined],
  ]);
  assert.deepEqual(told().missing, [
    { companyId: office.id, collection: 'notes', count: 1 },
    { companyId: office.id, collection: 'blockedDays', count: 1 },
  ]);
  assert.equal((await reports()).length, 1);
});

test('after a sign-out the phone cannot tell what was lost, and still tells both sides', async () => {
  const { phone, job, worker, accept, write, wait, restore, signIn, told, reports } =
    await backedUp();
  await accept();
  await write('release', {
    jobId: job.id,
    offerId: job.offerId,
    updatedAt: job.updatedAt,
    reason: 'I am ill',
  });
  await wait(1000);
  await phone.do(phone.account.signOut);
  await restore();
  await signIn(phone, worker);
  await wait(2000);
  assert.deepEqual([told().jobs, told().missing, (await reports()).length], [[], [], 1]);
});

test('a step on her other phone, under a raise that was lost, is not blamed on the office', async () => {
  const { office, worker, job, accept, restore, wait, addPhone, signIn, shown, step } =
    await backedUp();
  await accept();
  await office.change(job, { payCents: 20_000 });
  await wait(1000);
  const second = await addPhone();
  await signIn(second, worker);
  await wait(1000);
  second.setOnline(false);
  await second.do(() => step(shown(second), 'in_progress', {}, second));
  await restore();
  second.setOnline(true);
  await wait(1000);
  await signIn(second, worker);
  await wait(2000);
  assert.equal((await office.job(job)).status, 'accepted');
  const kinds = noticesOf(second.services().snapshot()).map(({ kind }) => kind);
  assert.deepEqual(kinds, ['restored', 'restored']);
});

test('her notice outlives a restart until she dismisses it, and the office’s row until it is acknowledged', async () => {
  const { phone, office, accept, restore, restart, told, reports } = await backedUp();
  await accept();
  await restore();
  await restart();
  assert.deepEqual(told().jobs, []);
  await phone.do(phone.engine().dismissRestore);
  await restart();
  const { events } = await office.get('/office/changes?after=0&wait=0');
  const { record } = events.find(({ kind }) => kind === 'restored');
  await office.post(`/office/restore-reports/${record.id}/acknowledge`);
  assert.deepEqual([told(), await reports()], [undefined, []]);
});

test('the background task alone finds the restore, sends her answer again and reports', async () => {
  const { phone, office, job, accept, restore, services, told, reports } = await backedUp();
  await accept();
  await phone.do(services().sleep);
  await restore();
  await phone.do(services().catchUp);
  assert.deepEqual(
    [(await office.job(job)).status, told().jobs, (await reports()).length],
    ['accepted', [], 1],
  );
});

test('a cursor that is only old, or a sign-out, is no restore', async () => {
  const { phone, worker, accept, timeline, tidyServer, signIn, wait, told, office } =
    await backedUp();
  await accept();
  await phone.do(phone.account.signOut);
  await office.assign(worker);
  timeline.skip(8 * 24 * HOUR);
  await tidyServer();
  await signIn(phone, worker);
  await wait(2000);
  assert.equal(told(), undefined);
});

test('a report that is not well formed is refused', async () => {
  const { worker } = await scene();
  const report = (more) =>
    worker.call('POST', '/restore-reports', { id: 'one', jobs: [], missing: [], ...more });
  for (const more of [
    { jobs: ['text'] },
    { jobs: [{ jobId: 'a', had: { status: 'odd' } }] },
    { missing: [{ collection: 'notes' }] },
  ])
    assert.equal((await report(more)).status, 422);
});
