import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '../time.js';
import { assertRefused } from './support/assertions.js';
import { HOUR, JPEG } from './support/company.js';
import { mirrorOf } from './support/mirror.js';
import { testServer } from './support/server.js';

const server = await testServer();
const office = await server.company();
const call = (method, path, body) => office.call(method, `/office/${path}`, body);
const post = (path, body) => office.post(`/office/${path}`, body);
const totals = async (worker) =>
  (await worker.get('/invoices')).map((it) => [it.status, it.totalCents, it.paidCents]).sort();

/** A worker, and `sees(change, ...kinds)`: after the change her phone has these messages, and every record. */
async function hire() {
  const worker = await office.hire();
  const phone = mirrorOf(worker);
  async function sees(change, ...kinds) {
    await phone.catchUp();
    const result = await change();
    assert.deepEqual(
      (await phone.news()).map(({ kind }) => kind),
      kinds,
    );
    await phone.assertEqualsRest(new Date(server.clock()).toISOString());
    return result;
  }
  return { worker, sees };
}

async function completed(worker, terms) {
  const job = await office.underWay(worker, terms);
  await worker.addPhoto(JPEG, 'job', job.id);
  return worker.step(job, 'completed');
}

const addExtra = (job, amountCents) =>
  post('extras', { jobId: job.id, description: 'Bus fare', amountCents });

test('a declined or started job is offered again, and an older answer no longer counts', async () => {
  const { worker, sees } = await hire();
  const declined = await worker.step(await office.assign(worker), 'declined', {
    declineReason: 'Slip',
  });
  for (const job of [declined, await office.underWay(worker)]) {
    const again = await sees(() => post(`jobs/${job.id}/reoffer`), 'job_changed');
    assert.deepEqual([again.status, again.declineReason, again.startedAt], ['pending', null, null]);
    assert.equal((await sees(() => post(`jobs/${job.id}/reoffer`))).updatedAt, again.updatedAt);
    await assert.rejects(worker.step(job, 'accepted'), { code: 'job_changed' });
    assert.equal((await worker.get('/notices'))[0].kind, 'reoffered');
    await worker.step(again, 'accepted');
  }
  await office.revoke(worker);
  await assertRefused(call('POST', `jobs/${declined.id}/reoffer`), 409, 'worker_revoked');
});

test('a started job goes to someone else only once its worker is revoked', async () => {
  const [worker, next] = [await office.hire(), await office.hire()];
  const job = await office.underWay(worker);
  await assert.rejects(office.change(job, { assigneeId: next.id }), /Offer it again first/);
  await office.revoke(worker);
  const { status, startedAt } = await office.change(job, { assigneeId: next.id });
  assert.deepEqual([status, startedAt], ['pending', null]);
});

test('the office completes a job that has proof, which pays it once', async () => {
  const { worker, sees } = await hire();
  await assertRefused(
    call('POST', `jobs/${(await office.assign(worker)).id}/complete`),
    409,
    'wrong_state',
  );
  const job = await office.underWay(worker, { payCents: 900 });
  await assertRefused(call('POST', `jobs/${job.id}/complete`), 409, 'proof_missing');
  await worker.addPhoto(JPEG, 'job', job.id);
  await sees(() => post(`jobs/${job.id}/complete`), 'job_changed');
  assert.equal((await worker.step(job, 'completed')).status, 'completed');
  assert.deepEqual(await totals(worker), [['draft', 900, 0]]);
});

