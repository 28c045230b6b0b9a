// Her answers, her notices and her proof each belong to an offer.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeNotice } from '../../rules/notices.js';
import { isProofOf } from '../../rules/photos.js';
import { DAY, later, MINUTE } from '../time.js';
import { JPEG } from './support/company.js';
import { mirrorOf } from './support/mirror.js';
import { testServer } from './support/server.js';

const server = await testServer();
const office = await server.company();
const colleague = await office.hire();

const nextDay = ({ start, end }) => ({ start: later(start, DAY), end: later(end, DAY) });
const reoffer = (job) => office.post(`/office/jobs/${job.id}/reoffer`);

/** A new worker's job at a house of its own, after these steps. `told()` gives her notice's lines. */
async function jobAfter(...steps) {
  const worker = await office.hire();
  let job = await office.assignAt(worker, crypto.randomUUID(), { payCents: 100 });
  for (const step of steps) job = await worker.step(job, step);
  const phone = mirrorOf(worker);
  await phone.catchUp();
  async function told() {
    await phone.catchUp();
    await phone.assertEqualsRest(server.app.now());
    const [notice] = await worker.get('/notices');
    const described =
      notice && describeNotice({ ...notice, known: notice.before, job: notice.after });
    return { ...notice, ...described, lines: described?.lines.map((it) => it.term ?? it.type) };
  }
  return { worker, job, told };
}

for (const [way, naming] of Object.entries({
  id: ({ offerId }) => ({ offerId }),
  version: () => ({}),
})) {
  test(`a Decline from before a raise asks her again, when it names the offer by ${way}`, async () => {
    const { worker, job } = await jobAfter();
    const raised = await office.change(job, { payCents: 200 });
    const decline = (seen) =>
      worker.step(seen, 'declined', { declineReason: 'Pay too low', ...naming(seen) });
    await assert.rejects(decline(job), { code: 'job_changed' });
    assert.equal((await office.job(job)).status, 'pending');
    assert.equal((await decline(raised)).status, 'declined');
  });

  test(`an Accept from before a raise counts and tells her of it, by ${way}`, async () => {
    const { worker, job, told } = await jobAfter();
    await office.change(job, { payCents: 200 });
    assert.equal((await worker.step(job, 'accepted', naming(job))).payCents, 200);
    assert.deepEqual((await told()).lines, ['raised', 'pay', 'stillYours']);
  });

  test(`an Accept from before a cut is refused though the pay is back, by ${way}`, async () => {
    const { worker, job } = await jobAfter();
    for (const payCents of [50, 100]) await office.change(job, { payCents });
    await assert.rejects(worker.step(job, 'accepted', naming(job)), { code: 'job_changed' });
  });
}

test('an offer that the server does not know is refused, and a known one needs no known version', async () => {
  const { worker, job } = await jobAfter();
  const other = await office.assign(worker);
  for (const offerId of ['unknown', `${job.offerId}_lost`, other.offerId])
    await assert.rejects(worker.step(job, 'accepted', { offerId }), { code: 'job_changed' });
  await worker.step(job, 'accepted', {
    offerId: job.offerId,
    updatedAt: later(job.updatedAt, DAY),
  });
});

test('a job that is moved and then cancelled is named as she accepted it', async () => {
  const { job, told } = await jobAfter('accepted');
  await office.change(job, { ...nextDay(job), propertyId: office.property.id });
  await office.cancel(job);
  const { lines, terms } = await told();
  assert.deepEqual(
    [lines, terms.propertyName, terms.day],
    [['cancelled'], job.propertyName, job.day],
  );
});

test('a cut in pay does not hide behind an unread raise and her completion', async () => {
  const { worker, job, told } = await jobAfter('accepted');
  await office.change(job, { payCents: 120 });
  await worker.step(job, 'in_progress');
  assert.equal((await told()).kind, 'raised');
  await worker.step(job, 'completed', { photoIds: [crypto.randomUUID()] });
  await office.change(job, { payCents: 80 });
  const { lines, before, after } = await told();
  assert.deepEqual([lines, before.payCents, after.payCents], [['payCorrected', 'pay'], 100, 80]);
});

test('pay that goes from unset to zero is no raise', async () => {
  const { worker, told } = await jobAfter();
  await office.change(await worker.step(await office.assign(worker), 'accepted'), { payCents: 0 });
  assert.equal((await told()).lines, undefined);
});

