import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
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