test('history names who took each step, and each term’s old and new value', async () => {
  const [first, second] = [
    await office.hire({ displayName: 'First' }),
    await office.hire({ displayName: 'Second' }),
  ];
  const job = await office.assign(first, { payCents: 100 });
  await first.step(job, 'declined', { declineReason: 'Busy' });
  await second.step(
    await office.change(job, { assigneeId: second.id, type: 'maintenance' }),
    'accepted',
  );
  await office.change(job, { payCents: 150 });
  assert.deepEqual(
    (await office.job(job)).history.map(({ userName, status, changes }) => [
      userName,
      status,
      changes,
    ]),
    [
      ['First', 'declined', []],
      [
        null,
        'pending',
        [
          {
            term: 'assigneeId',
            from: first.id,
            to: second.id,
            fromName: 'First',
            toName: 'Second',
          },
          { term: 'type', from: 'cleaning', to: 'maintenance' },
        ],
      ],
      ['Second', 'accepted', []],
      [null, 'repriced', [{ term: 'payCents', from: 100, to: 150 }]],
    ],
  );
});

test('a completed job’s pay is set, corrected and removed while it is on a draft', async () => {
  const { worker, sees } = await hire();
  const job = await completed(worker);
  for (const payCents of [900, 90, 0, 95]) {
    await sees(() => office.change(job, { payCents }), 'pay_changed');
    assert.deepEqual(await totals(worker), payCents ? [['draft', payCents, 0]] : []);
  }
  await assertRefused(call('PATCH', `jobs/${job.id}`, { type: 'maintenance' }), 409, 'wrong_state');
  await post(`invoices/${(await worker.get('/invoices'))[0].id}/issue`);
  await assertRefused(call('PATCH', `jobs/${job.id}`, { payCents: 1 }), 409, 'invoice_issued');
  assert.equal((await office.job(job)).payCents, 95);
  const history = await office.get(`/office/pay-history?userId=${worker.id}`);
  assert.deepEqual(history.map((it) => [it.beforeCents, it.afterCents]).reverse(), [
    [null, 900],
    [900, 90],
    [90, 0],
    [0, 95],
    [null, 95],
  ]);
});

test('pay that is corrected before the proof arrives is billed when it does', async () => {
  const { worker } = await hire();
  const [job, id] = [await office.underWay(worker, { payCents: 100 }), randomUUID()];
  await worker.step(job, 'completed', { photoIds: [id] });
  await office.change(job, { payCents: 200 });
  assert.deepEqual(await totals(worker), []);
  await worker.addPhoto(JPEG, 'job', job.id, { id });
  assert.deepEqual(await totals(worker), [['draft', 200, 0]]);
});

test('an extra is added, corrected, rejected with a reason and approved again', async () => {
  const { worker, sees } = await hire();
  const job = await office.cancel(await office.assign(worker));
  const { id } = await sees(() => addExtra(job, 500), 'extra_added');
  await sees(() => office.patch(`/office/extras/${id}`, { amountCents: 50 }), 'pay_changed');
  assert.deepEqual(await totals(worker), [['draft', 50, 0]]);
  await sees(() => post(`extras/${id}/reject`, { reason: 'Paid in cash' }), 'extra_rejected');
  const [{ rejectionReason, invoiceId }] = await worker.get('/extras');
  assert.deepEqual([rejectionReason, invoiceId, await totals(worker)], ['Paid in cash', null, []]);
  const approved = await sees(() => post(`extras/${id}/approve`), 'extra_approved');
  assert.equal(approved.rejectionReason, null);
  await post(`invoices/${approved.invoiceId}/issue`);
  await assertRefused(call('POST', `extras/${id}/reject`), 409, 'invoice_issued');
});

test('an extra can go to the job’s former worker, and to nobody else', async () => {
  const [former, next, other] = [await office.hire(), await office.hire(), await office.hire()];
  const job = await office.change(await office.assign(former), { assigneeId: next.id });
  const fields = { jobId: job.id, description: 'Bus fare', amountCents: 5 };
  await assertRefused(
    call('POST', 'extras', { ...fields, userId: other.id }),
    422,
    'never_her_job',
  );
  await post('extras', { ...fields, userId: former.id });
  assert.deepEqual([await totals(former), await totals(next)], [[['draft', 5, 0]], []]);
});

