// What each release stored must open whole in this one.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { officeCaller } from '../../server/client/caller.js';
import { signIn } from '../../server/client/worker.js';
import { JPEG, PASSWORD } from '../../server/test/support/company.js';
import { openServer } from '../../simulation/server.js';
import { createStage } from '../../simulation/stage.js';
import { SUMMARIES } from '../sync/oneOfEach.js';
import { recorded, RECORDED_RELEASES, restoring } from './recorded.js';

for (const release of RECORDED_RELEASES) {
  const { officeKey, other } = recorded(release, 'expected.json');

  async function open(t) {
    const server = await openServer(restoring(release));
    t.after(server.close);
    return createStage(server);
  }

  test(`the database and photos of ${release} open whole`, async (t) => {
    const { transport } = await open(t);
    const office = officeCaller(transport, other.officeKey);
    const { memberships, notices, pictures, ...records } = other.records;
    for (const [path, id] of Object.entries(records)) {
      assert.ok(
        (await office.get(`/office/${path}`)).some((row) => row.id === id),
        path,
      );
    }
    assert.deepEqual((await office.call('GET', `/photos/${records.photos}`)).bytes, JPEG);
    const widthOf = async (bytes) => (await sharp(bytes).metadata()).width;
    const picture = await office.call('GET', `/pictures/${pictures}`);
    assert.equal(await widthOf(picture.bytes), await widthOf(JPEG));
    assert.ok((await signIn(transport, other.email, PASSWORD)).token);
  });

  test(`a phone of ${release} opens its schedule, and sends its outbox and photos once`, async (t) => {
    const stage = await open(t);
    const { storage, keychain, photoIds } = recorded(release, 'phone.json');
    const phone = await stage.addPhone({
      files: new Map(photoIds.map((id) => [id, JPEG])),
      stored: { data: new Map(storage), secrets: new Map(keychain) },
    });
    assert.deepEqual(
      [phone.jobs().map(({ status }) => status), phone.items().length],
      [['accepted'], storage.filter(([key]) => key.startsWith('outbox/')).length],
    );

    await stage.timeline.advance(10_000);
    const office = officeCaller(stage.transport, officeKey);
    assert.deepEqual(
      [phone.items(), phone.device.files.size, (await office.get('/office/photos')).length],
      [[], 0, 1],
    );
    for (const [path, summary, expected] of Object.values(SUMMARIES)) {
      assert.deepEqual((await office.get(`/office/${path}`)).map(summary), expected);
    }
  });
}
