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

  const { storage, keychain, photoIds } = recorded(release, 'phone.json');
  const addPhone = (stage, { online, ...disk } = {}) =>
    stage.addPhone({
      online,
      files: new Map(photoIds.map((id) => [id, JPEG])),
      stored: { data: new Map(storage), secrets: new Map(keychain), ...disk },
    });

  test(`a phone of ${release} loses nothing if it is killed at any write of its upgrade`, async (t) => {
    const server = await openServer();
    t.after(server.close);
    async function shownAfter(disk) {
      const stage = createStage(server);
      const phone = await addPhone(stage, { online: false, ...disk });
      await stage.timeline.advance(5000);
      const keys = [...phone.disk.data.keys()].sort();
      return { writes: phone.disk.writes, shown: [phone.jobs(), phone.items(), keys] };
    }
    const { writes, shown } = await shownAfter();
    for (let write = 0; write < writes; write += 1) {
      const [jobs, items, keys] = (await shownAfter({ killAt: { write } })).shown;
      assert.deepEqual([jobs, items], shown.slice(0, 2));
      assert.deepEqual(
        shown[2].filter((key) => !keys.includes(key)),
        [],
      );
    }
  });

  test(`a phone of ${release} opens its schedule, and sends its outbox and photos once`, async (t) => {
    const stage = await open(t);
    const phone = await addPhone(stage);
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
    const [{ offerId }] = await office.get('/office/jobs?status=accepted');
    assert.equal(phone.jobs()[0].offerId, offerId);
    for (const [path, summary, expected] of Object.values(SUMMARIES)) {
      assert.deepEqual((await office.get(`/office/${path}`)).map(summary), expected);
    }
  });
}
