import assert from 'node:assert/strict';
import { test } from 'node:test';
import { submitPage, workerCaller } from '../../server/client/worker.js';
import { COMPANY_LOST, mayHaveArrived } from '../../src/services/sync/outbox/items.js';
import { scene } from './scene.js';

async function withSecondCompany() {
  const built = await scene();
  const second = await built.addCompany('Second Company');
  const worker = await second.hireAlso(built.worker);
  await built.signIn(built.phone, worker);
  await built.wait(1000);
  return { ...built, signsInAs: worker };
}

const stepsOf = (phone) => phone.items().filter(({ kind }) => kind === 'step');

test('after a revoke, nothing is left open but a count, the cause, and whose session it was', async () => {
  const { phone, job, decline, addProof, wait, office, worker, restart } = await scene();
  phone.setOnline(false);
  await decline(job);
  await addProof();
  await office.revoke(worker);
  phone.setOnline(true);
  await wait(1000);
  await restart();
  assert.deepEqual(phone.state, {
    ended: { reason: 'membership_revoked', email: worker.email, unsent: 2 },
  });
});

test('a write refused with 403 at its first try was not delivered; after a lost reply it may have been', async () => {
  for (const lostReply of [false, true]) {
    const { phone, job, decline, wait, office, worker, services } = await withSecondCompany();
    await phone.do(services().sleep);
    if (lostReply) phone.network.faults.write.push('lostReply');
    else await office.revoke(worker);
    await decline(job);
    await wait(60);
    if (lostReply) await office.revoke(worker);
    await wait(5000);
    assert.deepEqual(
      stepsOf(phone).map((it) => [it.refusal.code, mayHaveArrived(it)]),
      [['membership_revoked', lostReply]],
    );
  }
});

test('revoked while signed out, she is told which company; hired again, what waited goes out', async () => {
  const { phone, job, decline, addProof, wait, office, worker, signsInAs, signIn, photos } =
    await withSecondCompany();
  phone.setOnline(false);
  await decline(job);
  await addProof();
  await phone.do(phone.account.signOut);
  await office.revoke(worker);
  phone.setOnline(true);
  await signIn(phone, signsInAs);
  await wait(5000);
  const { label, payload } = phone.items().find(({ kind }) => kind === COMPANY_LOST);
  assert.deepEqual(
    [label, payload.utcOffsets, photos().map((it) => it.uploadState)],
    [['Test Company'], [{ from: null, minutes: -180 }], ['parked']],
  );

  await signIn(phone, await office.hireAlso(signsInAs));
  await wait(5000);
  assert.deepEqual([phone.items(), photos(), (await office.job(job)).status], [[], [], 'declined']);
});

test('her unsent items go out when she signs in after a password reset', async () => {
  const { phone, job, decline, wait, office, worker, signIn, transport } = await scene();
  phone.setOnline(false);
  await decline(job);
  const { resetUrl } = await office.post(`/office/memberships/${worker.membershipId}/reset`);
  phone.setOnline(true);
  await wait(1000);
  assert.deepEqual(phone.state.ended, {
    reason: 'unauthenticated',
    email: worker.email,
    unsent: 1,
  });

  await submitPage(transport, resetUrl, { password: 'a new password' });
  await signIn(phone, { email: worker.email, password: 'a new password' });
  await wait(1000);
  assert.equal((await office.job(job)).status, 'declined');
});

test('signing out offline ends the session on the server later, across a restart', async () => {
  const { phone, wait, office, transport, restart } = await scene();
  const session = workerCaller(transport, phone.state.token, office.id);
  const status = async () => (await session.call('GET', '/me/memberships')).status;
  phone.setOnline(false);
  await phone.do(phone.account.signOut);
  await restart();
  assert.equal(await status(), 200);
  phone.setOnline(true);
  await wait(5000);
  assert.deepEqual([await status(), phone.disk.secrets.size], [401, 0]);
});

test('a company that she lost stays lost after a restart, though the disk failed as it was dropped', async () => {
  const { phone, wait, office, worker, restart, services } = await withSecondCompany();
  phone.disk.failingReads = 1;
  await office.revoke(worker);
  await wait(5000);
  phone.disk.failingReads = 0;
  await restart();
  assert.deepEqual(
    services()
      .snapshot()
      .memberships.map((it) => it.companyName),
    ['Second Company'],
  );
});

test('what a full disk kept parked after a re-hire goes out once there is room', async () => {
  const { phone, job, decline, wait, office, worker, signsInAs, signIn } =
    await withSecondCompany();
  await office.revoke(worker);
  await decline(job);
  await wait(5000);
  await signIn(phone, await office.hireAlso(signsInAs));
  phone.disk.space = 'full';
  await wait(5000);
  phone.disk.space = 'free';
  await wait(30_000);
  assert.equal((await office.job(job)).status, 'declined');
});
