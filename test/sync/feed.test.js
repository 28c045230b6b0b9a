import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { PAGE_MAX } from '../../rules/protocol.js';
import { HOUR, JPEG } from '../../server/test/support/company.js';
import { covers } from '../../src/services/sync/cache/view.js';
import { scene } from './scene.js';

const DAY = 24 * HOUR;
const queryOf = ({ url }) => Object.fromEntries(new URL(url, 'http://server.test').searchParams);
const ids = (rows) => rows.map(({ id }) => id).sort();

/** Notes that do not compress, so that they need several parts. */
async function addLongNotes(worker, job, count) {
  const notes = [];
  while (notes.length < count)
    notes.push(
      await worker.add('/notes', { jobId: job.id, text: randomBytes(740).toString('base64') }),
    );
  return notes;
}

test('an office cancel comes in the reply to the poll, with a message, also after the app was closed', async () => {
  const { phone, jobs, wait, office, chip, worker, rows } = await scene({ jobs: 2 });
  for (const job of jobs) await worker.step(job, 'accepted');
  await wait(1000);
  phone.network.log.length = phone.messages.length = 0;
  await office.cancel(jobs[0]);
  await wait(60);
  assert.deepEqual(
    [chip(jobs[0]), phone.network.log.map((it) => it.isHeld)],
    ['cancelled', [true]],
  );

  phone.run.kill();
  await office.cancel(jobs[1]);
  await wait(1000);
  assert.deepEqual(
    phone.messages.map(({ kind }) => kind),
    ['job_cancelled', 'job_cancelled'],
  );
  assert.deepEqual(
    rows('notices')
      .map(({ jobId }) => jobId)
      .sort(),
    ids(jobs),
  );
});

test('coming to the foreground is one request before the poll, stores only the time, and ignores a wrong clock', async () => {
  const { phone, job, chip, wait, services } = await scene();
  const before = phone.disk.writes;
  phone.skew = 3 * HOUR;
  services().wake();
  await wait(1000);
  assert.deepEqual(
    phone.network.log.map((it) => it.isHeld),
    [false, true],
  );
  assert.equal(phone.disk.writes, before + 1);

  phone.skew = 3 * 365 * DAY;
  await phone.do(services().sync);
  assert.equal(chip(job), 'pending');
});

test('the poll stops in the background, and the background task catches up without one', async () => {
  const { phone, job, chip, wait, services, office } = await scene();
  await phone.do(services().sleep);
  await office.cancel(job);
  await wait(HOUR);
  assert.deepEqual([phone.network.log, chip(job)], [[], 'pending']);
  await phone.do(services().catchUp);
  await wait(HOUR);
  assert.deepEqual([phone.network.log.map((it) => it.isHeld), chip(job)], [[false], 'cancelled']);
});

test('what a colleague, her other phone or her own late photo does arrives by itself', async () => {
  const { office, worker, job, tap, wait, chip, rows, addProof, services, photos } = await scene();
  const paid = await office.change(job, { payCents: 8555 });
  await worker.step(paid, 'accepted');
  const colleague = await office.hire();
  await colleague.step(await office.assign(colleague), 'accepted');
  await colleague.add('/tickets', {
    propertyId: job.propertyId,
    title: 'Tap',
    description: 'Drips',
    priority: 'low',
  });
  await wait(500);
  assert.deepEqual([chip(job), rows('tickets').length], ['accepted', 1]);

  services().photos.waitForWifi(true);
  await addProof();
  await tap(paid, 'in_progress');
  await tap(paid, 'completed', { photoIds: [photos()[0].id] });
  await wait(1000);
  services().photos.waitForWifi(false);
  await wait(1000);
  assert.deepEqual(
    rows('invoices').map(({ totalCents }) => totalCents),
    [8555],
  );
});

test('a cancellation does not wait behind a queue of photos', async () => {
  const { phone, jobs, office, wait, chip, addProof, photos } = await scene({ jobs: 2 });
  phone.setOnline(false);
  for (let count = 0; count < 20; count += 1) await addProof();
  phone.setOnline(true);
  await wait(1000);
  await office.cancel(jobs[1]);
  await wait(200);
  assert.equal(chip(jobs[1]), 'cancelled');
  assert.ok(photos().length > 10);
});

