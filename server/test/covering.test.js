// What the office can do when a job does not go as planned.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '../time.js';
import { assertRefused } from './support/assertions.js';
import { historyOf, JPEG } from './support/company.js';
import { mirrorOf } from './support/mirror.js';
import { testServer } from './support/server.js';

const server = await testServer();
const office = await server.company();
const call = (path, body) => office.call('POST', `/office/jobs/${path}`, body);
const act = (job, verb, body) => office.post(`/office/jobs/${job.id}/${verb}`, body);
const totals = async (worker) => (await worker.get('/invoices')).map((it) => it.totalCents);
const noticeKinds = async (worker) => (await worker.get('/notices')).map(({ kind }) => kind);
const statusesOf = (jobs) => Promise.all(jobs.map(async (it) => (await office.job(it)).status));

/** The kinds of the office's events while `work` runs. */
async function eventsDuring(work) {
  const { cursor } = await office.get('/office/changes');
  await work();
  const { events } = await office.get(`/office/changes?after=${cursor}&wait=0`);
  return events.map(({ kind }) => kind);
}

async function askingRelease() {
  const worker = await office.hire();
  const job = await worker.step(await office.assign(worker), 'accepted');
  const path = `/jobs/${job.id}/release-request`;
  const ask = () => worker.post(path, { reason: 'I am ill', updatedAt: job.updatedAt });
  await ask();
  return { worker, job, ask, withdraw: (body) => worker.call('DELETE', path, body) };
}

test('she takes back her request once, and the office hears of it', async () => {
  const { job, withdraw } = await askingRelease();
  const events = await eventsDuring(async () => {
    for (const body of [{ offerId: job.offerId }, undefined])
      assert.equal((await withdraw(body)).body.releaseReason, null);
  });
  assert.deepEqual(events, ['release_withdrawn']);
  assert.equal(historyOf(await office.job(job)).at(-1), 'release_withdrawn applied');
});

test('she cannot take it back once the office has given the job away', async () => {
  const { job, withdraw } = await askingRelease();
  await office.change(job, { assigneeId: (await office.hire()).id });
  await assertRefused(withdraw({ offerId: job.offerId }), 409, 'job_reassigned');
});

test('a refused release leaves the job hers with the office’s message, and she may ask again', async () => {
  const { worker, job, ask } = await askingRelease();
  await assertRefused(call(`${job.id}/release-refusal`, {}), 422, 'field_required', 'message');
  const kept = await act(job, 'release-refusal', { message: 'Nobody else is free' });
  assert.deepEqual(
    [kept.status, kept.releaseReason, kept.offerId],
    ['accepted', null, job.offerId],
  );
  await assertRefused(call(`${job.id}/release-refusal`, { message: 'Again' }), 409, 'wrong_state');
  const [{ kind, releaseRefusal }] = await worker.get('/notices');
  assert.deepEqual([kind, releaseRefusal], ['release_refused', 'Nobody else is free']);
  assert.equal((await office.job(job)).history.at(-1).reason, 'Nobody else is free');

  await office.change(job, { payCents: 5 });
  assert.equal((await worker.get('/notices'))[0].releaseRefusal, 'Nobody else is free');
  assert.equal((await ask()).releaseReason, 'I am ill');
  assert.equal((await worker.get('/notices'))[0].releaseRefusal, null);
});

test('several jobs are reassigned or cancelled, all or none', async () => {
  const [worker, next] = [await office.hire(), await office.hire()];
  const jobs = [
    await worker.step(await office.assign(worker), 'accepted'),
    await office.assign(worker),
  ];
  const jobIds = jobs.map(({ id }) => id);
  const started = await office.underWay(worker);
  const blocked = call('reassign', { jobIds: [...jobIds, started.id], assigneeId: next.id });
  assert.equal((await assertRefused(blocked, 409, 'wrong_state')).jobId, started.id);
  await assertRefused(call('cancel', { jobIds: [...jobIds, 'unknown'] }), 404, 'not_found');
  assert.deepEqual(
    [await statusesOf(jobs), await noticeKinds(worker)],
    [['accepted', 'pending'], []],
  );

  const { body } = await call('reassign', { jobIds: [...jobIds, jobIds[0]], assigneeId: next.id });
  assert.deepEqual(
    body.map((it) => [it.id, it.assigneeId]),
    jobIds.map((id) => [id, next.id]),
  );
  assert.deepEqual(await noticeKinds(worker), ['reassigned']);
  await call('cancel', { jobIds });
  assert.deepEqual(await statusesOf(jobs), ['cancelled', 'cancelled']);
});

