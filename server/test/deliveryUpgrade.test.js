// Deliveries and notes as the second release stored them, opened by this one.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { officeCaller } from '../client/caller.js';
import { workerCaller } from '../client/worker.js';
import { digest } from '../resources/accounts/secrets.js';
import { openSession } from '../resources/accounts/sessions.js';
import { START as now } from './support/server.js';
import { upgradedServer } from './support/upgraded.js';

const day = now.slice(0, 10);
const companyId = 'company';
const terms = { propertyId: 'house', type: 'cleaning', day, start: now, end: now, payCents: 9 };
const versions = { createdAt: now, updatedAt: now };
const job = (id, assigneeId, status, offerPosition) => ({
  ...terms,
  ...versions,
  ...{ id, companyId, assigneeId, status, offerPosition, lastDay: day, offeredAt: now },
});
const person = { locale: 'en', changeCount: 9, stamp: 's', awaited: 9, received: 5 };
const member = { companyId, role: 'cleaner', maintenanceEnabled: 0, state: 'active' };

const server = await upgradedServer(
  {
    companies: {
      id: companyId,
      name: 'Test',
      timeZone: 'UTC',
      currency: 'BRL',
      keyHash: digest('key'),
    },
    users: ['ana', 'bia'].map((id) => ({ ...person, id, email: `${id}@test.example` })),
    memberships: ['ana', 'bia'].map((id) => ({ ...member, id, userId: id, displayName: id })),
    properties: {
      id: 'house',
      companyId,
      name: 'House',
      address: 'Street',
      housePhotoIds: '[]',
      areas: '[]',
      accessVersion: 1,
    },
    jobs: [
      job('arrived', 'ana', 'pending', 5),
      job('underway', 'ana', 'pending', 6),
      job('off', 'ana', 'cancelled', 1),
      job('beside', 'bia', 'accepted', 1),
    ],
    notices: {
      ...versions,
      ...{ id: 'notice', companyId, jobId: 'off', userId: 'ana', kind: 'cancelled', position: 9 },
      before: JSON.stringify({ ...terms, status: 'accepted' }),
    },
    notes: { id: 'note', companyId, jobId: 'arrived', text: 'Gate', tappedAt: now, createdAt: now },
  },
  9,
);

const office = officeCaller(server.transport, 'key');
async function signedIn(userId) {
  const token = await server.database.write((db) => openSession(db, userId, now));
  return workerCaller(server.transport, token, companyId);
}

test('what had reached her phone still has, and the rest arrives with her next poll', async () => {
  const read = (id) => office.get(`/office/jobs/${id}`);
  const delivered = async () => [
    (await read('arrived')).offerDelivered,
    (await read('underway')).offerDelivered,
    (await read('off')).notices[0].delivered,
  ];
  assert.deepEqual(await delivered(), [true, false, false]);
  await (await signedIn('ana')).get('/me/changes?records=1&wait=0&after=9&stamp=s&stored=1');
  assert.deepEqual(await delivered(), [true, true, true]);
});

test('the office’s earlier note is still shown to the team', async () => {
  const [note] = await (await signedIn('bia')).get('/notes');
  assert.deepEqual([note.text, note.team], ['Gate', true]);
});