test('a first sync shows today at once, and keeps each part although the app is killed between them', async () => {
  const { worker, job, addPhone, signIn, wait, office } = await scene();
  const notes = await addLongNotes(worker, job, 120);
  const second = await addPhone();
  await signIn(second, worker);
  await wait(130);
  const lists = () => second.engine().snapshot().lists[office.id];
  assert.deepEqual(
    [covers(lists().jobs, job.day), ids(second.jobs()), covers(lists().notes)],
    [true, [job.id], false],
  );

  while (lists().notes.rows.length === 0) await wait(10);
  const kept = lists().notes.rows.length;
  second.run.kill();
  second.network.log.length = 0;
  await wait(2000);
  assert.ok(kept < notes.length);
  assert.match(queryOf(second.network.log[0]).fill, /:notes~/);
  assert.deepEqual(ids(lists().notes.rows), ids(notes));
});

test('after a timeout the feed asks for less, and for more again once that goes well', async () => {
  const { phone, worker, job, wait, feedRequests, rows } = await scene();
  phone.setOnline(false);
  await addLongNotes(worker, job, 60);
  await wait(100);
  phone.network.log.length = 0;
  phone.network.faults.feed.push('hang', 'hang');
  phone.setOnline(true);
  await wait(60_000);
  const sizes = feedRequests().map((it) => queryOf(it).size);
  assert.deepEqual(sizes.slice(0, 5), [undefined, '10000', '2500', '5000', '10000']);
  assert.equal(rows('notes').length, 60);
});

test('the safety net mends a change that nobody recorded, on a pull and once a day', async () => {
  const { server, phone, job, wait, services, rows, feedRequests } = await scene();
  const meddle = (address) =>
    server.database.write((db) =>
      db.updateTable('properties').set({ address }).where('id', '=', job.propertyId).execute(),
    );
  const address = () => rows('properties')[0].address;

  await phone.do(services().sync);
  await wait(500);
  assert.ok(feedRequests().every((it) => !queryOf(it).fill));
  await meddle('first');
  await wait(60_000);
  assert.notEqual(address(), 'first');
  await phone.do(services().sync);
  await wait(500);
  assert.equal(address(), 'first');

  await meddle('second');
  phone.skew = DAY;
  await wait(60_000);
  assert.equal(address(), 'second');
});

test('a finished job leaves the phone with its month, and is fetched again when she looks there', async () => {
  const { phone, worker, job, wait, services, rows, restart, office } = await scene();
  await worker.add('/notes', { jobId: job.id, text: 'Old' });
  await worker.addPhoto(JPEG, 'job', job.id);
  await worker.step(job, 'declined', { declineReason: 'no bus' });
  await phone.do(services().sleep);
  await wait(35 * DAY);
  await phone.do(services().wake);
  await wait(1000);
  const counts = () => ['jobs', 'notes', 'photos'].map((it) => rows(it).length);
  assert.deepEqual(counts(), [0, 0, 0]);

  phone.engine().focusOn(job.day);
  await wait(1000);
  await office.cancel(job);
  await wait(1000);
  phone.setOnline(false);
  await restart();
  assert.deepEqual([counts(), rows('jobs')[0].status], [[1, 1, 1], 'cancelled']);
});

test('lists that a full disk gave up are fetched again after a restart', async () => {
  const { phone, job, write, wait, restart, rows, office, chip } = await scene();
  phone.disk.space = 'full';
  await write('note', { id: randomUUID(), jobId: job.id, text: 'Too much' });
  await office.cancel(job);
  await wait(500);
  assert.equal(chip(job), 'cancelled');
  phone.disk.space = 'free';
  await restart();
  assert.deepEqual([chip(job), rows('properties').length], ['cancelled', 1]);
});

test('an earlier month that she has left does not go on showing a job that the office changed', async () => {
  const { phone, worker, wait, chip, office, job } = await scene();
  const old = await office.assign(worker, { startsIn: -70 * DAY });
  phone.engine().focusOn(old.day);
  await wait(1000);
  assert.equal(chip(old), 'pending');
  phone.engine().focusOn(job.day);
  await office.cancel(old);
  await wait(1000);
  assert.equal(chip(old), undefined);
});

test('an earlier day is shown whole though it has more records than one call gives', async () => {
  const { phone, worker, wait, rows, office, server } = await scene();
  const old = await office.assign(worker, { startsIn: -70 * DAY });
  const note = { companyId: office.id, jobId: old.id, text: 'Old', tappedAt: old.start };
  const notes = Array.from({ length: PAGE_MAX + 1 }, () => ({
    ...note,
    id: randomUUID(),
    createdAt: old.start,
  }));
  await server.database.write((db) => db.insertInto('notes').values(notes).execute());
  phone.engine().focusOn(old.day);
  await wait(2000);
  assert.equal(rows('notes').length, PAGE_MAX + 1);
});
