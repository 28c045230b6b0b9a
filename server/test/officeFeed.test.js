import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { shiftDay } from '../../rules/days.js';
import { officeCaller } from '../client/caller.js';
import { overNetwork } from '../client/transport.js';
import { workerCaller } from '../client/worker.js';
import { entriesFor } from '../resources/index.js';
import { expireOfficeEvents } from '../resources/officeFeed/expiry.js';
import { DAY, later } from '../time.js';
import { assertRefused } from './support/assertions.js';
import { JPEG, staffOffice } from './support/company.js';
import { onPostgres, scratchSettings } from './support/database.js';
import { eventually } from './support/eventually.js';
import { asFarAsItGets, heldBeforeCommit } from './support/overlapping.js';
import { addCompanyByCli, spawnServer } from './support/process.js';
import { testServer } from './support/server.js';

const server = await testServer();

const changes = (office, after) => office.get(`/office/changes?after=${after}&wait=0`);
const refusedAt = (office, after) =>
  assertRefused(office.call('GET', `/office/changes?after=${after}`), 410, 'cursor_unknown');
const addNote = (worker, job, text) => worker.add('/notes', { jobId: job.id, text });
const twice = (call) => call().then(call);
const textsOf = ({ events }) => events.flatMap(({ record }) => record.text ?? record.reason ?? []);

async function scene() {
  const office = await server.company();
  const worker = await office.hire();
  return { office, worker, job: await office.assign(worker) };
}

test('the office hears each of her writes once, in order, with the record as it then stood', async () => {
  const { office, worker, job } = await scene();
  const [other, lost] = [await office.assign(worker), await office.assign(worker)];
  const item = await office.post('/office/catalog-items', { name: 'Towel', kind: 'linen' });
  const { cursor } = await office.get('/office/changes');
  const onJob = { jobId: job.id };

  await worker.step(other, 'declined', { declineReason: 'No transport' });
  await office.post(`/office/jobs/${other.id}/reoffer`);
  await worker.post(`/notices/${(await worker.get('/notices'))[0].id}/seen`);
  await office.cancel(lost);
  await assert.rejects(worker.step(lost, 'accepted'));
  const { updatedAt } = await worker.step(job, 'accepted');
  await worker.step(job, 'accepted');
  await worker.post(`/jobs/${job.id}/release-request`, { reason: 'Fever', updatedAt });
  await twice(() => worker.delete(`/jobs/${job.id}/release-request`, { updatedAt }));
  await worker.step(job, 'in_progress');
  const photo = await worker.addPhoto(JPEG, 'job', job.id);
  await worker.addPhoto(JPEG, 'job', job.id, { id: photo.id });
  await worker.step(job, 'completed');
  const note = { id: randomUUID(), ...onJob, text: 'Gate' };
  await twice(() => worker.post('/notes', note, { 'idempotency-key': note.id }));
  await worker.patch(`/notes/${note.id}`, { text: 'Side gate' });
  await worker.delete(`/notes/${note.id}`);
  await worker.add('/supply-lines', { ...onJob, itemId: item.id, action: 'torn' });
  await worker.add('/extras', { ...onJob, description: 'Oven clean', amountCents: 500 });
  const photoIds = [randomUUID()];
  const leak = await worker.add('/incidents', {
    ...onJob,
    category: 'other',
    description: 'Leak',
    photoIds,
  });
  await twice(() => worker.delete(`/photos/${photoIds[0]}`, { parentId: leak.id }));
  const { propertyId } = job;
  const ticket = await worker.add('/tickets', {
    propertyId,
    title: 'Tap',
    description: 'Drips',
    priority: 'low',
  });
  await office.post(`/office/tickets/${ticket.id}/comments`, { text: 'From the office' });
  await worker.add(`/tickets/${ticket.id}/comments`, { text: 'New washer' });
  await worker.patch(`/tickets/${ticket.id}`, { status: 'done' });
  const block = await worker.add('/unavailability', { date: shiftDay(job.day, 9) });
  await twice(() => worker.delete(`/unavailability/${block.id}`));
  const freed = await worker.add('/unavailability', { date: shiftDay(job.day, 5) });
  await worker.step(await office.assign(worker, { start: later(job.start, 5 * DAY) }), 'accepted');
  const order = await office.post('/office/notes', { ...onJob, text: 'Not before 16:00' });
  await twice(() => worker.post(`/notes/${order.id}/read`));
  await worker.add('/restore-reports', { jobs: [], missing: [] });
  await office.hire({ displayName: 'Newcomer' });

  const { events, cursor: next } = await changes(office, cursor);
  const heard = [
    ['job_declined', 'declineReason', 'No transport'],
    ['notice_seen', 'jobId', other.id],
    ['step_refused', 'status', 'cancelled'],
    ['job_accepted', 'status', 'accepted'],
    ['release_requested', 'releaseReason', 'Fever'],
    ['release_withdrawn', 'releaseReason', null],
    ['job_started', 'status', 'in_progress'],
    ['photo_added', 'remoteUrl', photo.remoteUrl],
    ['job_completed', 'status', 'completed'],
    ['note_added', 'text', 'Gate'],
    ['note_edited', 'text', 'Side gate'],
    ['note_deleted', 'id', note.id],
    ['supply_line_added', 'action', 'torn'],
    ['extra_requested', 'amountCents', 500],
    ['incident_reported', 'description', 'Leak'],
    ['photo_discarded', 'id', photoIds[0]],
    ['ticket_opened', 'title', 'Tap'],
    ['ticket_commented', 'text', 'New washer'],
    ['ticket_done', 'status', 'done'],
    ['day_blocked', 'date', block.date],
    ['day_unblocked', 'date', block.date],
    ['day_blocked', 'date', freed.date],
    ['job_accepted', 'status', 'accepted'],
    ['day_unblocked', 'date', freed.date],
    ['note_read', 'text', 'Not before 16:00'],
    ['restored', 'jobs', []],
    ['worker_joined', 'displayName', 'Newcomer'],
  ];
  assert.deepEqual(
    events.map(({ kind, record }, at) => [kind, heard[at]?.[1], record[heard[at]?.[1]]]),
    heard,
  );
  assert.deepEqual(events[2].refusal, { step: 'accepted', code: 'job_cancelled' });
  assert.deepEqual([events[0].workerName, events[0].jobId], ['Test Worker', other.id]);
  assert.deepEqual((await changes(office, events[17].cursor)).events, events.slice(18));
  assert.deepEqual(await changes(office, next), { cursor: next, events: [] });
  assert.deepEqual((await changes(await server.company(), 0)).events, []);
  assert.equal(entriesFor('writes').length, 18, 'Add the new write here.');
});

