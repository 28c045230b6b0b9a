import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { gunzipSync, gzipSync } from 'node:zlib';
import { COLLECTIONS, digestOf, MESSAGE_BYTES, POSITION_HEADER } from '../../rules/feed.js';
import { deleteExpired } from '../db/expiry.js';
import { ZLIB_OPTIONS } from '../feed/budget.js';
import { DAY, later } from '../time.js';
import { assertRefused } from './support/assertions.js';
import { JPEG } from './support/company.js';
import { fill } from './support/everyRoute.js';
import { mirrorOf } from './support/mirror.js';
import { testServer } from './support/server.js';

const server = await testServer();
const noise = (length) => randomBytes(length).toString('base64').slice(0, length);
const idsOf = (records) => records.map(({ id }) => id);
const changed = (reply, collection) =>
  reply.changes?.find((it) => it.collection === collection) ?? {};

async function synced(office, options) {
  const worker = await office.hire();
  const phone = mirrorOf(worker, options);
  await phone.catchUp();
  return [worker, phone];
}

const gzipped = (worker, request) =>
  server.transport({
    ...request,
    headers: {
      authorization: `Bearer ${worker.token}`,
      'accept-encoding': 'gzip',
      ...request.headers,
    },
  });

const step = (job, status) => ({
  id: randomUUID(),
  companyId: job.companyId,
  method: 'PATCH',
  path: `/jobs/${job.id}/status`,
  body: { status, updatedAt: job.updatedAt },
});
const sendAlone = (worker, { id, method, path, body }) =>
  worker.call(method, path, body, { 'idempotency-key': id });

test('a first reply holds her memberships, today’s jobs, and the offers soonest first', async () => {
  const office = await server.company();
  const worker = await office.hire();
  await worker.step(await office.assign(worker, { startsIn: 2 * DAY }), 'accepted');
  const [late, soon] = [
    await office.assign(worker, { startsIn: 9 * DAY }),
    await office.assignAt(worker, 'Other', { startsIn: 3 * DAY }),
  ];
  const today = await office.underWay(worker);
  const reply = await mirrorOf(worker).poll();
  assert.deepEqual([reply.reset, reply.messages], [true, []]);
  assert.deepEqual(reply.memberships, await worker.get('/me/memberships'));
  assert.deepEqual(idsOf(changed(reply, 'jobs').records), idsOf([today, soon, late]));
  assert.deepEqual(idsOf(changed(reply, 'properties').records), [
    today.propertyId,
    soon.propertyId,
  ]);
  assert.deepEqual(reply.days, [{ companyId: office.id, day: today.day }]);
});

test('a held poll is answered with the changed record, in a few hundred bytes', async () => {
  const office = await server.company();
  const [worker, phone] = await synced(office);
  const job = await worker.step(await office.assign(worker), 'accepted');
  await phone.catchUp();
  const waiting = gzipped(worker, { url: phone.urlOf({ wait: 25 }) });
  await sleep(50);
  await office.cancel(job);
  const { bytes } = await waiting;
  const reply = JSON.parse(gunzipSync(bytes));
  assert.deepEqual(changed(reply, 'jobs').records, [await worker.get(`/jobs/${job.id}`)]);
  assert.deepEqual(changed(reply, 'notices').records, await worker.get('/notices'));
  assert.ok(bytes.length < 650, `${bytes.length} bytes`);
});

test('one of everything arrives as its list gives it, by changes or by parts, with no door code', async () => {
  const office = await server.company();
  const [worker, phone] = await synced(office);
  const { records } = await fill(server, office, worker);
  await office.patch(`/office/properties/${records.properties.id}`, { accessCode: 'secret-4821' });
  for (const it of [phone, mirrorOf(worker)]) {
    assert.doesNotMatch(JSON.stringify(await it.catchUp()), /secret-4821/);
    await it.assertEqualsRest(server.app.now());
    const { digests } = await it.poll({ digests: 1 });
    for (const collection of COLLECTIONS) {
      assert.notEqual(it.records(office.id, collection).length, 0, collection);
      assert.equal(digests[office.id][collection], digestOf(it.records(office.id, collection)));
    }
  }
});

