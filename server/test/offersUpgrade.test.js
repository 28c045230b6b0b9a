// Jobs as database format 9 stored them, and the answers and photos that its phones still hold.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeNotice } from '../../rules/notices.js';
import { officeCaller } from '../client/caller.js';
import { workerCaller } from '../client/worker.js';
import { digest } from '../resources/accounts/secrets.js';
import { openSession } from '../resources/accounts/sessions.js';
import { DAY, later, MINUTE } from '../time.js';
import { JPEG, TEST_COMPANY } from './support/company.js';
import { mirrorOf } from './support/mirror.js';
import { START as now } from './support/server.js';
import { upgradedServer } from './support/upgraded.js';

const day = now.slice(0, 10);
const minute = (count) => later(now, count * MINUTE - DAY);
const companyId = 'company';
const TERMS = { propertyId: 'house', type: 'cleaning', day, start: now, end: later(now, MINUTE) };

/** Made at minute 0, last offered anew at minute `offered`, and last changed at minute `updated`. */
const job = (id, status, [offered, updated], more) => ({
  ...{ id, companyId, status, ...TERMS, lastDay: day, assigneeId: 'ana', payCents: 100 },
  ...{ createdAt: minute(0), offeredAt: minute(offered), updatedAt: minute(updated), ...more },
});

const notice = (jobId, kind, at, before, more) => ({
  ...{ id: `notice-${jobId}`, companyId, jobId, userId: 'ana', kind },
  before: JSON.stringify({ ...TERMS, status: 'accepted', payCents: 100, ...before }),
  ...{ createdAt: minute(at), updatedAt: minute(at), ...more },
});

const officeStep = (jobId, status, at, changes = []) => ({
  ...{ jobId, status, outcome: 'applied', changes: JSON.stringify(changes) },
  ...{ at: minute(at), arrivedAt: minute(at) },
});

const photo = (jobId, at) => ({
  ...{ id: `photo-${jobId}`, companyId, userId: 'ana', parentType: 'job', parentId: jobId, jobId },
  ...{
    propertyId: 'house',
    phase: 'proof',
    file: 'a.jpg',
    takenAt: minute(at),
    createdAt: minute(at),
  },
});

const server = await upgradedServer(
  {
    companies: { ...TEST_COMPANY, id: companyId, keyHash: digest('key') },
    users: ['ana', 'bia'].map((id) => ({
      id,
      email: `${id}@test.example`,
      locale: 'en',
      changeCount: 0,
    })),
    memberships: ['ana', 'bia'].map((id) => ({
      ...{ id, userId: id, companyId, displayName: id },
      ...{ role: 'cleaner', maintenanceEnabled: 0, state: 'active' },
    })),
    properties: ['house', 'flat'].map((id) => ({
      ...{ id, companyId, name: id, address: `1 ${id} street` },
      ...{ housePhotoIds: '[]', areas: '[]', accessVersion: 1 },
    })),
    jobs: [
      job('raised', 'pending', [0, 5], { payCents: 200 }),
      job('raisedToo', 'pending', [0, 5], { payCents: 200 }),
      job('moved', 'pending', [5, 5]),
      job('givenBack', 'pending', [5, 5]),
      job('givenAway', 'pending', [5, 5], { assigneeId: 'bia' }),
      job('cancelled', 'cancelled', [5, 6], { propertyId: 'flat' }),
      job('withdrawn', 'cancelled', [5, 6]),
      job('kept', 'in_progress', [0, 5], { payCents: 200 }),
      job('zero', 'accepted', [0, 5], { payCents: 0 }),
      job('secondVisit', 'in_progress', [5, 7]),
      job('billed', 'completed', [5, 8]),
    ],
    past_assignments: [
      ['givenBack', 'ana', 2],
      ['givenBack', 'bia', 5],
      ['givenAway', 'ana', 5],
      ['cancelled', 'ana', 5],
    ].map(([jobId, userId, at]) => ({ jobId, userId, propertyId: 'house', endedAt: minute(at) })),
    job_history: [
      officeStep('raisedToo', 'repriced', 5, [{ term: 'payCents', from: 100, to: 200 }]),
      officeStep('withdrawn', 'cancelled', 6),
      officeStep('billed', 'completed', 8),
    ],
    notices: [
      notice('givenAway', 'reassigned', 5),
      notice('cancelled', 'cancelled', 5),
      notice('withdrawn', 'changed', 5, {}, { seenAt: minute(5) }),
      notice('kept', 'changed', 5),
      notice('zero', 'changed', 5, { payCents: null }),
      notice('billed', 'completed', 8, { status: 'in_progress' }),
    ],
    photos: [photo('kept', 2), photo('secondVisit', 2), photo('billed', 2)],
    invoices: {
      id: 'draft',
      companyId,
      userId: 'ana',
      currency: 'BRL',
      status: 'draft',
      createdAt: now,
    },
    invoice_lines: {
      invoiceId: 'draft',
      kind: 'job',
      refId: 'billed',
      label: 'house',
      day,
      amountCents: 100,
    },
  },
  9,
);

