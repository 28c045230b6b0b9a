import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn, submitPage, workerCaller } from '../client/worker.js';
import { DAY } from '../time.js';
import { JPEG } from './support/company.js';
import { mirrorOf } from './support/mirror.js';
import { movesOf, picker } from './support/moves.js';
import { testServer } from './support/server.js';

const STORIES = Number(process.env.STORIES ?? 1);
const ROUNDS = 4;
// These build the state that the other moves need.
const COMMON = [
  'offer',
  'offer',
  'offer',
  'accept',
  'accept',
  'note',
  'ticket',
  'addItem',
  'reassign',
];

const server = await testServer();
const { now } = server.app;

for (let seed = 1; seed <= STORIES; seed += 1) {
  test(`after each move of story ${seed}, the feed alone has kept every phone equal to the lists`, async () => {
    const pick = picker(seed * 7919);
    const office = await server.company();
    const crew = [await office.hire(), await office.hire()];
    const properties = [office.property, await office.addProperty()];
    // Some jobs lie outside the phone's windows, and move in and out of them.
    const moves = movesOf({ office, crew, properties, pick, now, days: [0, 0, 0, 1, -90, -500] });
    const names = [...Object.keys(moves), ...COMMON];
    const phones = crew.map((worker) => mirrorOf(worker));
    for (let count = 0; count < ROUNDS * names.length; count += 1) {
      const name = pick(names);
      await moves[name]();
      for (const phone of phones) await phone.assertEqualsRest(now(), `move ${count}, ${name}`);
    }
  });
}

test('a phone that missed both a revocation and a re-hire gets what happened between them', async () => {
  const office = await server.company();
  const worker = await office.hire();
  const job = await worker.step(await office.assign(worker), 'accepted');
  let caller = worker;
  const phone = mirrorOf({ get: (...request) => caller.get(...request) });
  await phone.catchUp();
  await office.revoke(worker);
  await office.cancel(job);
  const { inviteUrl } = await office.invite({ email: worker.email });
  await submitPage(server.transport, inviteUrl, { password: worker.password });
  const { token } = await signIn(server.transport, worker.email, worker.password);
  caller = workerCaller(server.transport, token, office.id);
  await phone.assertEqualsRest(now());
  assert.equal(phone.records(office.id, 'notices')[0].kind, 'cancelled');
});

test('a finished ticket stays for a year, and comes back with its photos when it is reopened', async () => {
  const office = await server.company();
  const worker = await office.hire();
  const { propertyId } = await office.assign(worker);
  const { id } = await worker.add('/tickets', {
    propertyId,
    title: 'Tap',
    description: 'Drips',
    priority: 'low',
  });
  await worker.addPhoto(JPEG, 'ticket', id);
  await worker.patch(`/tickets/${id}`, { status: 'done' });
  const phone = mirrorOf(worker);
  async function countsAfter(months) {
    for (let month = 0; month < months; month += 1) {
      server.advance(31 * DAY);
      await phone.assertEqualsRest(now());
    }
    await phone.catchUp();
    return ['tickets', 'photos'].map((it) => phone.records(office.id, it).length);
  }
  assert.deepEqual(
    [await countsAfter(11), await countsAfter(3)],
    [
      [1, 1],
      [0, 0],
    ],
  );
  await office.patch(`/office/tickets/${id}`, { status: 'open' });
  assert.deepEqual(await countsAfter(0), [1, 1]);
});