test('what workers do reaches her other phone and her colleagues', async () => {
  const office = await server.company();
  const [[worker, phone], [, bystander], [colleague, colleagues]] = [
    await synced(office),
    await synced(office),
    await synced(office),
  ];
  await colleague.step(await office.assign(colleague), 'accepted');
  const job = await office.underWay(worker, { payCents: 8555 });
  const photoIds = [randomUUID()];
  await worker.step(job, 'completed', { photoIds });
  await Promise.all([phone.catchUp(), colleagues.catchUp()]);

  await worker.addPhoto(JPEG, 'job', job.id, { id: photoIds[0] });
  await worker.add('/notes', { jobId: job.id, text: 'Key is back' });
  const ticket = {
    propertyId: job.propertyId,
    title: 'Tap',
    description: 'Drips',
    priority: 'low',
  };
  await worker.add('/tickets', ticket);
  assert.deepEqual(await phone.news(), []);
  assert.equal(phone.records(office.id, 'invoices')[0].totalCents, 8555);
  assert.deepEqual(
    (await colleagues.news()).map(({ kind, title }) => `${kind} ${title}`),
    ['note_added Test House', 'ticket_changed Tap'],
  );
  assert.equal((await bystander.poll()).changes, undefined);
});

test('a door code, a comment or a job wakes nobody who cannot see it', async () => {
  const office = await server.company();
  const { id: propertyId } = await office.addProperty();
  const crew = {
    here: await office.hire(),
    elsewhere: await office.hire(),
    noMaintenance: await office.hire({ maintenanceEnabled: false }),
    declined: await office.hire(),
    revoked: await office.hire(),
  };
  const { here, elsewhere, noMaintenance, declined, revoked } = crew;
  const job = await office.assign(here, { propertyId });
  await office.assign(elsewhere);
  await office.assign(noMaintenance, { propertyId });
  await office.assign(revoked, { propertyId });
  await office.revoke(revoked);
  const offer = await office.assign(declined, { propertyId });
  await declined.step(offer, 'declined', { declineReason: 'far' });
  const ticket = await here.add('/tickets', {
    propertyId,
    title: 'Tap',
    description: 'Drips',
    priority: 'low',
  });

  async function wokenBy(change) {
    const positions = () =>
      server.database.read.selectFrom('users').select(['id', 'changeCount']).execute();
    const before = new Map((await positions()).map((it) => [it.id, it.changeCount]));
    await change();
    const moved = idsOf((await positions()).filter((it) => it.changeCount !== before.get(it.id)));
    return Object.keys(crew).filter((name) => moved.includes(crew[name].id));
  }
  assert.deepEqual(
    await wokenBy(() => office.patch(`/office/properties/${propertyId}`, { accessCode: '1' })),
    ['here', 'noMaintenance', 'declined'],
  );
  assert.deepEqual(
    await wokenBy(() => office.post(`/office/tickets/${ticket.id}/comments`, { text: 'Soon' })),
    ['here'],
  );
  assert.deepEqual(await wokenBy(() => here.step(job, 'accepted')), ['here']);
  assert.deepEqual(await wokenBy(() => office.cancel(job)), ['here']);
});

test('each reply fits its budget and fills most of it, for changes and for parts', async () => {
  const size = 4000;
  const office = await server.company();
  const [worker, following] = await synced(office, { size });
  const job = await office.assign(worker);
  const writes = Array.from({ length: 100 }, () => ({
    id: randomUUID(),
    companyId: office.id,
    method: 'POST',
    path: '/notes',
    body: { id: randomUUID(), jobId: job.id, text: noise(200) },
  }));
  await worker.post('/batch', { writes });
  for (const phone of [following, mirrorOf(worker, { size })]) {
    const replies = (await phone.catchUp()).filter(({ reset }) => !reset);
    const sizes = replies.map((reply) => gzipSync(JSON.stringify(reply), ZLIB_OPTIONS).length);
    assert.ok(sizes.length > 4 && sizes.every((it) => it <= size), String(sizes));
    assert.ok(
      sizes.slice(0, -1).every((it) => it >= 0.75 * size),
      String(sizes),
    );
    await phone.assertEqualsRest(server.app.now());
  }
});

