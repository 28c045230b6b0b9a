import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../server/test/support/company.js';
import { scene } from './scene.js';

async function withDoorCode() {
  const built = await scene();
  const { office, phone, job, tap, wait, services } = built;
  const setCode = (accessCode) =>
    office.patch(`/office/properties/${job.propertyId}`, { accessCode });
  const code = () => services().snapshot().access[job.propertyId]?.accessCode;
  const isOnDisk = () => [...phone.disk.data.keys()].some((key) => key.endsWith('/access'));
  await setCode('first');
  phone.setOnline(false);
  await tap(job, 'accepted');
  await wait(5000);
  assert.equal(code(), undefined);
  phone.setOnline(true);
  await wait(2000);
  assert.deepEqual([code(), isOnDisk()], ['first', true]);
  return { ...built, setCode, code, isOnDisk };
}

test('a door code is fetched again when the office changes it, and is there offline', async () => {
  const { phone, setCode, code, wait, restart } = await withDoorCode();
  await setCode('second');
  await wait(1000);
  phone.setOnline(false);
  await restart();
  assert.equal(code(), 'second');
});

test('it is purged 24 h after she completes the job, with no signal too', async () => {
  const { phone, job, tap, wait, code, isOnDisk } = await withDoorCode();
  phone.setOnline(false);
  await tap(job, 'in_progress');
  await tap(job, 'completed', { photoIds: [crypto.randomUUID()] });
  await wait(24 * HOUR - 1000);
  assert.ok(isOnDisk());
  await wait(2000);
  assert.deepEqual([code(), isOnDisk()], [undefined, false]);
});

const ENDINGS = {
  cancelling: ({ office, job }) => office.cancel(job),
  reassigning: async ({ office, job }) =>
    office.change(job, { assigneeId: (await office.invite()).id }),
  revoking: ({ office, worker }) => office.revoke(worker),
  'signing out': ({ phone }) => phone.do(phone.account.signOut),
};

for (const [name, end] of Object.entries(ENDINGS)) {
  test(`${name} purges it at once`, async () => {
    const built = await withDoorCode();
    await end(built);
    await built.wait(500);
    assert.equal(built.isOnDisk(), false);
  });
}

test('with the encryption key gone, secrets are fetched again and the outbox is whole', async () => {
  const { phone, device, job, tap, wait, code, restart, office } = await withDoorCode();
  phone.setOnline(false);
  await tap(job, 'in_progress');
  device.cipherKey = 'a new key';
  await restart();
  assert.deepEqual([code(), phone.items().length], [undefined, 1]);
  phone.setOnline(true);
  await wait(2000);
  assert.deepEqual([code(), (await office.job(job)).status], ['first', 'in_progress']);
});

test('it goes a week after the end of a job that she never completed, with no signal too', async () => {
  const { phone, wait, code, isOnDisk } = await withDoorCode();
  phone.setOnline(false);
  phone.services().sleep();
  await wait(7 * 24 * HOUR);
  assert.equal(code(), 'first');
  await wait(2 * HOUR);
  assert.deepEqual([code(), isOnDisk()], [undefined, false]);
});

test('while a changed code cannot be fetched, the store says so', async () => {
  const { phone, setCode, code, wait, services } = await withDoorCode();
  phone.network.faults.read.push('serverError', 'serverError');
  await setCode('second');
  await wait(500);
  assert.deepEqual([code(), services().snapshot().accessFailing], ['first', true]);
  await wait(5000);
  assert.deepEqual([code(), services().snapshot().accessFailing], ['second', false]);
});

test('a restored server that reuses a version for another code is not believed to be unchanged', async () => {
  const { setCode, code, wait, backUp } = await withDoorCode();
  const restore = await backUp();
  await setCode('lost');
  await wait(1000);
  await restore();
  await setCode('third');
  await wait(5000);
  assert.equal(code(), 'third');
});
