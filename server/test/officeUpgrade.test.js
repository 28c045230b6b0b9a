import assert from 'node:assert/strict';
import { test } from 'node:test';
import { officeCaller } from '../client/caller.js';
import { digest } from '../resources/accounts/secrets.js';
import { TEST_COMPANY } from './support/company.js';
import { upgradedServer } from './support/upgraded.js';

const [day, at] = ['2020-01-10', '2020-01-10T12:00:00.000Z'];
const hers = { companyId: 'company', userId: 'worker' };
const { companyId, userId } = hers;
const times = {
  day,
  start: at,
  end: '2020-01-10T13:00:00.000Z',
  createdAt: at,
  offeredAt: at,
  updatedAt: at,
};
const place = { companyId, propertyId: 'house', propertyName: 'House' };
const PAY = { billed: 900, unpriced: null, unproven: 700 };

const server = await upgradedServer({
  companies: { ...TEST_COMPANY, id: companyId, keyHash: digest('key') },
  users: { id: userId, email: 'worker@test.example', locale: 'en', changeCount: 0 },
  memberships: {
    ...hers,
    id: 'm',
    displayName: 'Test Worker',
    role: 'cleaner',
    maintenanceEnabled: 0,
    state: 'active',
  },
  properties: {
    companyId,
    id: 'house',
    name: 'House',
    address: 'Rua 1',
    housePhotoIds: '[]',
    areas: '[]',
    accessVersion: 1,
  },
  jobs: Object.entries(PAY).map(([id, payCents]) => ({
    ...place,
    ...times,
    id,
    payCents,
    assigneeId: userId,
    type: 'cleaning',
    status: 'completed',
  })),
  job_history: {
    jobId: 'billed',
    userId,
    status: 'completed',
    outcome: 'applied',
    at,
    arrivedAt: at,
  },
  photos: {
    ...hers,
    id: 'p',
    parentType: 'job',
    parentId: 'unpriced',
    jobId: 'unpriced',
    phase: 'proof',
    file: 'p.jpg',
    takenAt: at,
    createdAt: at,
  },
  invoices: { ...hers, id: 'invoice', currency: 'BRL', status: 'paid', createdAt: at },
  invoice_lines: {
    invoiceId: 'invoice',
    kind: 'job',
    refId: 'billed',
    label: 'House',
    day,
    amountCents: 900,
  },
  payments: { id: 'payment', invoiceId: 'invoice', amountCents: 900, paidAt: at },
});
const office = officeCaller(server.transport, 'key');

test('what the first release left unpaid or wrong can be found and put right', async () => {
  const causes = async () =>
    (await office.get('/office/attention')).map(({ jobId, cause }) => `${jobId} ${cause}`);
  assert.deepEqual(await causes(), ['unpriced no_pay', 'unproven no_proof']);
  const [{ userName, changes }] = (await office.get('/office/jobs/billed')).history;
  assert.deepEqual([userName, changes], ['Test Worker', []]);
  assert.equal((await office.get('/office/invoices/invoice')).paidCents, 900);

  await office.patch('/office/jobs/unpriced', { payCents: 50 });
  await office.delete('/office/invoices/invoice/payments/payment');
  await office.post('/office/invoices/invoice/reopen');
  // It was billed on a photo that is no longer proof, and keeps its line.
  await office.patch('/office/jobs/billed', { payCents: 800 });
  const [draft, ...others] = await office.get('/office/invoices');
  assert.deepEqual([draft.totalCents, draft.paidCents, others], [850, 0, []]);
  assert.deepEqual(await causes(), ['unproven no_proof']);
});
