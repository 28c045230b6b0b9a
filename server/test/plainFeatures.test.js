// What the agenda, extras and invoices on her phone need from the server.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDay } from '../../rules/days.js';
import { windowsAt } from '../../rules/feed.js';
import { DAY } from '../time.js';
import { JPEG } from './support/company.js';
import { testServer } from './support/server.js';

const server = await testServer();
const office = await server.company({ timeZone: 'UTC' });

async function completed(worker, terms) {
  const job = await office.underWay(worker, terms);
  await worker.addPhoto(JPEG, 'job', job.id);
  return worker.step(job, 'completed');
}

async function approvedExtra(worker, job) {
  const extra = { jobId: job.id, description: 'Oven deep clean', amountCents: 2500 };
  return office.post(`/office/extras/${(await worker.add('/extras', extra)).id}/approve`);
}

const later = (instant, days) => new Date(Date.parse(instant) + days * DAY).toISOString();

test('a night job is listed in the range of days in which it ends', async () => {
  const worker = await office.hire();
  const { from } = windowsAt(server.app.now());
  const { id } = await completed(worker, {
    start: `${shiftDay(from, -1)}T22:00:00Z`,
    end: `${from}T02:00:00Z`,
  });
  const idsFrom = async (day) =>
    (await worker.get(`/jobs?from=${day}&to=${shiftDay(day, 9)}`)).map((it) => it.id);
  assert.deepEqual([await idsFrom(from), await idsFrom(shiftDay(from, 1))], [[id], []]);
});

test('an extra keeps what she asked for, and names its property after a reassignment', async () => {
  const worker = await office.hire();
  const job = await worker.step(await office.assign(worker), 'accepted');
  const { id } = await approvedExtra(worker, job);
  for (const amountCents of [2000, 1500])
    await office.patch(`/office/extras/${id}`, { amountCents });
  await office.change(job, { assigneeId: (await office.hire()).id });
  const [{ amountCents, requestedCents, propertyName, day }] = await worker.get('/extras');
  assert.deepEqual(
    [amountCents, requestedCents, propertyName, day],
    [1500, 2500, 'Test House', job.day],
  );
});

test('an approved extra follows its job to another day, until its invoice is issued', async () => {
  const worker = await office.hire();
  const job = await worker.step(await office.assign(worker), 'accepted');
  const { invoiceId } = await approvedExtra(worker, job);
  async function lineDayAfterMoving(days) {
    await office.change(job, { start: later(job.start, days), end: later(job.end, days) });
    return (await worker.get('/invoices'))[0].lines[0].day;
  }
  assert.equal(await lineDayAfterMoving(3), shiftDay(job.day, 3));
  await office.post(`/office/invoices/${invoiceId}/issue`);
  assert.equal(await lineDayAfterMoving(5), shiftDay(job.day, 3));
});

test('the message of an issued invoice names no day', async () => {
  const worker = await office.hire();
  await completed(worker, { payCents: 9000, startsIn: -9 * DAY });
  const [{ id }] = await worker.get('/invoices');
  const { cursor, stamp } = await worker.get('/me/changes?records=1&wait=0');
  await office.post(`/office/invoices/${id}/issue`);
  const { messages } = await worker.get(`/me/changes?records=1&after=${cursor}&stamp=${stamp}`);
  assert.deepEqual(
    messages.map(({ kind, day }) => [kind, day]),
    [['invoice_issued', undefined]],
  );
});
