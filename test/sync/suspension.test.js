import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../server/test/support/company.js';
import { scene } from './scene.js';

const states = (photos) => photos().map(({ uploadState }) => uploadState);
const arrived = async (office) => (await office.get('/office/photos')).length;

/** Three photos are queued, and the first is on its way. */
async function threePhotos(faults, { wifiOnly = false } = {}) {
  const set = await scene();
  set.services().photos.setWifiOnly(wifiOnly);
  set.device.uploadFaults.push(...faults);
  for (let count = 0; count < 3; count += 1) await set.addProof();
  await set.wait(100);
  assert.deepEqual(states(set.photos), ['uploading', 'queued', 'queued']);
  return set;
}

test('when she leaves the app, every waiting photo is handed to the system', async () => {
  const { services, device, photos, wait, office } = await threePhotos(['slow', 'slow', 'slow']);
  services().photos.setAppActive(false);
  await wait(10);
  assert.deepEqual(states(photos), ['uploading', 'uploading', 'uploading']);
  await wait(HOUR);
  assert.deepEqual(
    [device.uploads.map((it) => it.whileSuspended), await arrived(office)],
    [[true, true, true], 3],
  );
});

test('with Wi-Fi only, no photo is handed to the system, which would use mobile data', async () => {
  const { services, device, wait } = await threePhotos(['slow'], { wifiOnly: true });
  services().photos.setAppActive(false);
  await wait(1000);
  assert.deepEqual(
    device.uploads.map((it) => it.whileSuspended),
    [false],
  );
});

test('turning on Wi-Fi only takes back what the system holds, at no cost', async () => {
  const { services, device, photos, wait } = await threePhotos(['slow', 'slow']);
  services().photos.setWifiOnly(true);
  await wait(1000);
  assert.deepEqual(
    [device.uploads.map((it) => it.whileSuspended), photos()[0].attempts],
    [[true, false], 0],
  );
});

test('time away is not a stall, and an upload that a suspension has ended costs no attempt', async () => {
  const { services, device, photos, wait } = await threePhotos(['hang', 'slow'], {
    wifiOnly: true,
  });
  services().photos.setAppActive(false);
  await wait(HOUR);
  services().photos.setAppActive(true);
  await wait(59_000);
  assert.equal(device.uploads.length, 1);
  await wait(2000);
  assert.deepEqual([device.uploads.length, photos()[0].attempts], [2, 0]);
});

test('a photo that waits its turn in the system is not given up while another moves', async () => {
  const { services, device, wait } = await threePhotos(['slow', 'hang', 'hang']);
  services().photos.setAppActive(false);
  await wait(10);
  services().photos.setAppActive(true);
  await wait(590_000);
  assert.equal(device.uploads.length, 3);
});

test('a photo that arrived after the app had ended is not uploaded again', async () => {
  const { device, addProof, photos, wait, restart, office } = await scene();
  device.uploadFaults.push('lostReply');
  await addProof();
  await wait(1000);
  await restart();
  await wait(HOUR);
  assert.deepEqual([photos(), device.uploads.length, await arrived(office)], [[], 1, 1]);
});
