import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, MINUTE } from '../time.js';
import { HOUR, JPEG } from './support/company.js';
import { mirrorOf } from './support/mirror.js';
import { testServer } from './support/server.js';

const server = await testServer();
const NEXT_WEEK = { startsIn: 7 * DAY };
// At 09:00 in the company's zone, so that a job some hours from now is today's.
server.advance(Date.parse('2031-03-10T09:00-03:00') - server.clock());

const accepted = async (office, worker, terms) =>
  worker.step(await office.assign(worker, terms), 'accepted');
const causesIn = async (office) =>
  (await office.get('/office/attention')).map(({ cause }) => cause);
const report = (worker, job) =>
  worker.add('/incidents', {
    jobId: job.id,
    category: 'damage',
    description: 'Cracked mirror',
    photoIds: [randomUUID()],
  });
const openTicket = (office, worker, priority) =>
  worker.add('/tickets', {
    propertyId: office.property.id,
    title: 'Gas leak',
    description: 'By the stove',
    priority,
  });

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
  async not_started(office, worker) {
    await accepted(office, worker, { startsIn: -14 * MINUTE });
    const job = await accepted(office, worker, { startsIn: -15 * MINUTE });
    return [job, () => worker.step(job, 'in_progress')];
  },
  async wrong_day(office, worker) {
    await office.underWay(worker, { startsIn: 12 * HOUR });
    const job = await office.underWay(worker, NEXT_WEEK);
    async function offerAgain() {
      await worker.step(await office.post(`/office/jobs/${job.id}/reoffer`), 'accepted');
    }
    return [job, offerAgain];
  },
  async incident(office, worker) {
    const job = await office.underWay(worker);
    const { id } = await report(worker, job);
    return [job, () => office.post(`/office/incidents/${id}/acknowledge`), 'Cracked mirror'];
  },
  async urgent_ticket(office, worker) {
    await office.underWay(worker);
    await openTicket(office, worker, 'normal');
    const { id } = await openTicket(office, worker, 'urgent');
    const takeUp = () => office.patch(`/office/tickets/${id}`, { status: 'in_progress' });
    return [{ id: null }, takeUp, 'Gas leak'];
  },
  async extra_pending(office, worker) {
    const job = await office.underWay(worker);
    const extra = { jobId: job.id, description: 'Oven clean', amountCents: 500 };
    const { id } = await worker.add('/extras', extra);
    return [job, () => office.post(`/office/extras/${id}/reject`), 'Oven clean'];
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

test('a change that she has not seen stays until the time that she knew has passed too', async () => {
  const office = await server.company();
  const job = await accepted(office, await office.hire(), NEXT_WEEK);
  const { start, end } = await office.assign(await office.hire(), { startsIn: -2 * HOUR });
  await office.change(job, { start, end });
  assert.ok((await causesIn(office)).includes('change_unseen'));
});

test('jobs to cover come first, then reports, then bookkeeping; what is past mending goes', async () => {
  const office = await server.company();
  const worker = await office.hire();
  const unpaid = await office.underWay(worker);
  await worker.addPhoto(JPEG, 'job', unpaid.id);
  await worker.step(unpaid, 'completed');
  await report(worker, unpaid);
  const decline = async (terms) =>
    worker.step(await office.assign(worker, terms), 'declined', { declineReason: 'Busy' });
  await decline();
  await office.cancel(await accepted(office, worker));
  const { id, updatedAt } = await accepted(office, worker, { startsIn: 2 * HOUR });
  await worker.post(`/jobs/${id}/release-request`, { reason: 'Fever', updatedAt });
  const early = await office.underWay(worker, { startsIn: DAY, payCents: 1 });
  await worker.addPhoto(JPEG, 'job', early.id);
  await worker.step(early, 'completed');
  await decline({ startsIn: 20 * DAY });

  const threats = ['declined', 'change_unseen', 'release_requested', 'wrong_day', 'declined'];
  assert.deepEqual(await causesIn(office), [...threats, 'incident', 'no_pay']);
  server.advance(2 * DAY);
  const lasting = ['declined', 'incident', 'no_pay'];
  assert.deepEqual(await causesIn(office), [...lasting, 'declined', 'not_started']);
  server.advance(11 * DAY);
  assert.deepEqual(await causesIn(office), [...lasting, 'not_started']);
});
