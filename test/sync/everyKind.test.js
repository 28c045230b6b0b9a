import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { KINDS } from '../../src/services/sync/outbox/kinds/index.js';
import { scene } from './scene.js';
import { oneOfEach, prepareOneOfEach, SUMMARIES } from './oneOfEach.js';

test('each kind of write, made offline and followed by a restart and a lost reply, arrives once at its own company', async () => {
  const { phone, office, worker, job, queue, rows, wait, restart, addCompany, signIn } =
    await scene();
  const second = await addCompany('Second Company');
  const given = await prepareOneOfEach(office, worker);
  const secondJob = await second.assign(await second.hireAlso(worker));
  await signIn(phone, { ...worker, password: `${worker.password}!` });
  await wait(1000);

  const assertShown = () => {
    for (const [collection, [, summary, expected]] of Object.entries(SUMMARIES)) {
      assert.deepEqual(
        phone.engine().snapshot().lists[office.id][collection].rows.map(summary),
        expected,
      );
    }
  };
  phone.setOnline(false);
  const writes = oneOfEach(job, given);
  assert.deepEqual([...new Set(writes.map(([kind]) => kind))].sort(), Object.keys(KINDS).sort());
  for (const write of writes) await phone.do(() => queue(...write));
  const payload = { id: randomUUID(), jobId: secondJob.id, text: 'elsewhere' };
  await phone.do(() => phone.engine().enqueue({ kind: 'note', companyId: second.id, payload }));
  await restart();
  assertShown();

  phone.engine().subscribe(assertShown);
  phone.network.faults.write.push('lostReply', 'duplicate');
  phone.setOnline(true);
  await wait(10_000);
  assertShown();
  assert.deepEqual([phone.items(), phone.bugs, rows('notices')], [[], [], []]);
  assert.equal((await office.job(job)).releaseReason, 'I am ill');
  for (const [path, summary, expected] of Object.values(SUMMARIES)) {
    assert.deepEqual((await office.get(`/office/${path}`)).map(summary), expected);
  }
  assert.deepEqual(
    (await second.get('/office/notes')).map(({ text }) => text),
    ['elsewhere'],
  );
});
