// Her queued answers meet the office's later offers.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { KINDS } from '../../src/services/sync/outbox/kinds/index.js';
import { ACCEPT_MS, scene } from './scene.js';

const answerTo = ({ id: jobId, offerId, updatedAt }, more) => ({
  jobId,
  offerId,
  updatedAt,
  ...more,
});

for (const [way, naming] of Object.entries({
  'its offer': {},
  'only a version': { offerId: undefined },
})) {
  test(`a queued Decline that names ${way} does not swallow a raise`, async () => {
    const { phone, office, job, write, wait, chip } = await scene();
    phone.setOnline(false);
    await write(
      'step',
      answerTo(job, { status: 'declined', declineReason: 'Pay too low', ...naming }),
    );
    await office.change(job, { payCents: 200 });
    assert.equal(chip(job), 'declined');
    phone.setOnline(true);
    await wait(10_000);
    assert.deepEqual([chip(job), phone.items()[0].refusal.code], ['pending', 'job_changed']);
  });
}

test('she takes back "I can’t make it" with no signal, and the office gets it once', async () => {
  const { phone, office, job, tap, write, wait, restart } = await scene();
  await tap(job, 'accepted');
  await write('release', answerTo(job, { reason: 'I am ill' }));
  await wait(ACCEPT_MS);
  phone.setOnline(false);
  await write('releaseWithdrawn', answerTo(job));
  await restart();
  assert.equal(phone.jobs()[0].releaseReason, null);
  phone.network.faults.write.push('lostReply');
  phone.setOnline(true);
  await wait(30_000);
  const { releaseReason, history } = await office.job(job);
  assert.deepEqual([releaseReason, phone.items()], [null, []]);
  assert.deepEqual(
    history.map(({ status }) => status),
    ['accepted', 'release_requested', 'release_withdrawn'],
  );
});

test('a write that the office has taken holds until the office voids it', () => {
  const job = { status: 'accepted', offerId: 'a_raised', offeredAt: '2', releaseReason: 'ill' };
  const holds = (kind, payload, changes) =>
    KINDS[kind].stillHolds(changes === null ? undefined : { ...job, ...changes }, payload);
  for (const answered of [{ offerId: 'a' }, { updatedAt: '3' }]) {
    const accept = { ...answered, status: 'accepted' };
    assert.equal(holds('step', accept), true);
    for (const voided of [null, { status: 'cancelled' }, { offerId: 'b', offeredAt: '4' }])
      assert.equal(holds('step', accept, voided), false);
    assert.equal(holds('release', { ...answered, reason: 'ill' }), true);
    assert.equal(holds('release', { ...answered, reason: 'ill' }, { releaseReason: null }), false);
    assert.equal(holds('releaseWithdrawn', answered), false);
    assert.equal(holds('releaseWithdrawn', answered, { releaseReason: null }), true);
  }
});
