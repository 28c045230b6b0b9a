import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { officeCaller } from '../client/caller.js';
import { assertRefused } from './support/assertions.js';
import { describedRoutes, filledCompany, send, validRequest } from './support/everyRoute.js';
import { testServer } from './support/server.js';

const server = await testServer();
const newKey = () => ({ 'idempotency-key': randomUUID() });
const stored = () => server.database.read.selectFrom('office_outcomes').selectAll().execute();
const officeRoutes = (await describedRoutes(server)).filter(({ isOffice }) => isOffice);

/** The same office, sending one key with every call. */
const withOneKey = ({ officeKey }, key = newKey()) =>
  officeCaller((it) => server.transport({ ...it, headers: { ...it.headers, ...key } }), officeKey);

const LISTS = [
  'jobs',
  'workers',
  'properties',
  'catalog-items',
  'notes',
  'extras',
  'invoices',
  'tickets',
  'pay-history',
  'company',
];
const everything = (office) => Promise.all(LISTS.map((path) => office.get(`/office/${path}`)));

for (const route of officeRoutes) {
  // Replacing the key ends the key that a second call would need.
  const isRepeatable = route.method !== 'GET' && route.path !== '/office/key';
  test(`${route.name} refuses an unknown field${isRepeatable ? ', and happens once for a key' : ''}`, async () => {
    const company = await filledCompany(server);
    const { office } = company;
    const request = await validRequest(route, company);
    const before = await everything(office);
    const query = { ...request.query, updatedSince: '2030-01-01' };
    await assertRefused(
      send(office, route, { ...request, query }),
      422,
      'field_unknown',
      'updatedSince',
    );
    if (route.method !== 'GET' && !request.file) {
      const body = { ...request.body, instructions: 'Side gate' };
      await assertRefused(
        send(office, route, { ...request, body }),
        422,
        'field_unknown',
        'instructions',
      );
    }
    assert.deepEqual(await everything(office), before);
    if (!isRepeatable) return;

    const caller = withOneKey(office);
    const first = await send(caller, route, request);
    assert.ok(first.status < 300, JSON.stringify(first.body));
    const after = await everything(office);
    const second = await send(caller, route, request);
    assert.deepEqual(
      [second.status, second.body, await everything(office)],
      [first.status, first.body, after],
    );
  });
}

test('a key belongs to one request and one company, and a refusal leaves it free', async () => {
  const [office, rival, key] = [await server.company(), await server.company(), newKey()];
  const add = (caller, name, headers = key) =>
    caller.call('POST', '/office/properties', { name, address: 'Rua 1' }, headers);
  await assertRefused(add(office, ''), 422, 'field_required');
  const replies = await Promise.all([add(office, 'One'), add(office, 'One'), add(rival, 'One')]);
  assert.equal(new Set(replies.map(({ body }) => body.id)).size, 2);
  await assertRefused(add(office, 'Two'), 422, 'key_reused');
  await assertRefused(
    add(office, 'Two', { 'idempotency-key': 'a b' }),
    422,
    'field_invalid',
    'Idempotency-Key',
  );
  const { officeKey } = await office.post('/office/key');
  await assertRefused(add(officeCaller(server.transport, officeKey), 'One'), 409, 'already_done');
});

test('a body that cannot be read is not taken for none', async () => {
  const { office, records } = await filledCompany(server);
  const garbled = office.call(
    'POST',
    `/office/invoices/${records.invoices.id}/issue`,
    Buffer.from('{lastDay: 2030'),
  );
  await assertRefused(garbled, 422, 'invalid_body');
});

test('what is kept for a key holds no secret, and does not grow with a timeline', async () => {
  const { office, records } = await filledCompany(server);
  const worker = { email: 'new@test.example', displayName: 'New', role: 'cleaner' };
  const { inviteUrl } = await office.post('/office/workers', worker, newKey());
  await office.patch(
    `/office/properties/${records.properties.id}`,
    { accessCode: 'door 9137' },
    newKey(),
  );
  const { officeKey } = await (await server.company()).post('/office/key', undefined, newKey());
  const kept = JSON.stringify(await stored());
  for (const secret of [inviteUrl.split('/').pop(), 'door 9137', officeKey])
    assert.ok(!kept.includes(secret));

  const comment = (key) =>
    office.post(`/office/tickets/${records.tickets.id}/comments`, { text: 'x'.repeat(1000) }, key);
  const keys = Array.from({ length: 50 }, newKey);
  for (const key of keys) await comment(key);
  assert.ok(JSON.stringify(await stored()).length - kept.length < 50 * 1000);
  assert.equal((await comment(keys.at(-1))).comments.length, 50);
});
