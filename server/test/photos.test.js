import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { PHOTO_MAX_BYTES } from '../../rules/photos.js';
import { overNetwork } from '../client/transport.js';
import { workerCaller } from '../client/worker.js';
import { DAY } from '../time.js';
import { assertRefused } from './support/assertions.js';
import { JPEG } from './support/company.js';
import { testServer } from './support/server.js';

const server = await testServer();
const office = await server.company();
const [hired, colleague] = [await office.hire(), await office.hire()];
const worker = { ...hired, ...workerCaller(overNetwork(server.url), hired.token, office.id) };

const storedFiles = async () =>
  (await readdir(server.config.dataDir, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile() && !entry.name.startsWith('crew.sqlite'))
    .map(({ name }) => name)
    .sort();
const upload = (job, bytes, more, by = worker) =>
  by.upload('POST', '/photos', bytes, {
    id: randomUUID(),
    parentType: 'job',
    parentId: job.id,
    ...more,
  });
const jpegOf = (size) => Buffer.concat([JPEG], size);
const open = (who, { remoteUrl }) => who.call('GET', new URL(remoteUrl).pathname);

test('a photo is stored whole and once, and opens for her and her office only', async () => {
  const job = await office.underWay(worker);
  const before = await storedFiles();
  const fields = { id: randomUUID(), area: ' Kitchen ' };
  const [first, again] = await Promise.all([
    upload(job, JPEG, fields),
    upload(job, JPEG, { ...fields, id: fields.id.toUpperCase() }),
  ]);
  assert.deepEqual([again.status, again.body], [first.status, first.body]);
  assert.deepEqual(
    [first.body.id, first.body.area, first.body.phase],
    [fields.id, 'Kitchen', 'proof'],
  );
  assert.equal((await storedFiles()).length, before.length + 1);

  for (const who of [worker, office]) assert.deepEqual((await open(who, first.body)).bytes, JPEG);
  for (const who of [colleague, await server.company()])
    await assertRefused(open(who, first.body), 404, 'not_found');
  await assertRefused(open(server.anyone, first.body), 401, 'unauthenticated');
});

test('a refused upload names its cause and leaves nothing behind', async () => {
  const job = await office.underWay(worker);
  const { id } = await worker.addPhoto(JPEG, 'job', job.id);
  const before = await storedFiles();
  await assertRefused(
    upload(job, Buffer.alloc(5_000_000, '<html>')),
    422,
    'photo_not_jpeg',
    'file',
  );
  await assertRefused(upload(job, Buffer.alloc(0)), 422, 'photo_not_jpeg', 'file');
  await assertRefused(upload(job, jpegOf(PHOTO_MAX_BYTES + 1)), 413, 'photo_too_large', 'file');
  await assertRefused(upload(job, jpegOf(2 * PHOTO_MAX_BYTES)), 413, 'photo_too_large', 'file');
  await assertRefused(upload(job, JPEG, { id: '../../escape' }), 422, 'field_invalid', 'id');
  await assertRefused(upload(job, JPEG, {}, colleague), 404, 'not_found');
  await assertRefused(
    upload(await office.assign(colleague), JPEG, { id }, colleague),
    422,
    'id_taken',
  );
  await assertRefused(worker.call('POST', '/photos', {}), 422, 'field_required', 'file');
  const cut = { 'content-type': 'multipart/form-data; boundary=x' };
  const head = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
  await assertRefused(
    worker.call('POST', '/photos', Buffer.concat([Buffer.from(head), JPEG]), cut),
    400,
    'bad_request',
  );
  assert.deepEqual(await storedFiles(), before);
  assert.equal((await upload(job, jpegOf(PHOTO_MAX_BYTES))).status, 201);
});

test('an upload that is cut off leaves nothing behind', async () => {
  const before = await storedFiles();
  const headers = {
    authorization: `Bearer ${worker.token}`,
    'x-company-id': office.id,
    'content-type': 'multipart/form-data; boundary=x',
  };
  const request = http.request(`${server.url}/photos`, { method: 'POST', headers });
  request.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  request.write(jpegOf(200_000));
  const countBecomes = async (count) => {
    for (let tries = 0; tries < 500 && (await storedFiles()).length !== count; tries += 1)
      await sleep(10);
    assert.equal((await storedFiles()).length, count);
  };
  await countBecomes(before.length + 1);
  await once(request.destroy(), 'error');
  await countBecomes(before.length);
});

test('Complete takes a photo that is still to come, and the job is billed once it arrives', async () => {
  const own = await office.hire();
  const job = await office.underWay(own, { payCents: 9000 });
  const photoIds = [randomUUID(), randomUUID()];
  await own.step(job, 'completed', { photoIds });
  assert.deepEqual([(await office.job(job)).photosToCome, await own.get('/invoices')], [2, []]);

  await Promise.all(photoIds.map((id) => own.addPhoto(JPEG, 'job', job.id, { id })));
  const [invoice] = await own.get('/invoices');
  assert.deepEqual(
    [(await office.job(job)).photosToCome, invoice.totalCents, invoice.lines.length],
    [0, 9000, 1],
  );
});

test('photos, notes and extras that she made before she knew are still taken', async () => {
  const [cancelled, moved] = [
    await office.assign(worker),
    await office.assign(worker, { startsIn: 9 * DAY }),
  ];
  await office.cancel(cancelled);
  await office.change(moved, { assigneeId: colleague.id });
  for (const { id: jobId } of [cancelled, moved]) {
    await worker.addPhoto(JPEG, 'job', jobId);
    await worker.add('/notes', { jobId, text: 'done' });
    const extra = await worker.add('/extras', { jobId, description: 'private', amountCents: 1 });
    await assertRefused(
      open(colleague, await worker.addPhoto(JPEG, 'extra', extra.id)),
      404,
      'not_found',
    );
  }
  const seenBy = async (who) =>
    Promise.all(
      ['photos', 'notes', 'extras'].map(
        async (path) => (await who.get(`/${path}?jobId=${moved.id}`)).length,
      ),
    );
  assert.deepEqual(
    [await seenBy(colleague), await seenBy(worker)],
    [
      [1, 1, 0],
      [0, 0, 1],
    ],
  );
});

test('access details go only to her accepted or started job, and nowhere else', async () => {
  const secrets = {
    accessCode: '4821#',
    keyLocation: 'mat',
    wifiName: 'net',
    wifiPassword: 'hunter22',
  };
  const { id: propertyId } = await office.addProperty(secrets);
  const job = await office.assign(worker, { propertyId });
  const access = (who = worker) => who.call('GET', `/jobs/${job.id}/access`);
  await assertRefused(access(), 404, 'access_hidden');
  await worker.step(job, 'accepted');
  assert.deepEqual((await access()).body, { ...secrets, propertyId, accessVersion: 1 });
  await assertRefused(access(colleague), 404, 'access_hidden');

  for (let time = 0; time < 2; time += 1)
    await office.patch(`/office/properties/${propertyId}`, { accessCode: '9999#' });
  const properties = await worker.get('/properties');
  assert.equal(properties.find(({ id }) => id === propertyId).accessVersion, 2);
  assert.doesNotMatch(JSON.stringify(properties), /9999#|hunter22/);
  await office.cancel(job);
  await assertRefused(access(), 404, 'access_hidden');
});

test('a house photo opens only for workers with a job there', async () => {
  const { id: propertyId } = await office.addProperty();
  const path = `/office/properties/${propertyId}/photos`;
  await assertRefused(
    office.upload('POST', path, Buffer.from('<svg/>')),
    422,
    'picture_unsupported',
  );
  const [remoteUrl] = (await office.upload('POST', path, JPEG)).body.housePhotoUrls;
  await office.assign(worker, { propertyId });
  assert.equal((await open(worker, { remoteUrl })).headers['content-type'], 'image/jpeg');
  await assertRefused(open(colleague, { remoteUrl }), 404, 'not_found');
  await office.delete(path);
  await assertRefused(open(worker, { remoteUrl }), 404, 'not_found');
});