test('an unread raise is not taken for the answer to her request to be released', async () => {
  const { worker, job, told } = await jobAfter('accepted');
  const path = `/jobs/${job.id}/release-request`;
  await office.change(job, { payCents: 120 });
  await told();
  await worker.post(path, { reason: 'I am ill', updatedAt: job.updatedAt });
  assert.deepEqual((await told()).lines, ['raised', 'pay', 'releaseWaiting']);
  await worker.delete(path);
  assert.deepEqual((await told()).lines, ['raised', 'pay', 'stillYours']);
});

test('her "Got it" still ends a notice after a step of her own', async () => {
  const { worker, job, told } = await jobAfter('accepted');
  await office.change(job, { payCents: 120 });
  const { id, updatedAt } = await told();
  await worker.step(job, 'in_progress');
  await worker.post(`/notices/${id}/seen`, { updatedAt });
  assert.equal((await told()).lines, undefined);
});

test('the office is never told that she saw a change which came after her "Got it"', async () => {
  const { worker, job, told } = await jobAfter('accepted');
  await office.change(job, nextDay(job));
  await worker.post(`/notices/${(await told()).id}/seen`);
  await office.cancel(job);
  assert.deepEqual((await office.job(job)).notices, []);
});

test('a new address keeps her Accept and shows old and new, until it is changed back', async () => {
  const { worker, job, told } = await jobAfter('accepted');
  const readdress = (address) => office.patch(`/office/properties/${job.propertyId}`, { address });
  await readdress('2 New Street');
  const { lines, before, after } = await told();
  assert.deepEqual(lines, ['addressChanged', 'address', 'stillYours']);
  assert.deepEqual([before.address, after.address], [job.address, '2 New Street']);
  await readdress(job.address);
  assert.equal((await told()).lines, undefined);
  await worker.step(job, 'in_progress', { offerId: job.offerId });
});

test('a conflict names the status that the office has', async () => {
  const { worker, job } = await jobAfter('accepted');
  const step = { status: 'declined', declineReason: 'ill', updatedAt: job.updatedAt };
  const { body } = await worker.call('PATCH', `/jobs/${job.id}/status`, step);
  assert.deepEqual([body.code, body.params], ['status_conflict', { status: 'accepted' }]);
});

/** Whether each of the job's photos is proof, which the phone and the office must agree on. */
async function proofOf(worker, { id }) {
  const job = await worker.get(`/jobs/${id}`);
  const marks = (await worker.get(`/photos?jobId=${id}`)).map((it) => [it.id, isProofOf(it, job)]);
  const offices = (await office.get(`/office/photos?jobId=${id}`)).map((it) => [it.id, it.isProof]);
  assert.deepEqual(Object.fromEntries(offices), Object.fromEntries(marks));
  return marks.map(([, isProof]) => isProof);
}

async function started(worker, job) {
  server.advance(MINUTE);
  return worker.step(await worker.step(job, 'accepted'), 'in_progress');
}

const LATE_PHOTOS = {
  'that had arrived': undefined,
  'that arrives late with its offer': ({ offerId }) => ({ offerId }),
  'that arrives late with only its time': ({ updatedAt }) => ({ takenAt: updatedAt }),
};

for (const [name, late] of Object.entries(LATE_PHOTOS)) {
  test(`a photo of an earlier visit ${name} does not prove or bill the new one`, async () => {
    const { worker, job } = await jobAfter('accepted', 'in_progress');
    if (!late) await worker.addPhoto(JPEG, 'job', job.id);
    server.advance(MINUTE);
    await reoffer(job);
    const again = await started(worker, await office.change(job, nextDay(job)));
    if (late) await worker.addPhoto(JPEG, 'job', job.id, late(job));
    await assert.rejects(worker.step(again, 'completed'), { code: 'photo_required' });
    await worker.step(again, 'completed', { photoIds: [crypto.randomUUID()] });
    assert.deepEqual(await worker.get('/invoices'), []);
    await worker.addPhoto(JPEG, 'job', job.id, { offerId: again.offerId });
    assert.deepEqual(await proofOf(worker, job), [false, true]);
    assert.equal((await worker.get('/invoices'))[0].totalCents, 100);
  });
}

test('a raise keeps her proof, and a predecessor’s photo or an unknown offer’s is none', async () => {
  const { worker, job } = await jobAfter('accepted', 'in_progress');
  await worker.addPhoto(JPEG, 'job', job.id);
  await reoffer(job);
  const taken = await started(colleague, await office.change(job, { assigneeId: colleague.id }));
  for (const offerId of ['unknown', taken.offerId]) {
    server.advance(MINUTE);
    await colleague.addPhoto(JPEG, 'job', job.id, { offerId });
  }
  await office.change(job, { payCents: 200 });
  assert.deepEqual(await proofOf(colleague, job), [false, false, true]);
  await colleague.step(taken, 'completed');
});
