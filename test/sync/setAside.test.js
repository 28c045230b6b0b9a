// A write that cannot get through, and what the phone says of its link.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { OLDEST_PROTOCOL, PROTOCOL_HEADER } from '../../rules/protocol.js';
import { canUndo, isStuck, mayHaveArrived } from '../../src/services/sync/outbox/items.js';
import { ACCEPT_MS, scene } from './scene.js';

const MINUTE = 60_000;

const noteOn = (job, text) => ({ id: randomUUID(), jobId: job.id, text });
const stateOf = (item) => (isStuck(item) ? 'stuck' : item.isBlocked ? 'blocked' : 'in line');
const textsAt = async (office) => (await office.get('/office/notes')).map(({ text }) => text);

/** A note that the firewall refuses, and then an Accept. */
async function behindFirewall() {
  const built = await scene();
  const note = noteOn(built.job, 'The key is in ../shed');
  built.phone.network.proxy = 'firewall';
  await built.write('note', note);
  await built.tap(built.job, 'accepted');
  await built.wait(ACCEPT_MS);
  return { ...built, note };
}

test('a note that a firewall refuses is set aside, and the Accept behind it arrives', async () => {
  const { phone, office, job, writes, screens, restart } = await behindFirewall();
  assert.equal((await office.job(job)).status, 'accepted');
  assert.deepEqual(
    writes()
      .map(({ url }) => url)
      .slice(0, 3),
    ['/notes', '/batch', '/notes'],
  );
  assert.ok(screens.every(({ problem }) => !problem));
  phone.setOnline(false);
  await restart();
  assert.deepEqual(phone.items().map(stateOf), ['stuck']);
});

test('later writes on its record wait with it, and follow in order once it gets through by itself', async () => {
  const { phone, office, job, note, write, wait } = await behindFirewall();
  await write('noteEdit', { ...note, text: 'Edited' });
  await write('note', noteOn(job, 'Another'));
  await wait(1000);
  assert.deepEqual(phone.items().map(stateOf), ['stuck', 'blocked']);
  assert.deepEqual([canUndo(phone.items()[1]), await textsAt(office)], [true, ['Another']]);

  phone.network.proxy = 'none';
  await wait(MINUTE);
  assert.deepEqual([phone.items(), (await textsAt(office)).sort()], [[], ['Another', 'Edited']]);
});

test('she can retry it at once', async () => {
  const { phone, office, note, wait } = await behindFirewall();
  await wait(5 * MINUTE);
  phone.network.proxy = 'none';
  await phone.do(() => phone.engine().retry(phone.items()[0].slot));
  assert.deepEqual([phone.items(), await textsAt(office)], [[], [note.text]]);
});

test('she can discard it, and it is tried no more', async () => {
  const { phone, office, wait } = await behindFirewall();
  await phone.do(() => phone.engine().discard(phone.items()[0].slot));
  phone.network.proxy = 'none';
  await wait(2 * MINUTE);
  assert.deepEqual([phone.items().map(mayHaveArrived), await textsAt(office)], [[true], []]);
});

test('one run of the background task gets a backlog past a refused note in its midst', async () => {
  const { phone, jobs, decline, write, services, office, writes } = await scene({ jobs: 20 });
  await phone.do(services().sleep);
  phone.setOnline(false);
  for (const job of jobs) {
    if (job === jobs[7]) await write('note', noteOn(job, '../'));
    await decline(job);
  }
  Object.assign(phone.network, { online: true, proxy: 'firewall' });
  await phone.do(services().catchUp);
  assert.deepEqual(phone.items().map(stateOf), ['stuck']);
  assert.equal((await office.job(jobs.at(-1))).status, 'declined');
  assert.ok(writes().length < 12, `${writes().length} requests`);
});

test('behind a proxy that refuses PATCH, an answer arrives by /batch', async () => {
  const { phone, job, decline, wait, office } = await scene();
  phone.network.proxy = 'noPatch';
  await decline(job);
  await wait(1000);
  assert.deepEqual([(await office.job(job)).status, phone.items()], ['declined', []]);
});

test('a photo that a proxy finds too large is stuck at its third try, with the link in order', async () => {
  const { phone, addProof, wait, photos, screens, services } = await scene();
  phone.network.proxy = 'noUploads';
  await addProof();
  await wait(20_000);
  assert.deepEqual([photos()[0].isStuck, screens.some(({ problem }) => problem)], [true, false]);
  phone.network.proxy = 'none';
  await phone.do(() => services().photos.retry(photos()[0].id));
  await wait(1000);
  assert.deepEqual(photos(), []);
});

const OUTAGES = {
  noSignal: (phone) => phone.setOnline(false),
  noReply: ({ network }) => (network.online = false),
  noServer: ({ network }) => (network.proxy = 'serverDown'),
  appTooOld: ({ network }) => (network.headers = { [PROTOCOL_HEADER]: `${OLDEST_PROTOCOL - 1}` }),
};

for (const [problem, begin] of Object.entries(OUTAGES)) {
  test(`with ${problem} the queue is kept whole, and nothing is set aside`, async () => {
    const { phone, job, decline, addProof, wait, office, photos, services } = await scene();
    begin(phone);
    await decline(job);
    await addProof();
    await wait(30 * MINUTE);
    assert.equal(services().snapshot().problem, problem);
    assert.deepEqual([phone.items().map(stateOf), photos()[0].attempts], [['in line'], 0]);
    assert.ok(phone.network.log.length < 50, `${phone.network.log.length} requests`);

    Object.assign(phone.network, { proxy: 'none', headers: {} });
    phone.setOnline(true);
    await wait(2 * MINUTE);
    assert.equal((await office.job(job)).status, 'declined');
    assert.deepEqual([phone.items(), photos(), services().snapshot().problem], [[], [], undefined]);
  });
}

test('a server that fails every request is asked less and less often', async () => {
  const { phone, job, decline, wait, services } = await scene();
  for (const faults of Object.values(phone.network.faults))
    faults.push(...Array(500).fill('serverError'));
  await decline(job);
  await wait(30 * MINUTE);
  assert.deepEqual(
    [services().snapshot().problem, phone.items().map(stateOf)],
    ['noServer', ['in line']],
  );
  assert.ok(phone.network.log.length < 120, `${phone.network.log.length} requests`);
});

test('when she last heard from the office outlives a restart, though nothing changed', async () => {
  const { phone, wait, restart, services, timeline } = await scene();
  await wait(30 * MINUTE);
  phone.setOnline(false);
  await restart();
  assert.ok(timeline.now() - services().snapshot().lastSyncAt < 2 * MINUTE);
});