test('a record larger than the budget goes by itself', async () => {
  const office = await server.company();
  const [worker, phone] = await synced(office, { size: MESSAGE_BYTES.least });
  const { propertyId } = await office.assign(worker);
  const { id } = await worker.add('/tickets', {
    propertyId,
    title: 'Tap',
    description: 'Drips',
    priority: 'low',
  });
  for (let count = 0; count < 5; count += 1)
    await office.post(`/office/tickets/${id}/comments`, { text: noise(1000) });
  for (const it of [phone, mirrorOf(worker, { size: MESSAGE_BYTES.least })])
    await it.assertEqualsRest(server.app.now());
});

test('an outcome carries her cursor after it, and a replay the same cursor', async () => {
  const office = await server.company();
  const [worker, phone] = await synced(office);
  const job = await office.assign(worker);
  const writes = [step(job, 'accepted'), step(job, 'in_progress'), step(job, 'accepted')];
  const { results } = await worker.post('/batch', { writes });
  const cursors = results.map(({ position }) => position);
  const { head } = await phone.poll({ check: cursors.join() });
  assert.deepEqual(
    results.map(({ status, position }) => [status, position]),
    [200, 200, 409].map((status) => [status, head]),
  );

  await office.cancel(job);
  assert.equal((await sendAlone(worker, writes[0])).headers[POSITION_HEADER], cursors[0]);
  const fields = { id: randomUUID(), parentType: 'job', parentId: job.id };
  const { headers } = await worker.upload('POST', '/photos', JPEG, fields);
  const reply = await phone.poll({ check: cursors.join() });
  assert.deepEqual([reply.reset, reply.head], [undefined, headers[POSITION_HEADER]]);
});

test('a write that changes nothing still has its record said again', async () => {
  const office = await server.company();
  const [worker, phone] = await synced(office);
  const job = await worker.step(await office.assign(worker), 'accepted');
  await phone.catchUp();
  await worker.step(job, 'accepted');
  assert.deepEqual(changed(await phone.poll(), 'jobs').records, [job]);

  await office.change(job, { assigneeId: (await office.hire()).id });
  await phone.catchUp();
  await assertRefused(sendAlone(worker, step(job, 'in_progress')), 409, 'job_reassigned');
  const note = await worker.add('/notes', { jobId: job.id, text: 'Late' });
  const reply = await phone.poll();
  assert.deepEqual(
    [changed(reply, 'jobs').gone, changed(reply, 'notes').gone],
    [[job.id], [note.id]],
  );
});

test('a revoked worker is told which of her writes had arrived, and nothing more of the company', async () => {
  const office = await server.company();
  const [worker, phone] = await synced(office);
  const job = await office.assign(worker);
  const [sent, unsent] = [step(job, 'accepted'), step(job, 'in_progress')];
  await sendAlone(worker, sent);
  await office.revoke(worker);
  const { results } = await worker.post('/batch', { writes: [sent, unsent] });
  assert.deepEqual(
    results.map(({ status, body }) => [status, body.arrived]),
    [
      [403, true],
      [403, undefined],
    ],
  );
  const { memberships, messages, changes, parts } = await phone.poll({ fill: `${office.id}:jobs` });
  assert.deepEqual([memberships, messages, changes, parts], [[], [], undefined, undefined]);
});

test('a restored server is noticed, even once its counter has passed the phone’s', async () => {
  const office = await server.company();
  const [worker, phone] = await synced(office);
  const [idle, answering] = [mirrorOf(worker), mirrorOf(worker)];
  const job = await office.assign(worker);
  await Promise.all([idle.catchUp(), answering.catchUp()]);
  const backup = await server.database.read
    .selectFrom('users')
    .select(['changeCount', 'stamp'])
    .where('id', '=', worker.id)
    .executeTakeFirst();
  const cursor = (await sendAlone(worker, step(job, 'accepted'))).headers[POSITION_HEADER];
  await phone.catchUp();

  await server.database.write(async (db) => {
    await db.updateTable('users').set(backup).where('id', '=', worker.id).execute();
    await db
      .deleteFrom('changes')
      .where('userId', '=', worker.id)
      .where('position', '>', backup.changeCount)
      .execute();
  });
  async function verdict(url) {
    const { reset, restored } = await worker.get(url);
    return { reset, restored };
  }
  const lost = { reset: true, restored: true };
  for (let changes = 0; changes < 3; changes += 1) {
    assert.deepEqual(await verdict(phone.urlOf()), lost);
    assert.deepEqual(await verdict(answering.urlOf({ check: cursor })), lost);
    assert.deepEqual(await verdict(`/me/changes?records=1&check=${cursor}`), lost);
    assert.deepEqual(await verdict(idle.urlOf()), { reset: undefined, restored: undefined });
    await office.change(job, { payCents: changes + 1 });
  }
});

