import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR } from '../../server/test/support/company.js';
import { openDrafts } from '../../src/services/drafts/drafts.js';
import { scene } from './scene.js';

async function draftScene() {
  const built = await scene();
  const { phone, worker, timeline } = built;
  /** Opens her drafts as a start of the app does, `laterMs` from now. */
  async function open({ userId = worker.user.id, laterMs = 0 } = {}) {
    let byName;
    const { value: drafts } = await phone.do(() =>
      openDrafts({
        userId,
        storage: phone.disk.mount(phone.run).storage,
        services: built.services(),
        clock: { now: () => timeline.now() + laterMs },
        onChange: (shown) => (byName = shown),
      }),
    );
    return {
      names: Object.keys(byName),
      save: (...input) => phone.do(() => drafts.save(...input)),
    };
  }
  return { ...built, open };
}

test('a draft and its photo outlive a restart, for her alone and for 30 days', async () => {
  const { open, shoot, device, restart } = await draftScene();
  const [inDraft] = [shoot(), shoot()];
  await (await open()).save('incident', { id: randomUUID(), values: { photoIds: [inDraft] } });
  await restart();
  assert.deepEqual([...device.files.keys()], [inDraft]);
  assert.deepEqual((await open({ userId: 'another' })).names, []);
  assert.deepEqual((await open({ laterMs: 29 * 24 * HOUR })).names, ['incident']);

  assert.deepEqual((await open({ laterMs: 31 * 24 * HOUR })).names, []);
  await restart();
  assert.equal(device.files.size, 0);
});

for (const isOnline of [true, false]) {
  test(`a draft whose record was ${isOnline ? 'sent' : 'queued'} just before a kill is not offered again`, async () => {
    const { open, phone, job, write, wait, restart } = await draftScene();
    const id = randomUUID();
    phone.setOnline(isOnline);
    await (await open()).save('note', { id, values: { text: 'The key sticks' } });
    await write('note', { id, jobId: job.id, text: 'The key sticks' });
    await wait(2000);
    await restart();
    assert.deepEqual((await open()).names, []);
  });
}