test(
  'a write that commits late holds nobody up and is not skipped',
  { skip: !onPostgres },
  async () => {
    const { office, worker, job } = await scene();
    const colleague = await office.hire();
    const block = (who, reason) =>
      who.add('/unavailability', { date: shiftDay(job.day, 9), reason });
    const commit = await heldBeforeCommit(server, () => block(worker, 'slow'));
    await block(colleague, 'quick');
    const first = await changes(office, 0);
    await commit();
    assert.deepEqual(
      [textsOf(first), textsOf(await changes(office, first.cursor))],
      [['quick'], ['slow']],
    );
  },
);

test('two readers at once give an event the same cursor', { skip: !onPostgres }, async () => {
  const { office, worker, job } = await scene();
  await addNote(worker, job, 'one');
  const read = () => changes(office, 0);
  const commitFirst = await heldBeforeCommit(server, read);
  server.advance(1000);
  const reachingCommit = heldBeforeCommit(server, read);
  await asFarAsItGets(server, reachingCommit);
  const first = await commitFirst();
  const second = await (await reachingCommit)();
  assert.deepEqual([second, await read()], [first, first]);
  assert.deepEqual((await changes(office, first.cursor)).events, []);
});

test('a long backlog comes in pages, and the current cursor is its end', async () => {
  const { office, worker, job } = await scene();
  const texts = Array.from({ length: 300 }, (_, n) => `${n}`);
  for (let at = 0; at < texts.length; at += 100) {
    const writes = texts.slice(at, at + 100).map((text) => {
      const id = randomUUID();
      return {
        id,
        companyId: office.id,
        method: 'POST',
        path: '/notes',
        body: { id, jobId: job.id, text },
      };
    });
    await worker.post('/batch', { writes });
  }
  const { cursor } = await office.get('/office/changes');
  const first = await changes(office, 0);
  const second = await changes(office, first.cursor);
  assert.deepEqual([[...textsOf(first), ...textsOf(second)], second.cursor], [texts, cursor]);
});

