// What the write path does for every resource: it records, rolls back, and tracks delivery.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { shiftDay } from '../../rules/days.js';
import { PAGE_MAX } from '../../rules/protocol.js';
import { submitPage, signIn, workerCaller } from '../client/worker.js';
import { entriesFor } from '../resources/index.js';
import { COLLECTIONS } from '../sync/collections.js';
import { updateRows } from '../sync/rows.js';
import { assertRefused } from './support/assertions.js';
import { PASSWORD } from './support/company.js';
import { mirrorOf } from './support/mirror.js';
import { testServer } from './support/server.js';

const server = await testServer();
const { database, now } = server.app;

async function scene() {
  const office = await server.company();
  const worker = await office.hire();
  const job = await office.assign(worker);
  const phone = mirrorOf(worker);
  await phone.catchUp();
  return { office, worker, job, phone };
}

function addNotes({ id: jobId, companyId }, count) {
  const note = { jobId, companyId, text: 'Hello', tappedAt: now(), createdAt: now() };
  const rows = Array.from({ length: count }, () => ({ ...note, id: randomUUID() }));
  return server.database.write((db) => db.insertInto('notes').values(rows).execute());
}

test('each collection is one resource’s list', () => {
  const listed = entriesFor('worker').flatMap(({ list }) => list?.collection ?? []);
  assert.deepEqual(listed.sort(), Object.keys(COLLECTIONS).sort());
});

test('a write that goes round the journal fails, and one through it needs no more', async () => {
  const { office, job, phone } = await scene();
  const unrecorded = [
    (db) => db.updateTable('jobs').set({ type: 'maintenance' }).execute(),
    (db) => db.deleteFrom('invoice_lines').execute(),
    (db) => db.insertInto('memberships').values({ id: 'x' }).execute(),
    (db) => sql`UPDATE properties set name = 'x'`.execute(db),
  ];
  for (const work of unrecorded) await assert.rejects(database.write(work), /sync\/rows\.js/);

  await database.write((db) =>
    updateRows({ db, companyId: office.id, now: now() }, 'properties', job.propertyId, {
      name: 'Loft',
    }),
  );
  await phone.catchUp();
  assert.equal(phone.records(office.id, 'jobs')[0].propertyName, 'Loft');
});

test('a refusal undoes what its write had changed, and the writes beside it stay', async () => {
  const { office, worker, job, phone } = await scene();
  const [first, second, third] = [5, 6, 7].map((days) => ({
    id: randomUUID(),
    date: shiftDay(job.day, days),
  }));
  await worker.post('/unavailability', second);
  await phone.catchUp();
  // Blocking a day again removes its block, and only then finds that the new id is taken.
  const writes = [first, { ...second, id: first.id }, third].map((body) => ({
    id: randomUUID(),
    companyId: office.id,
    method: 'POST',
    path: '/unavailability',
    body,
  }));
  const { results } = await worker.post('/batch', { writes });
  assert.deepEqual(
    results.map(({ status, body }) => body.code ?? status),
    [201, 'id_taken', 201],
  );
  const idsOf = (records) => records.map(({ id }) => id);
  assert.deepEqual(idsOf(await worker.get('/unavailability')), idsOf([first, second, third]));
  assert.deepEqual(idsOf((await phone.poll()).changes[0].records), idsOf([first, third]));
});

test('a change that shows her hundreds of records has the list fetched again', async () => {
  const { office, worker, phone } = await scene();
  const job = await office.assign(await office.hire());
  await addNotes(job, 400);
  await office.change(job, { assigneeId: worker.id });
  assert.deepEqual((await phone.poll()).stale, [{ companyId: office.id, collection: 'notes' }]);
  await phone.assertEqualsRest(now());
});

test('her lists come a page at a time, and the feed still brings every record', async () => {
  const { office, worker, job } = await scene();
  await addNotes(job, PAGE_MAX + 5);
  const pages = [await worker.get('/notes'), await worker.get(`/notes?offset=${PAGE_MAX}`)];
  assert.deepEqual(
    pages.map(({ length }) => length),
    [PAGE_MAX, 5],
  );
  const phone = mirrorOf(worker);
  await phone.catchUp();
  assert.equal(phone.records(office.id, 'notes').length, PAGE_MAX + 5);
  for (const { path } of Object.values(COLLECTIONS)) {
    const tooMany = worker.call('GET', `${path}?from=${job.day}&limit=${PAGE_MAX + 1}`);
    await assertRefused(tooMany, 422, 'field_out_of_range', 'limit');
  }
});

const isDelivered = async (office, job) => (await office.job(job)).offerDelivered;

test('an offer is on her phone only once the phone says that it has stored it', async () => {
  const { office, worker, phone } = await scene();
  const job = await office.assign(worker);
  const { cursor, stamp } = await phone.poll();
  const later = await office.assign(worker);
  const ask = (more) => worker.get(`/me/changes?records=1&wait=0&after=${cursor}&${more}`);
  for (const more of [`stamp=${stamp}`, 'stamp=other&stored=1']) {
    await ask(more);
    assert.equal(await isDelivered(office, job), false, more);
  }
  await ask(`stamp=${stamp}&stored=1`);
  assert.deepEqual(
    [await isDelivered(office, job), await isDelivered(office, later)],
    [true, false],
  );
});

test('what waited for her invite is on her phone once she has filled her lists', async () => {
  const office = await server.company();
  const invited = await office.invite();
  const job = await office.assign(invited);
  assert.equal(await isDelivered(office, job), false);
  await submitPage(server.transport, invited.inviteUrl, { password: PASSWORD });
  const { token } = await signIn(server.transport, invited.email, PASSWORD);
  const phone = mirrorOf(workerCaller(server.transport, token, office.id));
  await phone.catchUp();
  assert.equal(await isDelivered(office, job), false);
  await phone.poll();
  assert.equal(await isDelivered(office, job), true);
});
