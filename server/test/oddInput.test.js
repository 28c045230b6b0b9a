import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertRefused } from './support/assertions.js';
import { describedRoutes, filledCompany, send, validRequest } from './support/everyRoute.js';
import { testServer } from './support/server.js';

const server = await testServer();
const SETTINGS = { seed: 7, numRuns: 40 };

const AWKWARD = [
  ...[
    null,
    true,
    0,
    -1,
    1.5,
    1e308,
    2 ** 53,
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    "'; --",
    '__proto__',
    '%',
  ],
  ...[
    '0000-00-00',
    '2999-12-31',
    '1000-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59-23:59',
    '9'.repeat(400),
    'é'.repeat(5000),
  ],
  ...[
    [],
    [null],
    [[]],
    [{}],
    {},
    { toString: 1 },
    { length: 1e9 },
    JSON.parse('{"__proto__":{"a":1}}'),
  ],
];
const oddValue = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...AWKWARD) },
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
);
const asText = (value) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

/** One part of a valid request made odd, so that the rest still reaches the route's own logic. */
function oddRequests({ operation }, valid) {
  const withOdd = (part, name, write = (it) => it) =>
    oddValue.map((value) => ({ ...valid, [part]: { ...valid[part], [name]: write(value) } }));
  const { schema } = Object.values(operation.requestBody?.content ?? {})[0] ?? {};
  const inQuery = (operation.parameters ?? []).filter(
    (it) => it.in === 'query' && it.name !== 'wait',
  );
  const header = fc.record({
    name: fc.constantFrom(
      'content-type',
      'x-company-id',
      'idempotency-key',
      'authorization',
      'if-none-match',
    ),
    value: fc.string(),
  });
  return fc.oneof(
    ...Object.keys(schema?.properties ?? {}).map((name) =>
      valid.file ? withOdd('file', name, asText) : withOdd('body', name),
    ),
    ...inQuery.map(({ name }) => withOdd('query', name, asText)),
    oddValue.map((value) => ({ ...valid, id: encodeURIComponent(asText(value)) })),
    fc
      .oneof(oddValue, fc.uint8Array().map(Buffer.from))
      .map((body) => ({ ...valid, body, file: undefined })),
    header.map(({ name, value }) => ({ ...valid, headers: { [name]: value } })),
  );
}

for (const route of await describedRoutes(server)) {
  test(`${route.name} answers odd input with a coded error, never a 500`, async () => {
    const company = await filledCompany(server);
    const caller = route.isOffice ? company.office : company.worker;
    const property = fc.asyncProperty(
      oddRequests(route, await validRequest(route, company)),
      async (request) => {
        const body =
          request.body?.id && request.body.id.length === 36
            ? { ...request.body, id: crypto.randomUUID() }
            : request.body;
        const reply = await send(caller, route, { ...request, body });
        assert.ok(reply.status < 500, server.log.at(-1));
        if (reply.status >= 400)
          assert.ok(
            reply.body.code && reply.body.message && !/undefined/.test(reply.body.message),
            String(reply.bytes),
          );
      },
    );
    await fc.assert(property, { ...SETTINGS, includeErrorInReport: true });
  });
}

test('the hosted pages take odd forms and links', async () => {
  const { inviteUrl } = await (await server.company()).invite();
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const forms = [
    '',
    'password=a&password=b',
    'password[x]=1',
    'password=%',
    `password=${'%00'.repeat(9)}`,
    'x'.repeat(20_000),
  ];
  for (const url of [
    '/invite/%00',
    '/sign-in/%ff',
    `/reset/${'x'.repeat(500)}`,
    `${new URL(inviteUrl).pathname}?lang=constructor`,
  ]) {
    for (const body of forms)
      assert.ok((await server.transport({ method: 'POST', url, headers, body })).status < 500, url);
  }
});

test('a body that is too large or too deep is refused', async () => {
  const { worker } = await filledCompany(server);
  await assertRefused(
    worker.call('POST', '/notes', { text: 'x'.repeat(1024 * 1024) }),
    413,
    'body_too_large',
  );
  const deep = Buffer.from(`{"text":${'['.repeat(200_000)}${']'.repeat(200_000)}}`);
  await assertRefused(worker.call('POST', '/notes', deep), 422, 'field_invalid', 'text');
});
