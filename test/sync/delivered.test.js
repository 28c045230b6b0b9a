import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scene } from './scene.js';

const OFFERS = 62;

/** Her phone comes back to many offers on a link so poor that they take several replies. */
async function comingBack(leave) {
  const stage = await scene({ jobs: 0 });
  const { phone, office, worker, wait } = stage;
  phone.network.faults.feed.push('hang', 'hang', 'hang');
  await wait(120_000);
  const comeBack = await leave(stage);
  for (let count = 0; count < OFFERS; count += 1) await office.assign(worker);
  await comeBack();

  const stored = [];
  let told = [];
  for (let turn = 0; turn < 200 && told.length < OFFERS; turn += 1) {
    await wait(40);
    told = (await office.get('/office/jobs')).filter(({ offerDelivered }) => offerDelivered);
    const disk = [...phone.disk.data.values()].join();
    assert.deepEqual(
      told.filter(({ id }) => !disk.includes(id)),
      [],
    );
    stored.push(phone.jobs().length);
  }
  assert.equal(told.length, OFFERS);
  assert.ok(stored.some((count) => count > 0 && count < OFFERS));
}

test('the office hears that an offer is on her phone only once it is stored', () =>
  comingBack(({ phone }) => {
    phone.setOnline(false);
    return () => phone.setOnline(true);
  }));

test('so too when her lists are fetched anew', () =>
  comingBack(({ phone, timeline, tidyServer }) => {
    phone.setOnline(false);
    return async () => {
      timeline.skip(8 * 86_400_000);
      await tidyServer();
      phone.setOnline(true);
    };
  }));
