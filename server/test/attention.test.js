import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '../time.js';
import { HOUR, JPEG } from './support/company.js';
import { mirrorOf } from './support/mirror.js';
import { testServer } from './support/server.js';

const server = await testServer();
const NEXT_WEEK = { startsIn: 7 * DAY };

/** For each cause, what brings it about. Each gives its job, and what ends it. */
const CAUSES = {
  async declined(office, worker) {
    const job = await worker.step(await office.assign(worker, NEXT_WEEK), 'declined', {
      declineReason: 'Busy',
    });
    return [job, async () => office.change(job, { assigneeId: (await office.hire()).id }), 'Busy'];
  },
  async release_requested(office, worker) {
    const { id, updatedAt } = await worker.step(await office.assign(worker), 'accepted');
    const job = await worker.post(`/jobs/${id}/release-request`, { reason: 'Fever', updatedAt });
    return [job, () => worker.step(job, 'in_progress'), 'Fever'];
  },
  async unanswered(office, worker) {
    const job = await office.assign(worker, { startsIn: 23 * HOUR });
    return [job, () => worker.step(job, 'accepted')];
  },
  async overdue(office, worker) {
    const job = await office.assign(worker, { startsIn: -HOUR });
    return [job, () => office.cancel(job)];
  },
  async change_unseen(office, worker) {
    const job = await office.cancel(await worker.step(await office.assign(worker), 'accepted'));
    return [job, async () => worker.post(`/notices/${(await worker.get('/notices'))[0].id}/seen`)];
  },
  async left_in_progress(office, worker) {
    const job = await office.underWay(worker, { startsIn: -2 * HOUR, payCents: 1 });
    await worker.addPhoto(JPEG, 'job', job.id);
    return [job, () => worker.step(job, 'completed')];
  },
  async no_proof(office, worker) {
    const [job, id] = [await office.underWay(worker, { payCents: 1 }), randomUUID()];
    await worker.step(job, 'completed', { photoIds: [id] });
    return [job, () => worker.addPhoto(JPEG, 'job', job.id, { id })];
  },
  async no_pay(office, worker) {
    const job = await office.underWay(worker);
    await worker.addPhoto(JPEG, 'job', job.id);
    await worker.step(job, 'completed');
    return [job, () => office.change(job, { payCents: 0 })];
  },
  async worker_revoked(office, worker) {
    const job = await worker.step(await office.assign(worker), 'accepted');
    await office.revoke(worker);
    return [job, () => office.cancel(job)];
  },
  async day_blocked(office, worker) {
    const job = await office.assign(worker, NEXT_WEEK);
    const { id } = await worker.add('/unavailability', { date: job.day, reason: 'Dentist' });
    return [job, () => worker.delete(`/unavailability/${id}`), 'Dentist'];
  },
};

for (const [cause, bringAbout] of Object.entries(CAUSES)) {
  test(`a row for ${cause} comes and goes with its cause`, async () => {
    const office = await server.company();
    const worker = await office.hire();
    await office.assign(await office.hire(), { startsIn: 25 * HOUR });
    const [job, end, reason = null] = await bringAbout(office, worker);
    assert.deepEqual(
      (await office.get('/office/attention')).map((it) => [
        it.cause,
        it.jobId,
        it.userId,
        it.reason,
      ]),
      [[cause, job.id, worker.id, reason]],
    );
    await end();
    assert.deepEqual(await office.get('/office/attention'), []);
  });
}

test('rows come soonest first, and say whether her phone has the offer or the notice', async () => {
  const office = await server.company();
  const worker = await office.hire();
  const phone = mirrorOf(worker);
  const changed = await worker.step(await office.assign(worker, NEXT_WEEK), 'accepted');
  await phone.catchUp();
  await office.cancel(changed);
  const offered = await office.assign(worker);
  async function assertDelivered(is) {
    const rows = await office.get('/office/attention');
    assert.deepEqual(
      rows.map((it) => [it.jobId, it.delivered]),
      [
        [offered.id, is],
        [changed.id, is],
      ],
    );
    const [{ offerDelivered }, { notices }] = [
      await office.job(offered),
      await office.job(changed),
    ];
    assert.deepEqual([offerDelivered, notices[0].delivered, notices[0].seenAt], [is, is, null]);
  }
  await assertDelivered(false);
  await phone.catchUp();
  await phone.poll();
  await assertDelivered(true);
  assert.equal((await office.get('/office/attention?offset=1&limit=1'))[0].jobId, changed.id);
});