test('a quiet week needs no catching up, but changes that expired unread do', async () => {
  const office = await server.company();
  const [worker, away] = await synced(office);
  await office.assign(worker);
  const current = mirrorOf(worker);
  await current.catchUp();
  await deleteExpired(server.database, later(server.app.now(), 8 * DAY));
  await office.assign(worker);
  const { reset, restored } = await away.poll();
  assert.deepEqual([(await current.poll()).reset, reset, restored], [undefined, true, undefined]);
  await away.assertEqualsRest(server.app.now());
});

test('a backlog may go up compressed, and the body limit counts its inflated size', async () => {
  const office = await server.company();
  const worker = await office.hire();
  const send = (body) =>
    gzipped(worker, {
      method: 'POST',
      url: '/batch',
      headers: { 'content-type': 'application/json', 'content-encoding': 'gzip' },
      body,
    });
  const jobs = [await office.assign(worker), await office.assign(worker)];
  const writes = jobs.map((job) => step(job, 'accepted'));
  const { results } = JSON.parse(
    gunzipSync((await send(gzipSync(JSON.stringify({ writes })))).bytes),
  );
  assert.deepEqual(
    results.map(({ body }) => body.status),
    ['accepted', 'accepted'],
  );
  assert.equal((await send(gzipSync(' '.repeat(2 ** 21)))).status, 413);
  assert.equal((await send(Buffer.from('not gzip'))).status, 400);
});

test('a batch stops once its reply has outgrown a message, and the rest is not run', async () => {
  const office = await server.company();
  const worker = await office.hire();
  const job = await office.assign(worker);
  const writes = Array.from({ length: 100 }, () => ({
    id: randomUUID(),
    companyId: office.id,
    method: 'POST',
    path: '/notes',
    body: { id: randomUUID(), jobId: job.id, text: noise(1000) },
  }));
  const { results } = await worker.post('/batch', { writes });
  assert.ok(results.length > 20 && results.length < 100, String(results.length));
  assert.equal((await worker.get('/notes')).length, results.length);
  await worker.post('/batch', { writes: writes.slice(results.length) });
  assert.equal((await worker.get('/notes')).length, 100);
});

test('a client that asks for no records gets a position and the messages', async () => {
  const office = await server.company();
  const worker = await office.hire();
  const job = await office.assign(worker);
  let { cursor } = await worker.get('/me/changes');
  async function messagesAfter(change) {
    await change();
    const { cursor: next, messages, ...rest } = await worker.get(`/me/changes?after=${cursor}`);
    assert.deepEqual(rest, {});
    cursor = next;
    return messages;
  }
  const { id: recordId, day } = job;
  assert.deepEqual(await messagesAfter(() => office.cancel(job)), [
    {
      kind: 'job_withdrawn',
      companyId: office.id,
      collection: 'jobs',
      title: 'Test House',
      day,
      recordId,
    },
  ]);
  assert.deepEqual(
    await messagesAfter(() => worker.add('/notes', { jobId: job.id, text: 'x' })),
    [],
  );
});

test('a malformed request for records is refused by name', async () => {
  const worker = await (await server.company()).hire();
  const tooMany = Array(21).fill('1.a').join();
  for (const [field, value] of [
    ['check', 'x'],
    ['check', tooMany],
    ['stamp', '.'],
    ['fill', '%00'],
  ])
    await assertRefused(
      worker.call('GET', `/me/changes?records=1&${field}=${value}`),
      422,
      'field_invalid',
      field,
    );
  await assertRefused(worker.call('GET', '/me/changes?size=1'), 422, 'field_out_of_range', 'size');
});
