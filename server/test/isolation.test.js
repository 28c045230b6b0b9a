import assert from 'node:assert/strict';
import { test } from 'node:test';
import { workerCaller } from '../client/worker.js';
import { describedRoutes, filledCompany, MARK, send, validRequest } from './support/everyRoute.js';
import { testServer } from './support/server.js';

const server = await testServer();
const rival = await server.company();
const outsider = await rival.hire();

const HER_LISTS = [
  'properties',
  'notes',
  'notices',
  'photos',
  'extras',
  'incidents',
  'supply-lines',
  'tickets',
  'unavailability',
  'invoices',
  'catalog-items',
  'me/memberships',
];
const recordsOf = ({ office, worker }) =>
  Promise.all([
    ...HER_LISTS.map((path) => worker.get(`/${path}`)),
    office.get('/office/jobs'),
    office.get('/office/properties'),
  ]);

for (const route of await describedRoutes(server)) {
  test(`${route.name} serves its owner, and gives others nothing of hers`, async () => {
    const company = await filledCompany(server);
    const { office, worker, records } = company;
    const request = await validRequest(route, company);

    if (route.operation.security.length > 0) {
      const colleague = await office.hire();
      const others = {
        'a colleague': colleague,
        'another company’s worker': outsider,
        'another company’s worker naming hers': workerCaller(
          server.transport,
          outsider.token,
          office.id,
        ),
        'another office': rival,
        nobody: server.anyone,
      };
      // These two end the caller's own credentials, which the other tests go on using.
      if (['/office/key', '/auth/sign-out'].includes(route.path)) {
        const spare = await server.company();
        Object.assign(others, {
          'another office': spare,
          'another company’s worker': await spare.hire(),
        });
        delete others['another company’s worker naming hers'];
      }
      const before = await recordsOf(company);
      const { 'catalog-items': shared, unavailability: echoed, ...own } = records;
      const hers = [MARK, worker.id, worker.email, ...Object.values(own).map(({ id }) => id)];
      for (const [who, caller] of Object.entries(others)) {
        const { status, headers, bytes } = await send(caller, route, request);
        assert.ok(status < 500 && !/image/.test(headers['content-type']), `${who}: ${status}`);
        const isOwnCompanyName = caller === colleague && route.path === '/me/memberships';
        const isEcho = (secret) =>
          (String(bytes) === JSON.stringify({ id: request.id }) && secret === request.id) ||
          (status === 404 && request.body?.jobIds?.includes(secret));
        const leaked = hers.filter(
          (secret) =>
            bytes.includes(secret) && !(isOwnCompanyName && secret === MARK) && !isEcho(secret),
        );
        assert.deepEqual(leaked, [], who);
      }
      assert.deepEqual(await recordsOf(company), before);
    }

    const { status, body } = await send(route.isOffice ? office : worker, route, request);
    assert.ok(status >= 200 && status < 300, `${status} ${JSON.stringify(body)}`);
    if (Array.isArray(body)) assert.notEqual(body.length, 0);
  });
}
