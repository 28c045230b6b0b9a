// What a job lets her see and do, and for how long.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, later, MINUTE } from '../time.js';
import { assertRefused } from './support/assertions.js';
import { HOUR, JPEG } from './support/company.js';
import { testServer } from './support/server.js';

const server = await testServer();
const office = await server.company();
const ticketAt = (propertyId) => ({
  id: randomUUID(),
  propertyId,
  title: 'Tap',
  description: 'Drips',
  priority: 'low',
});
const hireTwo = async () => [await office.hire(), await office.hire()];
const complete = (worker, job, photoIds) =>
  worker.call('PATCH', `/jobs/${job.id}/status`, {
    status: 'completed',
    updatedAt: job.updatedAt,
    photoIds,
  });

test('door codes end a week after the job does', async () => {
  const worker = await office.hire();
  const statusAfter = async (sinceEnd) => {
    const job = await office.assign(worker, { startsIn: -HOUR - sinceEnd });
    await worker.step(job, 'accepted');
    return (await worker.call('GET', `/jobs/${job.id}/access`)).status;
  };
  assert.deepEqual(
    [
      await statusAfter(7 * DAY - HOUR),
      await statusAfter(7 * DAY + HOUR),
      await statusAfter(400 * DAY),
    ],
    [200, 404, 404],
  );
});

test('a declined or cancelled job gives no access to its property’s tickets', async () => {
  const ends = [
    (job, worker) => worker.step(job, 'declined', { declineReason: 'far' }),
    office.cancel,
  ];
  for (const end of ends) {
    const [worker, opener] = await hireTwo();
    const job = await office.assignAt(worker, 'House');
    await office.assign(opener, { propertyId: job.propertyId });
    const { id } = await opener.post('/tickets', ticketAt(job.propertyId));
    const photo = await opener.addPhoto(JPEG, 'ticket', id);
    assert.equal((await worker.get('/tickets')).length, 1);

    await end(job, worker);
    assert.deepEqual([await worker.get('/tickets'), await worker.get('/photos')], [[], []]);
    const calls = [
      worker.call('GET', `/tickets/${id}`),
      worker.call('GET', `/photos/${photo.id}`),
      worker.call('PATCH', `/tickets/${id}`, { status: 'done' }),
      worker.call('POST', `/tickets/${id}/comments`, { id: randomUUID(), text: 'x' }),
    ];
    for (const call of calls) await assertRefused(call, 404, 'not_found');
  }
});

test('a former assignee’s photo neither completes nor bills the job', async () => {
  const [former, present] = await hireTwo();
  const offer = await office.assign(former, { payCents: 9000 });
  const early = await former.addPhoto(JPEG, 'job', offer.id);
  const reassigned = await office.change(offer, { assigneeId: present.id });
  const job = await present.step(await present.step(reassigned, 'accepted'), 'in_progress');
  await assertRefused(complete(present, job), 422, 'photo_required');
  await assertRefused(complete(present, job, [early.id]), 422, 'photo_required');

  const id = randomUUID();
  await complete(present, job, [id]);
  await former.addPhoto(JPEG, 'job', job.id);
  assert.deepEqual(await present.get('/invoices'), []);
  await present.addPhoto(JPEG, 'job', job.id, { id });
  assert.equal((await present.get('/invoices'))[0].totalCents, 9000);
});

test('a photo from the job’s former property is no proof, whenever it arrives', async () => {
  const worker = await office.hire();
  const old = await office.assignAt(worker, 'Old');
  await worker.addPhoto(JPEG, 'job', old.id);
  const takenAt = server.app.now();
  server.advance(MINUTE);
  const moved = await office.change(old, { propertyId: office.property.id });
  const job = await worker.step(await worker.step(moved, 'accepted'), 'in_progress');
  await worker.addPhoto(JPEG, 'job', job.id, { takenAt });
  await worker.addPhoto(JPEG, 'job', job.id, { propertyId: old.propertyId });
  await assertRefused(complete(worker, job), 422, 'photo_required');

  // The property on her screen counts for more than her clock.
  await worker.addPhoto(JPEG, 'job', job.id, { takenAt, propertyId: job.propertyId });
  assert.equal((await complete(worker, job)).status, 200);
});

test('a former assignee reports on the property that she had, and learns nothing of the new one', async () => {
  const [former, present] = await hireTwo();
  const job = await office.assignAt(former, 'Old');
  const { id: newId } = await office.addProperty({ name: 'New', address: 'Not for her' });
  await office.change(job, { assigneeId: present.id, propertyId: newId });

  const report = {
    jobId: job.id,
    category: 'damage',
    description: 'Vase',
    photoIds: [randomUUID()],
  };
  for (const named of [{}, { propertyId: newId }])
    assert.equal(
      (await former.add('/incidents', { ...report, ...named })).propertyId,
      job.propertyId,
    );
  assert.equal((await office.get(`/office/incidents?jobId=${job.id}`))[0].propertyName, 'Old');
  await assertRefused(former.call('POST', '/tickets', ticketAt(newId)), 404, 'not_found');
  await former.post('/tickets', ticketAt(job.propertyId));
  assert.deepEqual(
    (await former.get('/properties')).map(({ name }) => name),
    ['Old'],
  );
});

test('a job’s notes are read by whoever has accepted work at that property on that day', async () => {
  const [author, reader] = await hireTwo();
  const job = await office.assignAt(author, 'House');
  const note = await author.add('/notes', { jobId: job.id, text: 'Dog in the yard' });
  const beside = { propertyId: job.propertyId, start: job.start };
  await reader.step(await office.assign(reader, { start: job.start }), 'accepted');
  await reader.step(
    await office.assign(reader, { ...beside, start: later(job.start, DAY) }),
    'accepted',
  );
  const hers = await office.assign(reader, beside);
  assert.deepEqual(await reader.get('/notes'), []);

  await reader.step(hers, 'accepted');
  assert.deepEqual(await reader.get(`/notes?from=${job.day}&to=${job.day}`), [note]);
  assert.deepEqual([note.propertyId, note.day], [job.propertyId, job.day]);
  await assertRefused(reader.call('PATCH', `/notes/${note.id}`, { text: 'x' }), 404, 'not_found');
  await office.cancel(hers);
  assert.deepEqual(await reader.get('/notes'), []);
});