test('a cursor that has missed an expired event, or that the server never gave, is refused', async () => {
  const { office, worker, job } = await scene();
  await addNote(worker, job, 'read');
  const { cursor } = await changes(office, 0);
  await refusedAt(office, cursor + 1);
  const expireAfter = (days) =>
    expireOfficeEvents(server.database, new Date(server.clock() + days * DAY).toISOString());

  await expireAfter(29);
  assert.deepEqual(textsOf(await changes(office, 0)), ['read']);
  await expireAfter(31);
  await refusedAt(office, 0);
  assert.deepEqual(await changes(office, cursor), { cursor, events: [] });
  await addNote(worker, job, 'never read');
  await expireAfter(31);
  await refusedAt(office, cursor);
  const fresh = await office.get('/office/changes');
  await addNote(worker, job, 'new');
  assert.deepEqual(textsOf(await changes(office, fresh.cursor)), ['new']);
});

test('a restored server does not take a cursor from after its backup', async () => {
  const { office, worker, job } = await scene();
  await addNote(worker, job, 'lost');
  const { cursor } = await changes(office, 0);
  await server.database.write((db) =>
    db.deleteFrom('office_events').where('companyId', '=', office.id).execute(),
  );
  for (const text of ['one', 'two']) await addNote(worker, job, text);
  await refusedAt(office, cursor);
});

test('`watch` and a reader on another process get everything once, across a restart', async (t) => {
  const { env, remove } = await scratchSettings();
  const servers = [await spawnServer(env)];
  if (onPostgres) servers.push(await spawnServer(env));
  const keys = await addCompanyByCli(env);
  const transportTo = (at) => overNetwork(servers[at % servers.length].url);
  const office = await staffOffice(transportTo(0), keys);
  const crew = await Promise.all([0, 1, 2, 3].map(() => office.hire()));
  const jobs = await Promise.all(crew.map((worker, at) => office.assignAt(worker, `House ${at}`)));

  const watch = spawn(
    process.execPath,
    ['server/cli/main.js', 'office', 'watch', '--json', '--after', '0'],
    {
      env: { ...process.env, OFFICE_URL: servers[0].url, OFFICE_KEY: keys.officeKey },
    },
  );
  t.after(async () => {
    watch.kill();
    await Promise.all(servers.map(({ stop }) => stop())).then(remove);
  });
  let printed = '';
  watch.stdout.on('data', (chunk) => (printed += chunk));
  const watched = () =>
    printed
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line));

  const read = [];
  const readMore = async () => {
    const reader = officeCaller(transportTo(1), keys.officeKey);
    read.push(...(await changes(reader, read.at(-1)?.cursor ?? 0)).events);
  };
  const NOTES_A_ROUND = 30;
  async function round(first) {
    let isWriting = true;
    const writing = Promise.all(
      crew.map(async ({ token }, at) => {
        const phone = workerCaller(transportTo(at), token, keys.id);
        for (let n = first; n < first + NOTES_A_ROUND; n += 1)
          await addNote(phone, jobs[at], `${n}`);
      }),
    ).finally(() => (isWriting = false));
    while (isWriting) await readMore();
    await writing;
  }

  await round(0);
  await eventually(() => assert.notEqual(printed, ''));
  await servers[0].stop('SIGKILL');
  servers[0] = await spawnServer({ ...env, PORT: new URL(servers[0].url).port });
  await round(NOTES_A_ROUND);
  await readMore();

  const expected = Array.from({ length: 2 * NOTES_A_ROUND }, (_, n) => `${n}`);
  for (const { id } of crew)
    assert.deepEqual(textsOf({ events: read.filter(({ userId }) => userId === id) }), expected);
  await eventually(() => assert.deepEqual(watched(), read));
});
