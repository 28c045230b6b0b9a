import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR } from '../../server/test/support/company.js';
import { scene } from './scene.js';

const states = (photos) => photos().map(({ uploadState }) => uploadState);
const arrived = async (office) => (await office.get('/office/photos')).length;

test('a failing upload waits 5 s doubling to 10 min, fails at the tenth attempt, and can be retried', async () => {
  const { device, addProof, wait, photos, services, phone, office, restart } = await scene();
  device.uploadFaults.push(...Array(10).fill('fail'));
  await addProof();
  await wait(2 * HOUR);
  const waits = device.uploads
    .slice(1)
    .map(({ at }, before) => (at - device.uploads[before].at) / 1000);
  assert.equal(waits.length, 9);
  [5, 10, 20, 40, 80, 160, 320, 600, 600].forEach((least, at) =>
    assert.ok(waits[at] >= least && waits[at] <= Math.min(least * 1.2, 600) + 1, String(waits)),
  );

  await restart();
  assert.deepEqual([states(photos), device.files.size, device.uploads.length], [['failed'], 1, 10]);
  await phone.do(() => services().photos.retry(photos()[0].id));
  await wait(1000);
  assert.deepEqual([photos(), device.files.size, await arrived(office)], [[], 0, 1]);
});

test('a hanging upload is given up, and a slow one that still moves is not', async () => {
  const { device, addProof, wait, photos, office } = await scene();
  device.uploadFaults.push('hang', 'slow');
  await addProof();
  await wait(61_000);
  assert.deepEqual([states(photos), photos()[0].attempts], [['queued'], 1]);
  await wait(620_000);
  assert.deepEqual([device.uploads.length, await arrived(office)], [2, 1]);
});

test('time offline or waiting for Wi-Fi costs no attempt, and holds up no answer', async () => {
  const { phone, device, addProof, wait, photos, services, tap, job, office } = await scene();
  phone.network.online = false;
  await addProof();
  await wait(HOUR);
  services().photos.waitForWifi(true);
  phone.network.online = true;
  await tap(job, 'accepted');
  await wait(HOUR);
  assert.deepEqual(
    [states(photos), photos()[0].attempts, (await office.job(job)).status],
    [['wifi'], 0, 'accepted'],
  );

  device.uploadFaults.push('slow');
  services().photos.waitForWifi(false);
  await wait(1000);
  services().photos.waitForWifi(true);
  await wait(HOUR);
  assert.deepEqual([photos()[0].attempts, await arrived(office)], [0, 0]);
  services().photos.waitForWifi(false);
  await wait(1000);
  assert.equal(await arrived(office), 1);
});

test('killed while uploading, or with the reply lost, a photo arrives once and only then leaves the phone', async () => {
  const { device, addProof, wait, photos, office, restart } = await scene();
  device.uploadFaults.push('hang', 'lostReply');
  await addProof();
  await wait(100);
  assert.deepEqual(states(photos), ['uploading']);
  await restart();
  await wait(1000);
  assert.deepEqual([await arrived(office), device.files.size], [1, 1]);
  await wait(10_000);
  assert.deepEqual([await arrived(office), device.files.size, photos()], [1, 0, []]);
});

test('a refused photo fails at once with its cause, and the next still goes', async () => {
  const { addProof, wait, photos, office } = await scene();
  await addProof(Buffer.from('not a picture'));
  await addProof();
  await wait(2000);
  assert.deepEqual(
    [photos().map(({ failure }) => failure.code), await arrived(office)],
    [['photo_not_jpeg'], 1],
  );
});

test('another user’s photos stay on the phone, unsent and unseen', async () => {
  const { phone, addProof, signIn, office, worker, wait, photos, device, shoot } = await scene();
  phone.setOnline(false);
  await addProof();
  shoot();
  await phone.do(phone.account.signOut);
  phone.setOnline(true);
  await signIn(phone, await office.hire());
  await wait(5000);
  assert.deepEqual([photos(), device.files.size, await arrived(office)], [[], 1, 0]);
  await signIn(phone, worker);
  await wait(2000);
  assert.equal(await arrived(office), 1);
});

test('coming to the foreground or restarting costs no attempt, and Send now tries even failed photos', async () => {
  const { phone, device, addProof, wait, photos, services, restart, office } = await scene();
  device.uploadFaults.push(...Array(10).fill('fail'));
  await addProof();
  for (let times = 0; times < 10; times += 1) {
    await wait(300);
    services().wake();
  }
  await restart();
  assert.equal(device.uploads.length, 1);

  await wait(2 * HOUR);
  assert.deepEqual(states(photos), ['failed']);
  await phone.do(services().photos.retryAll);
  await wait(1000);
  assert.equal(await arrived(office), 1);
});

test('discarding a photo that Complete named tells the office not to wait for it', async () => {
  const { phone, job, tap, addProof, wait, photos, services, office } = await scene();
  services().photos.waitForWifi(true);
  await addProof();
  const [{ id }] = photos();
  for (const status of ['accepted', 'in_progress']) await tap(job, status);
  await tap(job, 'completed', { photoIds: [id] });
  await wait(1000);
  assert.equal((await office.job(job)).photosToCome, 1);
  await phone.do(() => services().photos.discard(id));
  await wait(1000);
  assert.deepEqual([(await office.job(job)).photosToCome, photos(), phone.items()], [0, [], []]);
});

test('a photo whose new record the server does not have is shown as failed, and kept', async () => {
  const { phone, services, shoot, job, wait, photos, device } = await scene();
  const details = { companyId: job.companyId, parentType: 'incident', parentId: randomUUID() };
  await phone.do(() => services().photos.add([shoot()], details, async () => {}));
  await wait(2000);
  assert.deepEqual([states(photos), device.files.size], [['failed'], 1]);
});

test('the refusal of an upload is not laid on the same photo, queued meanwhile for another record', async () => {
  const { phone, services, shoot, job, wait, photos, office } = await scene();
  const id = shoot();
  const queueFor = (parentType, parentId) =>
    phone.do(() => services().photos.add([id], { companyId: job.companyId, parentType, parentId }));
  await queueFor('incident', randomUUID());
  await wait(100);
  assert.deepEqual(states(photos), ['uploading']);
  await queueFor('job', job.id);
  await wait(2000);
  assert.deepEqual([photos(), await arrived(office)], [[], 1]);
});