for (const steps of [
  [],
  ['accepted'],
  ['accepted', 'in_progress'],
  ['accepted', 'in_progress', 'completed'],
]) {
  test(`the office’s word pays a job that is ${steps.at(-1) ?? 'pending'} once, whatever her phone sends later`, async () => {
    const worker = await office.hire();
    const job = await office.assign(worker, { payCents: 120 });
    const photoIds = [randomUUID()];
    for (const step of steps) await worker.step(job, step, { photoIds });
    for (const reason of ['Her phone died', 'Twice']) await act(job, 'complete', { reason });
    const { status, completionReason, history } = await office.job(job);
    assert.deepEqual([status, completionReason], ['completed', 'Her phone died']);
    assert.deepEqual([history.at(-1).userId, history.at(-1).reason], [null, 'Her phone died']);
    assert.deepEqual(await totals(worker), [120]);
    assert.deepEqual(await noticeKinds(worker), steps.includes('completed') ? [] : ['completed']);

    await assert.rejects(worker.step(job, 'in_progress'), { code: 'status_conflict' });
    await worker.step(job, 'completed', { photoIds });
    await worker.addPhoto(JPEG, 'job', job.id, { id: photoIds[0] });
    assert.deepEqual(await totals(worker), [120]);
  });
}

test('no reason completes a job that is declined or cancelled', async () => {
  const worker = await office.hire();
  const declined = await worker.step(await office.assign(worker), 'declined', {
    declineReason: 'ill',
  });
  for (const { id } of [declined, await office.cancel(await office.assign(worker))])
    await assertRefused(call(`${id}/complete`, { reason: 'Done' }), 409, 'wrong_state');
});

test('a job completed by mistake leaves her draft, and needs new proof', async () => {
  const worker = await office.hire();
  const phone = mirrorOf(worker);
  const job = await office.underWay(worker, { payCents: 120 });
  const photoIds = [randomUUID()];
  await worker.step(job, 'completed', { photoIds });
  await act(job, 'complete', { reason: 'Her phone died' });
  await phone.catchUp();

  const again = await act(job, 'reoffer');
  assert.deepEqual([again.status, again.completedAt, again.photosToCome], ['pending', null, 0]);
  assert.deepEqual([await totals(worker), await noticeKinds(worker)], [[], ['reoffered']]);
  assert.equal(
    (await office.get(`/office/pay-history?userId=${worker.id}`))[0].action,
    'job_reopened',
  );
  await phone.catchUp();
  await phone.assertEqualsRest(server.app.now());

  for (const step of ['accepted', 'in_progress']) await worker.step(again, step);
  await assert.rejects(worker.step(again, 'completed'), { code: 'photo_required' });
  await worker.addPhoto(JPEG, 'job', job.id);
  await worker.step(again, 'completed', { photoIds });
  assert.deepEqual(await totals(worker), [120]);
});

test('a job on an issued invoice is not offered again', async () => {
  const worker = await office.hire();
  const job = await act(await office.underWay(worker, { payCents: 120 }), 'complete', {
    reason: 'Done',
  });
  await office.post(`/office/invoices/${(await worker.get('/invoices'))[0].id}/issue`);
  await assertRefused(call(`${job.id}/reoffer`), 409, 'invoice_issued');
  assert.deepEqual(await statusesOf([job]), ['completed']);
});

test('a job cancelled by mistake is offered again, and her old Accept does not answer it', async () => {
  const worker = await office.hire();
  const job = await worker.step(await office.assign(worker), 'accepted');
  await office.cancel(job);
  await worker.post(`/notices/${(await worker.get('/notices'))[0].id}/seen`);
  const again = await act(job, 'reoffer');
  assert.deepEqual(await noticeKinds(worker), ['reoffered']);
  await assert.rejects(worker.step(job, 'accepted'), { code: 'job_changed' });
  await worker.step(again, 'accepted');
});

test('the office hears when her Accept frees a blocked day', async () => {
  const worker = await office.hire();
  const job = await office.assign(worker, { startsIn: 3 * DAY });
  await worker.post('/unavailability', { id: randomUUID(), date: job.day });
  const events = await eventsDuring(() => worker.step(job, 'accepted'));
  assert.deepEqual(events.sort(), ['day_unblocked', 'job_accepted']);
});
