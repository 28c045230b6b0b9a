import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, JPEG } from '../../server/test/support/company.js';
import { pictureName } from '../../src/services/api/pictures.js';
import { keepPictures } from '../../src/services/pictures/keeper.js';
import { scene } from './scene.js';

/** Three houses with a photo each: she goes to `soon` and then to `later`, and has not answered for the third. */
async function threeHouses() {
  const built = await scene({ jobs: 0 });
  const { office, worker } = built;
  async function house(startsIn) {
    const { id: propertyId } = await office.addProperty();
    const { body } = await office.upload('POST', `/office/properties/${propertyId}/photos`, JPEG);
    const [thumb, full] = ['thumb', 'full'].map((size) =>
      pictureName(body.housePhotoUrls[0], size),
    );
    return { thumb, full, job: await office.assign(worker, { propertyId, startsIn }) };
  }
  const [later, soon] = [await house(48 * HOUR), await house(HOUR), await house(2 * HOUR)];
  for (const { job } of [later, soon]) await worker.step(job, 'accepted');
  await built.wait(2000);

  const disk = new Map();
  const fetched = [];
  const files = {
    list: async () => [...disk].map(([name, { length }]) => ({ name, uri: name, bytes: length })),
    async save(name, bytes) {
      disk.set(name, bytes);
      fetched.push(name);
      return name;
    },
    remove: async (name) => disk.delete(name),
  };
  const clock = {
    now: built.timeline.now,
    setTimeout: (work, ms) => built.timeline.schedule(ms, work),
    clearTimeout: built.timeline.cancel,
    random: () => 0.5,
  };
  // The simulated network carries only text.
  const request = ({ path }) =>
    new Promise((resolve) =>
      built.timeline.schedule(100, async () => {
        const { status, bytes } = await worker.call('GET', path);
        resolve({ status, body: bytes });
      }),
    );
  const services = { ...built.services(), connection: { ...built.services().connection, request } };
  async function start(maxBytes) {
    const options = {
      services,
      files,
      clock,
      maxBytes,
      onChange() {},
      onBug: assert.ifError,
    };
    const keeper = await keepPictures(options);
    await built.wait(20_000);
    return keeper;
  }
  return { ...built, soon, later, disk, fetched, start };
}

test('thumbnails come first and the soonest house first, each once, and go with the job', async () => {
  const { soon, later, disk, fetched, start, office, wait } = await threeHouses();
  await (await start()).stop();
  await start();
  assert.deepEqual(fetched, [soon.thumb, later.thumb, soon.full, later.full]);
  await office.cancel(soon.job);
  await wait(2000);
  assert.deepEqual([...disk.keys()], [later.thumb, later.full]);
});

test('what does not fit is the least needed, and is not fetched over and over', async () => {
  const { soon, later, disk, fetched, start, office, worker, wait } = await threeHouses();
  await (await start()).stop();
  const allBytes = [...disk.values()].reduce((sum, { length }) => sum + length, 0);
  disk.clear();
  fetched.length = 0;

  await start(allBytes - 1);
  await office.assign(worker);
  await wait(60_000);
  assert.deepEqual([...disk.keys()], [soon.thumb, later.thumb, soon.full]);
  assert.equal(fetched.length, 4);
});
