// A phone of format 1, with a door code, a sent note and photo, and a Decline and a photo waiting.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { offsetAt } from '../../rules/offsets.js';
import { JPEG } from '../../server/test/support/company.js';
import { openServer } from '../../simulation/server.js';
import { createStage } from '../../simulation/stage.js';
import { covers } from '../../src/services/sync/cache/view.js';
import { offsetsByPhoneRules } from '../../src/services/storage/upgradeOffsets.js';
import { recorded } from './recorded.js';

const server = await openServer();
after(server.close);

async function upgradedOffline(disk) {
  const { storage, keychain, photoIds } = recorded('0.1.0', 'phone-at-work.json');
  const stage = createStage(server);
  const phone = await stage.addPhone({
    online: false,
    files: new Map(photoIds.map((id) => [id, JPEG])),
    stored: { data: new Map(storage), secrets: new Map(keychain), ...disk },
  });
  await stage.timeline.advance(5000);
  return phone;
}

function assertWhole(phone) {
  const { memberships, lists, access, items, photos } = phone.services().snapshot();
  const [{ jobs, notes, photos: uploaded }] = Object.values(lists);
  const accepted = jobs.rows.find(({ status }) => status === 'accepted');
  assert.deepEqual(jobs.rows.map(({ status }) => status).sort(), ['accepted', 'declined']);
  assert.ok(covers(jobs, accepted.day));
  assert.deepEqual(memberships[0].utcOffsets, [{ from: null, minutes: -180 }]);
  assert.equal(access[accepted.propertyId].accessCode, '4321');
  assert.deepEqual(
    notes.rows.map(({ text, day }) => [text, day]),
    [['sent', accepted.day]],
  );
  assert.deepEqual([items.length, photos.length, uploaded.rows.length], [1, 1, 1]);
}

test('it upgrades with no signal, and still shows its jobs, door code and queues', async () => {
  const phone = await upgradedOffline();
  assertWhole(phone);
  assert.ok(![...phone.disk.data.keys()].some((key) => key.includes('/list/')));
});

test('so it does when it is killed at any write of the upgrade', async () => {
  const { writes } = (await upgradedOffline()).disk;
  for (let write = 0; write < writes; write += 1)
    assertWhole(await upgradedOffline({ killAt: { write } }));
});

test('and when the disk has no room for both forms', async () => {
  assertWhole(await upgradedOffline({ space: 'tight' }));
});

test('until it syncs, its jobs keep their hours on both sides of a change of the clocks', () => {
  const job = { start: '2030-03-10T05:00:30.000Z', end: '2030-03-10T08:00:00.000Z' };
  const offsets = offsetsByPhoneRules('America/New_York', [job]);
  assert.deepEqual([offsetAt(job.start, offsets), offsetAt(job.end, offsets)], [-300, -240]);
});

test('and a zone that the phone does not know is taken for its own', () => {
  process.env.TZ = 'Asia/Kathmandu';
  assert.deepEqual(offsetsByPhoneRules('Mars/Base', []), [{ from: null, minutes: 345 }]);
});