test('an invoice is issued up to a day, paid, voided and reopened into her draft', async () => {
  const { worker, sees } = await hire();
  const [early, late] = [
    await completed(worker, { payCents: 100 }),
    await completed(worker, { payCents: 20, startsIn: 3 * DAY }),
  ];
  const path = `invoices/${(await addExtra(late, 3)).invoiceId}`;
  await assertRefused(
    call('POST', `${path}/issue`, { lastDay: '2020-01-01' }),
    409,
    'nothing_to_issue',
  );
  await sees(() => post(`${path}/issue`, { lastDay: early.day }), 'invoice_issued');
  assert.deepEqual(await totals(worker), [
    ['draft', 23, 0],
    ['issued', 100, 0],
  ]);

  const paidAt = new Date(server.clock() + HOUR).toISOString();
  await assertRefused(
    call('POST', `${path}/payments`, { amountCents: 1, paidAt }),
    422,
    'field_invalid',
    'paidAt',
  );
  await post(`${path}/payments`, { amountCents: 60 });
  const { payments } = await post(`${path}/payments`, { amountCents: 40 });
  for (const [at, status] of ['partially_paid', 'issued'].entries()) {
    await assertRefused(call('POST', `${path}/reopen`), 409, 'invoice_has_payments');
    const voiding = () => office.delete(`/office/${path}/payments/${payments[at].id}`);
    assert.equal((await sees(voiding, 'payment_voided')).status, status);
    await sees(voiding);
  }

  const draft = await sees(() => post(`${path}/reopen`), 'invoice_reopened');
  assert.deepEqual(await totals(worker), [['draft', 123, 0]]);
  assert.deepEqual(
    draft.payments.map(({ voidedAt }) => Boolean(voidedAt)),
    [true, true],
  );
  assert.equal((await worker.get('/extras'))[0].invoiceId, draft.id);
});

test('a draft that is emptied keeps its voided payment on record', async () => {
  const { worker, sees } = await hire();
  const extra = await addExtra(await office.assign(worker), 5);
  const path = `invoices/${extra.invoiceId}`;
  await post(`${path}/issue`);
  const { payments } = await post(`${path}/payments`, { amountCents: 5 });
  await office.delete(`/office/${path}/payments/${payments[0].id}`);
  await post(`${path}/reopen`);
  await sees(() => post(`extras/${extra.id}/reject`), 'extra_rejected');
  assert.equal((await office.get(`/office/${path}`)).payments.length, 1);
  await assertRefused(call('POST', `${path}/issue`), 409, 'nothing_to_issue');
});

test('the office’s note reaches her thread, and she cannot change it', async () => {
  const { worker, sees } = await hire();
  const job = await office.assign(worker);
  const note = await sees(
    () => post('notes', { jobId: job.id, text: 'Use the side gate' }),
    'note_added',
  );
  assert.deepEqual(
    (await worker.get('/notes')).map((it) => [it.authorId, it.text]),
    [[null, 'Use the side gate']],
  );
  await assertRefused(worker.call('DELETE', `/notes/${note.id}`), 404, 'not_found');
});

test('a slip in a job’s terms is saved with a warning', async () => {
  const { worker } = await hire();
  const at = (hours) => new Date(Date.UTC(2040, 0, 10, hours)).toISOString();
  const assign = (from, to, more) =>
    office.assign(worker, { start: at(from), end: at(to), payCents: 0, ...more });
  const codes = ({ warnings }) => warnings.map(({ code }) => code);
  const long = await assign(0, 72);
  assert.deepEqual(codes(long), ['over_a_day']);
  assert.deepEqual(codes(await assign(72, 73)), []);
  assert.deepEqual(codes(await assign(60, 61, { payCents: null })), ['overlap', 'no_pay']);
  await office.cancel(long);
  assert.deepEqual(codes(await assign(50, 51)), []);
  assert.deepEqual(codes(await office.assign(worker, { startsIn: -DAY, payCents: 1 })), [
    'in_past',
  ]);
});
