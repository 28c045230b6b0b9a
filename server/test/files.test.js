import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { shrinkUpload } from '../files/images.js';
import { withIncoming } from '../files/store.js';

test('files that are refused on their first bytes leave nothing, however busy the disk', async (t) => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'crew-files-'));
  t.after(() => rm(dataDir, { recursive: true }));
  async function* refused() {
    throw new Error('refused');
  }
  const storeMany = async () => {
    for (let count = 0; count < 500; count += 1)
      await assert.rejects(withIncoming(dataDir, refused(), assert.fail), /refused/);
  };
  await Promise.all(Array.from({ length: 8 }, storeMany));
  assert.deepEqual(await readdir(path.join(dataDir, 'incoming')), []);
});

test(
  'a decoder that dies is a fault and not a verdict on the picture, and is replaced',
  { skip: process.platform !== 'linux' && 'finds the decoder through /proc' },
  async () => {
    const shrink = () => shrinkUpload('server/demo/pictures/towel.jpg', 'thumb');
    const bytes = await shrink();
    const pid = Number(await readFile(`/proc/self/task/${process.pid}/children`, 'utf8'));
    assert.ok(pid > 0);
    process.kill(pid, 'SIGKILL');
    await assert.rejects(shrink(), Error);
    assert.deepEqual(await shrink(), bytes);
  },
);
