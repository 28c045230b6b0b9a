import assert from 'node:assert/strict';
import { test } from 'node:test';
import { termsOf } from '../../rules/offers.js';
import { signIn, submitPage, workerCaller } from '../client/worker.js';
import { DAY, later } from '../time.js';
import { assertRefused } from './support/assertions.js';
import { historyOf, PASSWORD } from './support/company.js';
import { mirrorOf } from './support/mirror.js';
import { testServer } from './support/server.js';

const server = await testServer();
const office = await server.company();
const colleague = await office.hire();

/** A new worker's job, with her phone up to date after `answer`. */
async function answered(answer) {
  const worker = await office.hire();
  const offer = await office.assign(worker, { payCents: 18000 });
  const job = answer ? await worker.step(offer, answer, { declineReason: 'ill' }) : offer;
  const phone = mirrorOf(worker);
  await phone.catchUp();
  return { worker, job, phone, notices: () => worker.get('/notices') };
}

const CHANGES = {
  cancel: (job) => office.cancel(job),
  reassign: (job) => office.change(job, { assigneeId: colleague.id }),
  cut: (job) => office.change(job, { payCents: 9000 }),
  raise: (job) => office.change(job, { payCents: 19000 }),
};

const TOLD = [
  ['accepted', 'cancel', 'cancelled', 'job_cancelled'],
  ['accepted', 'reassign', 'reassigned', 'job_reassigned'],
  ['accepted', 'cut', 'changed', 'job_changed'],
  ['accepted', 'raise', 'changed', 'job_raised'],
  ['declined', 'cut', 'changed', 'job_changed'],
  ['declined', 'raise', 'changed', 'job_changed'],
  ['declined', 'cancel', undefined, undefined],
  ['declined', 'reassign', undefined, undefined],
  [undefined, 'cancel', undefined, 'job_withdrawn'],
  [undefined, 'reassign', undefined, 'job_withdrawn'],
  [undefined, 'cut', undefined, 'job_changed'],
  [undefined, 'raise', undefined, 'job_raised'],
];

for (const [answer, change, noticeKind, kind] of TOLD) {
  test(`${answer ?? 'pending'}, then ${change}: ${noticeKind ?? 'no'} notice, ${kind ?? 'no'} message`, async () => {
    const { job, phone, notices } = await answered(answer);
    await CHANGES[change](job);
    const about = { companyId: office.id, title: 'Test House', day: job.day, recordId: job.id };
    const collection = noticeKind ? 'notices' : 'jobs';
    assert.deepEqual(await phone.news(), kind ? [{ kind, collection, ...about }] : []);
    assert.deepEqual(
      (await notices()).map((it) => it.kind),
      noticeKind ? [noticeKind] : [],
    );
    await phone.assertEqualsRest(server.app.now());
  });
}

test('further changes fold into one notice, which keeps the terms that she agreed to', async () => {
  const { worker, job, notices } = await answered('accepted');
  await CHANGES.cut(job);
  const [first] = await notices();
  const before = { ...termsOf(job), offeredAt: job.offeredAt };
  assert.deepEqual(first.before, before);
  assert.deepEqual(termsOf(first.after), termsOf(await worker.get(`/jobs/${job.id}`)));
  const { start, end } = job;

  const folds = [
    [{ payCents: 18000 }, 'reoffered'],
    [{ assigneeId: colleague.id }, 'reassigned'],
    [{ assigneeId: worker.id, start: later(start, DAY), end: later(end, DAY) }, 'changed'],
  ];
  let last = first;
  for (const [terms, kind] of folds) {
    await office.change(job, terms);
    const [notice, ...others] = await notices();
    assert.deepEqual([notice.id, notice.kind, notice.before, others], [first.id, kind, before, []]);
    assert.equal(notice.after === null, kind === 'reassigned');
    assert.ok(notice.updatedAt > last.updatedAt);
    last = notice;
  }
});

