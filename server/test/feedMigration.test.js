// Rows as the first release stored them, opened by this one.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { workerCaller } from '../client/worker.js';
import { openSession } from '../resources/accounts/sessions.js';
import { DAY, later } from '../time.js';
import { assertRefused } from './support/assertions.js';
import { mirrorOf } from './support/mirror.js';
import { START as now } from './support/server.js';
import { upgradedServer } from './support/upgraded.js';

const [day, nextDay] = [now, later(now, DAY)].map((it) => it.slice(0, 10));
const [earlier, expiresAt] = [later(now, -DAY), later(now, DAY)];
const [proofId, missingId] = [randomUUID(), randomUUID()];
const companyId = 'company';
const mine = { companyId, userId: 'ana', createdAt: earlier };

const jobRow = (id, status, end) => ({
  id,
  companyId,
  propertyId: 'house',
  propertyName: 'House',
  assigneeId: 'ana',
  status,
  type: 'cleaning',
  day,
  start: `${day}T22:00:00.000Z`,
  end,
  payCents: 900,
  createdAt: earlier,
  offeredAt: earlier,
  updatedAt: earlier,
});

const RELEASED_ROWS = {
  companies: { id: companyId, name: 'Test', timeZone: 'UTC', currency: 'BRL', keyHash: 'x' },
  users: ['ana', 'bia'].map((id) => ({
    id,
    email: `${id}@test.example`,
    locale: 'en',
    changeCount: 2,
  })),
  memberships: ['ana', 'bia'].map((id) => ({
    id,
    userId: id,
    companyId,
    displayName: id,
    role: 'cleaner',
    maintenanceEnabled: 1,
    state: 'active',
  })),
  properties: {
    id: 'house',
    companyId,
    name: 'House',
    address: '1 Test Street',
    housePhotoIds: '[]',
    areas: '[]',
    accessVersion: 1,
  },
  jobs: [
    jobRow('evening', 'pending', `${nextDay}T00:00:00.000Z`),
    jobRow('night', 'in_progress', `${nextDay}T06:00:00.000Z`),
  ],
  former_assignees: { jobId: 'evening', userId: 'bia' },
  changes: {
    userId: 'ana',
    position: 2,
    companyId,
    kind: 'job_assigned',
    title: 'House',
    expiresAt,
  },
  notes: { ...mine, id: 'note', jobId: 'night', text: 'Olá', tappedAt: earlier },
  photos: {
    ...mine,
    id: proofId,
    parentType: 'job',
    parentId: 'night',
    jobId: 'night',
    phase: 'proof',
    file: 'a.jpg',
    takenAt: earlier,
  },
  tickets: {
    id: 'ticket',
    companyId,
    propertyId: 'house',
    openedBy: 'ana',
    title: 'Tap',
    description: 'Drips',
    priority: 'low',
    status: 'open',
    createdAt: earlier,
    updatedAt: now,
  },
  ticket_events: { id: 'reopened', companyId, ticketId: 'ticket', status: 'open', at: now },
  named_photos: { parentType: 'ticket', parentId: 'ticket', photoId: missingId },
};

const server = await upgradedServer(RELEASED_ROWS);

async function signedIn(userId) {
  const token = await server.database.write((db) => openSession(db, userId, now));
  return workerCaller(server.transport, token, companyId);
}
const [ana, bia] = [await signedIn('ana'), await signedIn('bia')];

test('a released position is kept, and the feed starts again from it', async () => {
  assert.deepEqual(await ana.get('/me/changes?after=1'), { cursor: 2, messages: [] });
  assert.equal((await ana.get('/me/changes?records=1&after=1')).reset, true);
  await mirrorOf(ana).assertEqualsRest(now);
});

test('jobs keep their names and gain their last day, and notes are whole', async () => {
  assert.deepEqual(
    (await ana.get(`/jobs?from=${day}&to=${day}`)).map((job) => [job.propertyName, job.lastDay]),
    [
      ['House', day],
      ['House', nextDay],
    ],
  );
  const [note] = await ana.get('/notes');
  assert.deepEqual([note.text, note.authorName, note.tappedAt], ['Olá', 'ana', earlier]);
});

test('a stored photo is still proof, and a former assignee is still heard', async () => {
  await ana.step({ id: 'night', updatedAt: earlier }, 'completed');
  assert.equal((await ana.get('/invoices'))[0].totalCents, 900);
  const step = { status: 'accepted', updatedAt: earlier };
  await assertRefused(bia.call('PATCH', '/jobs/evening/status', step), 409, 'job_reassigned');
});

test('the office’s earlier status still wins, and a photo named earlier can be discarded', async () => {
  const done = { status: 'done', updatedAt: earlier };
  await assertRefused(ana.call('PATCH', '/tickets/ticket', done), 409, 'ticket_changed');
  await ana.delete(`/photos/${missingId}`, { parentId: 'ticket' });
  assert.deepEqual(await server.database.read.selectFrom('named_photos').selectAll().execute(), []);
});
