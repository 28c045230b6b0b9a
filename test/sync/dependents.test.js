// What goes with a write that she takes back, and what must not.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { dependentsOf } from '../../src/services/sync/outbox/dependents.js';
import { scene } from './scene.js';

const INCIDENT = { category: 'other', description: 'Vase' };
const newTicket = ({ propertyId }) => ({
  propertyId,
  title: 'Tap',
  description: 'Drips',
  priority: 'low',
});
const undo = (phone, at) => phone.do(() => phone.engine().undo(phone.items()[at].slot));
const timelineOf = ({ timeline }) => timeline.map((it) => it.status ?? it.text);

test('undoing a comment takes only that comment', async () => {
  const { phone, job, worker, office, write, wait } = await scene();
  const { id: ticketId } = await worker.add('/tickets', newTicket(job));
  await wait(500);
  phone.setOnline(false);
  for (const text of ['first', 'second'])
    await write('ticketComment', { id: randomUUID(), ticketId, text });
  await write('ticketDone', { ticketId });
  await undo(phone, 0);
  phone.setOnline(true);
  await wait(1000);
  assert.deepEqual(timelineOf(await office.get(`/office/tickets/${ticketId}`)), [
    'open',
    'second',
    'done',
  ]);
});

test('undoing a new ticket takes its comments and photos, which can be named beforehand', async () => {
  const { phone, job, write, wait, addWithPhoto, addProof, photos, device, services } =
    await scene();
  phone.setOnline(false);
  const { id: ticketId, photoIds } = await addWithPhoto('ticket', newTicket(job));
  await write('ticketComment', { id: randomUUID(), ticketId, text: 'Worse' });
  await write('note', { id: randomUUID(), jobId: job.id, text: 'Unrelated' });
  await addProof();

  const going = dependentsOf(phone.items()[0], services().snapshot());
  assert.deepEqual(
    [going.items.map(({ kind }) => kind), going.photos.map(({ id }) => id)],
    [['ticketComment'], photoIds],
  );
  await undo(phone, 0);
  await wait(100);
  assert.deepEqual(
    [phone.items().map(({ kind }) => kind), photos().length, device.files.size],
    [['note'], 1, 1],
  );
});

test('a photo waits for its parent, is parked with it, and follows it once it is edited', async () => {
  const { phone, job, office, wait, photos, device, addWithPhoto } = await scene();
  await addWithPhoto('extra', { jobId: job.id, description: 'x', amountCents: 1 });
  await wait(60_000);
  assert.deepEqual([photos().map((it) => it.uploadState), device.uploads], [['parked'], []]);
  await phone.do(() => phone.engine().edit(phone.items()[0].slot, { description: 'Long enough' }));
  await wait(2000);
  assert.deepEqual(
    (await office.get('/office/extras')).map((it) => it.photosToCome),
    [0],
  );
});

test('dismissing a refused record takes its photos', async () => {
  const { phone, job, wait, photos, device, addWithPhoto } = await scene();
  await addWithPhoto('incident', { jobId: job.id, ...INCIDENT, description: ' ' });
  await wait(1000);
  await phone.do(() => phone.engine().dismiss([phone.items()[0].slot]));
  await wait(60_000);
  assert.deepEqual([phone.items(), photos(), device.files.size, device.uploads], [[], [], 0, []]);
});

test('killed between undoing a record and removing its photo, no failure is left behind', async () => {
  const { phone, job, wait, photos, device, addWithPhoto, restart } = await scene();
  phone.setOnline(false);
  await addWithPhoto('incident', { jobId: job.id, ...INCIDENT });
  phone.disk.killAt = { write: phone.disk.writes };
  await undo(phone, 0);
  await wait(1000);
  assert.deepEqual([phone.items().length, photos().length], [0, 1]);
  phone.setOnline(true);
  await wait(5000);
  // A draft may hold the file, which only a start can tell.
  assert.deepEqual([photos(), device.files.size], [[], 1]);
  await restart();
  assert.equal(device.files.size, 0);
});

test('a record that arrived keeps its photo, though its replies failed and she discarded it', async () => {
  const { phone, job, wait, office, services, addWithPhoto } = await scene();
  services().photos.waitForWifi(true);
  phone.network.faults.write.push(...Array(9).fill('errorAfterCommit'));
  await addWithPhoto('incident', { jobId: job.id, ...INCIDENT });
  await wait(5000);
  await phone.do(() => phone.engine().discard(phone.items()[0].slot));
  services().photos.waitForWifi(false);
  await wait(1000);
  assert.equal((await office.get('/office/photos')).length, 1);
});

test('editing an older queued version of a note leaves her newest text standing', async () => {
  const { phone, job, write, wait, rows, office } = await scene();
  phone.setOnline(false);
  const note = { id: randomUUID(), jobId: job.id };
  await write('note', { ...note, text: 'first' });
  await write('noteEdit', { ...note, text: 'second' });
  await phone.do(() => phone.engine().edit(phone.items()[0].slot, { text: 'newest' }));
  assert.equal(rows('notes')[0].text, 'newest');
  phone.setOnline(true);
  await wait(1000);
  assert.equal((await office.get('/office/notes'))[0].text, 'newest');
});

test('a ticket refused while maintenance was off goes again as it was, with its comment and photo', async () => {
  const { phone, job, write, wait, office, worker, addWithPhoto } = await scene();
  const allow = (maintenanceEnabled) =>
    office.patch(`/office/memberships/${worker.membershipId}`, { maintenanceEnabled });
  phone.setOnline(false);
  const { id: ticketId } = await addWithPhoto('ticket', newTicket(job));
  await write('ticketComment', { id: randomUUID(), ticketId, text: 'Worse' });
  await allow(false);
  phone.setOnline(true);
  await wait(2000);
  assert.deepEqual(
    phone.items().map(({ refusal }) => refusal.code),
    Array(2).fill('feature_disabled'),
  );

  await allow(true);
  await phone.do(() => phone.engine().edit(phone.items()[0].slot));
  await wait(2000);
  const ticket = await office.get(`/office/tickets/${ticketId}`);
  assert.deepEqual(
    [timelineOf(ticket), ticket.photosToCome, phone.items()],
    [['open', 'Worse'], 0, []],
  );
});