test('a notice ends when she answers again, and the next starts from that answer', async () => {
  const { worker, job, notices } = await answered('accepted');
  const offer = await CHANGES.cut(job);
  const [first] = await notices();
  await worker.step(offer, 'accepted');
  assert.deepEqual(await notices(), []);
  await office.cancel(job);
  const [next] = await notices();
  assert.deepEqual([next.id === first.id, next.before.payCents], [false, 9000]);
});

test('"Got it" ends only her own notice, and only as she saw it', async () => {
  const { worker, job, notices } = await answered('accepted');
  await CHANGES.cut(job);
  const [{ id, updatedAt }] = await notices();
  await office.cancel(job);
  await worker.post(`/notices/${id}/seen`, { updatedAt });
  await colleague.post(`/notices/${id}/seen`);
  const [kept] = await notices();
  assert.equal(kept.kind, 'cancelled');
  for (const body of [{ updatedAt: kept.updatedAt }, undefined])
    assert.deepEqual(await worker.post(`/notices/${id}/seen`, body), { id });
  assert.deepEqual(await notices(), []);
});

test('an offer or a notice counts as on her phone once the phone asks for what follows it', async () => {
  const { job, phone } = await answered('accepted');
  await CHANGES.cut(job);
  async function both() {
    const { offerDelivered, notices } = await office.job(job);
    return [offerDelivered, notices[0].delivered];
  }
  await phone.poll();
  assert.deepEqual(await both(), [false, false]);
  await phone.poll();
  assert.deepEqual(await both(), [true, true]);
  await office.change(job, { payCents: 1 });
  assert.deepEqual(await both(), [false, false]);
});

test('an offer made before she joined is on her phone once it has her lists', async () => {
  const invited = await office.invite();
  const job = await office.assign(invited);
  await submitPage(server.transport, invited.inviteUrl, { password: PASSWORD });
  const { token } = await signIn(server.transport, invited.email, PASSWORD);
  const phone = mirrorOf(workerCaller(server.transport, token, office.id));
  await phone.catchUp();
  assert.equal((await office.job(job)).offerDelivered, false);
  await phone.poll();
  assert.equal((await office.job(job)).offerDelivered, true);
});

const askRelease = (worker, job, reason = 'I am ill') =>
  worker.call('POST', `/jobs/${job.id}/release-request`, { reason, updatedAt: job.updatedAt });

test('a job that she cannot make stays hers, with her reason for the office', async () => {
  const { worker, job } = await answered('accepted');
  await assertRefused(askRelease(worker, job, ' '), 422, 'reason_required', 'reason');
  await assertRefused(askRelease(worker, job, 'no'), 422, 'reason_too_short', 'reason');
  await assertRefused(askRelease(colleague, job), 404, 'not_found');
  const { body } = await askRelease(worker, job);
  assert.deepEqual([body.status, body.releaseReason], ['accepted', 'I am ill']);
  assert.deepEqual((await askRelease(worker, job)).body, body);
  const seen = await office.job(job);
  assert.equal(seen.releaseReason, 'I am ill');
  assert.deepEqual(historyOf(seen), ['accepted applied', 'release_requested applied']);
});

test('a new offer, a cancel or her Start clears the request, and a raise does not', async () => {
  const ends = [
    [CHANGES.cut, null, 'job_changed'],
    [CHANGES.reassign, null, 'job_reassigned'],
    [CHANGES.cancel, null, 'job_cancelled'],
    [(job, worker) => worker.step(job, 'in_progress'), null, 'status_conflict'],
    [CHANGES.raise, 'I am ill', undefined],
  ];
  for (const [change, releaseReason, code] of ends) {
    const { worker, job } = await answered('accepted');
    await askRelease(worker, job);
    assert.equal((await change(job, worker)).releaseReason, releaseReason);
    assert.equal((await askRelease(worker, job, 'Still ill')).body.code, code);
  }
});
