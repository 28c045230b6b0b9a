// Each race stops one call just before its commit, and lets a second run until it ends or waits
// for a lock. Whatever they leave must be what they leave when one follows the other.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { JPEG } from './support/company.js';
import { onPostgres } from './support/database.js';
import { asFarAsItGets, heldBeforeCommit, overlapping } from './support/overlapping.js';
import { testServer } from './support/server.js';

const server = await testServer();
const office = await server.company();

const post = (path, body, headers) => office.call('POST', `/office/${path}`, body, headers);
const invoicePath = ({ invoiceId }) => `invoices/${invoiceId}`;

const CALLS = {
  Complete: ({ worker, job, photoId }) =>
    worker.call('PATCH', `/jobs/${job.id}/status`, {
      status: 'completed',
      updatedAt: job.updatedAt,
      photoIds: [photoId],
    }),
  photo: ({ worker, job, photoId }) =>
    worker.upload('POST', '/photos', JPEG, { id: photoId, parentType: 'job', parentId: job.id }),
  'office complete': ({ job }) => post(`jobs/${job.id}/complete`),
  reoffer: ({ job }) => post(`jobs/${job.id}/reoffer`),
  reprice: ({ job }) => office.call('PATCH', `/office/jobs/${job.id}`, { payCents: 7000 }),
  approve: ({ extra }) => post(`extras/${extra.id}/approve`),
  reject: ({ extra }) => post(`extras/${extra.id}/reject`),
  'correct extra': ({ extra }) =>
    office.call('PATCH', `/office/extras/${extra.id}`, { amountCents: 77 }),
  'add extra': ({ job }) =>
    post('extras', { jobId: job.id, description: 'Bus fare', amountCents: 40 }),
  issue: (scene) => post(`${invoicePath(scene)}/issue`),
  reopen: (scene) => post(`${invoicePath(scene)}/reopen`),
  pay: (scene) => post(`${invoicePath(scene)}/payments`, { amountCents: 600 }),
  'pay with one key': (scene) =>
    post(
      `${invoicePath(scene)}/payments`,
      { amountCents: 600 },
      { 'idempotency-key': scene.photoId },
    ),
  'pay the rest': (scene) => post(`${invoicePath(scene)}/payments`, { amountCents: 400 }),
  async void(scene) {
    const [{ id }] = (await office.get(`/office/${invoicePath(scene)}`)).payments;
    return office.call('DELETE', `/office/${invoicePath(scene)}/payments/${id}`);
  },
};

/** Two calls, raced both ways round, and the calls that come before them. */
const RACES = [
  ['Complete', 'photo'],
  ['Complete', 'issue', ['photo']],
  ['Complete', 'office complete', ['photo']],
  ['Complete', 'reprice', ['photo']],
  ['Complete', 'reoffer', ['photo']],
  ['photo', 'issue', ['Complete']],
  ['photo', 'reprice', ['Complete']],
  ['photo', 'reopen', ['Complete', 'issue']],
  ['office complete', 'issue', ['photo']],
  ['reprice', 'issue', ['photo', 'Complete']],
  ['approve', 'approve'],
  ['approve', 'issue'],
  ['approve', 'reject'],
  ['approve', 'correct extra'],
  ['approve', 'reopen', ['issue']],
  ['reject', 'issue', ['approve']],
  ['correct extra', 'issue', ['approve']],
  ['add extra', 'issue'],
  ['add extra', 'reopen', ['issue']],
  ['issue', 'issue'],
  ['pay', 'pay', ['issue']],
  ['pay', 'pay the rest', ['issue']],
  ['pay', 'reopen', ['issue']],
  ['pay with one key', 'pay with one key', ['issue']],
  ['void', 'void', ['issue', 'pay']],
  ['void', 'pay the rest', ['issue', 'pay']],
];

/** She has a job of 50.00 under way, a pending extra of 3.00, and 10.00 on her draft. */
async function newScene(earlierCalls) {
  const worker = await office.hire();
  const job = await office.underWay(worker, { payCents: 5000 });
  const fields = { jobId: job.id, description: 'Oven clean' };
  const extra = await worker.add('/extras', { ...fields, amountCents: 300 });
  const { invoiceId } = await office.post('/office/extras', { ...fields, amountCents: 1000 });
  const scene = { worker, job, extra, invoiceId, photoId: randomUUID() };
  for (const name of earlierCalls) assert.ok((await CALLS[name](scene)).status < 300, name);
  return scene;
}

async function resultOf({ worker, job }, replies) {
  const invoices = await worker.get('/invoices');
  const statusOf = (id) => invoices.find((it) => it.id === id)?.status;
  const { status, payCents } = await office.job(job);
  const history = await office.get(`/office/pay-history?userId=${worker.id}`);
  return {
    replies: replies.map((reply) => [reply.status, reply.body.code ?? reply.body.totalCents]),
    job: [status, payCents],
    invoices: invoices
      .map((it) => [it.status, it.totalCents, it.paidCents, it.payments.length])
      .sort(),
    extras: (await worker.get('/extras'))
      .map((it) => [it.status, it.amountCents, statusOf(it.invoiceId)])
      .sort(),
    history: history.map((it) => [it.action, it.beforeCents, it.afterCents]),
  };
}

for (const [one, other, earlierCalls = []] of RACES) {
  const orders =
    one === other
      ? [[one, one]]
      : [
          [one, other],
          [other, one],
        ];
  for (const [first, second] of orders) {
    // SQLite has one writer, so its transactions cannot overlap.
    test(`${second} during ${first} ends as if it came after`, { skip: !onPostgres }, async () => {
      const [calm, raced] = [await newScene(earlierCalls), await newScene(earlierCalls)];
      const inTurn = [await CALLS[first](calm), await CALLS[second](calm)];
      const atOnce = await overlapping(
        server,
        () => CALLS[first](raced),
        () => CALLS[second](raced),
      );
      assert.deepEqual(await resultOf(raced, atOnce), await resultOf(calm, inTurn));
    });
  }
}

test(
  'a cut in pay that waited for a reassignment is not overtaken by the new worker’s Accept',
  { skip: !onPostgres },
  async () => {
    const [former, next] = [await office.hire(), await office.hire()];
    const job = await office.assign(former, { payCents: 5000 });
    const reassign = await heldBeforeCommit(server, () =>
      office.change(job, { assigneeId: next.id }),
    );
    const reachingCommit = heldBeforeCommit(server, () => office.change(job, { payCents: 100 }));
    await asFarAsItGets(server, reachingCommit);
    const { updatedAt } = await reassign();
    const cut = await reachingCommit;
    const accept = next.call('PATCH', `/jobs/${job.id}/status`, { status: 'accepted', updatedAt });
    await asFarAsItGets(server, accept);
    await cut();
    assert.deepEqual(
      [(await accept).body.code, (await office.job(job)).status],
      ['job_changed', 'pending'],
    );
  },
);