const office = officeCaller(server.transport, 'key');
const token = await server.database.write((db) => openSession(db, 'ana', now));
const ana = workerCaller(server.transport, token, companyId);

/** Her step as those releases queued it: with the version of that minute, and no offer. */
const queued = (id, at, status) =>
  ana.step({ id, updatedAt: minute(at) }, status, { declineReason: 'ill' });

async function noticesByJob() {
  const wordsOf = ({ before, after }) => {
    const { terms, lines } = describeNotice({ known: before, job: after });
    return [terms.propertyName, ...lines.map((it) => it.term ?? it.type)].join(' ');
  };
  return Object.fromEntries((await ana.get('/notices')).map((it) => [it.jobId, wordsOf(it)]));
}

test('her open notices tell the difference from the terms that she knew', async () => {
  assert.deepEqual(await noticesByJob(), {
    givenAway: 'house reassigned',
    cancelled: 'house cancelled',
    kept: 'house raised pay stillYours',
    billed: 'house completed',
  });
  assert.deepEqual((await office.get('/office/jobs/withdrawn')).notices, []);
  await mirrorOf(ana).assertEqualsRest(now);
});

test('a queued Decline counts only if it saw the raise, and a queued Accept learns of it', async () => {
  await assert.rejects(queued('raised', 0, 'declined'), { code: 'job_changed' });
  await queued('raised', 5, 'declined');
  await queued('raisedToo', 0, 'accepted');
  assert.equal((await noticesByJob()).raisedToo, 'house raised pay stillYours');
});

test('a queued answer to an earlier offer is refused, and one to the current offer counts', async () => {
  await assert.rejects(queued('givenAway', 0, 'accepted'), { code: 'job_reassigned' });
  for (const id of ['moved', 'givenBack']) {
    await assert.rejects(queued(id, 0, 'accepted'), { code: 'job_changed' });
    await queued(id, 5, 'accepted');
  }
});

test('a stored or queued photo is proof only of the visit that it was taken on', async () => {
  await queued('kept', 2, 'completed');
  const upload = (at) =>
    ana.addPhoto(JPEG, 'job', 'secondVisit', { propertyId: 'house', takenAt: minute(at) });
  await upload(3);
  await assert.rejects(queued('secondVisit', 7, 'completed'), { code: 'photo_required' });
  await upload(8);
  await queued('secondVisit', 7, 'completed');
});

test('a job that was billed on a photo of an earlier visit stays billed', async () => {
  await office.patch('/office/jobs/billed', { payCents: 150 });
  const [{ lines }] = await ana.get('/invoices');
  assert.equal(lines.find(({ refId }) => refId === 'billed').amountCents, 150);
});
